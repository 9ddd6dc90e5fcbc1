import { screen } from 'expo-router/testing-library';
import { importHolidays } from '../../src/services/holidays/holidayImport';
import { addFeedSource, addFeedSources } from '../support/calendarSources';
import { renderApp } from '../support/renderApp';
import { getButton, listButtonNames, pressButton, toggleSwitch } from '../support/userActions';

const REHEARSAL = {
  title: 'Rehearsal',
  start: '2027-01-12T23:30:00Z',
  end: '2027-01-13T01:00:00Z',
  note: 'Side entrance',
};

function listDots() {
  return screen.queryAllByTestId(/^dot-/).map((dot) => dot.props.testID.replace('dot-', ''));
}

function renderWithEvents(events, device) {
  return renderApp('/calendar', {
    device,
    prepare: (context) => addFeedSource(context, { name: 'Choir', events }),
  });
}

test("marks the user's birthday, a member's and each day of a range", async () => {
  await renderApp('/calendar', {
    records: {
      birthDate: '1990-01-03',
      members: [{ name: 'Amara', birthDate: '1957-01-19' }],
      importantDays: [{ title: 'Lisbon', date: '2027-01-30', endDate: '2027-02-02' }],
    },
  });

  expect(listDots()).toEqual([
    '2027-01-03-rose',
    '2027-01-19-rose',
    '2027-01-30-violet',
    '2027-01-31-violet',
  ]);
});

test('shows the age reached on the selected birthday', async () => {
  await renderApp('/calendar', {
    records: { members: [{ name: 'Zoë', birthDate: '2020-12-20' }] },
  });

  await pressButton('Previous month');
  await pressButton(/^Sunday 20 December 2026/);

  expect(getButton('Zoë turns 6, Family')).toBeOnTheScreen();
});

test('draws at most four dots a day', async () => {
  await renderApp('/calendar', {
    prepare: (context) => addFeedSources(context, 6, [{ start: '2027-01-12' }]),
  });

  expect(listDots()).toHaveLength(4);
});

test('returns to today', async () => {
  await renderApp('/calendar');

  await pressButton('Next month');
  await pressButton('Today');

  expect(screen.getByRole('heading', { name: 'Sunday 10 January' })).toBeOnTheScreen();
});

test("shows a timed event on the device's date, at its time", async () => {
  await renderWithEvents([REHEARSAL], { timeZone: 'Europe/Berlin' });

  await pressButton(/^Wednesday 13 January/);

  expect(listDots()).toEqual(['2027-01-13-blue']);
  expect(getButton('Rehearsal, 00:30–02:00, Choir')).toBeOnTheScreen();
});

test('opens an imported event without an Edit button', async () => {
  await renderWithEvents([REHEARSAL]);

  await pressButton(/^Tuesday 12 January/);
  await pressButton(/^Rehearsal/);

  expect(screen.getByText('Side entrance')).toBeOnTheScreen();
  expect(listButtonNames(/./)).toEqual(['Back']);
});

test('hides a source from the sheet', async () => {
  await renderWithEvents([{ start: '2027-01-12' }]);

  await pressButton('Choose calendars');
  await toggleSwitch('Choir');

  expect(listDots()).toEqual([]);
});

test('lists holidays on Home, but no feed events', async () => {
  await renderApp('/', {
    today: '2027-12-20',
    async prepare(context) {
      await addFeedSource(context, { events: [{ title: 'Concert', start: '2027-12-21' }] });
      await importHolidays(context, { country: 'jpn', years: [2027] });
    },
  });

  expect(listButtonNames(/, in \d+ days?$/)).toEqual(['Christmas Day, Sat 25 Dec, in 5 days']);
});
