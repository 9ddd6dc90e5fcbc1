// A zone is `{getOffset(instant), toInstant(wallTime)}`.

import memoize from 'lodash/memoize';
import { MILLISECONDS_PER_DAY, resolveWallTime } from '../dates/timeZone';
import { getChildren, getValue } from './components';
import { findIanaName, findIanaOffsets } from './ianaZones';
import { findObservedOffsets, readObservances } from './observances';
import { parseText } from './values';

const OBSERVED_SPAN_LENGTH = 4 * 365 * MILLISECONDS_PER_DAY;
// Shorter than the time between two offset changes of one zone.
const IANA_SPAN_LENGTH = 20 * MILLISECONDS_PER_DAY;

const UTC_ZONE = { getOffset: () => 0, toInstant: (wallTime) => wallTime };

/** Calls `findOffsets(first, last)` once for each span of `spanLength` milliseconds in use. */
function createCachedZone(spanLength, findOffsets) {
  const spans = new Map();

  function getOffset(instant) {
    const index = Math.floor(instant / spanLength);
    let span = spans.get(index);
    if (!span) {
      span = findOffsets(index * spanLength, (index + 1) * spanLength);
      spans.set(index, span);
    }
    return findOffsetInSpan(span, instant);
  }

  return { getOffset, toInstant: (wallTime) => resolveWallTime(wallTime, getOffset) };
}

function findOffsetInSpan({ initialOffset, transitions }, instant) {
  // Binary search for the number of transitions at or before `instant`.
  let low = 0;
  let high = transitions.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (transitions[middle].instant <= instant) low = middle + 1;
    else high = middle;
  }
  return low === 0 ? initialOffset : transitions[low - 1].offset;
}

function createIanaZone(name, budget) {
  return createCachedZone(IANA_SPAN_LENGTH, (first, last) =>
    findIanaOffsets(name, first, last, budget),
  );
}

/** Returns a Map from lower-case TZID to the zone that its VTIMEZONE defines. */
function readDefinedZones(calendar, budget) {
  const zones = new Map();
  for (const component of getChildren(calendar, 'VTIMEZONE')) {
    const observances = readObservances(component);
    if (observances.length === 0) continue;
    const zone = createCachedZone(OBSERVED_SPAN_LENGTH, (first, last) =>
      findObservedOffsets(observances, first, last, budget),
    );
    zones.set(parseText(getValue(component, 'TZID')).toLowerCase(), zone);
  }
  return zones;
}

/** Returns the zone lookups for the date-time values of `calendar`. */
export function createZoneResolver(calendar, deviceTimeZone, budget) {
  const definedZones = readDefinedZones(calendar, budget);
  const deviceZone = createIanaZone(deviceTimeZone, budget);

  const findZone = memoize((timeZoneId) => {
    const definedZone = definedZones.get(parseText(timeZoneId).toLowerCase());
    if (definedZone) return definedZone;
    const name = findIanaName(timeZoneId, budget);
    return name && createIanaZone(name, budget);
  });

  /** A floating `value`, like one whose TZID is unknown, is in `defaultZone`. */
  function getZone(value, defaultZone = deviceZone) {
    if (value.isUtc) return UTC_ZONE;
    return (value.timeZoneId && findZone(value.timeZoneId)) || defaultZone;
  }

  /**
   * Returns the wall time that `value` names in an all-day event. Exchange writes local midnight,
   * in UTC for UNTIL, which is the previous UTC day east of Greenwich.
   */
  function getAllDayWallTime({ wallTime, isUtc }) {
    if (isUtc && wallTime % MILLISECONDS_PER_DAY !== 0) {
      budget.consumeSteps(definedZones.size);
      for (const zone of definedZones.values()) {
        const localTime = wallTime + zone.getOffset(wallTime);
        if (localTime % MILLISECONDS_PER_DAY === 0) return localTime;
      }
    }
    return wallTime;
  }

  return { getZone, getAllDayWallTime };
}
