import { createCalendar, createEvent, parseFeed, parseStarts } from './feedFixtures';

function parseEvent(lines) {
  return parseFeed(createCalendar(createEvent(...lines))).events[0];
}

test('returns the fields of an event', () => {
  const event = parseEvent([
    'UID:fair@example.com',
    'SUMMARY:Fair',
    'DESCRIPTION:Hall B',
    'DTSTART:20270705T090000Z',
    'DTEND:20270705T103000Z',
  ]);

  expect(event).toEqual({
    uid: 'fair@example.com',
    title: 'Fair',
    start: '2027-07-05T09:00:00Z',
    end: '2027-07-05T10:30:00Z',
    allDay: false,
    note: 'Hall B',
  });
});

test('gives defaults to an event that has only a start', () => {
  const event = parseEvent(['DTSTART;VALUE=DATE:20270705']);

  expect(event).toEqual({
    uid: '',
    title: '',
    start: '2027-07-05',
    end: null,
    allDay: true,
    note: null,
  });
});

test.each(['DTSTART:20270705', 'DTSTART;TZID=Pacific/Auckland;VALUE=DATE:20270705'])(
  'reads %s as an all-day event',
  (line) => {
    expect(parseEvent([line])).toMatchObject({ start: '2027-07-05', allDay: true });
  },
);

test.each([
  ['DTEND:20270708', '2027-07-07'],
  ['DTEND:20270706', null],
  ['DTEND:20270705', null],
  ['DTEND:20270701', null],
  ['DTEND:20270707T235959', '2027-07-07'],
  ['DTEND:20270707T235959Z', '2027-07-07'],
  ['DURATION:P1D', null],
  ['DURATION:P1W', '2027-07-11'],
  ['DURATION:PT48H', '2027-07-06'],
  ['DURATION:P99999999W', '9999-12-31'],
])('ends an all-day event of 5 July with %s on %s', (line, expectedEnd) => {
  expect(parseEvent(['DTSTART:20270705', line]).end).toBe(expectedEnd);
});

test.each([
  ['DTEND:20270705T090000Z', null],
  ['DTEND:20270705T080000Z', null],
  ['DTEND:', null],
  ['DTEND;TZID=Asia/Tokyo:20270705T200000', '2027-07-05T11:00:00Z'],
  ['DURATION:PT0S', null],
  ['DURATION:-PT1H', null],
  ['DURATION:P1DT2H3M4S', '2027-07-06T11:03:04Z'],
  ['DURATION:P99999999W', '9999-12-31T23:59:59Z'],
])('ends a timed event of 09:00 UTC with %s at %s', (line, expectedEnd) => {
  expect(parseEvent(['DTSTART:20270705T090000Z', line]).end).toBe(expectedEnd);
});

test.each([
  ['P1D', '2027-03-28T10:00:00Z'],
  ['PT24H', '2027-03-28T11:00:00Z'],
])('ends a duration of %s across a clock change at %s', (duration, expectedEnd) => {
  const event = parseEvent(['DTSTART;TZID=Europe/Berlin:20270327T120000', `DURATION:${duration}`]);

  expect(event.end).toBe(expectedEnd);
});

test('sorts events by start', () => {
  const starts = ['20270706', '20270705T090000Z', '20270705'];
  const text = createCalendar(...starts.map((start) => createEvent(`DTSTART:${start}`)));

  expect(parseStarts(text)).toEqual(['2027-07-05', '2027-07-05T09:00:00Z', '2027-07-06']);
});

test.each([
  ['00010101', '0001-01-01'],
  ['00500601T120000Z', '0050-06-01T12:00:00Z'],
  ['99991231', '9999-12-31'],
])('keeps a single event of %s, far outside the window', (value, expectedStart) => {
  expect(parseEvent([`DTSTART:${value}`]).start).toBe(expectedStart);
});

test('keeps an event with an empty RRULE as a single event', () => {
  expect(parseEvent(['DTSTART:20190101', 'RRULE:']).start).toBe('2019-01-01');
});

test('keeps events that share a UID', () => {
  const event = createEvent('UID:episode', 'DTSTART:20270705');

  expect(parseStarts(createCalendar(event, event))).toHaveLength(2);
});

test.each(['STATUS:CANCELLED', 'STATUS;X-SOURCE=app:Cancelled'])(
  'drops an event with %s without counting it',
  (line) => {
    const result = parseFeed(createCalendar(createEvent('DTSTART:20270705', line)));

    expect(result).toMatchObject({ events: [], unreadableCount: 0 });
  },
);

test.each([
  [['SUMMARY:No start']],
  [['DTSTART:tomorrow']],
  [['DTSTART:20270230']],
  [['DTSTART:20271301']],
  [['DTSTART:00000101']],
  [['DTSTART:20270705T250000']],
  [['DTSTART;TZID=Asia/Tokyo:00010101T000000']],
  [['DTSTART;TZID=America/Denver:99991231T230000']],
  [['DTSTART:20270705', 'DTEND:20270732']],
  [['DTSTART:20270705', 'DURATION:1 hour']],
  [['DTSTART:20270705', 'RRULE:FREQ=DAILY', 'EXDATE:never']],
])('counts the event %j as unreadable and keeps the others', (lines) => {
  const text = createCalendar(createEvent(...lines), createEvent('DTSTART:20270801'));

  const result = parseFeed(text);

  expect(result).toMatchObject({ events: [{ start: '2027-08-01' }], unreadableCount: 1 });
});
