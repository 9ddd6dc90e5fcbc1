import { getToday } from '../dates/timeZone';
import { validateBirthDate } from './birthDateValidation';
import { assertValidFields } from './ValidationError';

/** Monday, Sunday and Saturday. */
export const WEEK_STARTS = [1, 0, 6];
export const DATE_FORMATS = ['system', 'dmy', 'mdy', 'ymd'];

const DEFAULT_PROFILE = {
  birthDate: null,
  weekStart: null,
  dateFormat: 'system',
  lastCountry: null,
};
const SELECT_PROFILE = `
  SELECT birth_date AS birthDate, week_start AS weekStart, date_format AS dateFormat,
    last_country AS lastCountry
  FROM profile`;

export function resolveDateOrder(dateFormat, devicePreferences) {
  return dateFormat === 'system' ? devicePreferences.dateOrder : dateFormat;
}

/** `weekStart` is null while it follows the device. */
export async function getProfile({ database }) {
  const [profile = DEFAULT_PROFILE] = await database.readRows(SELECT_PROFILE);
  return profile;
}

/** Stores the properties of `changes` and keeps the others. */
export async function updateProfile({ database, clock }, changes) {
  if (changes.birthDate) {
    assertValidFields({ birthDate: validateBirthDate(changes, getToday(clock)) });
  }
  await database.runTransaction(async (connection) => {
    const storedProfile = await connection.getFirstAsync(SELECT_PROFILE);
    const profile = { ...DEFAULT_PROFILE, ...storedProfile, ...changes };
    await connection.runAsync(
      `REPLACE INTO profile (id, birth_date, week_start, date_format, last_country)
       VALUES (1, ?, ?, ?, ?)`,
      [profile.birthDate, profile.weekStart, profile.dateFormat, profile.lastCountry],
    );
  });
}
