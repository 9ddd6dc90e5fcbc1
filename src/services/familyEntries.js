import takeRightWhile from 'lodash/takeRightWhile';
import takeWhile from 'lodash/takeWhile';
import { addDays } from '../dates/calendarDate';
import { getCountdown, listOccurrences } from '../dates/occurrence';
import { compareEntries, toEntry } from './entries';

const RECENT_DAY_COUNT = 7;
// A birthday of the past week is next due in at least this many days.
const MIN_RECENT_DAY_COUNT = 365 - RECENT_DAY_COUNT;

export function getMemberSearchText({ record }) {
  return `${record.name}\n${record.relationship}\n${record.notes}`;
}

/** Returns the leading sorted `entries` that share the soonest birthday. */
export function selectNextBirthdays(entries) {
  return takeWhile(
    entries,
    (entry) => entry.occurrence.dayCount === entries[0].occurrence.dayCount,
  );
}

/** Returns an entry for each birthday of the past week among sorted `entries`, latest first. */
export function selectRecentBirthdays(entries, today) {
  const firstDate = addDays(today, -RECENT_DAY_COUNT);
  const lastDate = addDays(today, -1);
  return takeRightWhile(entries, (entry) => entry.occurrence.dayCount >= MIN_RECENT_DAY_COUNT)
    .flatMap((entry) =>
      listOccurrences(entry.schedule, firstDate, lastDate).map((occurrence) =>
        toEntry(entry, { ...occurrence, ...getCountdown(occurrence, today) }),
      ),
    )
    .sort(compareEntries);
}
