import {
  createCalendar,
  createCentralEuropeanZone,
  createComponent,
  createEvent,
  parseStarts,
} from './feedFixtures';

function parseStart(timeZoneId, value, ...zones) {
  const event = createEvent(`DTSTART;TZID=${timeZoneId}:${value}`);
  return parseStarts(createCalendar(event, ...zones))[0];
}

describe.each([
  ['a VTIMEZONE', 'Office', [createCentralEuropeanZone('Office')]],
  ['a VTIMEZONE from year 1', 'Office', [createCentralEuropeanZone('Office', '0001')]],
  ['an IANA name', 'Europe/Berlin', []],
  ['a Windows name', 'W. Europe Standard Time', []],
])('Central European time from %s', (_name, timeZoneId, zones) => {
  test.each([
    ['in winter', '20270115T120000', '2027-01-15T11:00:00Z'],
    ['in summer', '20270715T120000', '2027-07-15T10:00:00Z'],
    ['just before the gap', '20270328T015959', '2027-03-28T00:59:59Z'],
    ['in the gap', '20270328T023000', '2027-03-28T01:30:00Z'],
    ['just after the gap', '20270328T030000', '2027-03-28T01:00:00Z'],
    ['in the repeated hour', '20271031T023000', '2027-10-31T00:30:00Z'],
    ['just after the repeated hour', '20271031T030000', '2027-10-31T02:00:00Z'],
    ['far in the future', '90000715T120000', '9000-07-15T10:00:00Z'],
  ])('resolves a time %s', (_description, value, expectedStart) => {
    expect(parseStart(timeZoneId, value, ...zones)).toBe(expectedStart);
  });

  test('keeps the wall time of a series across a clock change', () => {
    const series = createEvent(
      `DTSTART;TZID=${timeZoneId}:20270327T090000`,
      'RRULE:FREQ=DAILY;COUNT=2',
    );

    const starts = parseStarts(createCalendar(...zones, series));

    expect(starts).toEqual(['2027-03-27T08:00:00Z', '2027-03-28T07:00:00Z']);
  });
});

test.each([
  '"Asia/Tokyo"',
  'asia/tokyo',
  '/example.org/2007/Asia/Tokyo',
  'Tokyo Standard Time',
  'TOKYO STANDARD TIME',
])('finds the zone %s without a VTIMEZONE', (timeZoneId) => {
  expect(parseStart(timeZoneId, '20270715T120000')).toBe('2027-07-15T03:00:00Z');
});

test('matches a quoted TZID with punctuation to its escaped definition', () => {
  const zone = createCentralEuropeanZone('(UTC+01:00) Oslo\\, Rome');

  const start = parseStart('"(UTC+01:00) Oslo, Rome"', '20270715T120000', zone);

  expect(start).toBe('2027-07-15T10:00:00Z');
});

test('prefers a VTIMEZONE to the IANA zone of the same name', () => {
  const start = parseStart(
    'Asia/Tokyo',
    '20270715T120000',
    createCentralEuropeanZone('Asia/Tokyo'),
  );

  expect(start).toBe('2027-07-15T10:00:00Z');
});

test('uses the IANA zone when its VTIMEZONE has no readable observance', () => {
  const observance = createComponent('STANDARD', 'TZOFFSETTO:nine');
  const zone = createComponent('VTIMEZONE', 'TZID:Asia/Tokyo', observance);

  expect(parseStart('Asia/Tokyo', '20270715T120000', zone)).toBe('2027-07-15T03:00:00Z');
});

test('ignores the TZID of a UTC time', () => {
  expect(parseStart('Asia/Tokyo', '20270715T120000Z')).toBe('2027-07-15T12:00:00Z');
});

test.each(['DTSTART:20270715T120000', 'DTSTART;TZID=Unknown Zone:20270715T120000'])(
  'reads %s in the time zone of the device',
  (line) => {
    const text = createCalendar('X-WR-TIMEZONE:Europe/Berlin', createEvent(line));

    expect(parseStarts(text, { timeZone: 'Asia/Kolkata' })).toEqual(['2027-07-15T06:30:00Z']);
  },
);

describe.each(['UNTIL=20101001T060000Z', 'COUNT=11'])(
  'a zone whose rule ended by %s',
  (ruleEnd) => {
    const zone = createComponent(
      'VTIMEZONE',
      'TZID:Island',
      createComponent(
        'DAYLIGHT',
        'DTSTART:20000401T020000',
        'TZOFFSETFROM:-0500',
        'TZOFFSETTO:-0400',
        'RDATE:20050401T020000',
      ),
      createComponent(
        'STANDARD',
        'DTSTART:20001001T020000',
        'TZOFFSETFROM:-0400',
        'TZOFFSETTO:-0500',
        `RRULE:FREQ=YEARLY;${ruleEnd}`,
      ),
      createComponent(
        'DAYLIGHT',
        'DTSTART:20400401T020000',
        'TZOFFSETFROM:-0500',
        'TZOFFSETTO:-0330',
      ),
    );

    test.each([
      ['before its first observance', '19900715T120000', '1990-07-15T17:00:00Z'],
      ['after an RDATE', '20050715T120000', '2005-07-15T16:00:00Z'],
      ['long after the rule ended', '20270715T120000', '2027-07-15T17:00:00Z'],
      ['after its last observance began', '20451215T120000', '2045-12-15T15:30:00Z'],
    ])('resolves a time %s', (_description, value, expectedStart) => {
      expect(parseStart('Island', value, zone)).toBe(expectedStart);
    });
  },
);
