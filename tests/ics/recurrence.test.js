import { createCalendar, createEvent, parseFeed, parseStarts } from './feedFixtures';

function createSeries(start, rule) {
  return createCalendar(createEvent(`DTSTART:${start}`, `RRULE:${rule}`));
}

test.each([
  ['20270130', 'FREQ=DAILY;INTERVAL=2;COUNT=3', ['2027-02-01', '2027-02-03']],
  ['20270108', 'FREQ=DAILY;BYDAY=MO,FR;COUNT=3', ['2027-01-11', '2027-01-15']],
  ['20270130', 'FREQ=DAILY;BYMONTH=1;COUNT=3', ['2027-01-31', '2028-01-01']],
  ['20270105', 'FREQ=WEEKLY;COUNT=3;', ['2027-01-12', '2027-01-19']],
  ['20270105', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,TU;COUNT=3', ['2027-01-10', '2027-01-19']],
  ['20270105', 'FREQ=WEEKLY;INTERVAL=2;BYDAY=SU,TU;WKST=SU;COUNT=3', ['2027-01-17', '2027-01-19']],
  ['20270105', 'FREQ=WEEKLY;BYDAY=TU, TH;COUNT=3', ['2027-01-07', '2027-01-12']],
  ['20270131', 'FREQ=MONTHLY;COUNT=3', ['2027-03-31', '2027-05-31']],
  ['20270131', 'FREQ=MONTHLY;BYMONTHDAY=-1,31;COUNT=3', ['2027-02-28', '2027-03-31']],
  ['20270112', 'FREQ=MONTHLY;BYDAY=2TU,-1FR;COUNT=3', ['2027-01-29', '2027-02-09']],
  ['20270129', 'FREQ=MONTHLY;BYDAY=5FR;COUNT=3', ['2027-04-30', '2027-07-30']],
  ['20260213', 'FREQ=MONTHLY;BYDAY=FR;BYMONTHDAY=13;COUNT=3', ['2026-03-13', '2026-11-13']],
  ['20270129', 'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1;COUNT=2', ['2027-02-26']],
  ['20260315', 'FREQ=YEARLY;INTERVAL=2', ['2028-03-15']],
  ['20270315', 'FREQ=YEARLY;BYMONTH=9,3;COUNT=3', ['2027-09-15', '2028-03-15']],
  ['20261126', 'FREQ=YEARLY;BYMONTH=11;BYDAY=4TH', ['2027-11-25', '2028-11-23']],
  ['20260309', 'FREQ=YEARLY;BYDAY=10MO', ['2027-03-08', '2028-03-06']],
  ['20270301', 'FREQ=YEARLY;BYYEARDAY=60,-1;COUNT=3', ['2027-12-31', '2028-02-29']],
  ['20270104', 'FREQ=YEARLY;BYWEEKNO=1;BYDAY=MO', ['2028-01-03', '2029-01-01']],
  ['20270101', 'FREQ=YEARLY;BYWEEKNO=-1', ['2027-12-31', '2028-12-29']],
  ['20270105', 'FREQ=DAILY;BYHOUR=9,17;COUNT=2', ['2027-01-06']],
])('repeats %s by %s', (start, rule, expectedRepetitions) => {
  const starts = parseStarts(createSeries(start, rule));

  expect(starts.slice(1)).toEqual(expectedRepetitions);
});

test.each([
  ['BYHOUR=17,9', ['2027-01-05T17:15:00Z', '2027-01-06T09:15:00Z']],
  ['BYMINUTE=15,45;BYSECOND=0,30', ['2027-01-05T09:15:30Z', '2027-01-05T09:45:00Z']],
  ['BYHOUR=9,12,17;BYSETPOS=1,-1', ['2027-01-05T17:15:00Z', '2027-01-06T09:15:00Z']],
])('repeats a daily event of 09:15 by %s', (parts, expectedRepetitions) => {
  const starts = parseStarts(createSeries('20270105T091500Z', `FREQ=DAILY;COUNT=3;${parts}`));

  expect(starts.slice(1)).toEqual(expectedRepetitions);
});

test('counts a start that does not match the rule as the first occurrence', () => {
  const starts = parseStarts(createSeries('20270105', 'FREQ=WEEKLY;BYDAY=FR;COUNT=2'));

  expect(starts).toEqual(['2027-01-05', '2027-01-08']);
});

test('repeats 29 February only in leap years', () => {
  expect(parseStarts(createSeries('20040229', 'FREQ=YEARLY'))).toEqual(['2028-02-29']);
});

test('does not repeat a rule for 30 February', () => {
  const starts = parseStarts(createSeries('20270105', 'FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30'));

  expect(starts).toEqual(['2027-01-05']);
});

test.each([
  ['20270108T010000Z', '2027-01-08T01:00:00Z'],
  ['20270108T005959Z', '2027-01-07T01:00:00Z'],
  ['20270107T200000', '2027-01-08T01:00:00Z'],
  ['20270107', '2027-01-08T01:00:00Z'],
])('ends a series at 20:00 in New York with UNTIL=%s at %s', (until, expectedLastStart) => {
  const starts = parseStarts(createSeries('20270105T200000', `FREQ=DAILY;UNTIL=${until}`));

  expect(starts.at(-1)).toBe(expectedLastStart);
});

describe('window', () => {
  test.each([
    ['2027-01-10', '2026-01-10', '2029-01-10'],
    ['2028-02-29', '2027-02-28', '2030-02-28'],
  ])('on %s runs from %s to %s', (today, expectedFirst, expectedLast) => {
    const starts = parseStarts(createSeries('00010101', 'FREQ=DAILY'), { today });

    expect([starts[0], starts.at(-1)]).toEqual([expectedFirst, expectedLast]);
  });

  test.each([
    ['20251201', 'FREQ=DAILY;INTERVAL=30', '2026-01-30'],
    ['19691230', 'FREQ=WEEKLY;INTERVAL=2', '2026-01-13'],
    ['20000115', 'FREQ=MONTHLY;INTERVAL=5', '2026-04-15'],
    ['19000601', 'FREQ=YEARLY;INTERVAL=4', '2028-06-01'],
  ])('keeps the phase of a series from %s by %s', (start, rule, expectedFirst) => {
    expect(parseStarts(createSeries(start, rule))[0]).toBe(expectedFirst);
  });

  test('counts the occurrences before it toward COUNT', () => {
    const starts = parseStarts(createSeries('20260101', 'FREQ=DAILY;COUNT=11'));

    expect(starts).toEqual(['2026-01-10', '2026-01-11']);
  });

  test.each([
    ['20200101', 'FREQ=DAILY;UNTIL=20250101'],
    ['20300101', 'FREQ=DAILY'],
  ])('excludes a series from %s by %s', (start, rule) => {
    const result = parseFeed(createSeries(start, rule));

    expect(result).toMatchObject({ events: [], unreadableCount: 0 });
  });
});

test.each([
  'FREQ=HOURLY',
  'FREQ=MINUTELY',
  'FREQ=SECONDLY',
  'COUNT=3',
  'FREQ=DAILY;INTERVAL=0',
  'FREQ=DAILY;COUNT=some',
  'FREQ=DAILY;UNTIL=soon',
  'FREQ=WEEKLY;BYDAY=XX',
  'FREQ=MONTHLY;BYMONTHDAY=0',
  'FREQ=YEARLY;BYMONTH=13',
  'RSCALE=CHINESE;FREQ=YEARLY',
])('counts an event with the rule %s as unreadable', (rule) => {
  const result = parseFeed(createSeries('20270105T090000Z', rule));

  expect(result).toMatchObject({ events: [], unreadableCount: 1 });
});
