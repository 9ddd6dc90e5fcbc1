import { InvalidValueError } from './InvalidValueError';
import { parseDateTime } from './values';

const FREQUENCIES = ['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'];
const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
const MONDAY = 1;
const MAX_WEEK_NUMBER = 53;

/** A range that includes negative values counts them from the end, and excludes 0. */
function parseInteger(text, min, max) {
  const value = Number(text);
  if (!Number.isInteger(value) || value < min || value > max || (min < 0 && value === 0)) {
    throw new InvalidValueError('RRULE integer', text);
  }
  return value;
}

function splitList(text) {
  return text.split(',').filter((item) => item !== '');
}

/** Returns a Set in ascending order. */
function parseIntegerSet(text, min, max) {
  const values = splitList(text).map((item) => parseInteger(item, min, max));
  return new Set(values.sort((left, right) => left - right));
}

function parseWeekday(text) {
  const weekday = WEEKDAY_CODES.indexOf(text);
  if (weekday === -1) throw new InvalidValueError('RRULE weekday', text);
  return weekday;
}

/** Returns a Map from weekday to the Set of its ordinals, in which 0 means every such weekday. */
function parseWeekdayMap(text) {
  const ordinalsByWeekday = new Map();
  for (const item of splitList(text)) {
    const weekday = parseWeekday(item.slice(-2));
    const ordinalText = item.slice(0, -2);
    const ordinal = ordinalText ? parseInteger(ordinalText, -MAX_WEEK_NUMBER, MAX_WEEK_NUMBER) : 0;
    ordinalsByWeekday.set(weekday, (ordinalsByWeekday.get(weekday) ?? new Set()).add(ordinal));
  }
  return ordinalsByWeekday;
}

/**
 * Returns the parts of an RRULE value. An absent BY part, like an absent UNTIL, is undefined.
 * @throws {InvalidValueError} If a part is invalid, FREQ is below DAILY, or RSCALE is not Gregorian.
 */
export function parseRecurrenceRule(text) {
  const parts = {};
  for (const part of text.toUpperCase().replaceAll(' ', '').split(';')) {
    const [name, value] = part.split('=');
    if (value) parts[name] = value;
  }
  if (!FREQUENCIES.includes(parts.FREQ) || (parts.RSCALE ?? 'GREGORIAN') !== 'GREGORIAN') {
    throw new InvalidValueError('RRULE', text);
  }

  return {
    frequency: parts.FREQ,
    interval: parts.INTERVAL ? parseInteger(parts.INTERVAL, 1, Number.MAX_SAFE_INTEGER) : 1,
    count: parts.COUNT ? parseInteger(parts.COUNT, 1, Infinity) : Infinity,
    until: parts.UNTIL && parseDateTime(parts.UNTIL),
    weekStart: parts.WKST ? parseWeekday(parts.WKST) : MONDAY,
    byMonth: parts.BYMONTH && parseIntegerSet(parts.BYMONTH, 1, 12),
    byWeekNumber:
      parts.BYWEEKNO && parseIntegerSet(parts.BYWEEKNO, -MAX_WEEK_NUMBER, MAX_WEEK_NUMBER),
    byYearDay: parts.BYYEARDAY && parseIntegerSet(parts.BYYEARDAY, -366, 366),
    byMonthDay: parts.BYMONTHDAY && parseIntegerSet(parts.BYMONTHDAY, -31, 31),
    byWeekday: parts.BYDAY && parseWeekdayMap(parts.BYDAY),
    byHour: parts.BYHOUR && parseIntegerSet(parts.BYHOUR, 0, 23),
    byMinute: parts.BYMINUTE && parseIntegerSet(parts.BYMINUTE, 0, 59),
    bySecond: parts.BYSECOND && parseIntegerSet(parts.BYSECOND, 0, 59),
    bySetPosition: parts.BYSETPOS && parseIntegerSet(parts.BYSETPOS, -366, 366),
  };
}
