import { getNextOccurrence, getYearProgress, listOccurrences } from '../../src/dates/occurrence';

const TODAY = '2027-01-10';
const NEW_YEAR_RANGE = { date: '2025-12-28', endDate: '2026-01-03', repeatsYearly: true };

test.each([
  ['1900-02-29', '2027-01-10', '2027-02-28', 49],
  ['1900-02-29', '2027-12-01', '2028-02-29', 90],
  ['1900-11-23', '2027-01-10', '2027-11-23', 317],
])('%s with an unknown year, on %s, is next on %s', (date, today, startDate, dayCount) => {
  const occurrence = getNextOccurrence({ date, repeatsYearly: true, yearUnknown: true }, today);

  expect(occurrence).toMatchObject({ startDate, dayCount, yearCount: null });
});

test('counts down to the start of a yearly event that has not begun', () => {
  const occurrence = getNextOccurrence({ date: '2029-06-01', repeatsYearly: true }, TODAY);

  expect(occurrence).toMatchObject({ startDate: '2029-06-01', yearCount: 0 });
});

test('repeats a range with both ends', () => {
  expect(getNextOccurrence(NEW_YEAR_RANGE, '2027-01-02')).toEqual({
    startDate: '2026-12-28',
    endDate: '2027-01-03',
    yearCount: 1,
    status: 'ongoing',
    dayCount: 0,
  });
});

test.each([
  ['2027-01-03', 'upcoming', 1],
  ['2027-01-04', 'ongoing', 0],
  ['2027-01-11', 'ongoing', 0],
  ['2027-01-13', 'past', 2],
])('on %s, the range 4 to 11 January is %s', (today, status, dayCount) => {
  const occurrence = getNextOccurrence({ date: '2027-01-04', endDate: '2027-01-11' }, today);

  expect(occurrence).toMatchObject({ status, dayCount });
});

test('lists a yearly range in the month that it ends in', () => {
  expect(listOccurrences(NEW_YEAR_RANGE, '2028-01-01', '2028-01-31')).toEqual([
    { startDate: '2027-12-28', endDate: '2028-01-03', yearCount: 2 },
  ]);
});

test('lists nothing before the original date', () => {
  expect(listOccurrences(NEW_YEAR_RANGE, '2024-01-01', '2025-12-27')).toEqual([]);
});

test.each([
  ['1990-01-10', 1],
  ['1990-01-09', 1 / 365],
  ['2030-01-10', 0],
])('the year before the next occurrence of %s is %d elapsed', (date, expectedProgress) => {
  const schedule = { date, repeatsYearly: true };

  const progress = getYearProgress(schedule, getNextOccurrence(schedule, TODAY));

  expect(progress).toBeCloseTo(expectedProgress, 6);
});
