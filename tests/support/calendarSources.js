import { createFakeHolidayProviders } from '../../dev/fakeHolidayProviders';
import { importFeed } from '../../src/services/calendar/feedImport';
import { createHttpClient } from '../../src/services/http/createHttpClient';
import { createServiceContext } from './serviceContext';

/** A service context with the production HTTP client and the fake holiday providers. */
export function createCalendarContext(overrides) {
  return createServiceContext({
    httpClient: createHttpClient(fetch),
    holidayProviders: createFakeHolidayProviders(),
    ...overrides,
  });
}

/** `start` decides whether the event is all-day. */
function createEvent({ start, end = null, title = 'Event', uid = title, note = null }) {
  return { uid, title, start, end, allDay: !start.includes('T'), note };
}

/** Stores a feed source without a request and resolves to it. */
export async function addFeedSource(context, { name = 'Feed', events = [] } = {}) {
  const url = `http://127.0.0.1/${context.createId()}.ics`;
  const { source } = await importFeed(context, { url, events: events.map(createEvent) }, name);
  return source;
}

export async function addFeedSources(context, sourceCount, events = []) {
  const sources = [];
  for (let index = 0; index < sourceCount; index += 1) {
    sources.push(await addFeedSource(context, { name: `Feed ${index + 1}`, events }));
  }
  return sources;
}

export function readEventRows({ database }) {
  return database.readRows('SELECT id, title, start FROM calendar_events ORDER BY start, rowid');
}
