import {
  createCalendar,
  createCentralEuropeanZone,
  createEvent,
  parseFeed,
  parseStarts,
} from './feedFixtures';

const SERIES_LINES = [
  'UID:choir',
  'SUMMARY:Choir',
  'DTSTART;TZID=Europe/Berlin:20270105T190000',
  'DTEND;TZID=Europe/Berlin:20270105T200000',
  'RRULE:FREQ=WEEKLY;COUNT=3',
];
const SERIES = createEvent(...SERIES_LINES);
const FIRST_START = '2027-01-05T18:00:00Z';
const SECOND_START = '2027-01-12T18:00:00Z';
const THIRD_START = '2027-01-19T18:00:00Z';

describe('EXDATE', () => {
  test.each([
    'EXDATE;TZID=Europe/Berlin:20270112T190000',
    'EXDATE;TZID=Europe/London:20270112T180000',
    'EXDATE:20270112T180000Z',
    'EXDATE:20270112T190000',
    'EXDATE;VALUE=DATE:20270112',
    'EXDATE:20270111T180000Z,20270112T180000Z,',
  ])('%s removes the second occurrence', (line) => {
    const starts = parseStarts(createCalendar(createEvent(...SERIES_LINES, line)));

    expect(starts).toEqual([FIRST_START, THIRD_START]);
  });

  test('can remove the first occurrence', () => {
    const text = createCalendar(createEvent(...SERIES_LINES, 'EXDATE:20270105T180000Z'));

    expect(parseStarts(text)).toEqual([SECOND_START, THIRD_START]);
  });
});

describe('RDATE', () => {
  test.each([
    ['RDATE:20270201T100000Z', '2027-02-01T10:00:00Z', '2027-02-01T11:00:00Z'],
    ['RDATE;VALUE=DATE:20270701', '2027-07-01T17:00:00Z', '2027-07-01T18:00:00Z'],
    ['RDATE;VALUE=PERIOD:20270201T100000Z/PT3H', '2027-02-01T10:00:00Z', '2027-02-01T13:00:00Z'],
    ['RDATE:20270201T100000Z/20270201T103000Z', '2027-02-01T10:00:00Z', '2027-02-01T10:30:00Z'],
  ])('%s adds an occurrence from %s to %s', (line, start, end) => {
    const { events } = parseFeed(createCalendar(createEvent(...SERIES_LINES, line)));

    expect(events[3]).toMatchObject({ start, end });
  });

  test.each([
    ['that the rule also gives', 'RDATE:20270112T180000Z'],
    ['outside the window', 'RDATE:20350101T180000Z'],
  ])('adds nothing for a start %s', (_name, line) => {
    const starts = parseStarts(createCalendar(createEvent(...SERIES_LINES, line)));

    expect(starts).toEqual([FIRST_START, SECOND_START, THIRD_START]);
  });

  test('keeps DTSTART in a series without a rule', () => {
    const text = createCalendar(
      createEvent('DTSTART:20270105', 'RDATE:20270201', 'RDATE:20270301'),
    );

    expect(parseStarts(text)).toEqual(['2027-01-05', '2027-02-01', '2027-03-01']);
  });
});

describe('RECURRENCE-ID', () => {
  const MOVED_START = '2027-01-13T09:00:00Z';

  function createOverride(...lines) {
    return createEvent('UID:choir', 'RECURRENCE-ID:20270112T180000Z', ...lines);
  }

  test.each([
    ['after', (override) => [SERIES, override]],
    ['before', (override) => [override, SERIES]],
  ])('replaces the occurrence when the override is %s its series', (_name, orderEvents) => {
    const override = createOverride('DTSTART:20270113T090000Z', 'SUMMARY:Concert');

    const { events } = parseFeed(createCalendar(...orderEvents(override)));

    expect(events).toMatchObject([
      { start: FIRST_START, title: 'Choir' },
      { start: MOVED_START, title: 'Concert' },
      { start: THIRD_START, title: 'Choir' },
    ]);
  });

  test('keeps an override without a series', () => {
    const text = createCalendar(createOverride('DTSTART:20270113T090000Z'));

    expect(parseStarts(text)).toEqual([MOVED_START]);
  });

  test('ignores a rule that an override carries', () => {
    const override = createOverride('DTSTART:20270113T090000Z', 'RRULE:FREQ=WEEKLY');

    const starts = parseStarts(createCalendar(SERIES, override));

    expect(starts).toEqual([FIRST_START, MOVED_START, THIRD_START]);
  });

  test.each([
    ['is cancelled', 'STATUS:CANCELLED'],
    ['moves it outside the window', 'DTSTART:20350101T090000Z'],
  ])('removes the occurrence when the override %s', (_name, line) => {
    const starts = parseStarts(createCalendar(SERIES, createOverride(line)));

    expect(starts).toEqual([FIRST_START, THIRD_START]);
  });

  test('replaces a single event', () => {
    const event = createEvent('UID:choir', 'DTSTART:20270112T180000Z');

    const starts = parseStarts(createCalendar(event, createOverride('DTSTART:20270113T090000Z')));

    expect(starts).toEqual([MOVED_START]);
  });

  test('leaves a series with another UID unchanged', () => {
    const override = createEvent('UID:band', 'RECURRENCE-ID:20270112T180000Z', 'STATUS:CANCELLED');

    const starts = parseStarts(createCalendar(SERIES, override));

    expect(starts).toEqual([FIRST_START, SECOND_START, THIRD_START]);
  });
});

describe('an all-day series whose values are written as times', () => {
  const ZONE = createCentralEuropeanZone('Office');
  const ALL_DAY_LINES = ['UID:bins', 'DTSTART;VALUE=DATE:20270105'];

  test.each(['EXDATE;TZID=Office:20270106T000000', 'EXDATE:20270105T230000Z'])(
    'loses the local day of %s',
    (line) => {
      const series = createEvent(...ALL_DAY_LINES, 'RRULE:FREQ=DAILY;COUNT=3', line);

      expect(parseStarts(createCalendar(ZONE, series))).toEqual(['2027-01-05', '2027-01-07']);
    },
  );

  test('is overridden at local midnight', () => {
    const series = createEvent(...ALL_DAY_LINES, 'RRULE:FREQ=WEEKLY;COUNT=2');
    const override = createEvent(
      'UID:bins',
      'RECURRENCE-ID;TZID=Office:20270112T000000',
      'DTSTART;VALUE=DATE:20270113',
    );

    const starts = parseStarts(createCalendar(ZONE, series, override));

    expect(starts).toEqual(['2027-01-05', '2027-01-13']);
  });

  test.each([
    ['20270106T230000Z', '2027-01-07'],
    ['20270106T235959Z', '2027-01-06'],
  ])('ends with UNTIL=%s on %s', (until, expectedLastStart) => {
    const series = createEvent(...ALL_DAY_LINES, `RRULE:FREQ=DAILY;UNTIL=${until}`);

    expect(parseStarts(createCalendar(ZONE, series)).at(-1)).toBe(expectedLastStart);
  });
});
