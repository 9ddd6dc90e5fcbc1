import {
  listSources,
  removeSource,
  renameSource,
  setSourceColour,
} from '../../../src/services/calendar/sources';
import {
  addFeedSource,
  addFeedSources,
  createCalendarContext,
  readEventRows,
} from '../../support/calendarSources';

let context;
let source;

beforeEach(async () => {
  context = await createCalendarContext();
  source = await addFeedSource(context, { name: 'Choir', events: [{ start: '2027-01-19' }] });
});

test('lists a source with its event count and refresh time', async () => {
  await expect(listSources(context)).resolves.toMatchObject([
    {
      name: 'Choir',
      kind: 'ics',
      visible: true,
      status: 'ok',
      lastRefreshedAt: '2027-01-10T12:00:00.000Z',
      eventCount: 1,
    },
  ]);
});

test('gives each new feed the least used colour', async () => {
  await addFeedSources(context, 6);

  const colours = (await listSources(context)).map(({ colour }) => colour);

  expect(colours).toEqual(['blue', 'green', 'teal', 'amber', 'violet', 'rose', 'blue']);
});

test.each(["'); DROP TABLE calendar_sources", '🌻'.repeat(60)])('renames to %s', async (name) => {
  await renameSource(context, source.id, ` ${name} `);

  await expect(listSources(context)).resolves.toEqual([{ ...source, name }]);
});

test.each([
  [' ', 'nameRequired'],
  ['a'.repeat(61), 'tooLong'],
])('rejects the name "%s" with %s', async (name, code) => {
  await expect(renameSource(context, source.id, name)).rejects.toMatchObject({
    fieldErrors: { name: { code } },
  });
});

test('changes the colour', async () => {
  await setSourceColour(context, source.id, 'amber');

  await expect(listSources(context)).resolves.toEqual([{ ...source, colour: 'amber' }]);
});

test('rejects a colour that is not a token name', async () => {
  await expect(setSourceColour(context, source.id, '#ff0000')).rejects.toThrow(RangeError);
});

test('removes only that source and its events', async () => {
  const otherSource = await addFeedSource(context, { events: [{ start: '2027-02-01' }] });

  await removeSource(context, source.id);

  await expect(listSources(context)).resolves.toEqual([otherSource]);
  await expect(readEventRows(context)).resolves.toMatchObject([{ start: '2027-02-01' }]);
});
