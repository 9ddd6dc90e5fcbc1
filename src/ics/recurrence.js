import { MILLISECONDS_PER_DAY } from '../dates/timeZone';
import {
  applyDayDefaults,
  getPeriodType,
  matchesDayParts,
  resolvePositions,
} from './recurrencePeriods';
import { getWallDay, toMilliseconds } from './values';
import { assertOccurrenceCount } from './workBudget';

/** Returns, in ascending order, the milliseconds after midnight at which `rule` occurs. */
function listTimesOfDay({ byHour, byMinute, bySecond }, start) {
  const startTime = start.wallTime - getWallDay(start.wallTime) * MILLISECONDS_PER_DAY;
  if (start.isDate || !(byHour || byMinute || bySecond)) return [startTime];

  const startClock = new Date(startTime);
  const times = [];
  for (const hour of byHour ?? [startClock.getUTCHours()]) {
    for (const minute of byMinute ?? [startClock.getUTCMinutes()]) {
      for (const second of bySecond ?? [startClock.getUTCSeconds()]) {
        times.push(toMilliseconds(hour, minute, second));
      }
    }
  }
  return times;
}

/** Returns each of `times` on each of `days`, or only the wall times that BYSETPOS selects. */
function combineDaysAndTimes(days, times, { bySetPosition }, budget) {
  const length = days.length * times.length;
  budget.consumeSteps(bySetPosition ? bySetPosition.size : length);
  if (bySetPosition) {
    return resolvePositions(bySetPosition, length).map(
      (index) =>
        days[Math.floor(index / times.length)] * MILLISECONDS_PER_DAY + times[index % times.length],
    );
  }
  const wallTimes = [];
  for (const day of days) {
    for (const time of times) wallTimes.push(day * MILLISECONDS_PER_DAY + time);
  }
  return wallTimes;
}

/**
 * Returns, in ascending order, the wall times from `range.first` to `range.last` at which
 * `parsedRule` repeats `start`. `start` counts toward COUNT, but is not returned. The caller applies
 * UNTIL through `range.last`, because its meaning depends on the time zone.
 */
export function expandRule(parsedRule, start, range, budget) {
  if (range.last < range.first || range.last <= start.wallTime) return [];

  const startDay = getWallDay(start.wallTime);
  const lastDay = getWallDay(range.last);
  const rule = applyDayDefaults(parsedRule, startDay);
  const times = listTimesOfDay(rule, start);
  budget.consumeSteps(times.length);

  // Only a COUNT that can run out within the range forces iteration from the start.
  const canReachCount = rule.count <= (lastDay - startDay + 1) * times.length;
  const firstDay = canReachCount ? startDay : Math.max(startDay, getWallDay(range.first));
  const { getIndex, listCandidates } = getPeriodType(rule);
  const startIndex = getIndex(startDay, rule);
  const skippedIntervalCount = Math.ceil((getIndex(firstDay, rule) - startIndex) / rule.interval);
  const firstIndex = startIndex + skippedIntervalCount * rule.interval;
  const lastIndex = getIndex(lastDay, rule);

  const wallTimes = [];
  let remainingCount = rule.count - 1;
  for (let index = firstIndex; index <= lastIndex && remainingCount > 0; index += rule.interval) {
    const candidates = listCandidates(index, rule);
    budget.consumeSteps(candidates.length + 1);
    const days = candidates.filter((day) => matchesDayParts(day, rule));
    for (const wallTime of combineDaysAndTimes(days, times, rule, budget)) {
      if (wallTime <= start.wallTime || wallTime > range.last || remainingCount === 0) continue;
      remainingCount -= 1;
      if (wallTime >= range.first) wallTimes.push(wallTime);
    }
    assertOccurrenceCount(wallTimes.length);
  }
  return wallTimes;
}
