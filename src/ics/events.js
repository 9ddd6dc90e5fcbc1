import { getListItems, getValue } from './components';
import { InvalidValueError } from './InvalidValueError';
import { parseRecurrenceRule } from './recurrenceRule';
import { parseDateTime, parseDuration, parsePeriod, parseText } from './values';

// Every occurrence is stored with its own copy of the text.
const MAX_LABEL_LENGTH = 500;
const MAX_NOTE_LENGTH = 5000;
const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

function readText(component, name, maxLength) {
  const text = parseText(getValue(component, name));
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(TRAILING_HIGH_SURROGATE_PATTERN, '')}…`;
}

function parseDateTimeLine({ value, timeZoneId }) {
  return parseDateTime(value, timeZoneId);
}

function readDateTime(component, name) {
  const lines = component.properties[name];
  return lines ? parseDateTimeLine(lines[0]) : null;
}

/** Returns null unless the event has an RRULE or RDATE. */
function readRecurrence(component) {
  const { RRULE: ruleLines, RDATE: dateLines } = component.properties;
  if (!ruleLines && !dateLines) return null;
  return {
    rules: (ruleLines ?? []).map(({ value }) => parseRecurrenceRule(value)),
    periods: getListItems(component, 'RDATE').map(({ value, timeZoneId }) =>
      parsePeriod(value, timeZoneId),
    ),
    excludedStarts: getListItems(component, 'EXDATE').map(parseDateTimeLine),
  };
}

/** Returns the calendar's display name, or null. */
export function readCalendarName(calendar) {
  return (
    readText(calendar, 'X-WR-CALNAME', MAX_LABEL_LENGTH) ||
    readText(calendar, 'NAME', MAX_LABEL_LENGTH) ||
    null
  );
}

/**
 * Returns the values of a VEVENT component. An event with a `recurrenceId` is an override: it
 * replaces one occurrence of the series with the same `uid`.
 * @throws {InvalidValueError} If a value that decides its dates is missing or invalid.
 */
export function readEvent(component) {
  const recurrenceId = readDateTime(component, 'RECURRENCE-ID');
  const start = readDateTime(component, 'DTSTART') ?? recurrenceId;
  if (!start) throw new InvalidValueError('DTSTART', '');

  const durationText = getValue(component, 'DURATION');
  return {
    uid: readText(component, 'UID', MAX_LABEL_LENGTH),
    title: readText(component, 'SUMMARY', MAX_LABEL_LENGTH),
    note: readText(component, 'DESCRIPTION', MAX_NOTE_LENGTH) || null,
    isCancelled: getValue(component, 'STATUS').toUpperCase() === 'CANCELLED',
    start,
    end: readDateTime(component, 'DTEND'),
    duration: durationText ? parseDuration(durationText) : null,
    recurrenceId,
    // iCloud copies the rule of the series into its overrides.
    recurrence: recurrenceId ? null : readRecurrence(component),
  };
}
