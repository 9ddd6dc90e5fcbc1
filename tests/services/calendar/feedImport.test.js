import { createFeedServer } from '../../../dev/feeds/createFeedServer.mjs';
import { formatCalendar } from '../../../dev/feeds/sampleFeeds.mjs';
import { getSourcesByDate, listDayEvents } from '../../../src/services/calendar/calendarEvents';
import { importFeed, previewFeed } from '../../../src/services/calendar/feedImport';
import { listSources } from '../../../src/services/calendar/sources';
import { createHttpClient } from '../../../src/services/http/createHttpClient';
import { addFeedSources, createCalendarContext } from '../../support/calendarSources';
import { setUpLoopbackServer } from '../../support/loopbackServer';
import { DEFAULT_TODAY } from '../../support/serviceContext';

const server = setUpLoopbackServer();
let feedServer;
let context;

beforeAll(async () => {
  feedServer = await createFeedServer();
});
afterAll(() => feedServer.close());
beforeEach(async () => {
  context = await createCalendarContext();
});

function previewSampleFeed(path, options) {
  const url = new URL(path, feedServer.origin);
  url.searchParams.set('today', DEFAULT_TODAY);
  return previewFeed(context, url.href, options);
}

function previewEvents(events, name = 'Club') {
  server.respondWith(formatCalendar(name, events));
  return previewFeed(context, `${server.origin}/a.ics`);
}

describe('previewFeed', () => {
  test.each([
    ['/three-events.ics', { eventCount: 3, unreadableCount: 0, omittedCount: 0 }],
    ['/choir.ics', { eventCount: 42, unreadableCount: 0, omittedCount: 0 }],
    ['/unreadable.ics', { eventCount: 1, unreadableCount: 2, omittedCount: 0 }],
    ['/generated.ics?count=5000', { eventCount: 5000, unreadableCount: 0, omittedCount: 0 }],
    ['/daily-rules.ics?count=10', { eventCount: 5000, unreadableCount: 0, omittedCount: 2320 }],
  ])('counts the events of %s', async (path, expectedCounts) => {
    const { events, unreadableCount, omittedCount } = await previewSampleFeed(path);

    expect({ eventCount: events.length, unreadableCount, omittedCount }).toEqual(expectedCounts);
  });

  test('stores nothing', async () => {
    await previewSampleFeed('/three-events.ics');

    await expect(listSources(context)).resolves.toEqual([]);
  });

  test('shows the next three events that have not ended', async () => {
    const { nextEvents } = await previewEvents([
      ['SUMMARY:Yesterday', 'DTSTART:20270109'],
      ['SUMMARY:Ongoing', 'DTSTART:20270108', 'DTEND:20270111'],
      ['SUMMARY:This morning', 'DTSTART:20270110T090000Z'],
      ['SUMMARY:Tonight', 'DTSTART:20270110T190000Z'],
      ['SUMMARY:Tomorrow', 'DTSTART:20270111'],
      ['SUMMARY:Later', 'DTSTART:20270112'],
    ]);

    expect(nextEvents.map(({ title }) => title)).toEqual(['Ongoing', 'Tonight', 'Tomorrow']);
  });

  test.each([
    ['Club', 'Club'],
    ['', '127.0.0.1'],
    ['🌻'.repeat(61), '🌻'.repeat(60)],
  ])('suggests a name for a feed named "%s"', async (feedName, suggestedName) => {
    await expect(previewEvents([], feedName)).resolves.toMatchObject({ suggestedName });
  });

  test.each([' WEBCAL://Example.com/a.ics ', 'example.com/a.ics'])(
    'requests "%s" over https',
    async (text) => {
      server.respondWith(formatCalendar('Club', []));
      const loopbackFetch = jest.fn((_url, options) => fetch(server.origin, options));
      context.httpClient = createHttpClient(loopbackFetch);

      await previewFeed(context, text);

      expect(loopbackFetch.mock.lastCall[0]).toBe('https://example.com/a.ics');
    },
  );

  test.each([
    ['ftp://', 'unsupportedScheme'],
    ['file://', 'unsupportedScheme'],
    ['http://user:secret@', 'urlHasCredentials'],
  ])('rejects a URL that starts with %s without a request', async (prefix, code) => {
    const request = previewFeed(context, server.origin.replace('http://', prefix));

    await expect(request).rejects.toMatchObject({ fieldErrors: { url: { code } } });
    expect(server.requests).toEqual([]);
  });

  test('rejects an imported URL without another request', async () => {
    await importFeed(context, await previewEvents([]), 'Club');

    const request = previewFeed(context, ` ${server.origin}/a.ics#top`);

    await expect(request).rejects.toMatchObject({
      fieldErrors: { url: { code: 'duplicateUrl', name: 'Club' } },
    });
    expect(server.requests).toHaveLength(1);
  });

  test('rejects a 21st source without a request', async () => {
    await addFeedSources(context, 20);

    await expect(previewEvents([])).rejects.toMatchObject({
      fieldErrors: { url: { code: 'tooManySources', maxCount: 20 } },
    });
    expect(server.requests).toEqual([]);
  });

  test('is cancelled by its signal', async () => {
    const controller = new AbortController();
    server.handleRequest = () => controller.abort();

    const request = previewFeed(context, server.origin, { signal: controller.signal });

    await expect(request).rejects.toMatchObject({ code: 'cancelled' });
  });

  test('gives an impossible yearly rule no repeats', async () => {
    const { events } = await previewEvents([
      ['DTSTART:20270130', 'RRULE:FREQ=YEARLY;BYMONTH=2;BYMONTHDAY=30'],
    ]);

    expect(events.filter(({ start }) => start !== '2027-01-30')).toEqual([]);
  });
});

