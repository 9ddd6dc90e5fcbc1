import { seedDatabase } from '../../dev/seeds/seedDatabase';
import { deleteAllData } from '../../src/services/deleteAllData';
import { deleteMember } from '../../src/services/familyMembers';
import { createCalendarContext } from '../support/calendarSources';

const SAMPLE_TEXTS = [
  'Amara',
  'dahlias',
  '1990-05-10',
  'Lisbon',
  'choir.ics',
  'Parish hall',
  'england',
];

async function createSampleContext() {
  const context = await createCalendarContext();
  await seedDatabase(context, { seed: 'sample' });
  return context;
}

function findStoredTexts({ connection }) {
  const fileBytes = Buffer.from(connection.exportFileBytes());
  return SAMPLE_TEXTS.filter((text) => fileBytes.includes(text));
}

test('the sample texts are in the database bytes before any deletion', async () => {
  expect(findStoredTexts(await createSampleContext())).toEqual(SAMPLE_TEXTS);
});

test('leaves no row in any table', async () => {
  const context = await createSampleContext();

  await deleteAllData(context);

  const tables = await context.database.readRows(
    "SELECT name FROM sqlite_schema WHERE type = 'table'",
  );
  const rows = await Promise.all(
    tables.map(({ name }) => context.database.readRows(`SELECT * FROM ${name}`)),
  );
  expect(rows).toEqual([[], [], [], [], [], []]);
});

test('leaves no deleted text in the database bytes', async () => {
  const context = await createSampleContext();

  await deleteAllData(context);

  expect(findStoredTexts(context)).toEqual([]);
});

test("deleting one member also overwrites that member's text", async () => {
  const context = await createSampleContext();

  await deleteMember(context, 'member-0');

  expect(findStoredTexts(context)).not.toContain('dahlias');
});
