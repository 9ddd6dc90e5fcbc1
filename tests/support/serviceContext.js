import { createDatabase } from '../../src/database/createDatabase';
import { openMemoryConnection } from './memoryConnection';

export const DEFAULT_TODAY = '2027-01-10';

export function createFixedClock({ today = DEFAULT_TODAY, timeZone = 'UTC' } = {}) {
  return { getNow: () => Date.parse(`${today}T12:00:00Z`), getTimeZone: () => timeZone };
}

function createIdSequence() {
  let idCount = 0;
  return function createId() {
    idCount += 1;
    return `id-${idCount}`;
  };
}

/** Returns the first argument of every service function, on an empty in-memory database. */
export async function createServiceContext(overrides = {}) {
  const connection = overrides.connection ?? (await openMemoryConnection());
  return {
    connection,
    database: await createDatabase(connection),
    clock: createFixedClock(),
    createId: createIdSequence(),
    ...overrides,
  };
}
