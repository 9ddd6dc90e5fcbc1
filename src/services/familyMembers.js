import { UNKNOWN_YEAR, replaceYear } from '../dates/dateEntry';
import { getTimestamp, getToday } from '../dates/timeZone';
import { validateBirthDate } from './birthDateValidation';
import { foldText } from './textSearch';
import { normalizeText, validateText } from './textValidation';
import { assertValidFields } from './ValidationError';

function toMember(row) {
  return {
    id: row.id,
    name: row.name,
    relationship: row.relationship,
    birthDate: row.birth_date,
    yearUnknown: row.year_unknown === 1,
    notes: row.notes,
    createdAt: row.created_at,
    updatedAt: row.updated_at,
  };
}

function getStoredBirthDate({ birthDate, yearUnknown }) {
  return yearUnknown ? replaceYear(birthDate, UNKNOWN_YEAR) : birthDate;
}

/** Returns the error, or null, of each field of `member`. */
export function validateMember(member, today) {
  return {
    name: validateText(member.name, { maxLength: 60, requiredCode: 'nameRequired' }),
    birthDate: validateBirthDate(member, today),
    relationship: validateText(member.relationship, { maxLength: 40 }),
    notes: validateText(member.notes, { maxLength: 1000 }),
  };
}

export async function listMembers({ database }) {
  return (await database.readRows('SELECT * FROM family_members')).map(toMember);
}

/** True if another stored member has the name and birth date of `member`. */
export async function hasDuplicateMember({ database }, member) {
  const rows = await database.readRows(
    'SELECT name FROM family_members WHERE birth_date = ? AND year_unknown = ? AND id IS NOT ?',
    [getStoredBirthDate(member), Number(member.yearUnknown), member.id ?? null],
  );
  const foldedName = foldText(normalizeText(member.name));
  return rows.some((row) => foldText(row.name) === foldedName);
}

/**
 * Updates the member with `member.id`, or inserts one if there is no id.
 * @throws {ValidationError}
 */
export async function saveMember({ database, clock, createId }, member) {
  assertValidFields(validateMember(member, getToday(clock)));
  const timestamp = getTimestamp(clock);
  await database.runStatement(
    `INSERT INTO family_members
         (id, name, relationship, birth_date, year_unknown, notes, created_at, updated_at)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?)
       ON CONFLICT (id) DO UPDATE SET
         name = excluded.name, relationship = excluded.relationship,
         birth_date = excluded.birth_date, year_unknown = excluded.year_unknown,
         notes = excluded.notes, updated_at = excluded.updated_at`,
    [
      member.id ?? createId(),
      normalizeText(member.name),
      normalizeText(member.relationship),
      getStoredBirthDate(member),
      Number(member.yearUnknown),
      normalizeText(member.notes),
      timestamp,
      timestamp,
    ],
  );
}

export async function deleteMember({ database }, id) {
  await database.runStatement('DELETE FROM family_members WHERE id = ?', [id]);
}
