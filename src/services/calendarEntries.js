import { getBirthdaySchedule } from '../dates/age';
import { formatEpochDay, getEpochDay } from '../dates/calendarDate';
import { listOccurrences } from '../dates/occurrence';
import { MAX_SOURCES_PER_DAY } from './calendar/limits';
import { isBirthdayItem, toEntry, toImportantDayItem, toMemberItem } from './entries';

function toProfileItem(profile) {
  const schedule = getBirthdaySchedule(profile);
  return { kind: 'profile', id: 'profile', title: '', record: profile, schedule };
}

/** Returns the items whose occurrences the calendar derives instead of storing. */
export function listCalendarItems({ profile, members, importantDays }) {
  return [
    ...(profile.birthDate ? [toProfileItem(profile)] : []),
    ...members.map(toMemberItem),
    ...importantDays.map(toImportantDayItem),
  ];
}

/** Returns an entry for each occurrence of `items` from `firstDate` to `lastDate`. */
export function listRangeEntries(items, firstDate, lastDate) {
  return items.flatMap((item) =>
    listOccurrences(item.schedule, firstDate, lastDate).map((occurrence) =>
      toEntry(item, occurrence),
    ),
  );
}

export function selectDayEntries(entries, date) {
  return entries.filter(
    ({ occurrence }) => occurrence.startDate <= date && date <= occurrence.endDate,
  );
}

/** Returns `{[date]: tone[]}`: one dot for birthdays, one for important days and one a source. */
export function getDotTonesByDate({ entries, sourcesByDate = {}, firstDate, lastDate }) {
  const tonesByDate = {};
  for (let epochDay = getEpochDay(firstDate); epochDay <= getEpochDay(lastDate); epochDay += 1) {
    const date = formatEpochDay(epochDay);
    const dayEntries = selectDayEntries(entries, date);
    const tones = [
      dayEntries.some(isBirthdayItem) && 'rose',
      !dayEntries.every(isBirthdayItem) && 'violet',
      ...(sourcesByDate[date] ?? []).map((source) => source.colour),
    ];
    tonesByDate[date] = tones.filter(Boolean).slice(0, MAX_SOURCES_PER_DAY);
  }
  return tonesByDate;
}
