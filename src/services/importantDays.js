import { countDays, getAnniversary, isValidDate, splitDate } from '../dates/calendarDate';
import { getTimestamp } from '../dates/timeZone';
import { normalizeText, validateText } from './textValidation';
import { assertValidFields } from './ValidationError';

export const IMPORTANT_DAY_TYPES = ['birthday', 'anniversary', 'trip', 'exam', 'holiday', 'custom'];

export function isYearlyByDefault(type) {
  return type === 'birthday' || type === 'anniversary';
}

function toImportantDay(row) {
  return {
    id: row.id,
    title: row.title,
    type: row.type,
    date: row.date,
    endDate: row.end_date,
    repeatsYearly: row.repeats_yearly === 1,
    starred: row.starred === 1,
    note: row.note,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  };
}

function validateEndDate({ date, endDate, repeatsYearly }) {
  if (endDate === null || !isValidDate(date)) return null;
  if (!isValidDate(endDate)) return { code: 'dateRequired' };
  if (endDate < date) return { code: 'endBeforeStart' };
  const nextStartDate = getAnniversary(date, splitDate(date).year + 1);
  const overlapsNextYear = repeatsYearly && countDays(nextStartDate, endDate) >= 0;
  return overlapsNextYear ? { code: 'yearlyRangeTooLong' } : null;
}

/** Returns the error, or null, of each field of `importantDay`. */
export function validateImportantDay(importantDay) {
  return {
    title: validateText(importantDay.title, { maxLength: 80, requiredCode: 'titleRequired' }),
    date: isValidDate(importantDay.date) ? null : { code: 'dateRequired' },
    endDate: validateEndDate(importantDay),
    note: validateText(importantDay.note, { maxLength: 500 }),
  };
}

export async function listImportantDays({ database }) {
  return (await database.readRows('SELECT * FROM important_days')).map(toImportantDay);
}

/**
 * Updates the important day with `importantDay.id`, or inserts one if there is no id.
 * @throws {ValidationError}
 */
export async function saveImportantDay({ database, clock, createId }, importantDay) {
  assertValidFields(validateImportantDay(importantDay));
  const timestamp = getTimestamp(clock);
  await database.runStatement(
    `INSERT INTO important_days
         (id, title, type, date, end_date, repeats_yearly, starred, note, created_at, updated_at)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET
         title = excluded.title, type = excluded.type, date = excluded.date,
         end_date = excluded.end_date, repeats_yearly = excluded.repeats_yearly,
         starred = excluded.starred, note = excluded.note, updated_at = excluded.updated_at`,
    [
      importantDay.id ?? createId(),
      normalizeText(importantDay.title),
      importantDay.type,
      importantDay.date,
      importantDay.endDate,
      Number(importantDay.repeatsYearly),
      Number(importantDay.starred),
      normalizeText(importantDay.note),
      timestamp,
      timestamp,
    ],
  );
}

export async function deleteImportantDay({ database }, id) {
  await database.runStatement('DELETE FROM important_days WHERE id = ?', [id]);
}
