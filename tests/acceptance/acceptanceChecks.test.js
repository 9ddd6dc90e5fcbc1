import { screen, within } from 'expo-router/testing-library';
import { createThreeEventFeed } from '../../dev/feeds/sampleFeeds.mjs';
import { listMembers } from '../../src/services/familyMembers';
import { addFeedSource } from '../support/calendarSources';
import { renderApp } from '../support/renderApp';
import {
  chooseOption,
  getTypedDate,
  listButtonNames,
  openTab,
  pickNativeDate,
  pressButton,
  toggleSwitch,
  typeDate,
  typeText,
} from '../support/userActions';

test.each([
  ['typed', typeDate],
  ['chosen in the native picker', pickNativeDate],
])('1. Age on a birthday, %s', async (_method, enterDate) => {
  await renderApp('/', { today: '2026-05-10' });

  await pressButton('Set your birthday');
  await enterDate('Birth date', '1990-05-10');
  await pressButton('Save');

  expect(screen).toHavePathname('/');
  expect(screen.getByLabelText('36 years 0 months 0 days')).toBeOnTheScreen();
  expect(screen.getByText('Today')).toBeOnTheScreen();
});

test('2. Leap-day birth', async () => {
  const members = [{ name: 'Lea', birthDate: '2004-02-29' }];
  await renderApp('/family', { today: '2027-01-01', records: { members } });

  await pressButton(/^Lea, /);

  expect(screen.getByText('Turns 23 on Sunday 28 February')).toBeOnTheScreen();
  expect(screen.getByLabelText('Sun 28 Feb 2027, Turns 23, in 58 days')).toBeOnTheScreen();
});

test('3. Future birth date', async () => {
  const { context } = await renderApp('/member/form');

  typeText('Name', 'Ada');
  typeDate('Birth date', '2027-01-11');
  await pressButton('Save');

  expect(screen.getByText("A birth date can't be in the future.")).toBeOnTheScreen();
  expect(await listMembers(context)).toEqual([]);
});

test('4. Event countdown and star', async () => {
  await renderApp('/important-days', {
    records: { members: [{ name: 'Ada', birthDate: '1990-01-13' }] },
  });

  await pressButton('Add an important day');
  typeText('Title', 'Finals');
  await chooseOption('Exam');
  typeDate('Date', '2027-01-20');
  await toggleSwitch('Starred');
  await pressButton('Save');
  await openTab('Home');

  const [firstRow] = listButtonNames(/./, within(screen.getByTestId('upcoming-list')));
  expect(firstRow).toBe('Finals, Starred, Wed 20 Jan, in 10 days');
});

test('5. Yearly anniversary', async () => {
  await renderApp('/important-day/form', { today: '2026-05-30' });

  typeText('Title', 'Wedding');
  await chooseOption('Anniversary');
  typeDate('Date', '2020-06-01');
  await pressButton('Save');
  await pressButton(/^Wedding, /);

  expect(screen.getByText('in 2 days')).toBeOnTheScreen();
  expect(screen.getByText('6th anniversary')).toBeOnTheScreen();
});

test('6. Date difference', async () => {
  await renderApp('/tools/date-difference');

  typeDate('From', '2026-01-01');
  typeDate('To', '2026-03-01');

  expect(screen.getByTestId('difference-card')).toHaveTextContent(/59days/);
  expect(screen.getByText('8 weeks 3 days')).toBeOnTheScreen();
  expect(screen.getByText('0 y 2 m 0 d')).toBeOnTheScreen();
});

test('7. Add days', async () => {
  await renderApp('/tools/add-days');

  typeDate('Start date', '2026-12-25');
  typeText('Number of days', '10');
  expect(screen.getByTestId('offset-card')).toHaveTextContent(/4 Jan 2027Monday/);
  await pressButton('Save as event');

  expect(screen).toHavePathname('/important-day/form');
  expect(getTypedDate('Date')).toBe('2027-01-04');
});

test('8. Holiday import', async () => {
  await renderApp('/calendar-sources', { today: '2026-12-01' });

  await pressButton('Holiday directory');
  await pressButton(/^United Kingdom/);
  await pressButton('England and Wales');
  await chooseOption('2026');
  await pressButton('Import 2026');
  expect(
    screen.getByRole('button', { name: /^England and Wales, Public holidays, 2026,/ }),
  ).toBeOnTheScreen();
  await pressButton('Back');
  await openTab('Calendar');

  expect(screen.getByTestId('dot-2026-12-25-green')).toBeOnTheScreen();
});

test('9. ICS import', async () => {
  const feeds = { 'https://example.com/a.ics': createThreeEventFeed('2027-01-10') };
  await renderApp('/calendar-sources', { feeds });

  await pressButton('Add ICS URL');
  typeText('Calendar address', 'webcal://example.com/a.ics');
  await pressButton('Find events');
  expect(screen.getByText('3 events found')).toBeOnTheScreen();
  await pressButton('Import');
  await pressButton('Back');
  await openTab('Calendar');

  for (const date of ['2027-01-11', '2027-01-13', '2027-01-17']) {
    expect(screen.getByTestId(`dot-${date}-blue`)).toBeOnTheScreen();
  }
});

test('10. ICS failure', async () => {
  await renderApp('/calendar-sources', {
    device: { isOffline: true },
    prepare: (context) =>
      addFeedSource(context, { name: 'Choir', events: [{ start: '2027-01-12' }] }),
  });

  await pressButton(/^Choir, /);
  await pressButton(/^Refresh/);
  expect(screen.getByText("Couldn't reach calendar")).toBeOnTheScreen();
  await pressButton('Back');
  await openTab('Calendar');

  expect(screen.getByTestId('dot-2027-01-12-blue')).toBeOnTheScreen();
});

test('11. Delete family member', async () => {
  await renderApp('/calendar', {
    records: { members: [{ name: 'Ada', birthDate: '1990-01-13' }] },
  });
  expect(screen.getByTestId('dot-2027-01-13-rose')).toBeOnTheScreen();

  await openTab('Family');
  await pressButton(/^Ada, /);
  await pressButton('Edit');
  await pressButton('Delete');
  await pressButton('Delete');
  expect(screen.getByText('Whose birthday is next?')).toBeOnTheScreen();
  await openTab('Calendar');

  expect(screen.queryByTestId('dot-2027-01-13-rose')).toBeNull();
});
