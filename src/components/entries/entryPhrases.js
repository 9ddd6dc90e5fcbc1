import { formatTurningAge } from '../../i18n/phrases';

/** Returns "Turns 70", "6th anniversary" or "6 years" for the occurrence of `entry`, or null. */
export function formatYearCount(t, { kind, record, occurrence }) {
  if (kind === 'member') return formatTurningAge(t, occurrence);
  const count = occurrence.yearCount;
  if (!count) return null;
  if (record.type === 'birthday') return formatTurningAge(t, occurrence);
  if (record.type === 'anniversary')
    return t('importantDays.anniversary', { count, ordinal: true });
  return t('dates.years', { count });
}
