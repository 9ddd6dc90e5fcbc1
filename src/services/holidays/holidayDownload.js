import difference from 'lodash/difference';
import map from 'lodash/map';
import partition from 'lodash/partition';
import { FetchError } from '../http/FetchError';

// A UID starts with the requested year, because a substitute day can fall in an adjacent one.
function getUidPrefix(year) {
  return `${year}/`;
}

function toEvent({ date, name }, year) {
  const uid = getUidPrefix(year) + name;
  return { uid, title: name, start: date, end: null, allDay: true, note: null };
}

async function downloadYear(provider, { country, region }, year, signal) {
  try {
    const holidays = await provider.fetch(country, region, year, { signal });
    return { year, events: holidays.map((holiday) => toEvent(holiday, year)) };
  } catch (error) {
    if (!(error instanceof FetchError) || error.code === 'cancelled') throw error;
    return { year, error };
  }
}

/**
 * Resolves to a download (see sourceDownload.js) of the `years` of `source`.
 * @throws {FetchError} If no year could be fetched.
 */
export async function downloadHolidays({ holidayProviders }, source, { signal }) {
  const provider = holidayProviders[source.providerKey];
  const results = await Promise.all(
    source.years.map((year) => downloadYear(provider, source, year, signal)),
  );
  const [successes, errors] = partition(results, 'events');
  const [missingResults, failures] = partition(
    errors,
    ({ error }) => error.code === 'yearUnavailable',
  );
  if (successes.length === 0) throw (failures[0] ?? missingResults[0]).error;

  const missingYears = map(missingResults, 'year');
  return {
    events: successes.flatMap(({ events }) => events),
    replacedUidPrefixes: successes.map(({ year }) => getUidPrefix(year)),
    // A failed year stays in the source, so that the next refresh retries it.
    years: difference(source.years, missingYears),
    errorCode: failures[0]?.error.code,
    failedYears: map(failures, 'year'),
    missingYears,
  };
}
