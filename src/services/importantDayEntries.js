import { isPastEntry } from './entries';

export function getImportantDaySearchText({ record }) {
  return `${record.title}\n${record.note}`;
}

/** `period` is 'upcoming' or 'past'; a null `type` matches every type. */
export function filterImportantDayEntries(entries, { period, type, isStarredOnly }) {
  return entries.filter(
    (entry) =>
      isPastEntry(entry) === (period === 'past') &&
      (type === null || entry.record.type === type) &&
      (!isStarredOnly || entry.record.starred),
  );
}
