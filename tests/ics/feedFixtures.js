import { parseCalendar } from '../../src/ics/parseCalendar';

// Series expand from 2026-01-10 to 2029-01-10.
const PARSE_OPTIONS = { today: '2027-01-10', timeZone: 'America/New_York' };

export function createComponent(name, ...lines) {
  return [`BEGIN:${name}`, ...lines, `END:${name}`].join('\r\n');
}

export function createEvent(...lines) {
  return createComponent('VEVENT', ...lines);
}

export function createCalendar(...lines) {
  return `${createComponent('VCALENDAR', 'VERSION:2.0', ...lines)}\r\n`;
}

/** Returns a VTIMEZONE at UTC+1 that is at UTC+2 from the last Sunday of March to that of October. */
export function createCentralEuropeanZone(timeZoneId, startYear = '1601') {
  return createComponent(
    'VTIMEZONE',
    `TZID:${timeZoneId}`,
    createComponent(
      'STANDARD',
      `DTSTART:${startYear}0101T030000`,
      'TZOFFSETFROM:+0200',
      'TZOFFSETTO:+0100',
      'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=10',
    ),
    createComponent(
      'DAYLIGHT',
      `DTSTART:${startYear}0101T020000`,
      'TZOFFSETFROM:+0100',
      'TZOFFSETTO:+0200',
      'RRULE:FREQ=YEARLY;BYDAY=-1SU;BYMONTH=3',
    ),
  );
}

export function parseFeed(text, options) {
  return parseCalendar(text, { ...PARSE_OPTIONS, ...options });
}

export function parseStarts(text, options) {
  return parseFeed(text, options).events.map((event) => event.start);
}

/** A feed that uses every feature of the parser. */
export const CLUB_FEED = createCalendar(
  'X-WR-CALNAME:rowing club',
  createCentralEuropeanZone('Club Time'),
  createEvent(
    'UID:training',
    'DTSTART;TZID="Club Time":20270316T180000',
    'DTEND;TZID="Club Time":20270316T193000',
    'RRULE:FREQ=WEEKLY;BYDAY=TU,TH;UNTIL=20270408T160000Z',
    'EXDATE;TZID=Club Time:20270318T180000',
    'RDATE;VALUE=PERIOD:20270410T080000Z/PT3H',
    'SUMMARY:training\\, all\r\n  crews',
    createComponent('VALARM', 'TRIGGER:-PT15M', 'DESCRIPTION:reminder'),
  ),
  createEvent(
    'UID:training',
    'RECURRENCE-ID;TZID=Club Time:20270323T180000',
    'DTSTART;TZID=Europe/Lisbon:20270324T180000',
    'DURATION:PT2H',
    'SUMMARY:away training',
  ),
  createEvent(
    'UID:regatta',
    'DTSTART;VALUE=DATE:20270605',
    'DTEND;VALUE=DATE:20270607',
    'RRULE:FREQ=YEARLY;BYMONTH=6;BYDAY=SA;BYSETPOS=1;COUNT=2',
    'SUMMARY:regatta',
    'DESCRIPTION:bring oars\\nand lunch',
  ),
  createEvent('UID:dinner', 'DTSTART:20271204T190000', 'STATUS:CANCELLED'),
);
