import sortBy from 'lodash/sortBy';
import directoryEntries from '../assets/holiday-directory.json';
import { DAYS_PER_WEEK, addDays, getWeekday, joinDate } from '../src/dates/calendarDate';
import { formatObservedName } from '../src/services/holidays/providerResponse';
import { FetchError } from '../src/services/http/FetchError';

const FIRST_YEAR = 2021;
const LAST_YEAR = 2029;
const SUNDAY = 0;
const MONDAY = 1;
const SATURDAY = 6;

/** The anonymous Gregorian algorithm, with its conventional variable names. */
function getEasterSunday(year) {
  const a = year % 19;
  const b = Math.floor(year / 100);
  const c = year % 100;
  const g = Math.floor((8 * b + 13) / 25);
  const h = (19 * a + b - Math.floor(b / 4) - g + 15) % 30;
  const l = (32 + 2 * (b % 4) + 2 * Math.floor(c / 4) - h - (c % 4)) % 7;
  const m = Math.floor((a + 11 * h + 22 * l) / 451);
  return addDays(joinDate(year, 3, 22), h + l - 7 * m);
}

function getMondayOnOrAfter(date) {
  return addDays(date, (MONDAY - getWeekday(date) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

function isWeekend({ date }) {
  return [SATURDAY, SUNDAY].includes(getWeekday(date));
}

function listCommonHolidays(year) {
  const easterSunday = getEasterSunday(year);
  return [
    { date: joinDate(year, 1, 1), name: 'New Year’s Day' },
    { date: addDays(easterSunday, -2), name: 'Good Friday' },
    { date: addDays(easterSunday, 1), name: 'Easter Monday' },
    { date: joinDate(year, 12, 25), name: 'Christmas Day' },
  ];
}

/** As on GOV.UK, a weekend holiday appears only on the next weekday that is not a holiday. */
function listBankHolidays(year) {
  const holidays = [
    ...listCommonHolidays(year),
    { date: getMondayOnOrAfter(joinDate(year, 5, 1)), name: 'Early May bank holiday' },
    { date: getMondayOnOrAfter(joinDate(year, 5, 25)), name: 'Spring bank holiday' },
    { date: getMondayOnOrAfter(joinDate(year, 8, 25)), name: 'Summer bank holiday' },
    { date: joinDate(year, 12, 26), name: 'Boxing Day' },
  ];
  const bankHolidays = holidays.filter((holiday) => !isWeekend(holiday));
  for (const { date, name } of holidays.filter(isWeekend)) {
    const monday = getMondayOnOrAfter(date);
    const isMondayTaken = bankHolidays.some((holiday) => holiday.date === monday);
    bankHolidays.push({
      date: addDays(monday, isMondayTaken ? 1 : 0),
      name: formatObservedName(name),
    });
  }
  return bankHolidays;
}

/** The dates of the last two differ by country and region, and are not the real ones. */
function listPublicHolidays(year, country, region) {
  const getDate = (month, code) => joinDate(year, month, (parseInt(code, 36) % 28) + 1);
  return [
    ...listCommonHolidays(year),
    { date: joinDate(year, 5, 1), name: 'Labour Day' },
    { date: getDate(10, country), name: 'National Day' },
    ...(region ? [{ date: getDate(6, region), name: 'Regional Day' }] : []),
  ];
}

function waitForDelay(delay, signal) {
  return new Promise((resolve) => {
    setTimeout(resolve, delay);
    signal?.addEventListener('abort', resolve);
  });
}

function createFakeProvider(listHolidays, delay) {
  return {
    async fetch(country, region, year, { signal } = {}) {
      if (delay > 0) await waitForDelay(delay, signal);
      if (signal?.aborted) throw new FetchError('cancelled');
      if (year < FIRST_YEAR || year > LAST_YEAR) throw new FetchError('yearUnavailable');
      return sortBy(listHolidays(year, country, region), 'date');
    },
  };
}

async function listCountries() {
  return directoryEntries.map(({ country, name, regions, firstYear, lastYear }) => ({
    country,
    name,
    regionCodes: regions.map(({ code }) => code),
    firstYear,
    lastYear,
  }));
}

/** Returns stand-ins for `createHolidayProviders` that cover 2021 to 2029 without a network. */
export function createFakeHolidayProviders({ delay = 0 } = {}) {
  return {
    enrico: { ...createFakeProvider(listPublicHolidays, delay), listCountries },
    govuk: createFakeProvider(listBankHolidays, delay),
  };
}
