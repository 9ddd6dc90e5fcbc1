// A schedule is `{date, endDate, repeatsYearly, yearUnknown}`; only `date` is required.
//
// An occurrence is `{startDate, endDate, yearCount}`. `endDate` is the last covered day and equals
// `startDate` for one day. `yearCount` is the occurrence year minus the original year: 0 for the
// original, and null if the schedule does not repeat or its year is unknown.

import { countDays, getAnniversary, splitDate } from './calendarDate';

function getSingleOccurrence({ date, endDate }) {
  return { startDate: date, endDate: endDate ?? date, yearCount: null };
}

function getFirstYear({ date, yearUnknown }) {
  return yearUnknown ? 1 : splitDate(date).year;
}

/** Returns the occurrence of a yearly `schedule` that starts in `year`. */
export function getYearlyOccurrence({ date, endDate, yearUnknown }, year) {
  const yearCount = year - splitDate(date).year;
  const startDate = getAnniversary(date, year);
  return {
    startDate,
    endDate: endDate ? getAnniversary(endDate, splitDate(endDate).year + yearCount) : startDate,
    yearCount: yearUnknown ? null : yearCount,
  };
}

/** Returns the first year whose occurrence of a yearly `schedule` ends on or after `date`. */
function findFirstOccurrenceYear(schedule, date) {
  // Only a range can start in the previous year and still cover `date`.
  const earliestYear = splitDate(date).year - (schedule.endDate ? 1 : 0);
  let year = Math.max(earliestYear, getFirstYear(schedule));
  while (countDays(date, getYearlyOccurrence(schedule, year).endDate) < 0) year += 1;
  return year;
}

/**
 * Returns `{status, dayCount}` for `occurrence`. `status` is 'upcoming', 'today', 'ongoing' or
 * 'past'. `dayCount` is the days until its start if upcoming, since its end if past, and else 0.
 */
export function getCountdown({ startDate, endDate }, today) {
  const remainingDays = countDays(today, startDate);
  if (remainingDays > 0) return { status: 'upcoming', dayCount: remainingDays };
  const elapsedDays = countDays(endDate, today);
  if (elapsedDays > 0) return { status: 'past', dayCount: elapsedDays };
  return { status: startDate === endDate ? 'today' : 'ongoing', dayCount: 0 };
}

/**
 * Returns the occurrence that covers or follows `today`, merged with its countdown. A schedule
 * that does not repeat returns its only occurrence, even if that is past.
 */
export function getNextOccurrence(schedule, today) {
  const occurrence = schedule.repeatsYearly
    ? getYearlyOccurrence(schedule, findFirstOccurrenceYear(schedule, today))
    : getSingleOccurrence(schedule);
  const { status, dayCount } = getCountdown(occurrence, today);
  const { startDate, endDate, yearCount } = occurrence;
  return { startDate, endDate, yearCount, status, dayCount };
}

/** Returns the occurrences that cover any day from `firstDate` to `lastDate` inclusive. */
export function listOccurrences(schedule, firstDate, lastDate) {
  if (!schedule.repeatsYearly) {
    const occurrence = getSingleOccurrence(schedule);
    return occurrence.startDate <= lastDate && occurrence.endDate >= firstDate ? [occurrence] : [];
  }
  const occurrences = [];
  const lastYear = splitDate(lastDate).year;
  for (let year = findFirstOccurrenceYear(schedule, firstDate); year <= lastYear; year += 1) {
    const occurrence = getYearlyOccurrence(schedule, year);
    if (occurrence.startDate <= lastDate) occurrences.push(occurrence);
  }
  return occurrences;
}

/**
 * Returns the elapsed fraction, 0 to 1, of the year that leads up to `nextOccurrence` of
 * `schedule`. It is 0 while the occurrence is more than a year away.
 */
export function getYearProgress(schedule, nextOccurrence) {
  const { startDate, status, dayCount } = nextOccurrence;
  if (status !== 'upcoming') return 1;
  const previousDate = getAnniversary(schedule.date, splitDate(startDate).year - 1);
  return Math.max(0, 1 - dayCount / countDays(previousDate, startDate));
}

/** `getCountdown` for a single day. */
export function getDateCountdown(date, today) {
  return getCountdown({ startDate: date, endDate: date }, today);
}
