import times from 'lodash/times';
import { addDays, countDays, joinDate } from '../../dates/calendarDate';
import { FetchError } from '../http/FetchError';
import {
  formatObservedName,
  normalizeHolidays,
  parseResponse,
  requireDate,
  requireText,
} from './providerResponse';

const ENRICO_BASE_URL = 'https://kayaposoft.com/enrico/json/v3.0';
const MAX_HOLIDAY_DAY_COUNT = 366;

// Every error has status 500, so only this message identifies a year outside the coverage.
const UNSUPPORTED_YEAR_PATTERN = /Dates (before|after) .+ are not supported/;

function readDate({ year, month, day }) {
  return requireDate(joinDate(year, month, day));
}

function readName(translations) {
  return requireText((translations.find(({ lang }) => lang === 'en') ?? translations[0]).text);
}

function readYear({ year }) {
  if (!Number.isInteger(year)) throw new TypeError(`year must be an integer; got ${year}`);
  return year;
}

function listCoveredDates({ date, dateTo }) {
  const firstDate = readDate(date);
  const dayCount = countDays(firstDate, readDate(dateTo ?? date)) + 1;
  if (dayCount < 1 || dayCount > MAX_HOLIDAY_DAY_COUNT) {
    throw new RangeError(`holiday on ${firstDate} covers ${dayCount} days`);
  }
  return times(dayCount, (dayIndex) => addDays(firstDate, dayIndex));
}

function expandHoliday(holiday) {
  const name = readName(holiday.name);
  const observedName = formatObservedName(name);
  const isSubstitute = holiday.flags?.includes('ADDITIONAL_HOLIDAY');
  const days = listCoveredDates(holiday).map((date) => ({
    date,
    name: isSubstitute ? observedName : name,
  }));
  if (!holiday.observedOn) return days;
  return [...days, { date: readDate(holiday.observedOn), name: observedName }];
}

function readCountries(countries) {
  if (countries.length === 0) throw new RangeError('countries must not be empty');
  return countries.map(({ countryCode, fullName, regions, fromDate, toDate }) => ({
    country: requireText(countryCode),
    name: requireText(fullName),
    regionCodes: regions.map(requireText),
    firstYear: readYear(fromDate),
    lastYear: readYear(toDate),
  }));
}

export function createEnricoProvider(httpClient, baseUrl = ENRICO_BASE_URL) {
  async function requestHolidays(query, signal) {
    try {
      // The trailing slash is required: each operation is a directory on the server.
      return await httpClient.getText(`${baseUrl}/getHolidaysForYear/`, {
        params: { ...query, holidayType: 'public_holiday' },
        signal,
      });
    } catch (error) {
      const isUnsupportedYear = UNSUPPORTED_YEAR_PATTERN.test(error.responseText ?? '');
      throw isUnsupportedYear ? new FetchError('yearUnavailable', { cause: error }) : error;
    }
  }

  return {
    async fetch(country, region, year, { signal } = {}) {
      const text = await requestHolidays({ year, country, region }, signal);
      return normalizeHolidays(parseResponse(text, (holidays) => holidays.flatMap(expandHoliday)));
    },

    /** Resolves to `{country, name, regionCodes, firstYear, lastYear}[]`. */
    async listCountries() {
      const text = await httpClient.getText(`${baseUrl}/getSupportedCountries/`);
      return parseResponse(text, readCountries);
    },
  };
}
