import { isValidDate } from '../dates/calendarDate';
import { LEAP_YEAR, replaceYear } from '../dates/dateEntry';

/** Returns the field error of `birthDate`, or null. */
export function validateBirthDate({ birthDate, yearUnknown = false }, today) {
  const comparableDate = birthDate && yearUnknown ? replaceYear(birthDate, LEAP_YEAR) : birthDate;
  if (!isValidDate(comparableDate)) return { code: 'dateRequired' };
  return !yearUnknown && birthDate > today ? { code: 'futureBirthDate' } : null;
}
