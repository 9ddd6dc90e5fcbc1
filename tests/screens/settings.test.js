import { screen } from 'expo-router/testing-library';
import { seedDatabase } from '../../dev/seeds/seedDatabase';
import { renderApp } from '../support/renderApp';
import { chooseOption, getButton, openTab, pressButton, typeText } from '../support/userActions';

const HIDDEN = { includeHiddenElements: true };

function listDatePartLabels() {
  return screen
    .getAllByLabelText(/^Birth date, (Day|Month|Year)$/)
    .map((input) => input.props['aria-label']);
}

test('applies a date format at once to an open screen', async () => {
  await renderApp('/settings', {
    records: { importantDays: [{ title: 'Finals', date: '2027-01-19' }] },
  });

  await chooseOption(/^Month, day, year/);
  await pressButton('Back');

  expect(screen.getByText('Tue, Jan 19')).toBeOnTheScreen();
});

test('orders the date field by the date format', async () => {
  await renderApp('/settings');

  await chooseOption(/^Year, month, day/);
  await pressButton('Back');
  await pressButton('Set your birthday');

  expect(listDatePartLabels()).toEqual([
    'Birth date, Year',
    'Birth date, Month',
    'Birth date, Day',
  ]);
});

test("takes the device's date order by default", async () => {
  await renderApp('/my-birthday', { device: { locale: { dateOrder: 'mdy' } } });

  expect(listDatePartLabels()).toEqual([
    'Birth date, Month',
    'Birth date, Day',
    'Birth date, Year',
  ]);
});

test("takes the device's week start by default", async () => {
  await renderApp('/calendar', { device: { locale: { weekStart: 0 } } });

  expect(screen.getByTestId('weekday-names', HIDDEN)).toHaveTextContent('SunMonTueWedThuFriSat');
});

test('applies the week start to the calendar', async () => {
  await renderApp('/settings');

  await chooseOption('Saturday');
  await pressButton('Back');
  await openTab('Calendar');

  expect(screen.getByTestId('weekday-names', HIDDEN)).toHaveTextContent('SatSunMonTueWedThuFri');
});

test('deletes nothing until DELETE is typed', async () => {
  await renderApp('/settings');

  await pressButton('Delete all data');
  typeText('Type DELETE to confirm', 'DEL');

  expect(getButton('Delete everything')).toBeDisabled();
});

test.each([
  ['Home', 'How old are you, to the day?'],
  ['Home', 'Nothing to count down to yet'],
  ['Important Days', 'No important days yet'],
  ['Family', 'Whose birthday is next?'],
  ['Calendar', 'Your own days'],
  ['Calendar', 'Nothing on this day'],
])('after "Delete all data", the visited tab %s reads "%s"', async (tabName, expectedText) => {
  await renderApp('/', { prepare: (context) => seedDatabase(context, { seed: 'sample' }) });
  await openTab(tabName);
  await openTab('Home');
  await pressButton('Settings');

  await pressButton('Delete all data');
  typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete everything');
  await openTab(tabName);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
