// An instant is milliseconds since the Unix epoch. A wall time is a clock reading, encoded as the
// instant at which a UTC clock shows it. The local getters of `Date` are avoided: Hermes keeps the
// time zone that the process started in.

import memoize from 'lodash/memoize';
import { formatEpochDay, getEpochDay, toEpochDay } from './calendarDate';

export const MILLISECONDS_PER_SECOND = 1000;
export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_HOUR = 3_600_000;
export const MILLISECONDS_PER_DAY = 86_400_000;

// Intl can switch to the Julian calendar before 1582; no zone changed its offset before 1800.
const EARLIEST_OFFSET_INSTANT = toEpochDay(1800, 1, 1) * MILLISECONDS_PER_DAY;

const getFormatter = memoize(
  (timeZone) =>
    new Intl.DateTimeFormat('en-US', {
      timeZone,
      hourCycle: 'h23',
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      second: 'numeric',
    }),
);

/**
 * Returns the milliseconds by which clocks in the IANA zone `timeZone` are ahead of UTC.
 * @throws {RangeError} If `timeZone` is unknown.
 */
export function getZoneOffset(instant, timeZone) {
  const seconds = Math.floor(Math.max(instant, EARLIEST_OFFSET_INSTANT) / MILLISECONDS_PER_SECOND);
  const roundedInstant = seconds * MILLISECONDS_PER_SECOND;
  const text = getFormatter(timeZone).format(roundedInstant);
  const [month, day, year, hour, minute, second] = text.match(/\d+/g).map(Number);
  const wallTime =
    toEpochDay(year, month, day) * MILLISECONDS_PER_DAY +
    hour * MILLISECONDS_PER_HOUR +
    minute * MILLISECONDS_PER_MINUTE +
    second * MILLISECONDS_PER_SECOND;
  return wallTime - roundedInstant;
}

/**
 * Returns the instant of `wallTime` in the zone that `getOffset(instant)` describes. A repeated
 * wall time resolves to its first instant, and a skipped one uses the offset before the gap.
 */
export function resolveWallTime(wallTime, getOffset) {
  const earlierOffset = getOffset(wallTime - MILLISECONDS_PER_DAY);
  if (getOffset(wallTime - earlierOffset) === earlierOffset) return wallTime - earlierOffset;
  const laterOffset = getOffset(wallTime + MILLISECONDS_PER_DAY);
  const isSkipped = getOffset(wallTime - laterOffset) !== laterOffset;
  return wallTime - (isSkipped ? earlierOffset : laterOffset);
}

/** Returns the `{date, hour, minute}` that clocks in `timeZone` show at `instant`. */
export function getLocalDateTime(instant, timeZone) {
  const wallTime = instant + getZoneOffset(instant, timeZone);
  const epochDay = Math.floor(wallTime / MILLISECONDS_PER_DAY);
  const timeOfDay = wallTime - epochDay * MILLISECONDS_PER_DAY;
  return {
    date: formatEpochDay(epochDay),
    hour: Math.floor(timeOfDay / MILLISECONDS_PER_HOUR),
    minute: Math.floor((timeOfDay % MILLISECONDS_PER_HOUR) / MILLISECONDS_PER_MINUTE),
  };
}

/** Returns `YYYY-MM-DDTHH:MM:SSZ`, the format of a timed event's start and end. */
export function formatInstant(instant) {
  return `${new Date(instant).toISOString().slice(0, -'.000Z'.length)}Z`;
}

/** Returns the first instant of `date` in `timeZone`. */
export function getStartOfDay(date, timeZone) {
  return resolveWallTime(getEpochDay(date) * MILLISECONDS_PER_DAY, (instant) =>
    getZoneOffset(instant, timeZone),
  );
}

/** Returns the date in the time zone of `clock`, which is `{getNow, getTimeZone}`. */
export function getToday(clock) {
  return getLocalDateTime(clock.getNow(), clock.getTimeZone()).date;
}

/** Returns the current instant of `clock` as an ISO 8601 string. */
export function getTimestamp(clock) {
  return new Date(clock.getNow()).toISOString();
}
