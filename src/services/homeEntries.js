import partition from 'lodash/partition';
import union from 'lodash/union';
import {
  compareEntries,
  isBirthdayItem,
  isPastEntry,
  listSortedEntries,
  toImportantDayItem,
  toImportedItem,
  toMemberItem,
} from './entries';

export const HOME_ENTRY_COUNT = 5;

function isStarred(entry) {
  return entry.record.starred === true;
}

function isImminentBirthday(entry) {
  return isBirthdayItem(entry) && entry.occurrence.dayCount <= 1;
}

/**
 * Returns the rows of Home: starred events first, then the rest by date. A birthday today or
 * tomorrow always has a row, at the cost of the furthest starred event.
 */
export function selectHomeEntries({ members, importantDays, holidays }, today) {
  const items = [
    ...members.map(toMemberItem),
    ...importantDays.map(toImportantDayItem),
    ...holidays.map(toImportedItem),
  ];
  const entries = listSortedEntries(items, today).filter((entry) => !isPastEntry(entry));
  const selectedEntries = union(
    entries.filter(isImminentBirthday).slice(0, HOME_ENTRY_COUNT),
    entries.filter(isStarred).slice(0, HOME_ENTRY_COUNT),
    entries.slice(0, HOME_ENTRY_COUNT),
  ).slice(0, HOME_ENTRY_COUNT);
  return partition(selectedEntries.sort(compareEntries), isStarred).flat();
}
