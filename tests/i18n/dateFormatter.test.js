import { i18n } from '../../src/i18n';
import { createDateFormatter } from '../../src/i18n/dateFormatter';

function createFormatter(options) {
  const defaults = { t: i18n.t, dateOrder: 'dmy', uses24HourClock: true, today: '2027-01-10' };
  return createDateFormatter({ ...defaults, ...options });
}

test.each([
  ['dmy', 'Tue 19 Jan 2027'],
  ['mdy', 'Tue, Jan 19, 2027'],
  ['ymd', '2027-01-19, Tue'],
])('writes a date in the order %s', (dateOrder, expectedText) => {
  expect(createFormatter({ dateOrder }).formatDate('2027-01-19', 'short')).toBe(expectedText);
});

test.each([
  ['2028-01-09', 'Sun 9 Jan'],
  ['2028-01-10', 'Mon 10 Jan 2028'],
  ['2026-12-31', 'Thu 31 Dec 2026'],
])('writes the year of %s only if it is not implied', (date, expectedText) => {
  expect(createFormatter().formatNearDate(date, 'short')).toBe(expectedText);
});

test.each([
  ['2027-02-12', '2027-02-16', '12–16 Feb'],
  ['2027-12-28', '2028-01-03', '28 Dec – 3 Jan'],
  ['2030-02-12', '2030-02-16', '12 Feb 2030 – 16 Feb 2030'],
])('writes the range %s to %s', (startDate, endDate, expectedText) => {
  expect(createFormatter().formatDateRange({ startDate, endDate }, 'short')).toBe(expectedText);
});

test.each([
  [0, '12:05 AM'],
  [12, '12:05 PM'],
  [18, '6:05 PM'],
])('writes hour %i on a 12-hour clock', (hour, expectedText) => {
  expect(createFormatter({ uses24HourClock: false }).formatTime({ hour, minute: 5 })).toBe(
    expectedText,
  );
});
