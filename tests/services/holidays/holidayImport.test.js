import { createFakeHolidayProviders } from '../../../dev/fakeHolidayProviders';
import {
  getSourcesByDate,
  listUpcomingHolidays,
} from '../../../src/services/calendar/calendarEvents';
import { refreshSource } from '../../../src/services/calendar/sourceRefresh';
import { listSources, setSourceVisibility } from '../../../src/services/calendar/sources';
import { importHolidays } from '../../../src/services/holidays/holidayImport';
import { FetchError } from '../../../src/services/http/FetchError';
import {
  addFeedSource,
  addFeedSources,
  createCalendarContext,
  readEventRows,
} from '../../support/calendarSources';

const ENGLAND = { country: 'gbr', region: 'england-and-wales' };
let context;

beforeEach(async () => {
  context = await createCalendarContext();
});

const importEngland = (years, options) => importHolidays(context, { ...ENGLAND, years }, options);

/** Makes both providers reject each year in `errorCodesByYear`. */
function failYears(errorCodesByYear) {
  for (const [providerKey, provider] of Object.entries(createFakeHolidayProviders())) {
    context.holidayProviders[providerKey].fetch = async (country, region, year) => {
      if (errorCodesByYear[year]) throw new FetchError(errorCodesByYear[year]);
      return provider.fetch(country, region, year);
    };
  }
}

test('marks Christmas Day 2026 after importing England and Wales', async () => {
  const { source } = await importEngland([2026]);

  await expect(getSourcesByDate(context, '2026-12-24', '2026-12-25')).resolves.toEqual({
    '2026-12-24': [],
    '2026-12-25': [{ id: source.id, name: 'England and Wales', colour: 'green', kind: 'holiday' }],
  });
});

test.each([
  ['deu', null, 'Germany'],
  ['usa', 'ga', 'Georgia, United States of America'],
  ['gbr', 'scotland', 'Scotland'],
])('names the source for %s and region %s "%s"', async (country, region, name) => {
  const { source } = await importHolidays(context, { country, region, years: [2027] });

  expect(source.name).toBe(name);
});

test('keeps one source and the same events after a repeat import', async () => {
  await importEngland([2027]);
  const storedRows = await readEventRows(context);

  await importEngland([2027]);

  await expect(listSources(context)).resolves.toHaveLength(1);
  await expect(readEventRows(context)).resolves.toEqual(storedRows);
});

test('merges the years of a later import', async () => {
  await importEngland([2028]);

  const { source } = await importEngland([2027]);

  expect(source).toMatchObject({ years: [2027, 2028], eventCount: 16 });
});

test('merges two concurrent imports into one source', async () => {
  await Promise.all([importEngland([2027]), importEngland([2028])]);

  await expect(listSources(context)).resolves.toMatchObject([
    { years: [2027, 2028], eventCount: 16 },
  ]);
});

test('keeps a region separate from its nationwide source', async () => {
  await importHolidays(context, { country: 'deu', years: [2027] });

  await importHolidays(context, { country: 'deu', region: 'by', years: [2027] });

  await expect(listSources(context)).resolves.toMatchObject([{ region: null }, { region: 'by' }]);
});

test.each([
  [{ country: 'ind', years: [2027] }, { country: { code: 'unsupportedCountry' } }],
  [{ country: 'usa', years: [2027] }, { region: { code: 'regionRequired' } }],
  [{ country: 'usa', region: 'zz', years: [2027] }, { region: { code: 'unsupportedRegion' } }],
  [{ country: 'deu', years: [] }, { years: { code: 'yearsRequired' } }],
])('rejects the selection %j', async (selection, fieldErrors) => {
  await expect(importHolidays(context, selection)).rejects.toMatchObject({ fieldErrors });
});

test('rejects a 21st source without a request', async () => {
  await addFeedSources(context, 20);
  const fetchSpy = jest.spyOn(context.holidayProviders.govuk, 'fetch');

  await expect(importEngland([2027])).rejects.toMatchObject({
    fieldErrors: { country: { code: 'tooManySources', maxCount: 20 } },
  });
  expect(fetchSpy).not.toHaveBeenCalled();
});

