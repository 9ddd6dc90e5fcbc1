import { fireEvent, screen } from 'expo-router/testing-library';
import { flushUpdates, renderApp } from '../support/renderApp';
import { getInput, getTypedDate, pickNativeDate, typeDate, typeText } from '../support/userActions';

test('spells out the date that it has read', async () => {
  await renderApp('/my-birthday');

  typeDate('Birth date', '1948-6-2');

  expect(screen.getByText('Wednesday 2 June 1948')).toBeOnTheScreen();
});

test('fills all three inputs from a pasted date', async () => {
  await renderApp('/my-birthday');

  typeText('Birth date, Day', ' 02.06.1948 ');

  expect(getTypedDate('Birth date')).toBe('1948-06-02');
});

test('keeps its value and explains an unreadable paste', async () => {
  await renderApp('/my-birthday', { records: { birthDate: '1990-05-10' } });

  typeText('Birth date, Day', '555 0100 2345');

  expect(screen.getByText(/^Couldn't read that as a date/)).toBeOnTheScreen();
  expect(getTypedDate('Birth date')).toBe('1990-05-10');
});

test('says how many days the month has', async () => {
  await renderApp('/my-birthday');

  typeDate('Birth date', '1948-02-31');

  expect(screen.getByText('February 1948 has 29 days.')).toBeOnTheScreen();
});

test('shows no error while the year is being typed', async () => {
  await renderApp('/my-birthday');

  fireEvent(getInput('Birth date, Year'), 'focus');
  typeDate('Birth date', '19-06-02');

  expect(screen.queryByText('Enter all four digits of the year.')).toBeNull();
});

test('shows no error while the focus moves to the next input', async () => {
  await renderApp('/my-birthday');

  fireEvent(getInput('Birth date, Day'), 'focus');
  typeText('Birth date, Day', '02');
  fireEvent(getInput('Birth date, Day'), 'blur');

  expect(screen.queryByText('Enter the month.')).toBeNull();
});

test('asks for four digits when a short year is left', async () => {
  await renderApp('/my-birthday');

  fireEvent(getInput('Birth date, Year'), 'focus');
  typeDate('Birth date', '48-06-02');
  fireEvent(getInput('Birth date, Year'), 'blur');
  await flushUpdates();

  expect(screen.getByText('Enter all four digits of the year.')).toBeOnTheScreen();
});

test.each(['America/Los_Angeles', 'Pacific/Kiritimati'])(
  'takes the same date from the picker in %s',
  async (timeZone) => {
    await renderApp('/my-birthday', { device: { timeZone } });

    await pickNativeDate('Birth date', '1948-06-02');

    expect(getTypedDate('Birth date')).toBe('1948-06-02');
  },
);

test('opens the picker in UTC, from 1900 to today', async () => {
  await renderApp('/my-birthday');

  const options = await pickNativeDate('Birth date', '1948-06-02');

  expect(options).toMatchObject({
    timeZoneName: 'UTC',
    minimumDate: Date.parse('1900-01-01T12:00:00Z'),
    maximumDate: Date.parse('2027-01-10T12:00:00Z'),
  });
});
