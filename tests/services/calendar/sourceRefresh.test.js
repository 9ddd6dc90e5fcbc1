import { createFeedServer } from '../../../dev/feeds/createFeedServer.mjs';
import { formatCalendar } from '../../../dev/feeds/sampleFeeds.mjs';
import { importFeed, previewFeed } from '../../../src/services/calendar/feedImport';
import {
  recoverInterruptedRefreshes,
  refreshSource,
} from '../../../src/services/calendar/sourceRefresh';
import { listSources, removeSource, renameSource } from '../../../src/services/calendar/sources';
import { createHttpClient } from '../../../src/services/http/createHttpClient';
import { addFeedSource, createCalendarContext, readEventRows } from '../../support/calendarSources';
import { setUpLoopbackServer } from '../../support/loopbackServer';
import { createFixedClock } from '../../support/serviceContext';

const FAIR = ['UID:fair', 'SUMMARY:Fair', 'DTSTART:20270705'];
const UNNAMED = ['DTSTART:20270706'];

const server = setUpLoopbackServer();
let feedServer;
let context;
let source;
let storedRows;

const serveEvents = (events) => server.respondWith(formatCalendar('Club', events));

function redirectFeed(url) {
  server.handleRequest = (_request, response) => response.writeHead(302, { Location: url }).end();
}

/** Runs `task` between the next request and its response. */
function runDuringRequest(task) {
  const { handleRequest } = server;
  server.handleRequest = async (request, response) => {
    await task();
    handleRequest(request, response);
  };
}

async function expectFailedRefresh(code, options) {
  await expect(refreshSource(context, source.id, options)).rejects.toMatchObject({ code });
  await expect(listSources(context)).resolves.toEqual([
    { ...source, status: 'error', lastError: code },
  ]);
  await expect(readEventRows(context)).resolves.toEqual(storedRows);
}

beforeAll(async () => {
  feedServer = await createFeedServer();
});
afterAll(() => feedServer.close());
beforeEach(async () => {
  context = await createCalendarContext();
  serveEvents([FAIR, UNNAMED, UNNAMED]);
  ({ source } = await importFeed(context, await previewFeed(context, server.origin), 'Club'));
  storedRows = await readEventRows(context);
  context.clock = createFixedClock({ today: '2027-01-11' });
});

test('keeps every id of an unchanged feed, even with missing and repeated UIDs', async () => {
  await refreshSource(context, source.id);

  await expect(readEventRows(context)).resolves.toEqual(storedRows);
});

test('updates a retitled event under its id and removes absent events', async () => {
  serveEvents([['UID:fair', 'SUMMARY:Summer fair', 'DTSTART:20270705']]);

  await refreshSource(context, source.id);

  await expect(readEventRows(context)).resolves.toEqual([
    { ...storedRows[0], title: 'Summer fair' },
  ]);
});

test('gives a moved event a new id', async () => {
  serveEvents([['UID:fair', 'SUMMARY:Fair', 'DTSTART:20270712']]);

  await refreshSource(context, source.id);

  const [row] = await readEventRows(context);
  expect(storedRows.map(({ id }) => id)).not.toContain(row.id);
});

test('leaves the events of other sources', async () => {
  await addFeedSource(context, { events: [{ uid: 'fair', title: 'Other', start: '2027-07-05' }] });
  serveEvents([]);

  await refreshSource(context, source.id);

  await expect(readEventRows(context)).resolves.toMatchObject([{ title: 'Other' }]);
});

test('reports unreadable events', async () => {
  serveEvents([FAIR, ['DTSTART:20270705T090000Z', 'RRULE:FREQ=SECONDLY']]);

  await expect(refreshSource(context, source.id)).resolves.toMatchObject({ unreadableCount: 1 });
});

test('reports occurrences above the event limit', async () => {
  redirectFeed(`${feedServer.origin}/generated.ics?kind=all-day&count=5002&today=2027-01-11`);

  await expect(refreshSource(context, source.id)).resolves.toMatchObject({
    source: { eventCount: 5000 },
    omittedCount: 2,
  });
});

test('clears an earlier error and records the refresh time', async () => {
  await expectFailedRefresh('offline', { isOffline: true });

  const result = await refreshSource(context, source.id);

  expect(result.source).toEqual({ ...source, lastRefreshedAt: '2027-01-11T12:00:00.000Z' });
});

test('has the refreshing status during the request', async () => {
  let sourcesDuringRequest;
  runDuringRequest(async () => {
    sourcesDuringRequest = await listSources(context);
  });

  await refreshSource(context, source.id);

  expect(sourcesDuringRequest).toMatchObject([{ status: 'refreshing' }]);
});

test('keeps a name that was changed during the request', async () => {
  runDuringRequest(() => renameSource(context, source.id, 'Renamed'));

  const result = await refreshSource(context, source.id);

  expect(result.source.name).toBe('Renamed');
});

test('writes nothing if the source was removed during the request', async () => {
  runDuringRequest(() => removeSource(context, source.id));

  await expect(refreshSource(context, source.id)).resolves.toBeNull();
  await expect(listSources(context)).resolves.toEqual([]);
  await expect(readEventRows(context)).resolves.toEqual([]);
});

test.each([
  ['/server-error.ics', 'unreachable'],
  ['/dropped.ics', 'unreachable'],
  ['/page.html', 'invalidCalendar'],
  ['/truncated.ics', 'invalidCalendar'],
  ['/oversized.ics', 'tooLarge'],
  ['/oversized-chunked.ics', 'tooLarge'],
  ['/oversized-gzip.ics', 'tooLarge'],
  ['/daily-rules.ics?count=5000&today=2027-01-11', 'tooManyOccurrences'],
])('keeps the stored events when %s fails with %s', async (path, code) => {
  redirectFeed(feedServer.origin + path);

  await expectFailedRefresh(code);
});

test('keeps the stored events when the connection is refused', async () => {
  redirectFeed(feedServer.refusedUrl);

  await expectFailedRefresh('unreachable');
});

test('keeps the stored events when the body does not arrive before the timeout', async () => {
  context.httpClient = createHttpClient(fetch, { timeout: 100 });
  redirectFeed(`${feedServer.origin}/slow.ics`);

  await expectFailedRefresh('unreachable');
});

test('records the offline error without a request', async () => {
  server.requests = [];

  await expectFailedRefresh('offline', { isOffline: true });

  expect(server.requests).toEqual([]);
});

test('keeps the stored events whole when the write fails partway', async () => {
  serveEvents([['DTSTART:20270801'], ['DTSTART:20270802']]);
  context.createId = () => 'repeated-id';

  await expect(refreshSource(context, source.id)).rejects.toThrow('UNIQUE constraint failed');

  await expect(readEventRows(context)).resolves.toEqual(storedRows);
  await expect(listSources(context)).resolves.toEqual([
    { ...source, status: 'error', lastError: 'interrupted' },
  ]);
});

test('turns only a refreshing status into an error at launch', async () => {
  await context.connection.execAsync("UPDATE calendar_sources SET status = 'refreshing'");
  const otherSource = await addFeedSource(context);

  await recoverInterruptedRefreshes(context);

  await expect(listSources(context)).resolves.toEqual([
    { ...source, status: 'error', lastError: 'interrupted' },
    otherSource,
  ]);
});
