import { DAYS_PER_WEEK, MONTHS_PER_YEAR, getMonthLength, toEpochDay } from '../dates/calendarDate';
import {
  MILLISECONDS_PER_DAY,
  MILLISECONDS_PER_HOUR,
  MILLISECONDS_PER_MINUTE,
  MILLISECONDS_PER_SECOND,
} from '../dates/timeZone';
import { InvalidValueError } from './InvalidValueError';

const DATE_TIME_PATTERN = /^(\d{4})(\d\d)(\d\d)(?:T([01]\d|2[0-3])([0-5]\d)([0-5]\d|60))?(Z)?$/i;
const DURATION_PATTERN = /^([+-]?)P(?:(\d+)W)?(?:(\d+)D)?(?:T(?:(\d+)H)?(?:(\d+)M)?(?:(\d+)S)?)?$/i;
const UTC_OFFSET_PATTERN = /^([+-]?)([01]\d|2[0-3])([0-5]\d)([0-5]\d)?$/;

/** Each argument is a number or a string of digits. */
export function toMilliseconds(hours = 0, minutes = 0, seconds = 0) {
  return (
    hours * MILLISECONDS_PER_HOUR +
    minutes * MILLISECONDS_PER_MINUTE +
    seconds * MILLISECONDS_PER_SECOND
  );
}

export function getWallDay(wallTime) {
  return Math.floor(wallTime / MILLISECONDS_PER_DAY);
}

function unescapeSegment(segment) {
  return segment
    .replaceAll('\\n', '\n')
    .replaceAll('\\N', '\n')
    .replaceAll('\\,', ',')
    .replaceAll('\\;', ';');
}

/** Returns a TEXT value, unescaped and trimmed. */
export function parseText(text) {
  if (!text.includes('\\')) return text;
  // Splitting at escaped backslashes first keeps `\\n` from becoming a line break.
  return text.split('\\\\').map(unescapeSegment).join('\\').trim();
}

/**
 * Returns a DATE or DATE-TIME value as `{wallTime, isDate, isUtc, timeZoneId}`. The text decides
 * the type, because feeds omit VALUE=DATE and put a TZID on dates.
 */
export function parseDateTime(text, timeZoneId = null) {
  const match = DATE_TIME_PATTERN.exec(text);
  if (!match) throw new InvalidValueError('DATE-TIME', text);

  const year = Number(match[1]);
  const month = Number(match[2]);
  const day = Number(match[3]);
  const hasValidMonth = month >= 1 && month <= MONTHS_PER_YEAR;
  if (year < 1 || !hasValidMonth || day < 1 || day > getMonthLength(year, month)) {
    throw new InvalidValueError('DATE-TIME', text);
  }

  const midnight = toEpochDay(year, month, day) * MILLISECONDS_PER_DAY;
  if (match[4] === undefined) {
    return { wallTime: midnight, isDate: true, isUtc: false, timeZoneId: null };
  }
  const wallTime = midnight + toMilliseconds(match[4], match[5], match[6]);
  return { wallTime, isDate: false, isUtc: match[7] !== undefined, timeZoneId };
}

/** Returns `{dayCount, milliseconds}`. A day follows the wall clock, so it can have 23 hours. */
export function parseDuration(text) {
  const match = DURATION_PATTERN.exec(text);
  if (!match) throw new InvalidValueError('DURATION', text);

  const [, sign, weeks = 0, days = 0, hours, minutes, seconds] = match;
  if (sign === '-') return { dayCount: 0, milliseconds: 0 };
  return {
    dayCount: weeks * DAYS_PER_WEEK + Number(days),
    milliseconds: toMilliseconds(hours, minutes, seconds),
  };
}

/** Returns an RDATE value as `{start, end, duration}`. Only a PERIOD has one of the last two. */
export function parsePeriod(text, timeZoneId) {
  const [startText, endText = ''] = text.split('/');
  const hasDuration = /P/i.test(endText);
  return {
    start: parseDateTime(startText, timeZoneId),
    end: endText && !hasDuration ? parseDateTime(endText, timeZoneId) : null,
    duration: hasDuration ? parseDuration(endText) : null,
  };
}

/** Returns a UTC-OFFSET value in milliseconds. */
export function parseUtcOffset(text) {
  const match = UTC_OFFSET_PATTERN.exec(text);
  if (!match) throw new InvalidValueError('UTC-OFFSET', text);

  const [, sign, hours, minutes, seconds] = match;
  return (sign === '-' ? -1 : 1) * toMilliseconds(hours, minutes, seconds);
}
