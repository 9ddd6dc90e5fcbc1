import { screen } from 'expo-router/testing-library';
import { listImportantDays } from '../../src/services/importantDays';
import { renderApp } from '../support/renderApp';
import {
  chooseOption,
  listButtonNames,
  pressButton,
  requestRowDeletion,
  toggleCheckbox,
  toggleSwitch,
  typeDate,
  typeText,
} from '../support/userActions';

const ROW_PATTERN = /, (Today|Ongoing|in [\d,]+ days?|\d+ days? ago)$/;
const DAYS = [
  { title: 'Lisbon', type: 'trip', date: '2027-02-12', endDate: '2027-02-16', note: 'Tram 28' },
  { title: 'Finals', type: 'exam', date: '2027-01-11', starred: true },
  { title: 'Party', date: '2027-01-10' },
  { title: 'Winter break', type: 'holiday', date: '2027-01-04', endDate: '2027-01-11' },
  { title: 'Driving test', type: 'exam', date: '2026-11-13' },
  { title: 'Ski week', type: 'trip', date: '2026-12-27', endDate: '2027-01-09' },
];

function renderDays(path, importantDays = DAYS) {
  return renderApp(path, { records: { importantDays } });
}

function listRowTitles() {
  return listButtonNames(ROW_PATTERN).map((name) => name.split(',')[0]);
}

describe('list', () => {
  test('opens on Upcoming, with ongoing days first', async () => {
    await renderDays('/important-days');

    expect(listButtonNames(ROW_PATTERN)).toEqual([
      'Winter break, 4–11 Jan, Ongoing',
      'Party, Sun 10 Jan, Today',
      'Finals, Starred, Mon 11 Jan, in 1 day',
      'Lisbon, 12–16 Feb, in 33 days',
    ]);
  });

  test('lists past days newest first, counted from their end', async () => {
    await renderDays('/important-days');

    await chooseOption('Past');

    expect(listButtonNames(ROW_PATTERN)).toEqual([
      'Ski week, 27 Dec 2026 – 9 Jan 2027, 1 day ago',
      'Driving test, Fri 13 Nov 2026, 58 days ago',
    ]);
  });

  test('filters by type', async () => {
    await renderDays('/important-days');

    await chooseOption('Trip');

    expect(listRowTitles()).toEqual(['Lisbon']);
  });

  test('filters by star', async () => {
    await renderDays('/important-days');

    await toggleCheckbox('Starred');

    expect(listRowTitles()).toEqual(['Finals']);
  });

  test('searches notes', async () => {
    await renderDays('/important-days');

    await pressButton('Search important days');
    typeText('Search important days', 'tram');

    expect(listRowTitles()).toEqual(['Lisbon']);
  });

  test('offers to clear filters that match nothing', async () => {
    await renderDays('/important-days');

    await chooseOption('Birthday');
    await pressButton('Clear filters');

    expect(listRowTitles()).toHaveLength(4);
  });

  test('shows its empty state after the last day is deleted', async () => {
    await renderDays('/important-days', [DAYS[0]]);

    await requestRowDeletion(/^Lisbon/);
    await pressButton('Delete');

    expect(screen.getByText('No important days yet')).toBeOnTheScreen();
  });
});

describe('editor', () => {
  test.each([
    ['Birthday', true],
    ['Anniversary', true],
    ['Trip', false],
  ])('sets the repetition of a new %s to %s', async (type, checked) => {
    await renderApp('/important-day/form');

    await chooseOption(type);

    expect(screen.getByRole('switch', { name: 'Repeats yearly', checked })).toBeOnTheScreen();
  });

  test("keeps the user's repetition when the type changes", async () => {
    await renderApp('/important-day/form');

    await toggleSwitch('Repeats yearly');
    await chooseOption('Trip');

    expect(screen.getByRole('switch', { name: 'Repeats yearly' })).toBeChecked();
  });

  test('rejects an end date before the start', async () => {
    const { context } = await renderApp('/important-day/form?date=2027-02-12');

    typeText('Title', 'Lisbon');
    await toggleSwitch('Lasts several days');
    typeDate('End date', '2027-02-11');
    await pressButton('Save');

    expect(screen.getByText("The end date can't be before the start date.")).toBeOnTheScreen();
    expect(await listImportantDays(context)).toEqual([]);
  });

  test('returns to the list from "Save as event"', async () => {
    await renderApp('/tools/add-days');
    typeText('Number of days', '10');
    await pressButton('Save as event');

    typeText('Title', 'Deadline');
    await pressButton('Save');

    expect(listButtonNames(ROW_PATTERN)).toEqual(['Deadline, Wed 20 Jan, in 10 days']);
  });

  test('shows a new day that the active filter would hide', async () => {
    await renderDays('/important-days');
    await toggleCheckbox('Starred');
    await pressButton('Add an important day');

    typeText('Title', 'Hike');
    typeDate('Date', '2027-01-12');
    await pressButton('Save');

    expect(listRowTitles()).toContain('Hike');
  });

  test('opens Past after saving a day that is over', async () => {
    await renderApp('/important-day/form?date=2027-01-03');

    typeText('Title', 'Hike');
    await pressButton('Save');

    expect(listButtonNames(ROW_PATTERN)).toEqual(['Hike, Sun 3 Jan, 7 days ago']);
  });

  test('returns to the list after deleting', async () => {
    await renderDays('/important-day/day-0');

    await pressButton('Edit');
    await pressButton('Delete');
    await pressButton('Delete');

    expect(listRowTitles()).toEqual(['Winter break', 'Party', 'Finals']);
  });
});

describe('detail', () => {
  test.each([
    ['anniversary', '2026-06-01', '1st anniversary'],
    ['anniversary', '2025-06-01', '2nd anniversary'],
    ['anniversary', '2024-06-01', '3rd anniversary'],
    ['anniversary', '2016-06-01', '11th anniversary'],
    ['anniversary', '2015-06-01', '12th anniversary'],
    ['anniversary', '2014-06-01', '13th anniversary'],
    ['anniversary', '2006-06-01', '21st anniversary'],
    ['anniversary', '1916-06-01', '111th anniversary'],
    ['anniversary', '2029-06-01', 'Anniversary'],
    ['birthday', '2021-06-01', 'Turns 6'],
    ['custom', '2021-06-01', '6 years'],
  ])('describes a yearly %s from %s as "%s"', async (type, date, expectedText) => {
    await renderDays('/important-day/day-0', [{ title: 'Day', type, date, repeatsYearly: true }]);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('counts down in weeks and days', async () => {
    await renderDays('/important-day/day-0');

    expect(screen.getByLabelText('In weeks, 4 weeks 5 days')).toBeOnTheScreen();
  });

  test('stores a star', async () => {
    const { context } = await renderDays('/important-day/day-0', [DAYS[0]]);

    await pressButton('Add star');

    expect(await listImportantDays(context)).toMatchObject([{ starred: true }]);
  });
});
