// Date parts are the `{day, month, year}` strings of the date field. An error is `{code, ...}`;
// `isIncomplete` marks one that further typing can resolve.

import { MONTHS_PER_YEAR, getMonthLength, joinDate, splitDate } from './calendarDate';

/** The stored year of a birth date whose year is unknown. Only its month and day are read. */
export const UNKNOWN_YEAR = 1900;
/** Takes the position of an unknown year wherever 29 February must exist. */
export const LEAP_YEAR = 2000;
export const EMPTY_DATE_PARTS = { day: '', month: '', year: '' };
export const PART_NAMES_BY_ORDER = {
  dmy: ['day', 'month', 'year'],
  mdy: ['month', 'day', 'year'],
  ymd: ['year', 'month', 'day'],
};
export const PART_LENGTHS = { day: 2, month: 2, year: 4 };

export function toDateParts(date, { yearUnknown = false } = {}) {
  if (date === null) return EMPTY_DATE_PARTS;
  const [year, month, day] = date.split('-');
  return { day, month, year: yearUnknown ? '' : year };
}

export function isEmptyDateParts({ day, month, year }) {
  return day === '' && month === '' && year === '';
}

function findIncompleteError(parts, yearUnknown) {
  if (isEmptyDateParts(parts)) return { code: 'dateRequired' };
  // A single 0 is the first digit of 01 to 09.
  if (parts.day === '' || parts.day === '0') return { code: 'dayRequired' };
  if (parts.month === '' || parts.month === '0') return { code: 'monthRequired' };
  if (yearUnknown || parts.year.length === PART_LENGTHS.year) return null;
  return { code: parts.year === '' ? 'yearRequired' : 'yearDigits' };
}

function findRangeError({ year, month, day }, yearUnknown) {
  if (month < 1 || month > MONTHS_PER_YEAR) return { code: 'monthRange' };
  if (year < 1) return { code: 'yearRange' };
  if (day < 1) return { code: 'dayRange' };
  const monthLength = getMonthLength(yearUnknown ? LEAP_YEAR : year, month);
  if (day <= monthLength) return null;
  return { code: yearUnknown ? 'monthLengthAnyYear' : 'monthLength', year, month, monthLength };
}

/** Returns `{date, error}`, of which exactly one is null. */
export function readDateParts(parts, { yearUnknown = false } = {}) {
  const incompleteError = findIncompleteError(parts, yearUnknown);
  if (incompleteError) return { date: null, error: { ...incompleteError, isIncomplete: true } };

  const year = yearUnknown ? UNKNOWN_YEAR : Number(parts.year);
  const month = Number(parts.month);
  const day = Number(parts.day);
  const error = findRangeError({ year, month, day }, yearUnknown);
  return { date: error ? null : joinDate(year, month, day), error };
}

export function replaceYear(date, year) {
  const { month, day } = splitDate(date);
  return joinDate(year, month, day);
}
