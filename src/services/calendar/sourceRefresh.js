import { downloadHolidays } from '../holidays/holidayDownload';
import { FetchError } from '../http/FetchError';
import { downloadFeed } from './feedDownload';
import { storeDownload } from './sourceDownload';
import { readSource } from './sources';

const DOWNLOADERS_BY_KIND = { ics: downloadFeed, holiday: downloadHolidays };

function recordStart(context, sourceId) {
  return context.database.runStatement(
    "UPDATE calendar_sources SET status = 'refreshing' WHERE id = ?",
    [sourceId],
  );
}

function recordFailure(context, sourceId, errorCode) {
  return context.database.runStatement(
    "UPDATE calendar_sources SET status = 'error', last_error = ? WHERE id = ?",
    [errorCode, sourceId],
  );
}

function restoreStatus(context, sourceId) {
  return context.database.runStatement(
    "UPDATE calendar_sources SET status = iif(last_error IS NULL, 'ok', 'error') WHERE id = ?",
    [sourceId],
  );
}

/** `refreshSource` for a `source` record, whose `years` can exceed the stored ones. */
export async function updateSourceEvents(context, source, { signal }) {
  await recordStart(context, source.id);
  try {
    const download = await DOWNLOADERS_BY_KIND[source.kind](context, source, { signal });
    return await context.database.runTransaction((connection) =>
      storeDownload(context, connection, source.id, download),
    );
  } catch (error) {
    const errorCode = error instanceof FetchError ? error.code : 'interrupted';
    if (errorCode === 'cancelled') await restoreStatus(context, source.id);
    else await recordFailure(context, source.id, errorCode);
    throw error;
  }
}

/**
 * Fetches a feed or holiday source again and replaces its events in one transaction. Resolves to
 * `{source, unreadableCount, omittedCount, failedYears, missingYears}`, or to null if the source
 * was removed. With `isOffline` it sends no request.
 * @throws {FetchError} After storing its code as `lastError`. The stored events are kept.
 */
export async function refreshSource(context, sourceId, { isOffline = false } = {}) {
  if (isOffline) {
    await recordFailure(context, sourceId, 'offline');
    throw new FetchError('offline');
  }
  const source = await context.database.runTransaction((connection) =>
    readSource(connection, sourceId),
  );
  return source && updateSourceEvents(context, source, {});
}

/** Call at launch: a source is only `refreshing` then if the app was closed during its refresh. */
export function recoverInterruptedRefreshes(context) {
  return context.database.runStatement(
    "UPDATE calendar_sources SET status = 'error', last_error = ? WHERE status = 'refreshing'",
    ['interrupted'],
  );
}
