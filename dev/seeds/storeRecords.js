import { saveMember } from '../../src/services/familyMembers';
import { saveImportantDay } from '../../src/services/importantDays';
import { updateProfile } from '../../src/services/profile';

const MEMBER_DEFAULTS = { relationship: '', yearUnknown: false, notes: '' };
const IMPORTANT_DAY_DEFAULTS = {
  type: 'custom',
  endDate: null,
  repeatsYearly: false,
  starred: false,
  note: '',
};

/** Saves records through the app's services, with the ids `member-0`, `day-0` and so on. */
export async function storeRecords(context, { birthDate, members = [], importantDays = [] }) {
  if (birthDate) await updateProfile(context, { birthDate });

  // One transaction for all records, instead of one for each.
  await context.database.runTransaction(async (connection) => {
    const batchContext = {
      ...context,
      database: { runStatement: (sql, parameters) => connection.runAsync(sql, parameters) },
    };
    for (const [index, member] of members.entries()) {
      await saveMember(batchContext, { ...MEMBER_DEFAULTS, id: `member-${index}`, ...member });
    }
    for (const [index, day] of importantDays.entries()) {
      await saveImportantDay(batchContext, {
        ...IMPORTANT_DAY_DEFAULTS,
        id: `day-${index}`,
        ...day,
      });
    }
  });
}
