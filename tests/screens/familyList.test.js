import { screen, within } from 'expo-router/testing-library';
import { generateRecords } from '../../dev/seeds/generatedRecords';
import { renderApp } from '../support/renderApp';
import { listButtonNames, pressButton, requestRowDeletion, typeText } from '../support/userActions';

const ROW_PATTERN = /, (Today|in \d+ days?)$/;
const HIDDEN = { includeHiddenElements: true };

function renderFamily(members, options) {
  return renderApp('/family', { records: { members }, ...options });
}

test('reads each row as one sentence, soonest first', async () => {
  await renderFamily([
    { name: 'Rafe', relationship: 'Cousin', birthDate: '1979-01-08' },
    { name: 'Bea', birthDate: '1900-11-23', yearUnknown: true },
    { name: 'Amara', relationship: 'Mother', birthDate: '1957-01-19' },
  ]);

  expect(listButtonNames(ROW_PATTERN)).toEqual([
    'Amara, Mother, Age 69, Turns 70 on Tue 19 Jan, in 9 days',
    'Bea, Birthday on Tue 23 Nov, in 317 days',
    'Rafe, Cousin, Age 48, Turns 49 on Sat 8 Jan, in 363 days',
  ]);
});

test.each([
  ['2026-09-03', 'Noor, 4 months, Turns 1 on Fri 3 Sep, in 236 days'],
  ['2026-12-29', 'Noor, 12 days, Turns 1 on Wed 29 Dec, in 353 days'],
  ['2027-01-10', 'Noor, Born today, Today'],
])('describes a baby born on %s', async (birthDate, expectedName) => {
  await renderFamily([{ name: 'Noor', birthDate }]);

  expect(listButtonNames(ROW_PATTERN)).toEqual([expectedName]);
});

test('notes a birthday of the past week', async () => {
  await renderFamily([{ name: 'Rafe', birthDate: '1979-01-08' }]);

  expect(screen.getByText('Rafe turned 48, 2 days ago')).toBeOnTheScreen();
});

test("names everyone with today's birthday, each with their own age", async () => {
  await renderFamily([
    { name: 'Bo', birthDate: '2000-01-10' },
    { name: 'Ada', birthDate: '1960-01-10' },
  ]);

  expect(screen.getByTestId('next-birthday-card')).toHaveTextContent(
    /Birthdays todayAdaTurns 67 todayBoTurns 27 today/,
  );
});

test.each([
  "d'Arcy van Oost-Ng 2",
  '<b>x</b>',
  "'); DROP TABLE",
  '{{count}}',
  '{{age}}',
  '$t(common.save)',
  '$&',
])('shows the name %s unchanged, also inside a sentence', async (name) => {
  await renderFamily([{ name, birthDate: '1979-01-08' }]);

  expect(within(screen.getByTestId('next-birthday-card')).getByText(name)).toBeOnTheScreen();
  expect(screen.getByText(`${name} turned 48, 2 days ago`)).toBeOnTheScreen();
});

test.each([
  ['🌻 Nana', 'N'],
  ['李娜', '李'],
  ['Émile', 'É'],
  ['e\u0301mile', 'É'],
])('gives %s the avatar %s', async (name, initial) => {
  await renderFamily([{ name, birthDate: '1990-05-10' }]);

  expect(screen.getByText(initial, HIDDEN)).toBeTruthy();
});

test.each(['zoe', 'NIECE', 'dinosaurs'])('finds a member by searching for %s', async (query) => {
  await renderFamily([
    { name: 'Zoë', relationship: 'Niece', birthDate: '2020-05-10', notes: 'Likes dinosaurs' },
    { name: 'Theo', birthDate: '1993-01-27' },
  ]);

  await pressButton('Search family');
  typeText('Search family', query);

  expect(listButtonNames(ROW_PATTERN)).toEqual([expect.stringMatching(/^Zoë/)]);
});

test('says so when a search finds no one', async () => {
  await renderFamily([{ name: 'Theo', birthDate: '1993-01-27' }]);

  await pressButton('Search family');
  typeText('Search family', 'zoe');

  expect(screen.getByText('No one found')).toBeOnTheScreen();
});

test('deletes a member without a swipe, after asking', async () => {
  await renderFamily([{ name: 'Theo', birthDate: '1993-01-27' }]);

  await requestRowDeletion(/^Theo, /);
  await pressButton('Delete');

  expect(screen.getByText('Whose birthday is next?')).toBeOnTheScreen();
});

test('keeps a member whose deletion is cancelled', async () => {
  await renderFamily([{ name: 'Theo', birthDate: '1993-01-27' }]);

  await requestRowDeletion(/^Theo, /);
  await pressButton('Cancel');

  expect(listButtonNames(ROW_PATTERN)).toHaveLength(1);
});

test('reports a deletion that fails', async () => {
  await renderFamily([{ name: 'Theo', birthDate: '1993-01-27' }], { device: { fault: 'write' } });

  await requestRowDeletion(/^Theo, /);
  await pressButton('Delete');

  expect(screen.getByText(/^Couldn't delete/)).toBeOnTheScreen();
});

test('mounts only the first rows of 500 members', async () => {
  await renderFamily(generateRecords('2027-01-10', 500).members);

  const rowCount = listButtonNames(ROW_PATTERN).length;

  expect(rowCount).toBeGreaterThan(0);
  expect(rowCount).toBeLessThan(30);
});
