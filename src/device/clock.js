import { getCalendars } from 'expo-localization';

export const deviceClock = {
  getNow: () => Date.now(),
  // Read natively on every call, because Hermes keeps the time zone that the process started in.
  getTimeZone: () => getCalendars()[0].timeZone,
};
