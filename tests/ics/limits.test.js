import range from 'lodash/range';
import { generateFeed } from '../../dev/feeds/generateFeed.mjs';
import { MAX_EVENT_COUNT, MAX_OCCURRENCE_COUNT } from '../../src/ics/limits';
import { createCalendar, createEvent, parseFeed } from './feedFixtures';

const EVERY_SECOND = `BYHOUR=${range(24)};BYMINUTE=${range(60)};BYSECOND=${range(60)}`;
const FEBRUARY_30 = 'BYMONTH=2;BYMONTHDAY=30';

function repeatEvent(eventCount, ...lines) {
  return Array(eventCount)
    .fill(createEvent(...lines))
    .join('\r\n');
}

function createRuleFeed(eventCount, start, rule) {
  return createCalendar(repeatEvent(eventCount, `DTSTART:${start}`, `RRULE:${rule}`));
}

test.each(['all-day', 'timed'])('keeps every event of a full %s feed', (kind) => {
  const text = generateFeed({ kind, eventCount: MAX_EVENT_COUNT, today: '2027-01-10' });

  const result = parseFeed(text);

  expect(result.events).toHaveLength(MAX_EVENT_COUNT);
  expect(result).toMatchObject({ unreadableCount: 0, omittedCount: 0 });
});

test('keeps the occurrences nearest today and counts the others', () => {
  const text = createRuleFeed(8, '20200101', 'FREQ=DAILY');

  const { events, omittedCount } = parseFeed(text);

  // 625 days of 8 events: today, and 312 days on each side. The window has 1,097 days.
  expect([events[0].start, events.at(-1).start]).toEqual(['2026-03-04', '2027-11-18']);
  expect(omittedCount).toBe(8 * 1097 - MAX_EVENT_COUNT);
});

test('keeps an ongoing event that started long ago', () => {
  const text = createCalendar(
    repeatEvent(MAX_EVENT_COUNT, 'DTSTART:20270201'),
    createEvent('DTSTART:20100101', 'DTEND:20400101'),
  );

  const { events } = parseFeed(text);

  expect(events[0].start).toBe('2010-01-01');
});

describe('the occurrence limit', () => {
  const seriesAtLimit = repeatEvent(
    MAX_OCCURRENCE_COUNT / 500,
    'DTSTART:20270101',
    'RRULE:FREQ=DAILY;COUNT=500',
  );

  test('allows a feed that reaches it', () => {
    const { omittedCount } = parseFeed(createCalendar(seriesAtLimit));

    expect(omittedCount).toBe(MAX_OCCURRENCE_COUNT - MAX_EVENT_COUNT);
  });

  test('refuses one occurrence more', () => {
    const text = createCalendar(seriesAtLimit, createEvent('DTSTART:20270101'));

    expect(() => parseFeed(text)).toThrow(expect.objectContaining({ code: 'tooManyOccurrences' }));
  });
});

test('expands only the window of a series with a huge COUNT', () => {
  const { events } = parseFeed(createRuleFeed(4, '00010101', 'FREQ=DAILY;COUNT=999999999999'));

  expect(events).toHaveLength(4 * 1097);
});

test('reads 5,000 yearly rules for 30 February as single occurrences', () => {
  const { events } = parseFeed(createRuleFeed(5000, '20270105', `FREQ=YEARLY;${FEBRUARY_30}`));

  expect(events).toHaveLength(5000);
});

test.each([
  ['5,000 daily rules', 5000, '20200101', 'FREQ=DAILY'],
  ['a daily rule for every second', 1, '20270101T000000Z', `FREQ=DAILY;${EVERY_SECOND}`],
  ['5,000 daily rules for 30 February', 5000, '20200101', `FREQ=DAILY;${FEBRUARY_30}`],
  ['counted rules that never match', 5000, '00010101', `FREQ=YEARLY;COUNT=2;${FEBRUARY_30}`],
  ['rules that count from year 1', 50, '00010101', 'FREQ=DAILY;COUNT=700000'],
])('refuses %s', (_name, eventCount, start, rule) => {
  const text = createRuleFeed(eventCount, start, rule);

  expect(() => parseFeed(text)).toThrow(expect.objectContaining({ code: 'tooManyOccurrences' }));
});

test('refuses thousands of distinct unknown time zones', () => {
  const events = range(5000).map((index) => createEvent(`DTSTART;TZID=Z${index}:20270105T090000`));
  const text = createCalendar(...events);

  expect(() => parseFeed(text)).toThrow(expect.objectContaining({ code: 'tooManyOccurrences' }));
});
