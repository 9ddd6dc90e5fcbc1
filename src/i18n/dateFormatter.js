import { countDays, getWeekday, padTwoDigits, splitDate } from '../dates/calendarDate';

const DAYS_PER_COMMON_YEAR = 365;

/**
 * Returns functions that write dates in `dateOrder` ('dmy', 'mdy' or 'ymd') with the names and
 * patterns of the translation function `t`. A `style` is a key of `dates.patterns.<dateOrder>`.
 */
export function createDateFormatter({ t, dateOrder, uses24HourClock, today }) {
  const monthNames = t('dates.months', { returnObjects: true });
  const shortMonthNames = t('dates.shortMonths', { returnObjects: true });
  const weekdayNames = t('dates.weekdays', { returnObjects: true });
  const shortWeekdayNames = t('dates.shortWeekdays', { returnObjects: true });

  function formatDate(date, style, extraValues) {
    const { year, month, day } = splitDate(date);
    const weekday = getWeekday(date);
    return t(`dates.patterns.${dateOrder}.${style}`, {
      date,
      year: String(year).padStart(4, '0'),
      day,
      month: monthNames[month - 1],
      shortMonth: shortMonthNames[month - 1],
      weekday: weekdayNames[weekday],
      shortWeekday: shortWeekdayNames[weekday],
      ...extraValues,
    });
  }

  function isCurrentYear(date) {
    return splitDate(date).year === splitDate(today).year;
  }

  function isYearImplied(date) {
    const remainingDays = countDays(today, date);
    return isCurrentYear(date) || (remainingDays > 0 && remainingDays < DAYS_PER_COMMON_YEAR);
  }

  /** Omits the year of a date in this year or within the next twelve months. */
  function formatNearDate(date, style) {
    return formatDate(date, isYearImplied(date) ? `${style}NoYear` : style);
  }

  /** Writes one day in `style`, and several days as a range without weekdays. */
  function formatDateRange({ startDate, endDate }, style) {
    if (startDate === endDate) return formatNearDate(startDate, style);
    const omitsYear = isYearImplied(startDate) && isYearImplied(endDate);
    if (omitsYear && startDate.slice(0, -2) === endDate.slice(0, -2)) {
      return formatDate(startDate, 'dayRange', { endDate, endDay: splitDate(endDate).day });
    }
    const endpointStyle = omitsYear ? 'plainNoYear' : 'plain';
    return t('dates.range', {
      start: formatDate(startDate, endpointStyle),
      end: formatDate(endDate, endpointStyle),
    });
  }

  function formatMonthAndYear(date) {
    const { year, month } = splitDate(date);
    return t('dates.monthYear', { month: monthNames[month - 1], year });
  }

  /** Omits the current year. */
  function formatMonth(date) {
    return isCurrentYear(date) ? monthNames[splitDate(date).month - 1] : formatMonthAndYear(date);
  }

  function formatTime({ hour, minute }) {
    const values = { hour: padTwoDigits(hour), minute: padTwoDigits(minute) };
    if (uses24HourClock) return t('dates.time24', values);
    return t(hour < 12 ? 'dates.timeAm' : 'dates.timePm', { ...values, hour: hour % 12 || 12 });
  }

  return {
    monthNames,
    weekdayNames,
    shortWeekdayNames,
    formatDate,
    formatNearDate,
    formatDateRange,
    formatMonth,
    formatMonthAndYear,
    formatTime,
  };
}
