import NetInfo from '@react-native-community/netinfo';
import { getCalendars, getLocales } from 'expo-localization';
import { createConnectivity } from '../../src/device/connectivity';
import { getLocalePreferences } from '../../src/device/localePreferences';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

function setDeviceLocale({ languageCode = 'en', regionCode = 'GB', firstWeekday = 2 }) {
  getLocales.mockReturnValue([{ languageCode, regionCode }]);
  getCalendars.mockReturnValue([{ firstWeekday, uses24hourClock: true }]);
}

test.each([
  ['en', 'GB', 'dmy'],
  ['en', 'US', 'mdy'],
  ['ja', 'JP', 'ymd'],
  ['ar', 'EG', 'dmy'],
  ['th', 'TH', 'dmy'],
  ['es', '419', 'dmy'],
])('the date order of %s-%s is %s', (languageCode, regionCode, expectedOrder) => {
  setDeviceLocale({ languageCode, regionCode });

  expect(getLocalePreferences().dateOrder).toBe(expectedOrder);
});

test.each([
  [1, 0],
  [7, 6],
  [6, 1],
  [null, 1],
])("the system's first weekday %p gives the week start %i", (firstWeekday, expectedWeekStart) => {
  setDeviceLocale({ firstWeekday });

  expect(getLocalePreferences().weekStart).toBe(expectedWeekStart);
});

test("turns off NetInfo's own requests", () => {
  createConnectivity();

  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [false, true],
  [true, false],
  [null, false],
])('isConnected %p means offline: %p', (isConnected, expectedOffline) => {
  const connectivity = createConnectivity();
  connectivity.subscribe(() => {});

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });

  expect(connectivity.getIsOffline()).toBe(expectedOffline);
});
