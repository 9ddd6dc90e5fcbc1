// An event is `{id, title, start, end, allDay, note, source: {id, name, colour, kind}}`. `start`
// and `end` are dates if `allDay` (with an inclusive `end`), else UTC instants. `end` can be null.

import { MAX_SOURCES_PER_DAY } from './limits';
import { listLocalDays } from './localDays';

const SOURCE_JSON = `json_object(
  'id', source.id, 'name', source.name, 'colour', source.colour, 'kind', source.kind)`;

const EVENT_COLUMNS = `
  event.id, event.title, event.start, event."end", event.all_day, event.note,
  ${SOURCE_JSON} AS source_json`;

// One row for each local day of the JSON parameter. The 7 days are the threshold of `is_long`.
const DAY_SPANS = `
  day_spans AS MATERIALIZED (
    SELECT value ->> 'date' AS first_date, value ->> 'date' AS last_date,
      value ->> 'firstInstant' AS first_instant, value ->> 'lastInstant' AS last_instant,
      date(value ->> 'date', '-7 days') AS min_short_date,
      date(value ->> 'firstInstant', '-7 days') AS min_short_instant
    FROM json_each(?)
  )`;

// A segment is a run of calendar_events_by_range that is ordered by `start`.
const VISIBLE_SEGMENTS = `
  visible_segments AS (
    SELECT source.rowid AS position, source.id AS source_id, ${SOURCE_JSON} AS source_json,
      flags.column1 AS all_day, flags.column2 AS is_long
    FROM calendar_sources AS source CROSS JOIN (VALUES (1, 0), (0, 0), (1, 1), (0, 1)) AS flags
    WHERE source.visible
  )`;

// True if `event` is in `segment` and overlaps `span`. A timed event excludes its own end.
const OVERLAP_CONDITION = `
  event.source_id = segment.source_id
  AND event.all_day = segment.all_day
  AND event.is_long = segment.is_long
  AND event.start >= CASE
    WHEN segment.is_long THEN ''
    WHEN segment.all_day THEN span.min_short_date
    ELSE span.min_short_instant
  END
  AND event.start <= iif(segment.all_day, span.last_date, span.last_instant)
  AND iif(
    segment.all_day,
    coalesce(event."end", event.start) >= span.first_date,
    event.start >= span.first_instant OR event."end" > span.first_instant
  )`;

// The latest start is the likeliest to overlap, so the probe usually reads one index entry.
const OVERLAP_PROBE = `(
  SELECT 1 FROM calendar_events AS event WHERE ${OVERLAP_CONDITION}
  ORDER BY event.start DESC LIMIT 1
)`;

// Segments with no event in the whole range are dropped once instead of being probed every day.
const SELECT_SOURCES_BY_DAY = `
  WITH ${DAY_SPANS}, ${VISIBLE_SEGMENTS},
  range_span AS MATERIALIZED (
    SELECT min(first_date) AS first_date, max(last_date) AS last_date,
      min(first_instant) AS first_instant, max(last_instant) AS last_instant,
      min(min_short_date) AS min_short_date, min(min_short_instant) AS min_short_instant
    FROM day_spans
  ),
  active_segments AS MATERIALIZED (
    SELECT segment.* FROM range_span AS span CROSS JOIN visible_segments AS segment
    WHERE ${OVERLAP_PROBE}
    ORDER BY segment.position
  )
  SELECT span.first_date AS date, (
    SELECT json_group_array(json(source_json)) FROM (
      SELECT DISTINCT source_json FROM active_segments AS segment
      WHERE ${OVERLAP_PROBE} LIMIT ${MAX_SOURCES_PER_DAY}
    )
  ) AS sources_json
  FROM day_spans AS span`;

const SELECT_DAY_EVENTS = `
  WITH ${DAY_SPANS}, ${VISIBLE_SEGMENTS}
  SELECT ${EVENT_COLUMNS}
  FROM day_spans AS span
  CROSS JOIN visible_segments AS segment
  CROSS JOIN calendar_events AS event ON ${OVERLAP_CONDITION}
  CROSS JOIN calendar_sources AS source ON source.id = event.source_id
  ORDER BY event.all_day DESC, event.start, segment.position, event.title`;

const SELECT_EVENT = `
  SELECT ${EVENT_COLUMNS}
  FROM calendar_events AS event JOIN calendar_sources AS source ON source.id = event.source_id
  WHERE event.id = ?`;

// The providers differ in apostrophes and letter case. With min(), SQLite takes the other columns
// from the row of the earliest source.
const SELECT_UPCOMING_HOLIDAYS = `
  SELECT ${EVENT_COLUMNS}, min(source.rowid)
  FROM calendar_sources AS source
  CROSS JOIN calendar_events AS event ON event.source_id = source.id
  WHERE source.visible AND source.kind = 'holiday'
    AND event.all_day = 1 AND event.is_long = 0 AND event.start >= ?
  GROUP BY event.start, lower(replace(event.title, '’', ''''))
  ORDER BY event.start, event.title
  LIMIT ?`;

function toEvent(row) {
  return {
    id: row.id,
    title: row.title,
    start: row.start,
    end: row.end,
    allDay: row.all_day === 1,
    note: row.note,
    source: JSON.parse(row.source_json),
  };
}

function readRowsForDays({ database, clock }, sql, firstDate, lastDate) {
  const localDays = listLocalDays(firstDate, lastDate, clock.getTimeZone());
  return database.readRows(sql, [JSON.stringify(localDays)]);
}

/**
 * Resolves to `{[date]: {id, name, colour, kind}[]}`: for each local day from `firstDate` to
 * `lastDate`, the first MAX_SOURCES_PER_DAY visible sources that have an event on it.
 */
export async function getSourcesByDate(context, firstDate, lastDate) {
  const rows = await readRowsForDays(context, SELECT_SOURCES_BY_DAY, firstDate, lastDate);
  return Object.fromEntries(rows.map((row) => [row.date, JSON.parse(row.sources_json)]));
}

/** Resolves to the events of visible sources on the local day `date`, all-day events first. */
export async function listDayEvents(context, date) {
  return (await readRowsForDays(context, SELECT_DAY_EVENTS, date, date)).map(toEvent);
}

/** Resolves to the event, or null. */
export async function getCalendarEvent({ database }, eventId) {
  const [row] = await database.readRows(SELECT_EVENT, [eventId]);
  return row ? toEvent(row) : null;
}

/** Resolves to the next `limit` events of visible holiday sources, each holiday once. */
export async function listUpcomingHolidays({ database }, today, limit) {
  return (await database.readRows(SELECT_UPCOMING_HOLIDAYS, [today, limit])).map(toEvent);
}
