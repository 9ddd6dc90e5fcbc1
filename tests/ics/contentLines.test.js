import { CLUB_FEED, createCalendar, createComponent, createEvent, parseFeed } from './feedFixtures';

const START = 'DTSTART:20270705';

describe('saved variants of a feed', () => {
  test.each([
    ['LF line ends', (text) => text.replaceAll('\r\n', '\n')],
    ['CR line ends', (text) => text.replaceAll('\r\n', '\r')],
    ['CR CR LF line ends', (text) => text.replaceAll('\r\n', '\r\r\n')],
    ['mixed line ends', (text) => text.replaceAll('\r\nDT', '\nDT')],
    ['no final line end', (text) => text.trimEnd()],
    ['a byte order mark', (text) => `\uFEFF${text}`],
    ['lower case', (text) => text.toLowerCase()],
    ['an empty line after each line', (text) => text.replaceAll('\r\n', '\r\n\r\n')],
    ['leading white space', (text) => `\r\n  ${text}`],
    ['spaces after values', (text) => text.replace(/\r\n(?! )/g, '  \r\n')],
    ['tab folding', (text) => text.replaceAll('\r\n ', '\r\n\t')],
    ['a fold after every third character', (text) => text.replace(/.{3}/g, '$&\r\n ')],
    ['text around the calendar', (text) => `Warning: deprecated\n${text}<!-- cached -->`],
  ])('gives the same result with %s', (_name, createVariant) => {
    const result = parseFeed(createVariant(CLUB_FEED));

    expect(result.events).toHaveLength(10);
    expect(result).toEqual(parseFeed(CLUB_FEED));
  });
});

describe('text', () => {
  test.each([
    ['SUMMARY:Fair\\, ha\r\n ll B', 'Fair, hall B'],
    ['SUMMARY:a\\;b\\nc\\Nd', 'a;b\nc\nd'],
    ['SUMMARY:C:\\\\new', 'C:\\new'],
    ['SUMMARY:Fair\\\r\n , hall B', 'Fair, hall B'],
    ['SUMMARY:  Fair\\n', 'Fair'],
    ['SUMMARY:Fa\0ir', 'Fair'],
    ['SUMMARY;LANGUAGE=ja:夏祭り 🎆', '夏祭り 🎆'],
    ['SUMMARY;ALTREP="https://example.com/a;b":Fair: "day 1"', 'Fair: "day 1"'],
    ['SUMMARY:', ''],
  ])('reads %j as the title %j', (line, expectedTitle) => {
    const { events } = parseFeed(createCalendar(createEvent(START, line)));

    expect(events[0].title).toBe(expectedTitle);
  });

  test('shortens a note of more than 5,000 characters without splitting an emoji', () => {
    const text = createCalendar(createEvent(START, `DESCRIPTION:${'🎆'.repeat(3000)}`));

    const { events } = parseFeed(text);

    expect(events[0].note).toBe(`${'🎆'.repeat(2499)}…`);
  });

  test.each([
    [['X-WR-CALNAME:Bins\\, north', 'NAME:Other'], 'Bins, north'],
    [['NAME:Bins'], 'Bins'],
    [[], null],
  ])('reads the calendar name from %j', (lines, expectedName) => {
    const { name } = parseFeed(createCalendar(...lines));

    expect(name).toBe(expectedName);
  });
});

describe('components', () => {
  test('takes the note from the event, not from its alarm', () => {
    const alarm = createComponent('VALARM', 'DESCRIPTION:Reminder');

    const { events } = parseFeed(createCalendar(createEvent(START, alarm, 'DESCRIPTION:Stall 4')));

    expect(events[0].note).toBe('Stall 4');
  });

  test.each(['VTODO', 'VJOURNAL'])('ignores a %s', (name) => {
    const result = parseFeed(createCalendar(createComponent(name, START)));

    expect(result).toMatchObject({ events: [], unreadableCount: 0 });
  });

  test('reads the event that follows one without an END line', () => {
    const { events } = parseFeed(createCalendar('BEGIN:VEVENT', START, createEvent(START)));

    expect(events).toHaveLength(2);
  });

  test('merges concatenated calendars', () => {
    const { events } = parseFeed(createCalendar(createEvent(START)).repeat(2));

    expect(events).toHaveLength(2);
  });

  test.each([
    ['empty text', ''],
    ['an HTML page', '<!doctype html><p>Feeds start with BEGIN:VCALENDAR</p>'],
    ['an event outside a calendar', createEvent(START)],
    ['a feed cut off between events', CLUB_FEED.replace('END:VCALENDAR', '')],
    ['a feed cut off inside an event', CLUB_FEED.slice(0, -60)],
    ['a second calendar that is cut off', CLUB_FEED + CLUB_FEED.slice(0, -60)],
  ])('refuses %s', (_name, text) => {
    expect(() => parseFeed(text)).toThrow(expect.objectContaining({ code: 'invalidCalendar' }));
  });
});
