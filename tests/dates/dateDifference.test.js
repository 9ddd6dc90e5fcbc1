import * as fc from 'fast-check';
import range from 'lodash/range';
import { addDays, getWeekday } from '../../src/dates/calendarDate';
import { getDateDifference } from '../../src/dates/dateDifference';
import { PROPERTY_OPTIONS, createDateArbitrary } from '../support/arbitraries';

test('gives the difference in every unit', () => {
  expect(getDateDifference('2026-01-01', '2026-03-01', { includeEndDate: false })).toEqual({
    isBefore: false,
    totalDays: 59,
    weeks: 8,
    extraDays: 3,
    period: { years: 0, months: 2, days: 0 },
    weekdayCount: 42,
  });
});

test('orders the dates before including the end date', () => {
  const difference = getDateDifference('2026-03-01', '2026-01-01', { includeEndDate: true });

  expect(difference).toMatchObject({
    isBefore: true,
    totalDays: 60,
    period: { months: 2, days: 1 },
  });
});

test('includes the last day of the year 9999', () => {
  const difference = getDateDifference('0001-01-01', '9999-12-31', { includeEndDate: true });

  expect(difference.period).toEqual({ years: 9999, months: 0, days: 0 });
});

test('counts the same weekdays as a day-by-day count', () => {
  const startDates = createDateArbitrary('1900-01-01', '2100-01-01');
  const property = fc.property(startDates, fc.nat(60), (startDate, dayCount) => {
    const weekdays = range(dayCount).map((offset) => getWeekday(addDays(startDate, offset)));

    const difference = getDateDifference(startDate, addDays(startDate, dayCount), {
      includeEndDate: false,
    });

    expect(difference.weekdayCount).toBe(weekdays.filter((day) => day >= 1 && day <= 5).length);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
