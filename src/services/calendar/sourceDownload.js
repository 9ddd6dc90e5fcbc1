// A download is the fetched content of a feed or a holiday source. Only `events` is required.
//
//   events                          `{uid, title, start, end, allDay, note}[]`
//   unreadableCount, omittedCount   Feed events that are not in `events`
//   replacedUidPrefixes             Only stored events whose UID has one of these are replaced
//   years                           Holiday years to add to the source
//   failedYears, missingYears       Holiday years that are not in `events`
//   errorCode                       The FetchError code of a partial failure

import groupBy from 'lodash/groupBy';
import sortBy from 'lodash/sortBy';
import union from 'lodash/union';
import { getTimestamp } from '../../dates/timeZone';
import { normalizeText } from '../textValidation';
import { readSource } from './sources';

// The empty string is a prefix of every UID.
const ALL_UID_PREFIXES = [''];

export function mergeYears(storedYears, addedYears) {
  return sortBy(union(storedYears, addedYears));
}

function getEventKey({ uid, start }) {
  return `${start} ${normalizeText(uid)}`;
}

async function replaceEvents({ createId }, connection, sourceId, download) {
  const { events, replacedUidPrefixes = ALL_UID_PREFIXES } = download;
  const deletedRows = await connection.getAllAsync(
    `DELETE FROM calendar_events
     WHERE source_id = ? AND EXISTS (SELECT 1 FROM json_each(?) WHERE instr(uid, value) = 1)
     RETURNING rowid AS position, id, uid, start`,
    [sourceId, JSON.stringify(replacedUidPrefixes)],
  );
  // A key can repeat, so each deleted id is reused at most once, in its original order.
  const deletedRowsByKey = groupBy(sortBy(deletedRows, 'position'), getEventKey);
  const rows = events.map((event) => [
    deletedRowsByKey[getEventKey(event)]?.shift()?.id ?? createId(),
    normalizeText(event.uid),
    normalizeText(event.title),
    event.start,
    event.end,
    event.allDay,
    normalizeText(event.note ?? '') || null,
  ]);
  await connection.runAsync(
    `INSERT INTO calendar_events (source_id, id, uid, title, start, "end", all_day, note)
     SELECT ?, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5,
       value ->> 6
     FROM json_each(?)`,
    [sourceId, JSON.stringify(rows)],
  );
}

/**
 * Stores `download` inside the caller's transaction. Resolves to
 * `{source, unreadableCount, omittedCount, failedYears, missingYears}`, or to null without a write
 * if the source no longer exists.
 */
export async function storeDownload(context, connection, sourceId, download) {
  const { years = [], errorCode = null } = download;
  const storedSource = await readSource(connection, sourceId);
  if (!storedSource) return null;

  await replaceEvents(context, connection, sourceId, download);
  await connection.runAsync(
    `UPDATE calendar_sources SET years = ?, status = ?, last_error = ?, last_refreshed_at = ?
     WHERE id = ?`,
    [
      JSON.stringify(mergeYears(storedSource.years, years)),
      errorCode ? 'error' : 'ok',
      errorCode,
      getTimestamp(context.clock),
      sourceId,
    ],
  );

  const { unreadableCount = 0, omittedCount = 0, failedYears = [], missingYears = [] } = download;
  const source = await readSource(connection, sourceId);
  return { source, unreadableCount, omittedCount, failedYears, missingYears };
}
