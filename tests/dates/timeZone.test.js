import { getEventSpan } from '../../src/dates/eventSpan';
import { getLocalDateTime, getStartOfDay } from '../../src/dates/timeZone';

test.each([
  ['America/Los_Angeles', { date: '2027-01-09', hour: 16, minute: 30 }],
  ['Asia/Kathmandu', { date: '2027-01-10', hour: 6, minute: 15 }],
  ['UTC', { date: '2027-01-10', hour: 0, minute: 30 }],
])('reads 00:30 UTC on the clocks of %s', (timeZone, expectedTime) => {
  expect(getLocalDateTime(Date.parse('2027-01-10T00:30:00Z'), timeZone)).toEqual(expectedTime);
});

test.each([
  ['2027-03-28', 'Europe/Berlin', '2027-03-27T23:00:00Z'],
  ['2027-03-29', 'Europe/Berlin', '2027-03-28T22:00:00Z'],
  // Clocks skipped from 00:00 to 01:00 on this day.
  ['2018-11-04', 'America/Sao_Paulo', '2018-11-04T03:00:00Z'],
])('%s starts in %s at %s', (date, timeZone, expectedInstant) => {
  expect(getStartOfDay(date, timeZone)).toBe(Date.parse(expectedInstant));
});

test('an event that ends at midnight does not cover the next day', () => {
  const event = { start: '2027-01-12T21:00:00Z', end: '2027-01-12T23:00:00Z', allDay: false };

  expect(getEventSpan(event, 'Europe/Berlin').endDate).toBe('2027-01-12');
});