describe('importFeed', () => {
  test('stores the previewed events without another request', async () => {
    const preview = await previewEvents([['DTSTART:20270705'], ['DTSTART:20270706']]);

    const { source } = await importFeed(context, preview, ' My club ');

    expect(source).toMatchObject({ name: 'My club', url: preview.url, eventCount: 2 });
    expect(server.requests).toHaveLength(1);
  });

  test('marks an all-day event up to the day before its DTEND', async () => {
    const preview = await previewEvents([['DTSTART:20270705', 'DTEND:20270708']]);

    await importFeed(context, preview, 'Club');

    const sourcesByDate = await getSourcesByDate(context, '2027-07-01', '2027-07-31');
    const markedDates = Object.keys(sourcesByDate).filter((date) => sourcesByDate[date].length > 0);
    expect(markedDates).toEqual(['2027-07-05', '2027-07-06', '2027-07-07']);
  });

  test("stores a folded title and the event's own note", async () => {
    const alarm = ['BEGIN:VALARM', 'DESCRIPTION:Reminder', 'END:VALARM'];
    const preview = await previewEvents([
      ['DTSTART:20270705', 'SUMMARY:Fair\\, ha', ' ll B', 'DESCRIPTION:Bring cash', ...alarm],
    ]);

    await importFeed(context, preview, 'Club');

    await expect(listDayEvents(context, '2027-07-05')).resolves.toMatchObject([
      { title: 'Fair, hall B', note: 'Bring cash' },
    ]);
  });

  test('stores one source when it is called twice at once', async () => {
    const preview = await previewEvents([]);

    await Promise.allSettled([
      importFeed(context, preview, 'A'),
      importFeed(context, preview, 'B'),
    ]);

    await expect(listSources(context)).resolves.toMatchObject([{ name: 'A' }]);
  });

  test('requires a name', async () => {
    await expect(importFeed(context, await previewEvents([]), ' ')).rejects.toMatchObject({
      fieldErrors: { name: { code: 'nameRequired' } },
    });
  });
});
