import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { isValidDate } from '../../dates/calendarDate';
import { FetchError } from '../http/FetchError';

/**
 * Returns `convert(json)` for the JSON in `text`.
 * @throws {FetchError} `invalidResponse` if `text` is not JSON or `convert` throws.
 */
export function parseResponse(text, convert) {
  try {
    return convert(JSON.parse(text));
  } catch (error) {
    throw new FetchError('invalidResponse', { cause: error });
  }
}

export function requireText(value) {
  if (typeof value !== 'string' || value.trim() === '') {
    throw new TypeError(`value must be a non-empty string; got ${value}`);
  }
  return value.trim();
}

export function requireDate(value) {
  if (!isValidDate(value)) throw new TypeError(`value must be a YYYY-MM-DD date; got ${value}`);
  return value;
}

export function formatObservedName(name) {
  return `${name} (observed)`;
}

/**
 * Returns the `holidays` of one year in date order, without repeats.
 * @throws {FetchError} `yearUnavailable` if there are none.
 */
export function normalizeHolidays(holidays) {
  if (holidays.length === 0) throw new FetchError('yearUnavailable');
  return sortBy(
    uniqBy(holidays, ({ date, name }) => `${date} ${name}`),
    'date',
  );
}
