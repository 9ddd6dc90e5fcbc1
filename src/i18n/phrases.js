import { splitIntoWeeks } from '../dates/period';

/** Joins the non-empty `parts` of a detail line. */
export function joinDetails(parts) {
  return parts.filter(Boolean).join(' · ');
}

/** Joins the non-empty `parts` into one sentence for a screen reader. */
export function joinSpokenParts(parts) {
  return parts.filter(Boolean).join(', ').replaceAll(' · ', ', ');
}

export function formatCountdown(t, { status, dayCount }) {
  return t(`countdown.${status}`, { count: dayCount });
}

export function formatWeeksAndDays(t, dayCount) {
  const { weeks, extraDays } = splitIntoWeeks(dayCount);
  return t('dates.unitPair', {
    first: t('dates.weeks', { count: weeks }),
    second: t('dates.days', { count: extraDays }),
  });
}

export function formatMonthsAndDays(t, { months, days }) {
  return t('dates.unitPair', {
    first: t('dates.monthCount', { count: months }),
    second: t('dates.days', { count: days }),
  });
}

export function formatAge(t, age) {
  return t('dates.unitPair', {
    first: t('dates.years', { count: age.years }),
    second: formatMonthsAndDays(t, age),
  });
}

/** Returns "Turns 70", "Born" for the day of birth, or "Birthday" if `yearCount` is null. */
export function formatTurningAge(t, { yearCount, status }) {
  if (yearCount === null) return t('age.birthday');
  if (yearCount > 0) return t('age.turns', { age: yearCount });
  return t(status === 'today' ? 'age.bornToday' : 'age.born');
}

export function formatFieldError(t, error) {
  const monthName = error.month && t('dates.months', { returnObjects: true })[error.month - 1];
  return t(`validation.${error.code}`, { ...error, monthName });
}
