import { expect, test } from '@playwright/test';
import {
  chooseOption,
  getButton,
  getInput,
  getVisibleText,
  openPreview,
  openTab,
  pressButton,
  swipeLeft,
  toggleSwitch,
  typeDate,
} from '../support/preview';

test('puts a starred exam first on Home', async ({ page }) => {
  await openPreview(page, '/important-days', { seed: 'empty' });

  await pressButton(page, 'Add an important day');
  await getInput(page, 'Title').fill('Finals');
  await chooseOption(page, 'Exam');
  await typeDate(page, 'Date', '20012027');
  await toggleSwitch(page, 'Starred');
  await pressButton(page, 'Save');
  await openTab(page, 'Home');

  const firstRow = page.getByTestId('upcoming-list').getByRole('button').first();
  await expect(firstRow).toHaveAccessibleName('Finals, Starred, Wed 20 Jan, in 10 days');
});

test('opens a yearly anniversary', async ({ page }) => {
  await openPreview(page, '/important-days', { seed: 'sample' });

  await pressButton(page, /^Our wedding/);

  await expect(page.getByLabel('In weeks, 20 weeks 2 days')).toBeVisible();
});

test('deletes a past day with a swipe', async ({ page }) => {
  await openPreview(page, '/important-days', { seed: 'sample' });

  await chooseOption(page, 'Past');
  await swipeLeft(page, getButton(page, /^Driving test/));
  await page.getByTestId('delete-Driving test').click();
  await pressButton(page, 'Delete');

  await expect(getVisibleText(page, 'Nothing has passed yet')).toBeVisible();
});

test('calculates a date difference', async ({ page }) => {
  await openPreview(page, '/tools', { seed: 'empty' });

  await pressButton(page, /^Date difference/);
  await typeDate(page, 'From', '01012026');
  await typeDate(page, 'To', '01032026');

  await expect(getVisibleText(page, '8 weeks 3 days')).toBeVisible();
});

test('saves a calculated date as an event', async ({ page }) => {
  await openPreview(page, '/tools', { seed: 'empty' });

  await pressButton(page, /^Add or subtract days/);
  await getInput(page, 'Number of days').fill('10');
  await pressButton(page, 'Save as event');
  await getInput(page, 'Title').fill('Deadline');
  await pressButton(page, 'Save');

  await expect(getButton(page, 'Deadline, Wed 20 Jan, in 10 days')).toBeVisible();
});

test('returns to the first run after "Delete all data"', async ({ page }) => {
  await openPreview(page, '/settings', { seed: 'sample' });

  await pressButton(page, 'Delete all data');
  await getInput(page, 'Type DELETE to confirm').fill('DELETE');
  await pressButton(page, 'Delete everything');

  await expect(getButton(page, 'Set your birthday')).toBeVisible();
  await expect(getVisibleText(page, 'Nothing to count down to yet')).toBeVisible();
});
