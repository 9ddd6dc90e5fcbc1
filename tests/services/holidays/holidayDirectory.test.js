import bundledEntries from '../../../assets/holiday-directory.json';
import { deleteAllData } from '../../../src/services/deleteAllData';
import {
  listDirectoryEntries,
  refreshDirectory,
} from '../../../src/services/holidays/holidayDirectory';
import { getYearOptions } from '../../../src/services/holidays/holidayYears';
import { FetchError } from '../../../src/services/http/FetchError';
import { createServiceContext } from '../../support/serviceContext';

const findEntry = (entries, country) => entries.find((entry) => entry.country === country);

/** Resolves to a context whose directory was refreshed from a list of only `listedCountry`. */
async function createRefreshedContext(listedCountry) {
  const defaults = { name: 'Listed', regionCodes: [], firstYear: 2020, lastYear: 2100 };
  const enrico = { listCountries: async () => [{ ...defaults, ...listedCountry }] };
  const context = await createServiceContext({ holidayProviders: { enrico } });
  await listDirectoryEntries(context);
  await refreshDirectory(context);
  return context;
}

test('loads the 60 bundled countries on first use', async () => {
  const entries = await listDirectoryEntries(await createServiceContext());

  expect(entries).toHaveLength(60);
  expect(entries).toEqual(bundledEntries);
});

test('restores the bundled directory after its table is emptied', async () => {
  const context = await createRefreshedContext({ country: 'ind' });

  await context.connection.execAsync('DELETE FROM directory_entries');

  await expect(listDirectoryEntries(context)).resolves.toEqual(bundledEntries);
});

test('writes nothing if all data was deleted during a refresh', async () => {
  const context = await createRefreshedContext({ country: 'ind' });

  const refresh = refreshDirectory(context);
  await deleteAllData(context);
  await refresh;

  await expect(listDirectoryEntries(context)).resolves.toEqual(bundledEntries);
});

test('merges listed regions and coverage with the bundled names', async () => {
  const context = await createRefreshedContext({ country: 'usa', regionCodes: ['pr', 'ca'] });

  expect(findEntry(await listDirectoryEntries(context), 'usa')).toEqual({
    ...findEntry(bundledEntries, 'usa'),
    firstYear: 2020,
    lastYear: 2100,
    regions: [
      { code: 'ca', name: 'California' },
      { code: 'pr', name: 'PR' },
    ],
  });
});

test('adds a newly listed country and removes unlisted ones', async () => {
  const context = await createRefreshedContext({ country: 'ind', name: 'India' });

  await expect(listDirectoryEntries(context)).resolves.toMatchObject([
    { country: 'ind', name: 'India', alpha2: null, providerKey: 'enrico' },
    { country: 'gbr' },
  ]);
});

test('never replaces the GOV.UK entry', async () => {
  const context = await createRefreshedContext({ country: 'gbr', regionCodes: ['eng'] });

  await expect(listDirectoryEntries(context)).resolves.toEqual([findEntry(bundledEntries, 'gbr')]);
});

test('keeps the stored entries when a refresh fails', async () => {
  const context = await createRefreshedContext({ country: 'ind' });
  const storedEntries = await listDirectoryEntries(context);
  context.holidayProviders.enrico.listCountries = () =>
    Promise.reject(new FetchError('unreachable'));

  await expect(refreshDirectory(context)).rejects.toMatchObject({ code: 'unreachable' });
  await expect(listDirectoryEntries(context)).resolves.toEqual(storedEntries);
});

test.each([
  ['deu', '2027-01-10', [2026, 2027, 2028, 2029, 2030], [2027, 2028]],
  ['arg', '2025-06-01', [2025, 2026, 2027, 2028], [2025, 2026]],
  ['chn', '2100-06-01', [2099, 2100], [2100]],
  ['gbr', '2027-01-10', [2026, 2027, 2028, 2029], [2027, 2028]],
  ['gbr', '2031-01-10', [2030, 2031, 2032], [2031, 2032]],
])('offers the covered years of %s on %s', (country, today, selectableYears, defaultYears) => {
  const options = getYearOptions(findEntry(bundledEntries, country), today);

  expect(options).toEqual({ selectableYears, defaultYears });
});
