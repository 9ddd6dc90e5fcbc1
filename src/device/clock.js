import { getCalendars } from 'expo-localization';
import memoize from 'lodash/memoize';

// On iOS, Hermes can reject the name of the device's own zone, such as Asia/Kolkata, until a
// formatter for the default zone has added that name to its list.
const registerTimeZone = memoize((timeZone) => {
  Intl.DateTimeFormat('en-US').resolvedOptions();
  return timeZone;
});

export const deviceClock = {
  getNow: () => Date.now(),
  // Read natively on every call, because `Date` keeps the zone that the process started in.
  getTimeZone: () => registerTimeZone(getCalendars()[0].timeZone),
};
