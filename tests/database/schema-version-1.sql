-- A database as schema version 1 stores it. Every later release must open it whole. Never edit it.

CREATE TABLE profile (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  birth_date TEXT CHECK (birth_date GLOB '[0-9][0-9][0-9][0-9]-[01][0-9]-[0-3][0-9]'),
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

INSERT INTO profile VALUES (1, '1990-05-10', 6, 'ymd', 'gbr');
INSERT INTO family_members VALUES
  ('m1', 'Zoë d''Arcy', 'Niece', '2020-02-29', 0, 'Likes 🦕', '2027-01-01T10:00:00.000Z', '2027-01-02T10:00:00.000Z'),
  ('m2', 'Bea', '', '1900-02-29', 1, '', '2027-01-03T10:00:00.000Z', '2027-01-03T10:00:00.000Z');
INSERT INTO important_days VALUES
  ('d1', 'Ski week', 'trip', '2025-12-28', '2026-01-03', 1, 1, 'Cabin 4', '2027-01-04T10:00:00.000Z', '2027-01-05T10:00:00.000Z');
INSERT INTO calendar_sources VALUES
  ('s1', 'ics', 'Choir', 'https://example.com/choir.ics', NULL, NULL, NULL, '[]', 'blue', 0, 'error', 'unreachable', '2027-01-06T10:00:00.000Z'),
  ('s2', 'holiday', 'Scotland', NULL, 'govuk', 'gbr', 'scotland', '[2027,2028]', 'green', 1, 'ok', NULL, '2027-01-07T10:00:00.000Z');
INSERT INTO calendar_events VALUES
  ('e1', 's1', 'rehearsal', 'Rehearsal', '2027-01-12T18:30:00Z', '2027-01-12T20:00:00Z', 0, 'Side entrance'),
  ('e2', 's2', '2027/Good Friday', 'Good Friday', '2027-03-26', NULL, 1, NULL);
INSERT INTO directory_entries VALUES
  ('gbr', 'GB', 'United Kingdom', '[{"code":"scotland","name":"Scotland"}]', 1, 2021, 2029, 'govuk');

PRAGMA user_version = 1;
