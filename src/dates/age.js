import { countDays } from './calendarDate';
import { getNextOccurrence } from './occurrence';
import { getPeriod } from './period';

export function getBirthdaySchedule({ birthDate, yearUnknown = false }) {
  return { date: birthDate, endDate: null, repeatsYearly: true, yearUnknown };
}

/**
 * Returns `{years, months, days, totalDays}`. The age is zero until `birthDate`, which follows
 * `today` if the device moves west of the time zone in which a newborn was entered.
 */
export function getAge(birthDate, today) {
  const endDate = today < birthDate ? birthDate : today;
  return { ...getPeriod(birthDate, endDate), totalDays: countDays(birthDate, endDate) };
}

/** Returns this year's birthday if it is today or later, else next year's. */
export function getNextBirthday(birthDate, today) {
  const occurrence = getNextOccurrence(getBirthdaySchedule({ birthDate }), today);
  return {
    date: occurrence.startDate,
    remainingDays: occurrence.dayCount,
    turningAge: occurrence.yearCount,
  };
}
