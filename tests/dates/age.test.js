import * as fc from 'fast-check';
import { getAge, getNextBirthday } from '../../src/dates/age';
import { addDays } from '../../src/dates/calendarDate';
import { PROPERTY_OPTIONS, createDateArbitrary } from '../support/arbitraries';

// Birth dates at the end of January and February exercise every special case of the borrow rule.
const birthDates = fc.oneof(
  createDateArbitrary('1900-01-01', '2100-01-01'),
  fc.constantFrom(
    '1995-01-29',
    '1995-01-30',
    '1995-01-31',
    '2004-02-28',
    '2004-02-29',
    '2096-02-29',
  ),
);
const ageInDays = fc.integer({ min: 0, max: 45_000 });

function toSortableAge({ years, months, days }) {
  return years * 10_000 + months * 100 + days;
}

test.each([
  ['1995-01-31', '2026-03-01', 31, 0, 29],
  ['1988-03-31', '2026-05-15', 38, 1, 14],
  ['2004-02-29', '2027-02-28', 23, 0, 0],
  ['2004-02-29', '2027-03-01', 23, 0, 1],
  ['1931-05-06', '2027-01-10', 95, 8, 4],
  ['2027-01-10', '2027-01-10', 0, 0, 0],
])('born %s, on %s is %i y %i m %i d', (birthDate, today, years, months, days) => {
  expect(getAge(birthDate, today)).toMatchObject({ years, months, days });
});

test('counts the days lived', () => {
  expect(getAge('1931-05-06', '2027-01-10').totalDays).toBe(34_948);
});

test('is zero for a birth date that a time zone change put in the future', () => {
  expect(getAge('2027-01-11', '2027-01-10')).toEqual({
    years: 0,
    months: 0,
    days: 0,
    totalDays: 0,
  });
});

test.each([
  ['1990-05-10', '2026-05-10', '2026-05-10', 0, 36],
  ['1990-05-10', '2026-05-11', '2027-05-10', 364, 37],
  ['2004-02-29', '2027-01-01', '2027-02-28', 58, 23],
  ['2004-02-29', '2027-02-28', '2027-02-28', 0, 23],
  ['2004-02-29', '2027-03-01', '2028-02-29', 365, 24],
])(
  'born %s, on %s the next birthday is %s',
  (birthDate, today, date, remainingDays, turningAge) => {
    expect(getNextBirthday(birthDate, today)).toEqual({ date, remainingDays, turningAge });
  },
);

test('has no negative part', () => {
  const property = fc.property(birthDates, ageInDays, (birthDate, dayCount) => {
    const age = getAge(birthDate, addDays(birthDate, dayCount));

    expect(Math.min(...Object.values(age))).toBeGreaterThanOrEqual(0);
  });

  fc.assert(property, PROPERTY_OPTIONS);
});

test('grows on every day of a year', () => {
  const property = fc.property(birthDates, ageInDays, (birthDate, firstDayCount) => {
    const ages = Array.from({ length: 367 }, (_value, offset) =>
      toSortableAge(getAge(birthDate, addDays(birthDate, firstDayCount + offset))),
    );

    expect(ages.findIndex((age, index) => index > 0 && age <= ages[index - 1])).toBe(-1);
  });

  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 200 });
});

test('is a whole number of years on the next birthday', () => {
  const property = fc.property(birthDates, ageInDays, (birthDate, dayCount) => {
    const { date, turningAge } = getNextBirthday(birthDate, addDays(birthDate, dayCount));

    expect(getAge(birthDate, date)).toMatchObject({ years: turningAge, months: 0, days: 0 });
  });

  fc.assert(property, PROPERTY_OPTIONS);
});
