import { hasDuplicateMember, listMembers, saveMember } from '../../src/services/familyMembers';
import { createFixedClock, createServiceContext } from '../support/serviceContext';

const MEMBER = {
  name: 'Zoë',
  relationship: '',
  birthDate: '2020-05-10',
  yearUnknown: false,
  notes: '',
};

async function saveAndRead(changes) {
  const context = await createServiceContext();
  await saveMember(context, { ...MEMBER, ...changes });
  const [member] = await listMembers(context);
  return { context, member };
}

test.each([
  "d'Arcy van Oost-Ng 2",
  '<b>x</b>',
  "'); DROP TABLE",
  '{{count}}',
  '$t(save)',
  '🌻'.repeat(60),
])('stores the name %s unchanged', async (name) => {
  const { member } = await saveAndRead({ name });

  expect(member.name).toBe(name);
});

test('trims text and removes NUL', async () => {
  const { member } = await saveAndRead({ name: ' Zo\0ë\n' });

  expect(member.name).toBe('Zoë');
});

test('stores an unknown year as 1900, even for a date still to come', async () => {
  const { member } = await saveAndRead({ birthDate: '2027-11-23', yearUnknown: true });

  expect(member.birthDate).toBe('1900-11-23');
});

test.each([
  ['name', ' ', 'nameRequired'],
  ['name', '🌻'.repeat(61), 'tooLong'],
  ['relationship', 'x'.repeat(41), 'tooLong'],
  ['notes', 'x'.repeat(1001), 'tooLong'],
  ['birthDate', '2027-01-11', 'futureBirthDate'],
  ['birthDate', '1900-02-29', 'dateRequired'],
])('rejects an invalid %s (case %#)', async (fieldName, value, code) => {
  await expect(saveAndRead({ [fieldName]: value })).rejects.toMatchObject({
    fieldErrors: { [fieldName]: { code } },
  });
});

test('keeps the id and creation time of an edited member', async () => {
  const { context, member } = await saveAndRead();
  const laterContext = { ...context, clock: createFixedClock({ today: '2027-02-01' }) };

  await saveMember(laterContext, { ...member, name: 'Zo' });

  expect(await listMembers(context)).toEqual([
    { ...member, name: 'Zo', updatedAt: '2027-02-01T12:00:00.000Z' },
  ]);
});

test.each([
  [{ name: ' zoe ' }, true],
  [{ name: 'Max' }, false],
  [{ birthDate: '2021-05-10' }, false],
])('a new member that differs by %j is a duplicate: %s', async (changes, expectedResult) => {
  const { context } = await saveAndRead();

  expect(await hasDuplicateMember(context, { ...MEMBER, ...changes })).toBe(expectedResult);
});

test('a member is not its own duplicate', async () => {
  const { context, member } = await saveAndRead();

  expect(await hasDuplicateMember(context, member)).toBe(false);
});
