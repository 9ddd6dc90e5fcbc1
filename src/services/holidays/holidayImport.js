import { mergeYears, storeDownload } from '../calendar/sourceDownload';
import { updateSourceEvents } from '../calendar/sourceRefresh';
import { insertSource, listSources, readSources, validateCapacity } from '../calendar/sources';
import { assertValidFields } from '../ValidationError';
import { listDirectoryEntries } from './holidayDirectory';
import { downloadHolidays } from './holidayDownload';

/** Returns the source among `sources` for `country` and `region`, which is null for nationwide. */
export function findHolidaySource(sources, { country, region }) {
  return sources.find((source) => source.country === country && source.region === region);
}

export function findRegion(entry, regionCode) {
  return entry.regions.find(({ code }) => code === regionCode);
}

export function validateRegion(entry, regionCode) {
  if (regionCode === null) return entry.regionRequired ? { code: 'regionRequired' } : null;
  return findRegion(entry, regionCode) ? null : { code: 'unsupportedRegion' };
}

function formatSourceName(entry, regionCode) {
  if (regionCode === null) return entry.name;
  const regionName = findRegion(entry, regionCode).name;
  // "Scotland" is clear by itself; "Georgia" or "Victoria" is not.
  return entry.providerKey === 'govuk' ? regionName : `${regionName}, ${entry.name}`;
}

async function createHolidaySource(context, newSource, { signal }) {
  const download = await downloadHolidays(context, newSource, { signal });
  return context.database.runTransaction(async (connection) => {
    // Another import can finish during the download.
    const sources = await readSources(connection);
    let sourceId = findHolidaySource(sources, newSource)?.id;
    if (!sourceId) {
      assertValidFields({ country: validateCapacity(sources) });
      sourceId = await insertSource(context, connection, newSource);
    }
    return storeDownload(context, connection, sourceId, download);
  });
}

/**
 * Imports `years` into the one source of `country` and `region`, and refreshes the years that it
 * already has. Resolves like `refreshSource`.
 * @throws {ValidationError} For the fields `country`, `region` and `years`.
 * @throws {FetchError} If no year could be fetched. No source is then created.
 */
export async function importHolidays(context, { country, region = null, years }, { signal } = {}) {
  const entries = await listDirectoryEntries(context);
  const entry = entries.find((candidate) => candidate.country === country);
  assertValidFields({
    country: entry ? null : { code: 'unsupportedCountry' },
    region: entry ? validateRegion(entry, region) : null,
    years: years.length > 0 ? null : { code: 'yearsRequired' },
  });

  const sources = await listSources(context);
  const source = findHolidaySource(sources, { country, region });
  const mergedYears = mergeYears(source?.years ?? [], years);
  if (source) return updateSourceEvents(context, { ...source, years: mergedYears }, { signal });

  assertValidFields({ country: validateCapacity(sources) });
  const newSource = {
    kind: 'holiday',
    name: formatSourceName(entry, region),
    providerKey: entry.providerKey,
    country,
    region,
    years: mergedYears,
  };
  return createHolidaySource(context, newSource, { signal });
}
