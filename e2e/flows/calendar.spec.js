import { expect, test } from '@playwright/test';
import {
  getButton,
  getVisibleText,
  openPreview,
  openTab,
  pressButton,
  previewFeed,
  swipeLeft,
} from '../support/preview';

async function openCalendarFromSources(page) {
  await expect(page.getByRole('heading', { name: 'Calendar Sources' })).toBeVisible();
  await pressButton(page, 'Back');
  await openTab(page, 'Calendar');
}

test('changes month with a swipe', async ({ page }) => {
  await openPreview(page, '/calendar', { seed: 'sample' });

  await swipeLeft(page, page.getByTestId('month-grid'));

  await expect(page.getByRole('heading', { name: 'February 2027' })).toBeVisible();
});

test('imports a feed and shows its events', async ({ page }) => {
  await openPreview(page, '/calendar-sources', { seed: 'empty' });

  await pressButton(page, 'Add ICS URL');
  await previewFeed(page, '/three-events.ics');
  await expect(getVisibleText(page, '3 events found')).toBeVisible();
  await pressButton(page, 'Import');
  await openCalendarFromSources(page);
  await pressButton(page, /^Wednesday 13 January/);

  await expect(getButton(page, 'Book club, 19:00–20:30, Neighbourhood events')).toBeVisible();
});

for (const [path, expectedMessage] of [
  ['/page.html', 'Not a valid calendar file'],
  ['/server-error.ics', "Couldn't reach calendar"],
  ['/oversized-chunked.ics', 'This calendar is larger than the 5 MB limit'],
]) {
  test(`explains why ${path} cannot be added`, async ({ page }) => {
    await openPreview(page, '/calendar-sources/add-ics', { seed: 'empty' });

    await previewFeed(page, path);

    await expect(getVisibleText(page, expectedMessage)).toBeVisible();
  });
}

test('keeps the events of a feed that is refreshed without a connection', async ({
  page,
  context,
}) => {
  await openPreview(page, '/calendar-sources', { seed: 'sample' });
  await pressButton(page, /^Community choir/);

  await context.setOffline(true);
  await pressButton(page, /^Refresh/);

  await expect(getVisibleText(page, "Couldn't reach calendar")).toBeVisible();
  await expect(getButton(page, /^Community choir, ICS feed, 42 events/)).toBeVisible();
});

test("imports England's holidays", async ({ page }) => {
  await openPreview(page, '/calendar-sources', { seed: 'empty', today: '2026-12-01' });

  await pressButton(page, 'Holiday directory');
  await getButton(page, /^United Kingdom/)
    .first()
    .click();
  await pressButton(page, 'England and Wales');
  await pressButton(page, 'Import 2026–2027');
  await openCalendarFromSources(page);

  await expect(page.getByTestId('dot-2026-12-25-green')).toBeVisible();
});
