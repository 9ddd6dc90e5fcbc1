import * as fc from 'fast-check';
import {
  addDays,
  countDays,
  getEpochDay,
  getMonthRange,
  getWeekday,
  isValidDate,
} from '../../src/dates/calendarDate';
import { PROPERTY_OPTIONS, createDateArbitrary } from '../support/arbitraries';

const anyDate = createDateArbitrary('0001-01-01', '9999-12-31');

test.each([
  ['2026-12-25', 10, '2027-01-04'],
  ['2100-02-28', 1, '2100-03-01'],
  ['0100-01-01', -1, '0099-12-31'],
  ['2027-01-10', 100_000, '2300-10-26'],
])('%s plus %i days is %s', (date, dayCount, expectedDate) => {
  expect(addDays(date, dayCount)).toBe(expectedDate);
});

test.each([
  ['9999-12-31', 1],
  ['0001-01-01', -1],
])('%s plus %i days is out of range', (date, dayCount) => {
  expect(() => addDays(date, dayCount)).toThrow(RangeError);
});

test('counts the 23-hour day of a daylight-saving change as one day', () => {
  expect(countDays('2027-03-28', '2027-03-29')).toBe(1);
});

test('agrees with the ISO parser of Date on the epoch day and weekday', () => {
  const property = fc.property(anyDate, (date) => {
    const reference = new Date(`${date}T00:00:00Z`);

    expect(getEpochDay(date)).toBe(reference.getTime() / 86_400_000);
    expect(getWeekday(date)).toBe(reference.getUTCDay());
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('reaches a date by adding the days counted to it', () => {
  const property = fc.property(anyDate, anyDate, (startDate, endDate) => {
    expect(addDays(startDate, countDays(startDate, endDate))).toBe(endDate);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test.each(['2027-02-29', '0000-01-01', '2027-13-01', '2027-1-1', '', null, ['2027-01-01']])(
  '%p is not a valid date',
  (value) => {
    expect(isValidDate(value)).toBe(false);
  },
);

test.each([
  ['2027-01-31', -1, '2026-12-01', '2026-12-31'],
  ['2027-12-31', 2, '2028-02-01', '2028-02-29'],
])('the month of %s, shifted by %i, runs from %s to %s', (date, offset, firstDate, lastDate) => {
  expect(getMonthRange(date, offset)).toEqual({ firstDate, lastDate });
});
