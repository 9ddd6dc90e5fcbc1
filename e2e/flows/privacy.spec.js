import { expect, test } from '@playwright/test';
import {
  getButton,
  getFeedUrl,
  getInput,
  openPreview,
  openTab,
  pressButton,
  previewFeed,
  typeDate,
} from '../support/preview';

const APP_FILE_PATTERN = /^\/(_expo\/static\/|assets\/|favicon\.ico$)/;

async function pressButtons(page, ...names) {
  for (const name of names) await pressButton(page, name);
}

async function visitRecords(page) {
  await pressButtons(page, /^Your age/i, 'Save', 'Settings', 'Back');
  await openTab(page, 'Family');
  await pressButton(page, 'Add a family member');
  await getInput(page, 'Name').fill('Ivy');
  await typeDate(page, 'Birth date', '12011953');
  await pressButtons(page, 'Save', /^Ivy, /, 'Back');
  await openTab(page, 'Important Days');
  await pressButtons(page, /^Finals/, 'Edit', 'Save');
}

async function visitTools(page) {
  await openTab(page, 'Tools');
  await pressButtons(
    page,
    /^Age calculator/,
    'Back',
    /^Date difference/,
    'Back',
    /^Add or subtract/,
    'Back',
  );
}

async function visitCalendars(page) {
  await openTab(page, 'Calendar');
  await pressButtons(page, /^Tuesday 12 January/, /^Choir rehearsal/, 'Back');
  await pressButtons(
    page,
    'Choose calendars',
    'Manage calendars',
    'Holiday directory',
    /^Angola/,
    /^Import/,
  );
  await pressButton(page, 'Add ICS URL');
  await previewFeed(page, '/three-events.ics');
  await pressButton(page, 'Import');
  await expect(getButton(page, /^Neighbourhood events/)).toBeVisible();
}

test('a tour of the whole app requests nothing but the chosen feed', async ({
  page,
  context,
  baseURL,
}) => {
  const requests = [];
  context.on('request', (request) => requests.push(request));

  await openPreview(page, '/', { seed: 'sample' });
  await visitRecords(page);
  await visitTools(page);
  await visitCalendars(page);

  const isAppFile = (request) => {
    const { origin, pathname } = new URL(request.url());
    return request.isNavigationRequest() || (origin === baseURL && APP_FILE_PATTERN.test(pathname));
  };
  const outboundRequests = requests.filter((request) => !isAppFile(request));
  expect(outboundRequests.map((request) => `${request.method()} ${request.url()}`)).toEqual([
    `GET ${getFeedUrl('/three-events.ics')}`,
  ]);
});
