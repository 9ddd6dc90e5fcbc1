import { getAge, getBirthdaySchedule } from '../../dates/age';
import { getNextOccurrence } from '../../dates/occurrence';
import { formatCountdown, joinDetails } from '../../i18n/phrases';

/** Returns "Age 69", or months or days in the first year. Null if unknown or born today. */
export function formatCurrentAge(t, { birthDate, yearUnknown }, today) {
  if (yearUnknown) return null;
  const { years, months, days } = getAge(birthDate, today);
  if (years > 0) return t('family.age', { age: years });
  if (months > 0) return t('dates.monthCount', { count: months });
  return days > 0 ? t('dates.days', { count: days }) : null;
}

/** Returns "Turns 70 on <dateText>", or its form for today, a newborn or an unknown year. */
export function formatNextBirthday(t, { status, yearCount }, dateText) {
  const isToday = status === 'today';
  if (yearCount === null)
    return t(isToday ? 'family.birthdayToday' : 'family.birthdayOn', { date: dateText });
  if (yearCount === 0) return t(isToday ? 'age.bornToday' : 'family.bornOn', { date: dateText });
  return t(isToday ? 'family.turnsToday' : 'family.turnsOn', { age: yearCount, date: dateText });
}

export function formatRecentBirthday(t, { title, occurrence }) {
  const age = occurrence.yearCount;
  const values = { name: title, age, countdown: formatCountdown(t, occurrence) };
  if (age === null) return t('family.recent.birthday', values);
  return t(age === 0 ? 'family.recent.born' : 'family.recent.turned', values);
}

/** Returns the editor's live line, such as "Age 85 · turns 86 in 63 days". */
export function formatBirthdayPreview(t, member, today) {
  const occurrence = getNextOccurrence(getBirthdaySchedule(member), today);
  if (occurrence.status === 'today') return formatNextBirthday(t, occurrence);
  const countdown = formatCountdown(t, occurrence);
  if (member.yearUnknown) return t('family.editor.birthdayIn', { countdown });
  return joinDetails([
    formatCurrentAge(t, member, today),
    t('family.editor.turnsIn', { age: occurrence.yearCount, countdown }),
  ]);
}
