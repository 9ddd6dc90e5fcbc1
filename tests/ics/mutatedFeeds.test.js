import { array, assert, constantFrom, nat, oneof, property, record, string } from 'fast-check';
import { isValidDate } from '../../src/dates/calendarDate';
import { CalendarParseError } from '../../src/ics/CalendarParseError';
import { MAX_EVENT_COUNT } from '../../src/ics/limits';
import { CLUB_FEED, parseFeed } from './feedFixtures';

const RUN_OPTIONS = { seed: 20270110, numRuns: 1000 };
const TIME_PATTERN = /^T([01]\d|2[0-3]):[0-5]\d:[0-5]\dZ$/;

const SYNTAX_FRAGMENTS = ['', '\r\n', '\r\n ', '\0', '\\', '"', ':', ';', ',', '=', '-', '0', '9'];
const EXTREME_LINES = [
  'BEGIN:VEVENT',
  'END:VEVENT',
  'END:VCALENDAR',
  'DTSTART:00010101T000000',
  'DTSTART;TZID=Club Time:00010101T000000',
  'DTSTART;TZID=Pacific/Pago_Pago:99991231T235960',
  'DTSTART:99991231',
  'DTEND:00010101',
  'DTEND;TZID=Club Time:99991231T235959',
  `DURATION:P${'9'.repeat(400)}W`,
  'RRULE:FREQ=DAILY;INTERVAL=9007199254740991',
  'RRULE:FREQ=YEARLY;BYWEEKNO=53,-53;BYSETPOS=-366;COUNT=9',
  'RRULE:FREQ=MONTHLY;BYDAY=,;BYHOUR=,',
  'RDATE:20270101/P9999999D',
  'RECURRENCE-ID:20270605',
  'TZOFFSETTO:-235959',
].map((line) => `\r\n${line}\r\n`);

const mutationArbitrary = record({
  index: nat(CLUB_FEED.length),
  deletedLength: oneof(nat(1), nat(40)),
  insertedText: oneof(
    constantFrom(...SYNTAX_FRAGMENTS),
    constantFrom(...EXTREME_LINES),
    string({ unit: 'binary' }),
  ),
});

function applyMutation(text, { index, deletedLength, insertedText }) {
  return text.slice(0, index) + insertedText + text.slice(index + deletedLength);
}

function isValidValue(value, allDay) {
  if (allDay) return isValidDate(value);
  return isValidDate(value.slice(0, 10)) && TIME_PATTERN.test(value.slice(10));
}

function isValidEvent({ uid, title, start, end, allDay, note }) {
  const hasValidEnd = end === null || (isValidValue(end, allDay) && end > start);
  const hasValidText = [uid, title, note ?? ''].every((text) => !text.includes('\0'));
  return isValidValue(start, allDay) && hasValidEnd && hasValidText;
}

/** Returns no events for a refused feed, and rethrows every other error. */
function parseEventsUnlessRefused(text) {
  try {
    return parseFeed(text).events;
  } catch (error) {
    if (error instanceof CalendarParseError) return [];
    throw error;
  }
}

test('a mutated feed gives valid events or a CalendarParseError', () => {
  assert(
    property(array(mutationArbitrary, { minLength: 1, maxLength: 8 }), (mutations) => {
      const text = mutations.reduce(applyMutation, CLUB_FEED);

      const events = parseEventsUnlessRefused(text);

      expect(events.length).toBeLessThanOrEqual(MAX_EVENT_COUNT);
      expect(events.filter((event) => !isValidEvent(event))).toEqual([]);
    }),
    RUN_OPTIONS,
  );
});
