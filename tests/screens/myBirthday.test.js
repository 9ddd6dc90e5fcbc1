import { screen } from 'expo-router/testing-library';
import { getProfile } from '../../src/services/profile';
import { renderApp } from '../support/renderApp';
import { getTypedDate, pressButton, typeDate } from '../support/userActions';

test('updates the result while typing', async () => {
  await renderApp('/my-birthday');

  typeDate('Birth date', '1931-05-06');

  expect(screen.getByLabelText('95 years 8 months 4 days')).toBeOnTheScreen();
  expect(screen.getByText('34,948')).toBeOnTheScreen();
  expect(screen.getByText('Thu 6 May')).toBeOnTheScreen();
  expect(screen.getByText('you turn 96')).toBeOnTheScreen();
  expect(screen.getByLabelText('Born, Wednesday, 6 May 1931')).toBeOnTheScreen();
});

test('lists the next milestones with their ordinals', async () => {
  await renderApp('/my-birthday', { records: { birthDate: '2006-06-01' } });

  expect(screen.getByLabelText('21st birthday, Tue 1 Jun 2027, in 142 days')).toBeOnTheScreen();
  expect(screen.getByLabelText('8,000 days old, Wed 26 Apr 2028, in 472 days')).toBeOnTheScreen();
});

test('reads "Born today" instead of turning 0', async () => {
  await renderApp('/my-birthday', { records: { birthDate: '2027-01-10' } });

  expect(screen.getByText('Born today')).toBeOnTheScreen();
  expect(screen.queryByText(/turn 0/)).toBeNull();
});

test('saves nothing for a future date', async () => {
  const { context } = await renderApp('/my-birthday');

  typeDate('Birth date', '2027-01-11');
  await pressButton('Save');

  expect(screen.getByText("A birth date can't be in the future.")).toBeOnTheScreen();
  expect((await getProfile(context)).birthDate).toBeNull();
});

test('returns Home to its prompt after Clear', async () => {
  await renderApp('/my-birthday', { records: { birthDate: '1990-05-10' } });

  await pressButton('Clear');
  await pressButton('Clear birthday');

  expect(screen.getByRole('button', { name: 'Set your birthday' })).toBeOnTheScreen();
});

test('keeps the typed date when the write fails', async () => {
  await renderApp('/my-birthday', { device: { fault: 'write' } });

  typeDate('Birth date', '1990-05-10');
  await pressButton('Save');

  expect(screen.getByText(/^Couldn't save/)).toBeOnTheScreen();
  expect(getTypedDate('Birth date')).toBe('1990-05-10');
});
