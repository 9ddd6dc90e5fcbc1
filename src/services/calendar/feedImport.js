import { getTimestamp, getToday } from '../../dates/timeZone';
import { normalizeText } from '../textValidation';
import { assertValidFields } from '../ValidationError';
import { downloadFeed } from './feedDownload';
import { parseFeedUrl } from './feedUrl';
import { MAX_SOURCE_NAME_LENGTH } from './limits';
import { storeDownload } from './sourceDownload';
import {
  insertSource,
  listSources,
  readSources,
  validateCapacity,
  validateSourceName,
} from './sources';

const PREVIEW_EVENT_COUNT = 3;

function validateNewUrl(url, sources) {
  const duplicate = sources.find((source) => source.url === url);
  return duplicate ? { code: 'duplicateUrl', name: duplicate.name } : validateCapacity(sources);
}

function suggestName(feedName, url) {
  const name = normalizeText(feedName ?? '') || new URL(url).hostname.replace(/^www\./, '');
  return Array.from(name).slice(0, MAX_SOURCE_NAME_LENGTH).join('').trim();
}

/** `events` must be sorted by `start`. */
function listNextEvents(events, clock) {
  const today = getToday(clock);
  const now = getTimestamp(clock);
  return events
    .filter(({ start, end, allDay }) => (end ?? start) >= (allDay ? today : now))
    .slice(0, PREVIEW_EVENT_COUNT);
}

/**
 * Fetches the feed and stores nothing. Resolves to
 * `{url, suggestedName, events, nextEvents, unreadableCount, omittedCount}`.
 * @throws {ValidationError} For the field `url`, before any request.
 * @throws {FetchError}
 */
export async function previewFeed(context, urlText, { signal } = {}) {
  const { url, error } = parseFeedUrl(urlText);
  assertValidFields({ url: error ?? validateNewUrl(url, await listSources(context)) });

  const download = await downloadFeed(context, { url }, { signal });
  const { name, events, unreadableCount, omittedCount } = download;
  return {
    url,
    suggestedName: suggestName(name, url),
    events,
    nextEvents: listNextEvents(events, context.clock),
    unreadableCount,
    omittedCount,
  };
}

/**
 * Stores the result of `previewFeed` as a source without another request. Resolves like
 * `refreshSource`.
 * @throws {ValidationError} For the fields `url` and `name`.
 */
export function importFeed(context, preview, name) {
  const { url } = preview;
  return context.database.runTransaction(async (connection) => {
    assertValidFields({
      url: validateNewUrl(url, await readSources(connection)),
      name: validateSourceName(name),
    });
    const sourceId = await insertSource(context, connection, { kind: 'ics', name, url });
    return storeDownload(context, connection, sourceId, preview);
  });
}
