import { addDays } from '../../../src/dates/calendarDate';
import { getStartOfDay } from '../../../src/dates/timeZone';
import {
  getCalendarEvent,
  getSourcesByDate,
  listDayEvents,
  listUpcomingHolidays,
} from '../../../src/services/calendar/calendarEvents';
import { listLocalDays } from '../../../src/services/calendar/localDays';
import { setSourceVisibility } from '../../../src/services/calendar/sources';
import {
  addFeedSource,
  addFeedSources,
  createCalendarContext,
} from '../../support/calendarSources';
import { createFixedClock } from '../../support/serviceContext';

const MARCH_DATES = Array.from({ length: 31 }, (_value, index) => addDays('2027-03-01', index));

describe.each([
  ['one all-day event', 'America/Los_Angeles', '2027-03-05', null, [5]],
  ['an all-day range', 'Pacific/Auckland', '2027-03-05', '2027-03-07', [5, 6, 7]],
  ['the longest short range', 'UTC', '2027-02-22', '2027-03-01', [1]],
  ['a long range from an earlier year', 'UTC', '2025-01-01', '2027-03-02', [1, 2]],
  ['a range into the next month', 'UTC', '2027-03-31', '2027-04-20', [31]],
  ['a time west of UTC', 'America/Los_Angeles', '2027-03-05T02:00:00Z', null, [4]],
  ['a time east of UTC', 'Pacific/Auckland', '2027-02-28T12:00:00Z', null, [1]],
  ['a start at midnight', 'Europe/Berlin', '2027-03-04T23:00:00Z', null, [5]],
  ['an end at midnight', 'Europe/Berlin', '2027-03-05T20:00:00Z', '2027-03-05T23:00:00Z', [5]],
  ['an end past midnight', 'UTC', '2027-03-05T20:00:00Z', '2027-03-06T00:00:01Z', [5, 6]],
  ['a time after a 23-hour day', 'Europe/Berlin', '2027-03-28T22:30:00Z', null, [29]],
  ['7 timed days', 'Pacific/Auckland', '2027-02-21T12:00:00Z', '2027-02-28T12:00:00Z', [1]],
  ['a long timed event', 'UTC', '2026-12-01T09:00:00Z', '2027-03-02T09:00:00Z', [1, 2]],
])('%s in %s', (_title, timeZone, start, end, expectedDays) => {
  const expectedDates = expectedDays.map((day) => MARCH_DATES[day - 1]);
  let context;

  beforeEach(async () => {
    context = await createCalendarContext({ clock: createFixedClock({ timeZone }) });
    await addFeedSource(context, { events: [{ start, end }] });
  });

  test(`marks March ${expectedDays}`, async () => {
    const sourcesByDate = await getSourcesByDate(context, '2027-03-01', '2027-03-31');

    expect(MARCH_DATES.filter((date) => sourcesByDate[date].length > 0)).toEqual(expectedDates);
  });

  test(`is in the agenda of March ${expectedDays}`, async () => {
    const agendas = await Promise.all(MARCH_DATES.map((date) => listDayEvents(context, date)));

    expect(MARCH_DATES.filter((_date, index) => agendas[index].length > 0)).toEqual(expectedDates);
  });
});

test.each([
  ['Europe/Berlin', '2027-10-01'],
  ['America/Santiago', '2027-08-20'],
  ['Australia/Lord_Howe', '2027-03-15'],
  ['Africa/Casablanca', '2025-02-22'],
])('starts each local day at midnight across offset changes in %s', (timeZone, firstDate) => {
  const days = listLocalDays(firstDate, addDays(firstDate, 49), timeZone);

  expect(days.map(({ firstInstant }) => Date.parse(firstInstant))).toEqual(
    days.map(({ date }) => getStartOfDay(date, timeZone)),
  );
});

describe('in UTC', () => {
  const DATE = '2027-03-05';
  let context;

  beforeEach(async () => {
    context = await createCalendarContext();
  });

  test('marks a day with its first four sources, each once', async () => {
    await addFeedSource(context, { name: 'Other day', events: [{ start: '2027-03-06' }] });
    await addFeedSources(context, 12, [{ start: DATE }, { start: `${DATE}T09:00:00Z` }]);

    const sourcesByDate = await getSourcesByDate(context, '2027-03-01', '2027-03-31');

    const names = sourcesByDate[DATE].map(({ name }) => name);
    expect(names).toEqual(['Feed 1', 'Feed 2', 'Feed 3', 'Feed 4']);
  });

  test('leaves out a hidden source', async () => {
    const source = await addFeedSource(context, { events: [{ start: DATE }] });

    await setSourceVisibility(context, source.id, false);

    await expect(getSourcesByDate(context, DATE, DATE)).resolves.toEqual({ [DATE]: [] });
    await expect(listDayEvents(context, DATE)).resolves.toEqual([]);
  });

  test('orders the agenda by all-day first, then by start', async () => {
    await addFeedSource(context, { events: [{ title: 'Evening', start: `${DATE}T18:00:00Z` }] });
    await addFeedSource(context, {
      events: [
        { title: 'Overnight', start: '2027-03-04T22:00:00Z', end: `${DATE}T06:00:00Z` },
        { title: 'All day', start: DATE },
      ],
    });

    const events = await listDayEvents(context, DATE);

    expect(events.map(({ title }) => title)).toEqual(['All day', 'Overnight', 'Evening']);
  });

  test('reads one event with its source', async () => {
    const event = { title: '123', start: DATE, end: '2027-03-06', note: '["a"]' };
    const source = await addFeedSource(context, { name: 'Choir "B"', events: [event] });
    const [{ id }] = await listDayEvents(context, DATE);

    await expect(getCalendarEvent(context, id)).resolves.toEqual({
      ...event,
      id,
      allDay: true,
      source: { id: source.id, name: 'Choir "B"', colour: 'blue', kind: 'ics' },
    });
  });

  test('returns null for an unknown event id', async () => {
    await expect(getCalendarEvent(context, 'unknown')).resolves.toBeNull();
  });

  test.each([
    ['the month', () => getSourcesByDate(context, '2027-03-01', '2027-03-31')],
    ['the agenda', () => listDayEvents(context, DATE)],
    ['upcoming holidays', () => listUpcomingHolidays(context, DATE, 5)],
  ])('reads %s only through a range of calendar_events_by_range', async (_title, readEvents) => {
    const readRowsSpy = jest.spyOn(context.database, 'readRows');
    await readEvents();
    const [sql, parameters] = readRowsSpy.mock.lastCall;

    const plan = await context.database.readRows(`EXPLAIN QUERY PLAN ${sql}`, parameters);

    const eventSteps = plan.map(({ detail }) => detail).filter((step) => / event\b/.test(step));
    expect([...new Set(eventSteps)]).toEqual([
      expect.stringMatching(
        /^SEARCH .* calendar_events_by_range \(source_id=\? AND all_day=\? AND is_long=\? AND start>/,
      ),
    ]);
  });
});
