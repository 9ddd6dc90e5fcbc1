import { splitDate } from '../../../src/dates/calendarDate';
import { createHolidayProviders } from '../../../src/services/holidays/createHolidayProviders';
import { createHttpClient } from '../../../src/services/http/createHttpClient';
import { setUpLoopbackServer } from '../../support/loopbackServer';

const server = setUpLoopbackServer();

function createProviders(clientOptions) {
  return createHolidayProviders(createHttpClient(fetch, clientOptions), {
    enricoBaseUrl: server.origin,
    govUkBaseUrl: server.origin,
  });
}

function createEnricoHoliday(date, text, fields) {
  return { date: splitDate(date), name: [{ lang: 'en', text }], ...fields };
}

describe('Enrico', () => {
  const newYear = createEnricoHoliday('2028-01-01', 'New Year');
  const fetchYear = () => createProviders().enrico.fetch('usa', 'dc', 2028);

  test.each([
    ['dc', '/getHolidaysForYear/?year=2028&country=usa&region=dc&holidayType=public_holiday'],
    [null, '/getHolidaysForYear/?year=2028&country=usa&holidayType=public_holiday'],
  ])('sends only the holiday query for region %s', async (region, url) => {
    server.respondWith([newYear]);
    await (await fetch(server.origin)).text();
    const platformHeaders = server.requests.pop().headers;

    await createProviders().enrico.fetch('usa', region, 2028);

    expect(server.requests).toEqual([{ url, method: 'GET', headers: platformHeaders }]);
  });

  test.each([
    ['the English name when it is not first', ['de', 'en'], 'Name in en'],
    ['the first name when none is English', ['de', 'fr'], 'Name in de'],
  ])('selects %s', async (_title, languages, expectedName) => {
    const name = languages.map((lang) => ({ lang, text: `Name in ${lang}` }));
    server.respondWith([{ ...newYear, name }]);

    await expect(fetchYear()).resolves.toEqual([{ date: '2028-01-01', name: expectedName }]);
  });

  test('adds an entry for observedOn, even in the previous year', async () => {
    server.respondWith([{ ...newYear, observedOn: splitDate('2027-12-31') }]);

    await expect(fetchYear()).resolves.toEqual([
      { date: '2027-12-31', name: 'New Year (observed)' },
      { date: '2028-01-01', name: 'New Year' },
    ]);
  });

  test('marks an ADDITIONAL_HOLIDAY row as observed', async () => {
    const flags = ['ADDITIONAL_HOLIDAY'];
    server.respondWith([createEnricoHoliday('2028-01-03', 'New Year', { flags })]);

    await expect(fetchYear()).resolves.toEqual([
      { date: '2028-01-03', name: 'New Year (observed)' },
    ]);
  });

  test('covers each day through dateTo', async () => {
    const dateTo = splitDate('2028-03-01');
    server.respondWith([createEnricoHoliday('2028-02-28', 'Festival', { dateTo })]);

    const holidays = await fetchYear();

    expect(holidays.map(({ date }) => date)).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
  });

  test('merges rows only if both date and name repeat', async () => {
    server.respondWith([newYear, createEnricoHoliday('2028-01-01', 'Founding Day'), newYear]);

    const holidays = await fetchYear();

    expect(holidays.map(({ name }) => name)).toEqual(['New Year', 'Founding Day']);
  });

  test.each([
    ['unreachable', 500, { error: "Country 'usa' is not supported" }],
    ['yearUnavailable', 500, { error: 'Dates before 1 Jan 2030 are not supported' }],
    ['yearUnavailable', 500, { error: 'Dates after 31 Dec 2020 are not supported' }],
    ['yearUnavailable', 200, []],
    ['invalidResponse', 200, { error: 'Internal error' }],
    ['invalidResponse', 200, '<html></html>'],
    ['invalidResponse', 200, [null]],
    ['invalidResponse', 200, [{ ...newYear, name: [] }]],
    ['invalidResponse', 200, [createEnricoHoliday('2028-02-30', 'Impossible')]],
    ['invalidResponse', 200, [{ ...newYear, dateTo: splitDate('2027-12-30') }]],
    ['invalidResponse', 200, [{ ...newYear, dateTo: splitDate('9999-12-31') }]],
  ])('rejects with %s for status %i and body %j', async (code, status, body) => {
    server.respondWith(body, status);

    await expect(fetchYear()).rejects.toMatchObject({ code });
  });

  test('lists the supported countries', async () => {
    const coverage = { fromDate: splitDate('2011-01-01'), toDate: splitDate('32767-12-31') };
    server.respondWith([{ countryCode: 'deu', fullName: 'Germany', regions: ['by'], ...coverage }]);

    await expect(createProviders().enrico.listCountries()).resolves.toEqual([
      { country: 'deu', name: 'Germany', regionCodes: ['by'], firstYear: 2011, lastYear: 32767 },
    ]);
  });

  test.each([[[]], [{}], [[{ countryCode: 'deu' }]]])(
    'rejects the country list %j',
    async (body) => {
      server.respondWith(body);

      const request = createProviders().enrico.listCountries();

      await expect(request).rejects.toMatchObject({ code: 'invalidResponse' });
    },
  );
});

describe('GOV.UK', () => {
  const divisions = {
    'england-and-wales': {
      events: [
        { title: 'Christmas Day', date: '2026-12-25', notes: '' },
        { title: 'Christmas Day', date: '2027-12-27', notes: 'Substitute day' },
      ],
    },
    scotland: { events: [{ title: 'St Andrew’s Day', date: '2026-11-30', notes: '' }] },
  };
  const fetchYear = (year) => createProviders().govuk.fetch('gbr', 'england-and-wales', year);

  beforeEach(() => server.respondWith(divisions));

  test('returns only the requested division and year', async () => {
    await expect(fetchYear(2026)).resolves.toEqual([{ date: '2026-12-25', name: 'Christmas Day' }]);
  });

  test('marks a substitute day as observed', async () => {
    await expect(fetchYear(2027)).resolves.toEqual([
      { date: '2027-12-27', name: 'Christmas Day (observed)' },
    ]);
  });

  test('sends no query', async () => {
    await fetchYear(2026);

    expect(server.requests.map(({ url }) => url)).toEqual(['/bank-holidays.json']);
  });

  test('reports a year that the file lacks', async () => {
    await expect(fetchYear(2035)).rejects.toMatchObject({ code: 'yearUnavailable' });
  });

  test.each([
    '<html></html>',
    { scotland: divisions.scotland },
    { 'england-and-wales': { events: [{ title: 'Christmas Day', date: '25/12/2026' }] } },
  ])('rejects the body %j', async (body) => {
    server.respondWith(body);

    await expect(fetchYear(2026)).rejects.toMatchObject({ code: 'invalidResponse' });
  });
});

test.each(['enrico', 'govuk'])('%s is unreachable if it does not answer', async (providerKey) => {
  server.handleRequest = () => {};

  const request = createProviders({ timeout: 50 })[providerKey].fetch('gbr', 'scotland', 2027);

  await expect(request).rejects.toMatchObject({ code: 'unreachable' });
});
