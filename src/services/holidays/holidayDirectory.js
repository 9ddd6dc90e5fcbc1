// An entry is `{country, alpha2, name, providerKey, firstYear, lastYear, regionRequired, regions}`.
// `country` is a lower-case alpha-3 code and a region is `{code, name}`.

import keyBy from 'lodash/keyBy';
import unionBy from 'lodash/unionBy';
import BUNDLED_ENTRIES from '../../../assets/holiday-directory.json';

const BUNDLED_ENTRIES_BY_COUNTRY = keyBy(BUNDLED_ENTRIES, 'country');

function toEntry(row) {
  return {
    country: row.country,
    alpha2: row.alpha2,
    name: row.name,
    providerKey: row.provider_key,
    firstYear: row.first_year,
    lastYear: row.last_year,
    regionRequired: row.region_required === 1,
    regions: JSON.parse(row.regions),
  };
}

function insertEntries(connection, entries) {
  return connection.runAsync(
    `INSERT INTO directory_entries
       (country, alpha2, name, provider_key, first_year, last_year, region_required, regions)
     SELECT value ->> 'country', value ->> 'alpha2', value ->> 'name', value ->> 'providerKey',
       value ->> 'firstYear', value ->> 'lastYear', value ->> 'regionRequired', value -> 'regions'
     FROM json_each(?)`,
    [JSON.stringify(entries)],
  );
}

/** Resolves to the entries in name order. An empty table is first filled from the bundle. */
export function listDirectoryEntries({ database }) {
  return database.runTransaction(async (connection) => {
    const hasEntries = await connection.getFirstAsync('SELECT 1 FROM directory_entries LIMIT 1');
    if (!hasEntries) await insertEntries(connection, BUNDLED_ENTRIES);
    const rows = await connection.getAllAsync('SELECT * FROM directory_entries ORDER BY name');
    return rows.map(toEntry);
  });
}

/** Enrico lists no alpha-2 codes or region names, so those come from the bundle. */
function mergeWithBundledEntry({ country, name, regionCodes, firstYear, lastYear }) {
  const bundledEntry = BUNDLED_ENTRIES_BY_COUNTRY[country] ?? {
    alpha2: null,
    name,
    regionRequired: false,
    regions: [],
  };
  const regions = unionBy(
    bundledEntry.regions.filter(({ code }) => regionCodes.includes(code)),
    regionCodes.map((code) => ({ code, name: code.toUpperCase() })),
    'code',
  );
  return {
    ...bundledEntry,
    country,
    providerKey: 'enrico',
    firstYear,
    lastYear,
    regionRequired: bundledEntry.regionRequired && regions.length > 0,
    regions,
  };
}

/**
 * Replaces the Enrico entries with its current list. The GOV.UK entry is never replaced.
 * @throws {FetchError} The stored entries are then unchanged.
 */
export async function refreshDirectory({ database, holidayProviders }) {
  const countries = await holidayProviders.enrico.listCountries();
  const entries = unionBy(
    BUNDLED_ENTRIES.filter(({ providerKey }) => providerKey === 'govuk'),
    countries.map(mergeWithBundledEntry),
    'country',
  );
  await database.runTransaction(async (connection) => {
    const { changes } = await connection.runAsync('DELETE FROM directory_entries');
    // An empty table means that "Delete all data" ran during the request.
    if (changes > 0) await insertEntries(connection, entries);
  });
}
