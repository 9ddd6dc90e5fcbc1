import { screen } from 'expo-router/testing-library';
import { listSources } from '../../src/services/calendar/sources';
import { importHolidays } from '../../src/services/holidays/holidayImport';
import { FetchError } from '../../src/services/http/FetchError';
import { renderApp } from '../support/renderApp';
import {
  chooseOption,
  getButton,
  listButtonNames,
  pressButton,
  typeText,
} from '../support/userActions';

const DIRECTORY_PATH = '/calendar-sources/holiday-directory';
const JAPAN_PATH = `${DIRECTORY_PATH}/jpn/years`;
const COUNTRY_PATTERN = /, (Nationwide|\d+ regions)/;

function importJapan(context) {
  return importHolidays(context, { country: 'jpn', years: [2027, 2028] });
}

function rejectAsUnreachable() {
  return Promise.reject(new FetchError('unreachable'));
}

test("puts the device's country first", async () => {
  await renderApp(DIRECTORY_PATH, { device: { locale: { regionCode: 'NO' } } });

  expect(listButtonNames(COUNTRY_PATTERN)[0]).toBe('Norway, Nationwide');
});

test('puts the last imported country first, marked as imported', async () => {
  await renderApp(JAPAN_PATH);

  await pressButton('Import 2027–2028');
  await pressButton('Holiday directory');

  expect(listButtonNames(COUNTRY_PATTERN)[0]).toBe('Japan, Nationwide, Imported');
});

test.each(['united k', 'Scotland', 'great britain'])(
  'finds the United Kingdom by "%s"',
  async (query) => {
    await renderApp(DIRECTORY_PATH);

    typeText('Search countries', query);

    expect(listButtonNames(COUNTRY_PATTERN)).toEqual(['United Kingdom, 3 regions']);
  },
);

test.each([
  ['deu', 1],
  ['aus', 0],
])('offers "Nationwide" for %s %i times', async (country, expectedCount) => {
  await renderApp(`${DIRECTORY_PATH}/${country}`);

  expect(listButtonNames('Nationwide')).toHaveLength(expectedCount);
});

test('credits both providers and their licences', async () => {
  await renderApp(DIRECTORY_PATH);

  expect(screen.getByRole('link', { name: 'Enrico Service, MIT License' })).toBeOnTheScreen();
  expect(
    screen.getByRole('link', { name: 'GOV.UK, Open Government Licence v3.0' }),
  ).toBeOnTheScreen();
});

test('keeps one source when the same years are imported again', async () => {
  const { context } = await renderApp(JAPAN_PATH, { prepare: importJapan });
  const sourcesBefore = await listSources(context);

  await pressButton('Import 2027–2028');

  expect(await listSources(context)).toMatchObject([{ eventCount: sourcesBefore[0].eventCount }]);
});

test('names a year that the provider lacks', async () => {
  await renderApp(JAPAN_PATH);

  await chooseOption('2030');
  await pressButton('Import 2027–2030');

  expect(screen.getByText('The holiday service has no dates for 2030.')).toBeOnTheScreen();
});

test('reports an unreachable provider', async () => {
  await renderApp(JAPAN_PATH, {
    device: { holidayProviders: { enrico: { fetch: rejectAsUnreachable } } },
  });

  await pressButton('Import 2027–2028');

  expect(screen.getByText("Couldn't reach calendar")).toBeOnTheScreen();
});

test('keeps the list when its refresh fails', async () => {
  const holidayProviders = { enrico: { listCountries: rejectAsUnreachable } };
  await renderApp(DIRECTORY_PATH, { device: { holidayProviders } });

  await pressButton('Refresh the directory');

  expect(screen.getByText(/^Couldn't refresh the directory/)).toBeOnTheScreen();
  expect(getButton(/^Angola/)).toBeOnTheScreen();
});

test('can be browsed offline, with Import disabled', async () => {
  await renderApp(DIRECTORY_PATH, { device: { isOffline: true } });

  await pressButton(/^Angola/);

  expect(getButton('Import 2027–2028')).toBeDisabled();
  expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
});
