import {
  listImportantDays,
  saveImportantDay,
  validateImportantDay,
} from '../../src/services/importantDays';
import { createServiceContext } from '../support/serviceContext';

const TRIP = {
  title: 'Lisbon',
  type: 'trip',
  date: '2027-02-12',
  endDate: '2027-02-16',
  repeatsYearly: true,
  starred: true,
  note: 'Tram 28',
};

test('stores every field', async () => {
  const context = await createServiceContext();

  await saveImportantDay(context, TRIP);

  expect(await listImportantDays(context)).toMatchObject([TRIP]);
});

test.each([
  ['title', '', 'titleRequired'],
  ['title', 'x'.repeat(81), 'tooLong'],
  ['note', 'x'.repeat(501), 'tooLong'],
  ['endDate', '2027-02-11', 'endBeforeStart'],
  ['endDate', '2028-02-12', 'yearlyRangeTooLong'],
])('rejects an invalid %s (case %#)', async (fieldName, value, code) => {
  const context = await createServiceContext();

  const save = saveImportantDay(context, { ...TRIP, [fieldName]: value });

  await expect(save).rejects.toMatchObject({ fieldErrors: { [fieldName]: { code } } });
});

test.each([
  { endDate: '2027-02-12' },
  { endDate: '2028-02-11' },
  { endDate: '2030-01-01', repeatsYearly: false },
])('accepts the range with %j', (changes) => {
  expect(validateImportantDay({ ...TRIP, ...changes }).endDate).toBeNull();
});
