import * as fc from 'fast-check';
import { formatEpochDay, getEpochDay } from '../../src/dates/calendarDate';

export const PROPERTY_OPTIONS = { seed: 20_270_110, numRuns: 1000 };

export function createDateArbitrary(minDate, maxDate) {
  return fc.integer({ min: getEpochDay(minDate), max: getEpochDay(maxDate) }).map(formatEpochDay);
}
