import { screen } from 'expo-router/testing-library';
import { createPartlyUnreadableFeed, createThreeEventFeed } from '../../dev/feeds/sampleFeeds.mjs';
import { listSources } from '../../src/services/calendar/sources';
import { addFeedSource, addFeedSources } from '../support/calendarSources';
import { renderApp } from '../support/renderApp';
import {
  chooseOption,
  getButton,
  getInput,
  openTab,
  pressButton,
  typeText,
} from '../support/userActions';

const FEED_URL = 'https://example.com/a.ics';
const THREE_EVENTS = createThreeEventFeed('2027-01-10');

function addChoir(context) {
  return addFeedSource(context, { name: 'Choir', events: [{ start: '2027-01-12' }] });
}

async function previewFeed(body, options) {
  const app = await renderApp('/calendar-sources/add-ics', {
    feeds: { [FEED_URL]: body },
    ...options,
  });
  typeText('Calendar address', FEED_URL);
  await pressButton('Find events');
  return app;
}

describe('adding a feed', () => {
  test("suggests the feed's name", async () => {
    await previewFeed(THREE_EVENTS);

    expect(getInput('Name')).toHaveDisplayValue('Neighbourhood events');
  });

  test('makes one request for preview and import', async () => {
    const { context } = await previewFeed(THREE_EVENTS);

    await pressButton('Import');

    expect(getButton(/^Neighbourhood events, ICS feed, 3 events/)).toBeOnTheScreen();
    expect(context.httpClient.getText).toHaveBeenCalledTimes(1);
  });

  test('drops the preview when the address changes', async () => {
    await previewFeed(THREE_EVENTS);

    typeText('Calendar address', 'example.com/b.ics');
    await pressButton('Find events');

    expect(screen.queryByText('3 events found')).toBeNull();
    expect(screen.getByText("Couldn't reach calendar")).toBeOnTheScreen();
  });

  test('counts events that it cannot read', async () => {
    await previewFeed(createPartlyUnreadableFeed('2027-01-10'));

    expect(screen.getByText("2 events couldn't be read and are left out.")).toBeOnTheScreen();
  });

  test('rejects a web page', async () => {
    await previewFeed('<html></html>');

    expect(screen.getByText('Not a valid calendar file')).toBeOnTheScreen();
  });

  test('names the limit for a 21st source', async () => {
    await previewFeed(THREE_EVENTS, { prepare: (context) => addFeedSources(context, 20) });

    expect(screen.getByText(/^You can have up to 20 calendars/)).toBeOnTheScreen();
  });

  test('aborts the download on Cancel', async () => {
    const getText = jest.fn(() => new Promise(() => {}));
    await previewFeed(THREE_EVENTS, { device: { httpClient: { getText } } });

    await pressButton('Cancel');

    expect(getText.mock.lastCall[1].signal.aborted).toBe(true);
    expect(getButton('Find events')).toBeEnabled();
  });

  test('is disabled offline', async () => {
    await renderApp('/calendar-sources/add-ics', { device: { isOffline: true } });

    expect(getButton('Find events')).toBeDisabled();
    expect(screen.getByText(/^Offline/)).toBeOnTheScreen();
  });
});

describe('managing a source', () => {
  async function openActions(device) {
    const app = await renderApp('/calendar-sources', { prepare: addChoir, device });
    await pressButton(/^Choir, /);
    return app;
  }

  test('shows the refreshed event count', async () => {
    const { context, feeds } = await openActions();
    feeds[(await listSources(context))[0].url] = THREE_EVENTS;

    await pressButton('Refresh');

    expect(getButton(/^Choir, ICS feed, 3 events/)).toBeOnTheScreen();
  });

  test('still reports unreadable events after the screen is reopened', async () => {
    const { context, feeds } = await openActions();
    feeds[(await listSources(context))[0].url] = createPartlyUnreadableFeed('2027-01-10');

    await pressButton('Refresh');
    await pressButton('Back');
    await openTab('Calendar');
    await pressButton('Choose calendars');
    await pressButton('Manage calendars');

    expect(screen.getByText("2 events couldn't be read and are left out.")).toBeOnTheScreen();
  });

  test('keeps its events when a refresh fails', async () => {
    await openActions();

    await pressButton('Refresh');

    expect(screen.getByText("Couldn't reach calendar")).toBeOnTheScreen();
    expect(getButton(/^Choir, ICS feed, 1 event,/)).toBeOnTheScreen();
  });

  test('sends no request for a refresh while offline', async () => {
    const { context } = await openActions({ isOffline: true });

    await pressButton('Refresh, Offline');

    expect(context.httpClient.getText).not.toHaveBeenCalled();
  });

  test('renames it', async () => {
    await openActions();

    await pressButton('Rename');
    typeText('Name', 'Singing');
    await pressButton('Save');

    expect(getButton(/^Singing, /)).toBeOnTheScreen();
  });

  test('changes its colour', async () => {
    const { context } = await openActions();

    await pressButton('Change colour');
    await chooseOption('Amber');

    expect(await listSources(context)).toMatchObject([{ colour: 'amber' }]);
  });

  test('removes it after asking', async () => {
    await openActions();

    await pressButton('Remove');
    await pressButton('Remove');

    expect(screen.getByText('Bring in other calendars')).toBeOnTheScreen();
  });

  test('reports a refresh that was running when the app closed', async () => {
    await renderApp('/calendar-sources', {
      async prepare(context) {
        await addChoir(context);
        await context.database.runStatement("UPDATE calendar_sources SET status = 'refreshing'");
      },
    });

    expect(screen.getByText("The refresh didn't finish")).toBeOnTheScreen();
  });
});
