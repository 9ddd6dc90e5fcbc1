import { act, renderRouter } from 'expo-router/testing-library';
import { createFakeHolidayProviders } from '../../dev/fakeHolidayProviders';
import { createFaultyConnection } from '../../dev/faultyConnection';
import { storeRecords } from '../../dev/seeds/storeRecords';
import { DependenciesContext } from '../../src/dependencies';
import NativeDatePicker from '../../src/device/NativeDatePicker';
import { FetchError } from '../../src/services/http/FetchError';
import { DEFAULT_TODAY, createServiceContext } from './serviceContext';

const LOCALE_PREFERENCES = {
  regionCode: 'GB',
  dateOrder: 'dmy',
  weekStart: 1,
  uses24HourClock: true,
};

/** The clock runs on Jest's fake timers, from `now`. */
function createRunningClock(device, now) {
  const offset = Date.parse(now) - Date.now();
  return { getNow: () => Date.now() + offset, getTimeZone: () => device.timeZone };
}

/** Answers with the text in `feeds[url]`; any other URL is unreachable. */
function createFakeHttpClient(feeds) {
  return {
    getText: jest.fn(async (url) => {
      if (url in feeds) return feeds[url];
      throw new FetchError('unreachable');
    }),
  };
}

/** Lets queries, mutations and navigation finish. */
export function flushUpdates() {
  return act(() => jest.advanceTimersByTimeAsync(100));
}

/**
 * Renders the real routes on in-memory SQLite. `records` are stored first, and `prepare(context)`
 * runs after them. The returned `device` can be changed during the test.
 */
export async function renderApp(path, options = {}) {
  const {
    today = DEFAULT_TODAY,
    now = `${today}T12:00:00Z`,
    records = {},
    feeds = {},
    prepare,
  } = options;
  const {
    timeZone = 'UTC',
    isOffline = false,
    fault = null,
    locale,
    ...overrides
  } = options.device ?? {};
  const device = { timeZone, isOffline, fault };

  jest.useFakeTimers();
  const context = await createServiceContext({
    clock: createRunningClock(device, now),
    httpClient: createFakeHttpClient(feeds),
    holidayProviders: createFakeHolidayProviders(),
    ...overrides,
  });
  await storeRecords(context, records);
  await prepare?.(context);

  const dependencies = {
    ...context,
    openConnection: async () => createFaultyConnection(context.connection, () => device.fault),
    connectivity: { getIsOffline: () => device.isOffline, subscribe: () => () => {} },
    getLocalePreferences: () => ({ ...LOCALE_PREFERENCES, ...locale }),
    DatePicker: NativeDatePicker,
  };
  renderRouter('./app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <DependenciesContext value={dependencies}>{children}</DependenciesContext>
    ),
  });
  // The first pass opens the database and reads the profile; the second runs the queries of the screen.
  await flushUpdates();
  await flushUpdates();
  return { context, device, feeds };
}
