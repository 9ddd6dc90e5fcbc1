import { openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';
import { createDatabase } from '../src/database/createDatabase';
import { countDays } from '../src/dates/calendarDate';
import { MILLISECONDS_PER_DAY, getToday } from '../src/dates/timeZone';
import { createDeviceDependencies } from '../src/device/deviceDependencies';
import BrowserDatePicker from './BrowserDatePicker';
import { createFakeHolidayProviders } from './fakeHolidayProviders';
import { createFaultyConnection } from './faultyConnection';
import { seedDatabase } from './seeds/seedDatabase';

const OFFLINE_CONNECTIVITY = { getIsOffline: () => true, subscribe: () => () => {} };

/** Returns a running clock that is whole days away from `clock`, so that it starts on `today`. */
function shiftClock(clock, today) {
  const offset = countDays(getToday(clock), today) * MILLISECONDS_PER_DAY;
  return { ...clock, getNow: () => clock.getNow() + offset };
}

async function openSeededConnection(dependencies, parameters) {
  const connection = await openDatabaseAsync(':memory:', { useNewConnection: true });
  const start = performance.now();
  await seedDatabase({ ...dependencies, database: await createDatabase(connection) }, parameters);
  // The launch benchmark subtracts this.
  performance.measure('seed', { start });
  return connection;
}

/** `parameters` come from the launch URL and are listed in docs/testing.md. */
export function createDevDependencies(parameters) {
  const { today, offline, seed, fault } = parameters;
  const device = createDeviceDependencies();

  const dependencies = {
    ...device,
    clock: today ? shiftClock(device.clock, today) : device.clock,
    connectivity: offline === '1' ? OFFLINE_CONNECTIVITY : device.connectivity,
    holidayProviders: createFakeHolidayProviders({ delay: Number(parameters.holidayDelay ?? 0) }),
    DatePicker: Platform.OS === 'web' ? BrowserDatePicker : device.DatePicker,
    async openConnection() {
      const connection = seed
        ? await openSeededConnection(
            { ...dependencies, holidayProviders: createFakeHolidayProviders() },
            parameters,
          )
        : await openDatabaseAsync('sunlap-dev.db');
      return fault ? createFaultyConnection(connection, () => fault) : connection;
    },
  };
  return dependencies;
}
