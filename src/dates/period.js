import {
  DAYS_PER_WEEK,
  MONTHS_PER_YEAR,
  getAnniversary,
  getMonthLength,
  splitDate,
} from './calendarDate';

const FEBRUARY = 2;

/**
 * Returns the `{years, months, days}` from `startDate` to `endDate`, which must not be earlier.
 * A short day of month borrows the months before `endDate`, latest first.
 */
export function getPeriod(startDate, endDate) {
  const start = splitDate(startDate);
  const end = splitDate(endDate);
  if (endDate === getAnniversary(startDate, end.year)) {
    return { years: end.year - start.year, months: 0, days: 0 };
  }

  const startsOnLeapDay = start.month === FEBRUARY && start.day === 29;
  let monthCount = (end.year - start.year) * MONTHS_PER_YEAR + end.month - start.month;
  let days = end.day - start.day;
  let borrowedMonth = end.month;
  // February can be too short to cover the deficit, so January is borrowed as well.
  while (days < 0) {
    borrowedMonth = borrowedMonth === 1 ? MONTHS_PER_YEAR : borrowedMonth - 1;
    const isLeapFebruary = startsOnLeapDay && borrowedMonth === FEBRUARY;
    days += isLeapFebruary ? 29 : getMonthLength(end.year, borrowedMonth);
    monthCount -= 1;
  }
  return {
    years: Math.floor(monthCount / MONTHS_PER_YEAR),
    months: monthCount % MONTHS_PER_YEAR,
    days,
  };
}

export function splitIntoWeeks(dayCount) {
  return { weeks: Math.floor(dayCount / DAYS_PER_WEEK), extraDays: dayCount % DAYS_PER_WEEK };
}
