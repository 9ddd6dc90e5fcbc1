// The statement at index N upgrades schema version N to N + 1. Released entries are never edited.
export const MIGRATIONS = [
  `
  CREATE TABLE profile (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    birth_date TEXT CHECK (birth_date GLOB '[0-9][0-9][0-9][0-9]-[01][0-9]-[0-3][0-9]'),
    -- NULL follows the device.
    week_start INTEGER CHECK (week_start IN (0, 1, 6)),
    date_format TEXT NOT NULL DEFAULT 'system' CHECK (date_format IN ('system', 'dmy', 'mdy', 'ymd')),
    last_country TEXT
  ) STRICT;

  CREATE TABLE important_days (
    id TEXT PRIMARY KEY NOT NULL,
    title TEXT NOT NULL CHECK (length(title) BETWEEN 1 AND 80),
    type TEXT NOT NULL
      CHECK (type IN ('birthday', 'anniversary', 'trip', 'exam', 'holiday', 'custom')),
    date TEXT NOT NULL CHECK (date GLOB '[0-9][0-9][0-9][0-9]-[01][0-9]-[0-3][0-9]'),
    end_date TEXT CHECK (end_date >= date),
    repeats_yearly INTEGER NOT NULL CHECK (repeats_yearly IN (0, 1)),
    starred INTEGER NOT NULL CHECK (starred IN (0, 1)),
    note TEXT NOT NULL CHECK (length(note) <= 500),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL
  ) STRICT;

  CREATE TABLE family_members (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
    relationship TEXT NOT NULL CHECK (length(relationship) <= 40),
    birth_date TEXT NOT NULL CHECK (birth_date GLOB '[0-9][0-9][0-9][0-9]-[01][0-9]-[0-3][0-9]'),
    year_unknown INTEGER NOT NULL CHECK (year_unknown IN (0, 1)),
    notes TEXT NOT NULL CHECK (length(notes) <= 1000),
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    CHECK (year_unknown = 0 OR birth_date GLOB '1900-*')
  ) STRICT;

  CREATE TABLE calendar_sources (
    id TEXT PRIMARY KEY NOT NULL,
    kind TEXT NOT NULL CHECK (kind IN ('ics', 'holiday')),
    name TEXT NOT NULL CHECK (length(name) >= 1),
    url TEXT UNIQUE,
    provider_key TEXT CHECK (provider_key IN ('enrico', 'govuk')),
    country TEXT,
    region TEXT,
    years TEXT NOT NULL DEFAULT '[]' CHECK (json_type(years) = 'array'),
    colour TEXT NOT NULL,
    visible INTEGER NOT NULL DEFAULT 1 CHECK (visible IN (0, 1)),
    status TEXT NOT NULL DEFAULT 'ok' CHECK (status IN ('ok', 'refreshing', 'error')),
    last_error TEXT,
    last_refreshed_at TEXT,
    CHECK ((kind = 'ics') = (url IS NOT NULL)),
    CHECK ((kind = 'holiday') = (provider_key IS NOT NULL AND country IS NOT NULL))
  ) STRICT;
  CREATE UNIQUE INDEX calendar_sources_by_region ON calendar_sources (country, coalesce(region, ''))
    WHERE kind = 'holiday';

  CREATE TABLE calendar_events (
    id TEXT PRIMARY KEY NOT NULL,
    source_id TEXT NOT NULL REFERENCES calendar_sources (id) ON DELETE CASCADE,
    uid TEXT NOT NULL,
    title TEXT NOT NULL,
    start TEXT NOT NULL,
    "end" TEXT CHECK ("end" >= start),
    all_day INTEGER NOT NULL CHECK (all_day IN (0, 1)),
    note TEXT,
    -- A range query bounds "start" on both sides for short events, and scans only the long ones.
    is_long INTEGER GENERATED ALWAYS AS (coalesce(julianday("end") - julianday(start), 0) > 7)
  ) STRICT;
  CREATE INDEX calendar_events_by_range
    ON calendar_events (source_id, all_day, is_long, start, "end");

  CREATE TABLE directory_entries (
    country TEXT PRIMARY KEY NOT NULL,
    alpha2 TEXT,
    name TEXT NOT NULL,
    regions TEXT NOT NULL CHECK (json_type(regions) = 'array'),
    region_required INTEGER NOT NULL CHECK (region_required IN (0, 1)),
    first_year INTEGER,
    last_year INTEGER,
    provider_key TEXT NOT NULL CHECK (provider_key IN ('enrico', 'govuk'))
  ) STRICT;
  `,
];
