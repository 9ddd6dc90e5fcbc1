import { screen } from 'expo-router/testing-library';
import { listMembers } from '../../src/services/familyMembers';
import { getProfile } from '../../src/services/profile';
import { renderApp } from '../support/renderApp';
import {
  chooseOption,
  getTypedDate,
  pressButton,
  toggleSwitch,
  typeDate,
  typeText,
} from '../support/userActions';

describe('age calculator', () => {
  test('gives the age on another date', async () => {
    await renderApp('/tools/age');

    typeDate('Birth date', '1995-01-31');
    typeDate('Age on', '2026-03-01');

    expect(screen.getByLabelText('31 years 0 months 29 days')).toBeOnTheScreen();
  });

  test('does not call a birthday on another date "today"', async () => {
    await renderApp('/tools/age');

    typeDate('Birth date', '1990-05-10');
    typeDate('Age on', '2030-05-10');

    expect(screen.getByText('turns 40')).toBeOnTheScreen();
    expect(screen.queryByText(/today/i)).toBeNull();
  });

  test('handles the whole range of years', async () => {
    await renderApp('/tools/age');

    typeDate('Birth date', '0001-01-01');
    typeDate('Age on', '9999-12-31');

    expect(screen.getByLabelText('9,998 years 11 months 30 days')).toBeOnTheScreen();
  });

  test('saves nothing', async () => {
    const { context } = await renderApp('/tools/age');

    typeDate('Birth date', '1995-01-31');
    await pressButton('Back');

    expect(await listMembers(context)).toEqual([]);
    expect((await getProfile(context)).birthDate).toBeNull();
  });

  test('rejects a birth date after the reference date', async () => {
    await renderApp('/tools/age');

    typeDate('Birth date', '2027-01-11');

    expect(screen.getByText('The birth date is after the date below.')).toBeOnTheScreen();
  });

  test('prefills the member editor', async () => {
    await renderApp('/tools/age');

    typeDate('Birth date', '1995-01-31');
    await pressButton('Save to family');

    expect(screen).toHavePathname('/member/form');
    expect(getTypedDate('Birth date')).toBe('1995-01-31');
  });
});

describe('date difference', () => {
  test('labels a reversed, inclusive difference "before"', async () => {
    await renderApp('/tools/date-difference');

    typeDate('From', '2026-03-01');
    typeDate('To', '2026-01-01');
    await toggleSwitch('Include end date');

    expect(screen.getByTestId('difference-card')).toHaveTextContent(/60days before/);
  });

  test('asks for both dates', async () => {
    await renderApp('/tools/date-difference');

    expect(screen.getByText('Enter both dates')).toBeOnTheScreen();
  });
});

describe('add or subtract days', () => {
  test('subtracts the largest count', async () => {
    await renderApp('/tools/add-days');

    await chooseOption(/Subtract/);
    typeText('Number of days', '100,000');

    expect(screen.getByTestId('offset-card')).toHaveTextContent(/27 Mar 1753Tuesday/);
  });

  test.each([
    ['', 'Enter a number of days.'],
    ['1.5', 'Enter a whole number of days.'],
    ['100001', 'Enter at most 100,000 days.'],
  ])('has its own message for the count "%s"', async (text, expectedMessage) => {
    await renderApp('/tools/add-days');

    typeText('Number of days', text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('reports a result after the year 9999', async () => {
    await renderApp('/tools/add-days');

    typeDate('Start date', '9999-12-31');
    typeText('Number of days', '1');

    expect(screen.getByText('Result out of range')).toBeOnTheScreen();
  });
});
