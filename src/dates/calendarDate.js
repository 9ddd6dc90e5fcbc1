// A date is a `YYYY-MM-DD` string in the proleptic Gregorian calendar. An epoch day is the number
// of days since 1970-01-01. `Date` is avoided: it reads years 0 to 99 as 19xx.

export const MIN_DATE = '0001-01-01';
export const MAX_DATE = '9999-12-31';
export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

const MONTH_LENGTHS = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];
const DAYS_BEFORE_MONTH = [0, 31, 59, 90, 120, 151, 181, 212, 243, 273, 304, 334];
const DAYS_FROM_YEAR_1_TO_EPOCH = 719_162;
const MEAN_YEAR_LENGTH = 365.2425;
const EPOCH_WEEKDAY = 4;
const DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

export function isLeapYear(year) {
  return year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
}

/** `month` is 1 to 12. */
export function getMonthLength(year, month) {
  return month === 2 && isLeapYear(year) ? 29 : MONTH_LENGTHS[month - 1];
}

/** Reads from the end, because an anniversary that follows a date in 9999 has a five-digit year. */
export function splitDate(date) {
  return {
    year: Number(date.slice(0, -6)),
    month: Number(date.slice(-5, -3)),
    day: Number(date.slice(-2)),
  };
}

export function padTwoDigits(value) {
  return value < 10 ? `0${value}` : String(value);
}

export function joinDate(year, month, day) {
  return `${String(year).padStart(4, '0')}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

export function isValidDate(value) {
  if (typeof value !== 'string' || !DATE_PATTERN.test(value)) return false;
  const { year, month, day } = splitDate(value);
  const hasValidMonth = month >= 1 && month <= MONTHS_PER_YEAR;
  return year >= 1 && hasValidMonth && day >= 1 && day <= getMonthLength(year, month);
}

export function toEpochDay(year, month, day) {
  const elapsedYears = year - 1;
  const leapDayCount =
    Math.floor(elapsedYears / 4) -
    Math.floor(elapsedYears / 100) +
    Math.floor(elapsedYears / 400) +
    (month > 2 && isLeapYear(year) ? 1 : 0);
  const dayCount = elapsedYears * 365 + leapDayCount + DAYS_BEFORE_MONTH[month - 1] + day - 1;
  return dayCount - DAYS_FROM_YEAR_1_TO_EPOCH;
}

/** Returns `{year, month, day}`. */
export function splitEpochDay(epochDay) {
  // The estimate is either exact or one year too early.
  let year = Math.floor((epochDay + DAYS_FROM_YEAR_1_TO_EPOCH) / MEAN_YEAR_LENGTH) + 1;
  if (epochDay >= toEpochDay(year + 1, 1, 1)) year += 1;

  // The estimate is either exact or one month too early.
  let month = Math.floor((epochDay - toEpochDay(year, 1, 1)) / 31) + 1;
  let day = epochDay - toEpochDay(year, month, 1) + 1;
  const monthLength = getMonthLength(year, month);
  if (day > monthLength) {
    day -= monthLength;
    month += 1;
  }
  return { year, month, day };
}

export function getEpochDay(date) {
  const { year, month, day } = splitDate(date);
  return toEpochDay(year, month, day);
}

export function formatEpochDay(epochDay) {
  const { year, month, day } = splitEpochDay(epochDay);
  return joinDate(year, month, day);
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getEpochDayWeekday(epochDay) {
  return (((epochDay + EPOCH_WEEKDAY) % DAYS_PER_WEEK) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Returns 0 for Sunday to 6 for Saturday. */
export function getWeekday(date) {
  return getEpochDayWeekday(getEpochDay(date));
}

/** Negative if `endDate` is before `startDate`. */
export function countDays(startDate, endDate) {
  return getEpochDay(endDate) - getEpochDay(startDate);
}

/** @throws {RangeError} If the result is outside years 1 to 9999. */
export function addDays(date, dayCount) {
  const epochDay = getEpochDay(date) + dayCount;
  if (epochDay < getEpochDay(MIN_DATE) || epochDay > getEpochDay(MAX_DATE)) {
    throw new RangeError(`date ${date} plus dayCount ${dayCount} is outside years 1 to 9999`);
  }
  return formatEpochDay(epochDay);
}

/** Returns the month and day of `date` in `year`. 29 February becomes the 28th in a common year. */
export function getAnniversary(date, year) {
  const { month, day } = splitDate(date);
  return joinDate(year, month, Math.min(day, getMonthLength(year, month)));
}

/** Returns `{firstDate, lastDate}` of the month that is `monthOffset` months after that of `date`. */
export function getMonthRange(date, monthOffset = 0) {
  const parts = splitDate(date);
  const monthIndex = parts.year * MONTHS_PER_YEAR + parts.month - 1 + monthOffset;
  const year = Math.floor(monthIndex / MONTHS_PER_YEAR);
  const month = (monthIndex % MONTHS_PER_YEAR) + 1;
  return {
    firstDate: joinDate(year, month, 1),
    lastDate: joinDate(year, month, getMonthLength(year, month)),
  };
}
