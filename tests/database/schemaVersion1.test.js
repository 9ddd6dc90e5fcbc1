import { readFileSync } from 'node:fs';
import { getCalendarEvent } from '../../src/services/calendar/calendarEvents';
import { listSources } from '../../src/services/calendar/sources';
import { listMembers } from '../../src/services/familyMembers';
import { listDirectoryEntries } from '../../src/services/holidays/holidayDirectory';
import { listImportantDays } from '../../src/services/importantDays';
import { getProfile } from '../../src/services/profile';
import { openMemoryConnection } from '../support/memoryConnection';
import { createServiceContext } from '../support/serviceContext';

let context;

beforeAll(async () => {
  const connection = await openMemoryConnection();
  await connection.execAsync(readFileSync('tests/database/schema-version-1.sql', 'utf8'));
  context = await createServiceContext({ connection });
});

test('keeps the profile', async () => {
  expect(await getProfile(context)).toEqual({
    birthDate: '1990-05-10',
    weekStart: 6,
    dateFormat: 'ymd',
    lastCountry: 'gbr',
  });
});

test('keeps the family members', async () => {
  expect(await listMembers(context)).toEqual([
    {
      id: 'm1',
      name: "Zoë d'Arcy",
      relationship: 'Niece',
      birthDate: '2020-02-29',
      yearUnknown: false,
      notes: 'Likes 🦕',
      createdAt: '2027-01-01T10:00:00.000Z',
      updatedAt: '2027-01-02T10:00:00.000Z',
    },
    {
      id: 'm2',
      name: 'Bea',
      relationship: '',
      birthDate: '1900-02-29',
      yearUnknown: true,
      notes: '',
      createdAt: '2027-01-03T10:00:00.000Z',
      updatedAt: '2027-01-03T10:00:00.000Z',
    },
  ]);
});

test('keeps the important days', async () => {
  expect(await listImportantDays(context)).toEqual([
    {
      id: 'd1',
      title: 'Ski week',
      type: 'trip',
      date: '2025-12-28',
      endDate: '2026-01-03',
      repeatsYearly: true,
      starred: true,
      note: 'Cabin 4',
      createdAt: '2027-01-04T10:00:00.000Z',
      updatedAt: '2027-01-05T10:00:00.000Z',
    },
  ]);
});

test('keeps the calendar sources', async () => {
  expect(await listSources(context)).toMatchObject([
    {
      id: 's1',
      kind: 'ics',
      name: 'Choir',
      url: 'https://example.com/choir.ics',
      colour: 'blue',
      visible: false,
      status: 'error',
      lastError: 'unreachable',
      lastRefreshedAt: '2027-01-06T10:00:00.000Z',
      eventCount: 1,
    },
    {
      id: 's2',
      kind: 'holiday',
      name: 'Scotland',
      providerKey: 'govuk',
      country: 'gbr',
      region: 'scotland',
      years: [2027, 2028],
      colour: 'green',
      visible: true,
      status: 'ok',
      eventCount: 1,
    },
  ]);
});

test.each([
  {
    id: 'e1',
    title: 'Rehearsal',
    start: '2027-01-12T18:30:00Z',
    end: '2027-01-12T20:00:00Z',
    allDay: false,
    note: 'Side entrance',
  },
  { id: 'e2', title: 'Good Friday', start: '2027-03-26', end: null, allDay: true, note: null },
])('keeps the calendar event $title', async (expectedEvent) => {
  expect(await getCalendarEvent(context, expectedEvent.id)).toMatchObject(expectedEvent);
});

test('keeps the directory', async () => {
  expect(await listDirectoryEntries(context)).toEqual([
    {
      country: 'gbr',
      alpha2: 'GB',
      name: 'United Kingdom',
      providerKey: 'govuk',
      firstYear: 2021,
      lastYear: 2029,
      regionRequired: true,
      regions: [{ code: 'scotland', name: 'Scotland' }],
    },
  ]);
});
