// An occurrence is `{event, start, end}`, where `end` is exclusive. Both are instants for a timed
// event, and wall times for an all-day event.

import { MAX_DATE, MIN_DATE, getEpochDay } from '../dates/calendarDate';
import { MILLISECONDS_PER_DAY, MILLISECONDS_PER_SECOND } from '../dates/timeZone';
import { InvalidValueError } from './InvalidValueError';
import { expandRule } from './recurrence';
import { getWallDay } from './values';
import { assertOccurrenceCount } from './workBudget';

const MIN_TIME = getEpochDay(MIN_DATE) * MILLISECONDS_PER_DAY;
const MAX_TIME = (getEpochDay(MAX_DATE) + 1) * MILLISECONDS_PER_DAY - MILLISECONDS_PER_SECOND;
const ONE_DAY = { dayCount: 0, milliseconds: MILLISECONDS_PER_DAY };
const NO_DURATION = { dayCount: 0, milliseconds: 0 };

/** Converts `value` to the unit of the occurrences of `event`. A floating value is in its zone. */
function resolveTime(value, event, zones) {
  if (event.start.isDate) return zones.getAllDayWallTime(value);
  return zones.getZone(value, zones.getZone(event.start)).toInstant(value.wallTime);
}

function resolveStart(value, event, zones) {
  const time = resolveTime(value, event, zones);
  return event.start.isDate ? getWallDay(time) * MILLISECONDS_PER_DAY : time;
}

/** `period` is the event itself or one of its RDATE periods. */
function getDuration({ start, end, duration }, event, zones) {
  if (!end) return duration ?? (event.start.isDate ? ONE_DAY : NO_DURATION);
  const milliseconds = resolveTime(end, event, zones) - resolveStart(start, event, zones);
  return { dayCount: 0, milliseconds };
}

function createOccurrence(event, startValue, duration, zones) {
  const start = resolveStart(startValue, event, zones);
  if (start < MIN_TIME || start > MAX_TIME) throw new InvalidValueError('instant', start);

  let end = start;
  if (duration.dayCount > 0) {
    const wallTime = startValue.wallTime + duration.dayCount * MILLISECONDS_PER_DAY;
    end = resolveTime({ ...startValue, wallTime: Math.min(wallTime, MAX_TIME) }, event, zones);
  }
  return { event, start, end: Math.min(end + duration.milliseconds, MAX_TIME) };
}

function isInRange({ wallTime }, range) {
  return wallTime >= range.first && wallTime <= range.last;
}

/** Returns the last wall time in `range` that the UNTIL value `until` allows. */
function getLastWallTime(until, { start }, { range, zones }) {
  if (!until || until.wallTime > range.last + MILLISECONDS_PER_DAY) return range.last;
  // No offset can move it into the range, so the zone is not consulted.
  if (until.wallTime < range.first - MILLISECONDS_PER_DAY) return until.wallTime;

  let lastWallTime = until.wallTime;
  if (start.isDate || until.isDate) {
    lastWallTime = (getWallDay(zones.getAllDayWallTime(until)) + 1) * MILLISECONDS_PER_DAY - 1;
  } else if (until.isUtc) {
    lastWallTime += zones.getZone(start).getOffset(until.wallTime);
  }
  return Math.min(lastWallTime, range.last);
}

/** Returns the `{start}` of DTSTART and of each repetition, and the RDATE periods, in the range. */
function listPeriods(event, context) {
  const { start, recurrence } = event;
  const { range, budget } = context;
  const periods = [{ start }];
  for (const rule of recurrence.rules) {
    const ruleRange = { first: range.first, last: getLastWallTime(rule.until, event, context) };
    for (const wallTime of expandRule(rule, start, ruleRange, budget)) {
      periods.push({ start: { ...start, wallTime } });
    }
    assertOccurrenceCount(periods.length);
  }
  for (const period of recurrence.periods) {
    // A date in a timed series repeats the time of DTSTART.
    const dayCount = getWallDay(period.start.wallTime) - getWallDay(start.wallTime);
    const wallTime = start.wallTime + dayCount * MILLISECONDS_PER_DAY;
    periods.push(period.start.isDate ? { ...period, start: { ...start, wallTime } } : period);
  }
  return periods.filter((period) => isInRange(period.start, range));
}

/** Returns the occurrences of `periods`, without duplicates and without `excludedStarts`. */
function resolvePeriods(event, periods, excludedStarts, { zones, budget }) {
  budget.consumeSteps(excludedStarts.length);
  const excludedDays = new Set();
  const skippedStarts = new Set();
  for (const value of excludedStarts) {
    if (value.isDate) excludedDays.add(getWallDay(value.wallTime));
    else skippedStarts.add(resolveStart(value, event, zones));
  }

  const eventDuration = getDuration(event, event, zones);
  const occurrences = [];
  for (const period of periods) {
    if (excludedDays.has(getWallDay(period.start.wallTime))) continue;
    const duration =
      period.end || period.duration ? getDuration(period, event, zones) : eventDuration;
    const occurrence = createOccurrence(event, period.start, duration, zones);
    if (!skippedStarts.has(occurrence.start)) occurrences.push(occurrence);
    skippedStarts.add(occurrence.start);
  }
  return occurrences;
}

/**
 * Returns the occurrences of `event`. Those of a series and its overrides are limited to the wall
 * times in `context.range`.
 *
 * @param {object} event A result of `readEvent`.
 * @param {object[] | undefined} overriddenStarts The RECURRENCE-ID values that share its UID.
 * @param {{range: {first: number, last: number}, zones: object, budget: object}} context
 */
export function listOccurrences(event, overriddenStarts, context) {
  const { range, zones } = context;
  if (event.isCancelled || (event.recurrenceId && !isInRange(event.start, range))) return [];

  if (event.recurrence) {
    const periods = listPeriods(event, context);
    if (periods.length === 0) return [];
    const excludedStarts = event.recurrence.excludedStarts.concat(overriddenStarts ?? []);
    return resolvePeriods(event, periods, excludedStarts, context);
  }
  if (overriddenStarts && !event.recurrenceId) {
    return resolvePeriods(event, [event], overriddenStarts, context);
  }
  return [createOccurrence(event, event.start, getDuration(event, event, zones), zones)];
}
