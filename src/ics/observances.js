// An observance is a STANDARD or DAYLIGHT component. An onset is a wall time at which it begins.

import maxBy from 'lodash/maxBy';
import minBy from 'lodash/minBy';
import { MILLISECONDS_PER_DAY } from '../dates/timeZone';
import { getListItems, getValue } from './components';
import { mapValidItems } from './InvalidValueError';
import { expandRule } from './recurrence';
import { parseRecurrenceRule } from './recurrenceRule';
import { parseDateTime, parsePeriod, parseUtcOffset } from './values';

const RECENT_ONSET_SPAN = 400 * MILLISECONDS_PER_DAY;

function readObservance(component) {
  const offsetFrom = parseUtcOffset(getValue(component, 'TZOFFSETFROM'));
  const toOnset = ({ wallTime, isUtc }) => (isUtc ? wallTime + offsetFrom : wallTime);
  const start = parseDateTime(getValue(component, 'DTSTART'));
  const dates = getListItems(component, 'RDATE').map(({ value }) => parsePeriod(value).start);
  const ruleText = getValue(component, 'RRULE');
  const rule = ruleText ? parseRecurrenceRule(ruleText) : null;
  return {
    offsetFrom,
    offsetTo: parseUtcOffset(getValue(component, 'TZOFFSETTO')),
    start,
    listedOnsets: [start, ...dates].map(toOnset),
    rule,
    // A day of tolerance: producers write UNTIL as a date, in local time, or with the wrong offset.
    lastRuleOnset: rule?.until ? toOnset(rule.until) + MILLISECONDS_PER_DAY : Infinity,
  };
}

/** Returns the readable observances of a VTIMEZONE component. */
export function readObservances(component) {
  return mapValidItems(component.children, readObservance);
}

/** Returns the rule's onsets from `first` to `last`, and at least the latest earlier one. */
function listRuleOnsets({ rule, start, lastRuleOnset }, first, last, budget) {
  if (!rule) return [];
  const recentRange = {
    first: Math.min(first, lastRuleOnset) - RECENT_ONSET_SPAN,
    last: Math.min(last, lastRuleOnset),
  };
  const recentOnsets = expandRule(rule, start, recentRange, budget);
  if (recentOnsets[0] <= first) return recentOnsets;
  return expandRule(rule, start, { ...recentRange, first: start.wallTime }, budget);
}

/** Returns the `{initialOffset, transitions}` of the instants from `first` to `last`. */
export function findObservedOffsets(observances, first, last, budget) {
  const transitions = observances.flatMap((observance) => {
    const { offsetFrom, offsetTo, listedOnsets } = observance;
    budget.consumeSteps(listedOnsets.length);
    return listedOnsets
      .concat(listRuleOnsets(observance, first + offsetFrom, last + offsetFrom, budget))
      .map((onset) => ({ instant: onset - offsetFrom, offset: offsetTo }));
  });
  const earlierTransitions = transitions.filter(({ instant }) => instant <= first);
  return {
    initialOffset:
      maxBy(earlierTransitions, 'instant')?.offset ??
      minBy(observances, 'start.wallTime').offsetFrom,
    transitions: transitions
      .filter(({ instant }) => instant > first && instant <= last)
      .sort((left, right) => left.instant - right.instant),
  };
}
