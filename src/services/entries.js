// An item is anything with a date, as `{kind, id, title, record, schedule}`. An entry is an item
// with one `occurrence` of its schedule. Home, the lists and the calendar all show entries.

import groupBy from 'lodash/groupBy';
import { getBirthdaySchedule } from '../dates/age';
import { getNextOccurrence } from '../dates/occurrence';

const titleCollator = new Intl.Collator('en');

export function toMemberItem(member) {
  const schedule = getBirthdaySchedule(member);
  return { kind: 'member', id: member.id, title: member.name, record: member, schedule };
}

export function toImportantDayItem(importantDay) {
  const { id, title } = importantDay;
  return { kind: 'importantDay', id, title, record: importantDay, schedule: importantDay };
}

/** A timed event has no schedule, because its dates depend on the time zone. */
export function toImportedItem(event) {
  const schedule = event.allDay ? { date: event.start, endDate: event.end } : null;
  return { kind: 'importedEvent', id: event.id, title: event.title, record: event, schedule };
}

export function isBirthdayItem({ kind, record }) {
  return kind === 'member' || kind === 'profile' || record.type === 'birthday';
}

export function toEntry({ kind, id, title, record, schedule }, occurrence) {
  return { kind, id, title, record, schedule, occurrence };
}

export function toNextEntry(item, today) {
  return toEntry(item, getNextOccurrence(item.schedule, today));
}

function getDistance({ occurrence }) {
  return occurrence.status === 'ongoing' ? -1 : occurrence.dayCount;
}

/** Orders ongoing entries first, then by days from today in either direction, then by title. */
export function compareEntries(first, second) {
  return (
    getDistance(first) - getDistance(second) || titleCollator.compare(first.title, second.title)
  );
}

export function listSortedEntries(items, today) {
  return items.map((item) => toNextEntry(item, today)).sort(compareEntries);
}

export function isPastEntry(entry) {
  return entry.occurrence.status === 'past';
}

/** Returns the day that the countdown of `entry` refers to. */
function getCountdownDate({ occurrence }, today) {
  if (occurrence.status === 'ongoing') return today;
  return occurrence.status === 'past' ? occurrence.endDate : occurrence.startDate;
}

/** Splits sorted `entries` into `{key, data}` sections; `key` is the first day of a month. */
export function groupEntriesByMonth(entries, today) {
  const entriesByMonth = groupBy(entries, (entry) => getCountdownDate(entry, today).slice(0, -2));
  return Object.entries(entriesByMonth).map(([month, data]) => ({ key: `${month}01`, data }));
}
