// A period is the day, week, month or year that FREQ names. Every day here is an epoch day.

import range from 'lodash/range';
import sortedUniq from 'lodash/sortedUniq';
import {
  DAYS_PER_WEEK,
  MONTHS_PER_YEAR,
  getEpochDayWeekday,
  getMonthLength,
  splitEpochDay,
  toEpochDay,
} from '../dates/calendarDate';

const ALL_MONTHS = range(1, MONTHS_PER_YEAR + 1);

/** Returns the 0-based indexes of the 1-based `positions` that exist. -1 is the last position. */
export function resolvePositions(positions, length) {
  const indexes = [];
  for (const position of positions) {
    if (Math.abs(position) <= length) indexes.push(position > 0 ? position - 1 : length + position);
  }
  return sortedUniq(indexes.sort((left, right) => left - right));
}

function hasPosition(positions, index, length) {
  return positions.has(index + 1) || positions.has(index - length);
}

function getWeekdayOnOrAfter(day, weekday) {
  return day + ((weekday - getEpochDayWeekday(day) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

function getStartOfWeek(day, weekStart) {
  return getWeekdayOnOrAfter(day - DAYS_PER_WEEK + 1, weekStart);
}

/** Week 1 is the first with four days in `year`, so it always contains 4 January. */
function getStartOfWeekYear(year, weekStart) {
  return getStartOfWeek(toEpochDay(year, 1, 4), weekStart);
}

function listDaysInSpan(firstDay, dayCount, { byWeekday }) {
  if (!byWeekday) return range(firstDay, firstDay + dayCount);
  const days = [];
  for (const weekday of byWeekday.keys()) {
    const firstMatch = getWeekdayOnOrAfter(firstDay, weekday);
    for (let day = firstMatch; day < firstDay + dayCount; day += DAYS_PER_WEEK) days.push(day);
  }
  return days.sort((left, right) => left - right);
}

function listDaysInMonth(year, month, rule) {
  const firstDay = toEpochDay(year, month, 1);
  const monthLength = getMonthLength(year, month);
  if (!rule.byMonthDay) return listDaysInSpan(firstDay, monthLength, rule);
  return resolvePositions(rule.byMonthDay, monthLength).map((index) => firstDay + index);
}

function listDaysInWeekYear(year, rule) {
  const firstDay = getStartOfWeekYear(year, rule.weekStart);
  const weekCount = (getStartOfWeekYear(year + 1, rule.weekStart) - firstDay) / DAYS_PER_WEEK;
  return resolvePositions(rule.byWeekNumber, weekCount).flatMap((index) =>
    listDaysInSpan(firstDay + index * DAYS_PER_WEEK, DAYS_PER_WEEK, rule),
  );
}

// `getIndex` numbers periods consecutively. `listCandidates` returns, in ascending order, a
// superset of the days of one period that match the rule.
const PERIODS_BY_FREQUENCY = {
  DAILY: {
    getIndex: (day) => day,
    listCandidates: (index) => [index],
  },
  WEEKLY: {
    getIndex: (day, rule) => Math.floor(getStartOfWeek(day, rule.weekStart) / DAYS_PER_WEEK),
    listCandidates(index, rule) {
      const firstDay = getWeekdayOnOrAfter(index * DAYS_PER_WEEK, rule.weekStart);
      return listDaysInSpan(firstDay, DAYS_PER_WEEK, rule);
    },
  },
  MONTHLY: {
    getIndex(day) {
      const { year, month } = splitEpochDay(day);
      return year * MONTHS_PER_YEAR + month - 1;
    },
    listCandidates: (index, rule) =>
      listDaysInMonth(Math.floor(index / MONTHS_PER_YEAR), (index % MONTHS_PER_YEAR) + 1, rule),
  },
  YEARLY: {
    getIndex: (day) => splitEpochDay(day).year,
    listCandidates: (year, rule) =>
      [...(rule.byMonth ?? ALL_MONTHS)].flatMap((month) => listDaysInMonth(year, month, rule)),
  },
};

// A year of numbered weeks can start in December and end in January.
const WEEK_YEAR_PERIOD = {
  getIndex: (day, rule) => splitEpochDay(getStartOfWeek(day, rule.weekStart) + 3).year,
  listCandidates: listDaysInWeekYear,
};

/** Returns the `{getIndex(day, rule), listCandidates(index, rule)}` of `rule`. */
export function getPeriodType({ frequency, byWeekNumber }) {
  return frequency === 'YEARLY' && byWeekNumber
    ? WEEK_YEAR_PERIOD
    : PERIODS_BY_FREQUENCY[frequency];
}

/** Returns `rule` with the day parts that it lacks taken from `startDay`. */
export function applyDayDefaults(rule, startDay) {
  const { frequency } = rule;
  if (frequency === 'DAILY' || rule.byWeekday || rule.byMonthDay || rule.byYearDay) return rule;
  if (frequency === 'WEEKLY' || (frequency === 'YEARLY' && rule.byWeekNumber)) {
    return { ...rule, byWeekday: new Map([[getEpochDayWeekday(startDay), new Set([0])]]) };
  }
  const { month, day } = splitEpochDay(startDay);
  const byMonth = frequency === 'YEARLY' ? (rule.byMonth ?? new Set([month])) : rule.byMonth;
  return { ...rule, byMonth, byMonthDay: new Set([day]) };
}

/** Whether the day at `index` of `length` days is, for example, the 2nd or last of its weekday. */
function hasWeekdayOrdinal(ordinals, index, length) {
  return (
    ordinals.has(Math.floor(index / DAYS_PER_WEEK) + 1) ||
    ordinals.has(Math.floor((index - length) / DAYS_PER_WEEK))
  );
}

/** Whether `epochDay` satisfies BYMONTH, BYMONTHDAY, BYYEARDAY and BYDAY. */
export function matchesDayParts(epochDay, rule) {
  const { frequency, byMonth, byMonthDay, byYearDay, byWeekday } = rule;
  const ordinals = byWeekday?.get(getEpochDayWeekday(epochDay));
  if (byWeekday && !ordinals) return false;
  const needsOrdinal =
    ordinals && !ordinals.has(0) && (frequency === 'MONTHLY' || frequency === 'YEARLY');
  if (!byMonth && !byMonthDay && !byYearDay && !needsOrdinal) return true;

  const { year, month, day } = splitEpochDay(epochDay);
  if (byMonth && !byMonth.has(month)) return false;
  const monthLength = getMonthLength(year, month);
  if (byMonthDay && !hasPosition(byMonthDay, day - 1, monthLength)) return false;
  if (!byYearDay && !needsOrdinal) return true;

  const firstDayOfYear = toEpochDay(year, 1, 1);
  const yearLength = toEpochDay(year + 1, 1, 1) - firstDayOfYear;
  if (byYearDay && !hasPosition(byYearDay, epochDay - firstDayOfYear, yearLength)) return false;
  if (!needsOrdinal) return true;

  return frequency === 'MONTHLY' || byMonth
    ? hasWeekdayOrdinal(ordinals, day - 1, monthLength)
    : hasWeekdayOrdinal(ordinals, epochDay - firstDayOfYear, yearLength);
}
