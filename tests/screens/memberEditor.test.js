import { fireEvent, screen } from 'expo-router/testing-library';
import { listMembers } from '../../src/services/familyMembers';
import { flushUpdates, renderApp } from '../support/renderApp';
import {
  chooseOption,
  getButton,
  getInput,
  getTypedDate,
  pressButton,
  toggleSwitch,
  typeDate,
  typeText,
} from '../support/userActions';

const JOE = { name: 'Joe', birthDate: '1941-03-14' };
const LEAP_MEMBER = { name: 'Lea', birthDate: '1900-02-29', yearUnknown: true };

function typeMember({ name, birthDate }) {
  typeText('Name', name);
  typeDate('Birth date', birthDate);
}

test('shows the age and countdown while typing', async () => {
  await renderApp('/member/form');

  typeMember(JOE);

  expect(screen.getByText('Age 85 · turns 86 in 63 days')).toBeOnTheScreen();
});

test('saves every field and opens the list', async () => {
  const { context } = await renderApp('/member/form');

  typeMember({ ...JOE, name: '  Joe ' });
  await chooseOption('Grandfather');
  typeText('Notes', 'Likes jazz');
  await pressButton('Save');

  expect(screen).toHavePathname('/family');
  expect(await listMembers(context)).toMatchObject([
    { ...JOE, relationship: 'Grandfather', notes: 'Likes jazz', yearUnknown: false },
  ]);
});

test('starts an empty form after "Save and add another"', async () => {
  await renderApp('/member/form');

  typeMember(JOE);
  await pressButton('Save and add another');

  expect(screen.getByText('Saved Joe. Who is next?')).toBeOnTheScreen();
  expect(getInput('Name')).toHaveDisplayValue('');
  expect(getTypedDate('Birth date')).toBe('--');
});

test('stores one row for a double tap on Save', async () => {
  const { context } = await renderApp('/member/form');

  typeMember(JOE);
  const saveButton = getButton('Save');
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await flushUpdates();

  expect(await listMembers(context)).toHaveLength(1);
});

test('shows an error beside each missing field', async () => {
  await renderApp('/member/form');

  await pressButton('Save');

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter a date.')).toBeOnTheScreen();
});

test('says by how much a name is too long', async () => {
  await renderApp('/member/form');

  typeText('Name', 'x'.repeat(63));

  expect(screen.getByText('Use at most 60 characters. That is 3 too many.')).toBeOnTheScreen();
});

test('saves 29 February with an unknown year', async () => {
  await renderApp('/member/form');

  await toggleSwitch('Year unknown');
  typeMember({ name: 'Lea', birthDate: '02-29' });
  await pressButton('Save');

  expect(getButton('Lea, Birthday on Sun 28 Feb, in 49 days')).toBeOnTheScreen();
});

test('reopens 29 February with an unknown year', async () => {
  await renderApp('/member/form?id=member-0', { records: { members: [LEAP_MEMBER] } });

  expect(screen.getByText('29 February')).toBeOnTheScreen();
});

test('requires the year once "Year unknown" is cleared', async () => {
  await renderApp('/member/form?id=member-0', { records: { members: [LEAP_MEMBER] } });

  await toggleSwitch('Year unknown');
  await pressButton('Save');

  expect(getInput('Birth date, Year')).toHaveDisplayValue('');
  expect(screen.getByText('Enter the year.')).toBeOnTheScreen();
});

test('asks before saving a duplicate', async () => {
  const { context } = await renderApp('/member/form', { records: { members: [JOE] } });

  typeMember(JOE);
  await pressButton('Save');

  expect(screen.getByText('Joe is already here')).toBeOnTheScreen();
  expect(await listMembers(context)).toHaveLength(1);
});

test('saves a duplicate once confirmed', async () => {
  const { context } = await renderApp('/member/form', { records: { members: [JOE] } });

  typeMember(JOE);
  await pressButton('Save');
  await pressButton('Save anyway');

  expect(await listMembers(context)).toHaveLength(2);
});

test('saves a twin without asking', async () => {
  const { context } = await renderApp('/member/form', { records: { members: [JOE] } });

  typeMember({ ...JOE, name: 'Jim' });
  await pressButton('Save');

  expect(await listMembers(context)).toHaveLength(2);
});

test('keeps the input when the user declines to discard it', async () => {
  await renderApp('/member/form');

  typeText('Name', 'Joe');
  await pressButton('Close');
  await pressButton('Keep editing');

  expect(getInput('Name')).toHaveDisplayValue('Joe');
});

test('leaves once the user agrees to discard', async () => {
  await renderApp('/member/form');

  typeText('Name', 'Joe');
  await pressButton('Close');
  await pressButton('Discard');

  expect(screen).toHavePathname('/');
});

test('keeps the input and says so when the write fails', async () => {
  await renderApp('/member/form', { device: { fault: 'write' } });

  typeMember(JOE);
  await pressButton('Save');

  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(getInput('Name')).toHaveDisplayValue('Joe');
});

test('saves on a second try after a failed write', async () => {
  const { context, device } = await renderApp('/member/form', { device: { fault: 'write' } });
  typeMember(JOE);
  await pressButton('Save');

  device.fault = null;
  await pressButton('Save');

  expect(await listMembers(context)).toHaveLength(1);
});