test('adds years to an existing source at the source limit', async () => {
  await importEngland([2027]);
  await addFeedSources(context, 19);

  const { source } = await importEngland([2028]);

  expect(source.years).toEqual([2027, 2028]);
});

test.each([
  [{ 2027: 'yearUnavailable', 2028: 'yearUnavailable' }, 'yearUnavailable'],
  [{ 2027: 'yearUnavailable', 2028: 'unreachable' }, 'unreachable'],
  [{ 2028: 'cancelled' }, 'cancelled'],
])('creates no source when the years fail as %j', async (errorCodesByYear, code) => {
  failYears(errorCodesByYear);

  await expect(importEngland([2027, 2028])).rejects.toMatchObject({ code });
  await expect(listSources(context)).resolves.toEqual([]);
});

test('reports a missing year and leaves it out of a new source', async () => {
  await expect(importEngland([2029, 2030])).resolves.toMatchObject({
    source: { years: [2029], status: 'ok' },
    failedYears: [],
    missingYears: [2030],
  });
});

test('reports a failed year and sets the error status', async () => {
  failYears({ 2028: 'unreachable' });

  await expect(importEngland([2027, 2028])).resolves.toMatchObject({
    source: { eventCount: 8, status: 'error', lastError: 'unreachable' },
    failedYears: [2028],
    missingYears: [],
  });
});

test('fetches a failed year on the next refresh', async () => {
  failYears({ 2028: 'unreachable' });
  const { source } = await importEngland([2027, 2028]);
  failYears({});

  const result = await refreshSource(context, source.id);

  expect(result.source).toMatchObject({ eventCount: 16, status: 'ok', lastError: null });
});

test.each(['unreachable', 'yearUnavailable'])('keeps a stored year that is %s', async (code) => {
  const { source } = await importEngland([2027, 2028]);
  const storedRows = await readEventRows(context);
  failYears({ 2027: code });

  const result = await refreshSource(context, source.id);

  expect(result.source.years).toEqual([2027, 2028]);
  await expect(readEventRows(context)).resolves.toEqual(storedRows);
});

test('keeps a substitute day in the previous year when its own year fails', async () => {
  const { govuk } = context.holidayProviders;
  govuk.fetch = async (_country, _region, year) => [{ date: '2027-12-31', name: `For ${year}` }];
  const { source } = await importEngland([2027, 2028]);
  failYears({ 2028: 'unreachable' });

  await refreshSource(context, source.id);

  const titles = (await readEventRows(context)).map(({ title }) => title);
  expect(titles.filter((title) => title.startsWith('For'))).toEqual(['For 2028']);
});

test('leaves an existing source unchanged when its import is cancelled', async () => {
  const { source } = await importEngland([2027]);

  const request = importEngland([2028], { signal: AbortSignal.abort() });

  await expect(request).rejects.toMatchObject({ code: 'cancelled' });
  await expect(listSources(context)).resolves.toEqual([source]);
});

describe('listUpcomingHolidays', () => {
  test('lists holidays from today, up to the limit', async () => {
    await importEngland([2027]);

    await expect(listUpcomingHolidays(context, '2027-03-26', 2)).resolves.toMatchObject([
      { title: 'Good Friday', start: '2027-03-26', source: { name: 'England and Wales' } },
      { title: 'Easter Monday', start: '2027-03-29' },
    ]);
  });

  test('lists a holiday once even if two providers spell it differently', async () => {
    const { enrico } = context.holidayProviders;
    enrico.fetch = async () => [{ date: '2027-01-01', name: "New Year's day" }];
    await importEngland([2027]);
    await importHolidays(context, { country: 'deu', years: [2027] });

    await expect(listUpcomingHolidays(context, '2027-01-01', 2)).resolves.toMatchObject([
      { title: 'New Year’s Day', source: { name: 'England and Wales' } },
      { title: 'Good Friday' },
    ]);
  });

  test('leaves out feeds and hidden sources', async () => {
    const { source } = await importEngland([2027]);
    await setSourceVisibility(context, source.id, false);
    await addFeedSource(context, { events: [{ start: '2027-02-01' }] });

    await expect(listUpcomingHolidays(context, '2027-01-10', 5)).resolves.toEqual([]);
  });
});
