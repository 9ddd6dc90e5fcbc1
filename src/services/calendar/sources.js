import { normalizeText, validateText } from '../textValidation';
import { assertValidFields } from '../ValidationError';
import { MAX_SOURCE_COUNT, MAX_SOURCE_NAME_LENGTH } from './limits';
import { SOURCE_COLOURS, selectColour } from './sourceColours';

const SELECT_SOURCES = `
  SELECT *, (SELECT count(*) FROM calendar_events WHERE source_id = source.id) AS event_count
  FROM calendar_sources AS source`;
const SELECT_ALL_SOURCES = `${SELECT_SOURCES} ORDER BY source.rowid`;

function toSource(row) {
  return {
    id: row.id,
    kind: row.kind,
    name: row.name,
    url: row.url,
    providerKey: row.provider_key,
    country: row.country,
    region: row.region,
    years: JSON.parse(row.years),
    colour: row.colour,
    visible: row.visible === 1,
    status: row.status,
    lastError: row.last_error,
    lastRefreshedAt: row.last_refreshed_at,
    eventCount: row.event_count,
  };
}

/** Resolves to the sources in the order in which they were added. */
export async function listSources({ database }) {
  return (await database.readRows(SELECT_ALL_SOURCES)).map(toSource);
}

/** `listSources` for use inside a transaction. */
export async function readSources(connection) {
  return (await connection.getAllAsync(SELECT_ALL_SOURCES)).map(toSource);
}

/** Resolves to the source, or null. For use inside a transaction. */
export async function readSource(connection, sourceId) {
  const row = await connection.getFirstAsync(`${SELECT_SOURCES} WHERE id = ?`, [sourceId]);
  return row && toSource(row);
}

export function validateSourceName(name) {
  return validateText(name, { maxLength: MAX_SOURCE_NAME_LENGTH, requiredCode: 'nameRequired' });
}

/** Returns a field error if no source can be added to `sources`, else null. */
export function validateCapacity(sources) {
  if (sources.length < MAX_SOURCE_COUNT) return null;
  return { code: 'tooManySources', maxCount: MAX_SOURCE_COUNT };
}

/** Inserts a source that has no events yet and resolves to its id. */
export async function insertSource({ createId }, connection, newSource) {
  const { kind, name, url = null, providerKey = null, country = null, region = null } = newSource;
  const id = createId();
  const colour = selectColour(
    kind,
    await connection.getAllAsync('SELECT colour FROM calendar_sources'),
  );
  await connection.runAsync(
    `INSERT INTO calendar_sources (id, kind, name, url, provider_key, country, region, colour)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, kind, normalizeText(name), url, providerKey, country, region, colour],
  );
  return id;
}

/** @throws {ValidationError} For the field `name`. */
export async function renameSource(context, sourceId, name) {
  assertValidFields({ name: validateSourceName(name) });
  await context.database.runStatement('UPDATE calendar_sources SET name = ? WHERE id = ?', [
    normalizeText(name),
    sourceId,
  ]);
}

export async function setSourceColour(context, sourceId, colour) {
  if (!SOURCE_COLOURS.includes(colour)) {
    throw new RangeError(`colour must be one of ${SOURCE_COLOURS.join(', ')}; got ${colour}`);
  }
  await context.database.runStatement('UPDATE calendar_sources SET colour = ? WHERE id = ?', [
    colour,
    sourceId,
  ]);
}

export function setSourceVisibility(context, sourceId, visible) {
  return context.database.runStatement('UPDATE calendar_sources SET visible = ? WHERE id = ?', [
    Number(visible),
    sourceId,
  ]);
}

/** Removes the source and, by cascade, its events. */
export function removeSource(context, sourceId) {
  return context.database.runStatement('DELETE FROM calendar_sources WHERE id = ?', [sourceId]);
}
