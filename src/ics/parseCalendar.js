import { formatEpochDay, getAnniversary, getEpochDay, splitDate } from '../dates/calendarDate';
import { MILLISECONDS_PER_DAY, formatInstant } from '../dates/timeZone';
import { getChildren, parseComponents } from './components';
import { readCalendarName, readEvent } from './events';
import { mapValidItems } from './InvalidValueError';
import { MAX_EVENT_COUNT } from './limits';
import { listOccurrences } from './occurrences';
import { createZoneResolver } from './timeZones';
import { getWallDay } from './values';
import { assertOccurrenceCount, createWorkBudget } from './workBudget';

const PAST_YEAR_COUNT = 1;
const FUTURE_YEAR_COUNT = 2;

function getMidnight(date) {
  return getEpochDay(date) * MILLISECONDS_PER_DAY;
}

/** Returns the first and last wall time at which an occurrence of a series can start. */
function getExpansionRange(today) {
  const { year } = splitDate(today);
  return {
    first: getMidnight(getAnniversary(today, year - PAST_YEAR_COUNT)),
    last: getMidnight(getAnniversary(today, year + FUTURE_YEAR_COUNT)) + MILLISECONDS_PER_DAY - 1,
  };
}

/** Returns a Map from UID to the RECURRENCE-ID values of its overrides. */
function groupOverriddenStarts(events) {
  const startsByUid = new Map();
  for (const { uid, recurrenceId } of events) {
    if (!uid || !recurrenceId) continue;
    if (!startsByUid.has(uid)) startsByUid.set(uid, []);
    startsByUid.get(uid).push(recurrenceId);
  }
  return startsByUid;
}

/** Returns one list of occurrences for each readable event. */
function expandEvents(events, context) {
  const overriddenStartsByUid = groupOverriddenStarts(events);
  let occurrenceCount = 0;
  return mapValidItems(events, (event) => {
    const occurrences = listOccurrences(event, overriddenStartsByUid.get(event.uid), context);
    occurrenceCount += occurrences.length;
    assertOccurrenceCount(occurrenceCount);
    return occurrences;
  });
}

function selectNearest(occurrences, today) {
  if (occurrences.length <= MAX_EVENT_COUNT) return occurrences;
  const noon = getMidnight(today) + MILLISECONDS_PER_DAY / 2;
  return occurrences
    .map((occurrence) => {
      const { start, end } = occurrence;
      return { occurrence, distance: Math.max(start - noon, noon - Math.max(start, end), 0) };
    })
    .sort((left, right) => left.distance - right.distance)
    .slice(0, MAX_EVENT_COUNT)
    .map(({ occurrence }) => occurrence);
}

function formatOccurrence({ event, start, end }) {
  const { uid, title, note } = event;
  if (!event.start.isDate) {
    const endText = end > start ? formatInstant(end) : null;
    return { uid, title, start: formatInstant(start), end: endText, allDay: false, note };
  }
  const firstDay = getWallDay(start);
  const lastDay = getWallDay(end - 1);
  const endText = lastDay > firstDay ? formatEpochDay(lastDay) : null;
  return { uid, title, start: formatEpochDay(firstDay), end: endText, allDay: true, note };
}

function compareStarts(left, right) {
  if (left.start === right.start) return 0;
  return left.start < right.start ? -1 : 1;
}

/**
 * Returns the `{name, events, unreadableCount, omittedCount}` of an ICS feed, as described in
 * docs/ics-parser.md. Floating times are read in the IANA zone `timeZone`.
 * @throws {CalendarParseError} If `text` is not a whole calendar, or if it expands too far.
 */
export function parseCalendar(text, { today, timeZone }) {
  const calendar = parseComponents(text);
  const budget = createWorkBudget();
  const zones = createZoneResolver(calendar, timeZone, budget);

  const components = getChildren(calendar, 'VEVENT');
  const events = mapValidItems(components, readEvent);
  const occurrenceLists = expandEvents(events, { range: getExpansionRange(today), zones, budget });
  const occurrences = occurrenceLists.flat();
  const keptOccurrences = selectNearest(occurrences, today);

  return {
    name: readCalendarName(calendar),
    events: keptOccurrences.map(formatOccurrence).sort(compareStarts),
    unreadableCount: components.length - occurrenceLists.length,
    omittedCount: occurrences.length - keptOccurrences.length,
  };
}
