// Small feeds whose dates are relative to `today`, a YYYY-MM-DD date. Times are floating, so they
// read the same in every time zone.

const MILLISECONDS_PER_DAY = 86_400_000;
const TUESDAY = 2;

function formatDate(today, dayOffset) {
  const date = new Date(Date.parse(today) + dayOffset * MILLISECONDS_PER_DAY);
  return date.toISOString().slice(0, 10).replaceAll('-', '');
}

/** `events` is a list of VEVENTs, each a list of content lines. */
export function formatCalendar(name, events) {
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Sunlap//Sample feeds//EN',
    `X-WR-CALNAME:${name}`,
    ...events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']),
    'END:VCALENDAR',
    '',
  ].join('\r\n');
}

export function createThreeEventFeed(today) {
  return formatCalendar('Neighbourhood events', [
    [
      'UID:market@example.com',
      'SUMMARY:Farmers market',
      `DTSTART;VALUE=DATE:${formatDate(today, 1)}`,
    ],
    [
      'UID:book-club@example.com',
      'SUMMARY:Book club',
      `DTSTART:${formatDate(today, 3)}T190000`,
      `DTEND:${formatDate(today, 3)}T203000`,
      'DESCRIPTION:Upstairs at the library. Read up to chapter 12.',
    ],
    [
      'UID:festival@example.com',
      'SUMMARY:Street festival',
      `DTSTART;VALUE=DATE:${formatDate(today, 7)}`,
      `DTEND;VALUE=DATE:${formatDate(today, 10)}`,
    ],
  ]);
}

/** 42 events: 41 weekly rehearsals less one cancelled, a workshop weekend and a concert. */
export function createChoirFeed(today) {
  const tuesdayOffset = TUESDAY - new Date(today).getUTCDay();
  const formatDay = (dayOffset) => formatDate(today, tuesdayOffset + dayOffset);
  return formatCalendar('Community choir', [
    [
      'UID:rehearsal@example.com',
      'SUMMARY:Choir rehearsal',
      `DTSTART:${formatDay(-28)}T183000`,
      `DTEND:${formatDay(-28)}T200000`,
      'RRULE:FREQ=WEEKLY;BYDAY=TU;COUNT=41',
      `EXDATE:${formatDay(35)}T183000`,
      'DESCRIPTION:Parish hall\\, side entrance. Doors open at 18:15.\\nBring your f',
      ' older\\, a pencil and water.',
    ],
    [
      'UID:workshop@example.com',
      'SUMMARY:Workshop weekend',
      `DTSTART;VALUE=DATE:${formatDay(18)}`,
      `DTEND;VALUE=DATE:${formatDay(20)}`,
      'DESCRIPTION:Two days on the concert programme. Lunch is provided.',
    ],
    [
      'UID:concert@example.com',
      'SUMMARY:Concert at the town hall',
      `DTSTART:${formatDay(53)}T193000`,
      'DURATION:PT2H',
      'DESCRIPTION:Warm-up at 18:00. Concert black.',
    ],
  ]);
}

/** One readable event and two that are not. */
export function createPartlyUnreadableFeed(today) {
  return formatCalendar('Allotment society', [
    ['UID:swap@example.com', 'SUMMARY:Seed swap', `DTSTART;VALUE=DATE:${formatDate(today, 5)}`],
    ['UID:meeting@example.com', 'SUMMARY:Annual meeting', 'DTSTART:to be confirmed'],
    [
      'UID:watering@example.com',
      'SUMMARY:Watering',
      `DTSTART:${formatDate(today, 1)}T060000`,
      'RRULE:FREQ=SECONDLY',
    ],
  ]);
}

/** `ruleCount` endless daily series, each of about 730 occurrences in the expansion window. */
export function createDailyRuleFeed(today, ruleCount) {
  const events = Array.from({ length: ruleCount }, (_value, index) => [
    `UID:daily-${index}@example.com`,
    `SUMMARY:Daily class ${index + 1}`,
    `DTSTART;VALUE=DATE:${formatDate(today, 0)}`,
    'RRULE:FREQ=DAILY',
  ]);
  return formatCalendar('Daily classes', events);
}
