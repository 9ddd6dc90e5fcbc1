/**
 * Deterministic ICS feed generator for benchmarks and limit tests. No dependencies.
 *
 *   import { generateFeed } from './generateFeed.mjs';
 *   const text = generateFeed({ kind: 'timed', eventCount: 5000, seed: 1, today: '2026-05-10' });
 *
 * Kinds:
 *   'all-day'    Holiday-style events of 1 to 4 days with an exclusive DTEND.
 *   'timed'      TZID + VTIMEZONE events with long folded descriptions.
 *                5,000 events are just under 5,000,000 bytes.
 *   'recurring'  Series started up to 20 years before `today`.
 *
 * The window is `today` minus 1 year to `today` plus 2 years. Every kind has `eventCount`
 * VEVENTs and at most 5,000 occurrences in the window when `eventCount` is at most 5,000.
 * 'recurring' stays below 5,000 by ending the remaining series before the window with UNTIL or
 * COUNT, as in a calendar that has been in use for years.
 */

const MILLISECONDS_PER_DAY = 86_400_000;
const MAX_LINE_BYTES = 75;
const DESCRIPTION_BYTES = 738;
const MAX_RECURRING_OCCURRENCES = 4_999;
const MAX_SERIES_AGE_DAYS = 20 * 365;
const WINDOW_DAYS = 1_097;
const WEEKDAY_CODES = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];

const HOLIDAY_TITLES = ['Founders Day', 'Harvest Festival', 'Fête nationale', 'День весны', '春节'];
const MEETING_TITLES = [
  'Planning, part 2',
  'Choir practice',
  'Büro; Übergabe',
  'Team lunch',
  '会議',
];
const DESCRIPTION_WORDS = [
  'agenda',
  'please',
  'bring',
  'the',
  'minutes,',
  'room',
  'schedule;',
  'café',
  'and',
  'review',
  'tickets',
  'entrance',
  'https://example.com/events?id=42',
  'notes:',
  'welcome.\n',
  '予定',
];

/** Each observance is [component name, DTSTART, BYMONTH, BYDAY, TZOFFSETFROM, TZOFFSETTO]. */
const OBSERVANCES_BY_TIME_ZONE = {
  'Europe/Berlin': [
    ['DAYLIGHT', '19810329T020000', 3, '-1SU', '+0100', '+0200'],
    ['STANDARD', '19961027T030000', 10, '-1SU', '+0200', '+0100'],
  ],
  'America/New_York': [
    ['DAYLIGHT', '19700308T020000', 3, '2SU', '-0500', '-0400'],
    ['STANDARD', '19701101T020000', 11, '1SU', '-0400', '-0500'],
  ],
};
const TIME_ZONES = Object.keys(OBSERVANCES_BY_TIME_ZONE);

/** `minPeriodDays` is the shortest gap between occurrences; `weight` is the relative frequency. */
const RULE_TEMPLATES = [
  { weight: 1, minPeriodDays: 1, formatRule: () => 'FREQ=DAILY' },
  {
    weight: 4,
    minPeriodDays: 7,
    formatRule: (date) => `FREQ=WEEKLY;BYDAY=${getWeekdayCode(date)}`,
  },
  { weight: 2, minPeriodDays: 14, formatRule: () => 'FREQ=WEEKLY;INTERVAL=2' },
  {
    weight: 2,
    minPeriodDays: 28,
    formatRule: (date) => `FREQ=MONTHLY;BYMONTHDAY=${date.getUTCDate()}`,
  },
  {
    weight: 2,
    minPeriodDays: 28,
    formatRule: (date) =>
      `FREQ=MONTHLY;BYDAY=${Math.ceil(date.getUTCDate() / 7)}${getWeekdayCode(date)}`,
  },
  { weight: 9, minPeriodDays: 365, isAllDay: true, formatRule: () => 'FREQ=YEARLY' },
].flatMap((template) => Array(template.weight).fill(template));

/** Returns a mulberry32 pseudorandom number generator initialized with `seed`. */
function createRandom(seed) {
  let state = seed >>> 0;
  function nextInteger(min, max) {
    state = (state + 0x6d2b79f5) >>> 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    const fraction = ((bits ^ (bits >>> 14)) >>> 0) / 2 ** 32;
    return min + Math.floor(fraction * (max - min + 1));
  }
  return { nextInteger, pickItem: (items) => items[nextInteger(0, items.length - 1)] };
}

function addDays(date, dayCount) {
  return new Date(date.getTime() + dayCount * MILLISECONDS_PER_DAY);
}

function getWeekdayCode(date) {
  return WEEKDAY_CODES[date.getUTCDay()];
}

function formatDate(date) {
  return date.toISOString().slice(0, 10).replaceAll('-', '');
}

function escapeText(text) {
  return text.replace(/[\\;,]/g, '\\$&').replaceAll('\n', '\\n');
}

/** Returns the UTF-8 length of `text`. */
function countBytes(text) {
  let byteCount = 0;
  for (const character of text) {
    const codePoint = character.codePointAt(0);
    byteCount += 1 + (codePoint >= 0x80) + (codePoint >= 0x800) + (codePoint >= 0x10000);
  }
  return byteCount;
}

/** Folds `line` at MAX_LINE_BYTES without splitting a character (RFC 5545 section 3.1). */
function foldLine(line) {
  let foldedLine = '';
  let lineBytes = 0;
  for (const character of line) {
    const characterBytes = countBytes(character);
    if (lineBytes + characterBytes > MAX_LINE_BYTES) {
      foldedLine += '\r\n ';
      lineBytes = 1;
    }
    foldedLine += character;
    lineBytes += characterBytes;
  }
  return foldedLine;
}

function createTimeZoneLines(timeZone) {
  const observanceLines = OBSERVANCES_BY_TIME_ZONE[timeZone].flatMap(
    ([name, start, month, weekday, offsetFrom, offsetTo]) => [
      `BEGIN:${name}`,
      `DTSTART:${start}`,
      `RRULE:FREQ=YEARLY;BYMONTH=${month};BYDAY=${weekday}`,
      `TZOFFSETFROM:${offsetFrom}`,
      `TZOFFSETTO:${offsetTo}`,
      `END:${name}`,
    ],
  );
  return ['BEGIN:VTIMEZONE', `TZID:${timeZone}`, ...observanceLines, 'END:VTIMEZONE'];
}

function createAllDayLines(random, date, dayCount) {
  return [
    `DTSTART;VALUE=DATE:${formatDate(date)}`,
    `DTEND;VALUE=DATE:${formatDate(addDays(date, dayCount))}`,
    `SUMMARY:${escapeText(random.pickItem(HOLIDAY_TITLES))}`,
  ];
}

function createTimedLines(random, date) {
  const timeZone = random.pickItem(TIME_ZONES);
  const startHour = random.nextInteger(8, 18);
  const minute = random.pickItem(['00', '15', '30', '45']);
  const formatValue = (hour) => `${formatDate(date)}T${String(hour).padStart(2, '0')}${minute}00`;
  return [
    `DTSTART;TZID=${timeZone}:${formatValue(startHour)}`,
    `DTEND;TZID=${timeZone}:${formatValue(startHour + random.nextInteger(1, 3))}`,
    `SUMMARY:${escapeText(random.pickItem(MEETING_TITLES))}`,
  ];
}

/** Returns an escaped TEXT value of exactly DESCRIPTION_BYTES bytes. */
function createDescription(random) {
  let description = '';
  let remainingBytes = DESCRIPTION_BYTES;
  for (;;) {
    const word = `${escapeText(random.pickItem(DESCRIPTION_WORDS))} `;
    if (countBytes(word) > remainingBytes) return description + '.'.repeat(remainingBytes);
    description += word;
    remainingBytes -= countBytes(word);
  }
}

// Each factory returns a function that creates the property lines of the next VEVENT.

function createAllDayFactory(random, todayDate) {
  return () => {
    const date = addDays(todayDate, random.nextInteger(-360, 720));
    return createAllDayLines(random, date, random.pickItem([1, 1, 1, 2, 4]));
  };
}

function createTimedFactory(random, todayDate) {
  return () => [
    ...createTimedLines(random, addDays(todayDate, random.nextInteger(-360, 720))),
    `LOCATION:Room ${random.nextInteger(100, 999)}`,
    `DESCRIPTION:${createDescription(random)}`,
  ];
}

function createRecurringFactory(random, todayDate) {
  let remainingOccurrences = MAX_RECURRING_OCCURRENCES;
  return () => {
    const template = random.pickItem(RULE_TEMPLATES);
    const maxOccurrences = Math.ceil(WINDOW_DAYS / template.minPeriodDays);
    const isOpenEnded = maxOccurrences <= remainingOccurrences;
    const ageDays = random.nextInteger(isOpenEnded ? 0 : 800, MAX_SERIES_AGE_DAYS);
    const date = addDays(todayDate, -ageDays);
    date.setUTCDate(Math.min(date.getUTCDate(), 28));

    let rule = template.formatRule(date);
    if (isOpenEnded) {
      remainingOccurrences -= maxOccurrences;
    } else {
      const durationDays = random.nextInteger(30, 370);
      const untilValue =
        formatDate(addDays(date, durationDays)) + (template.isAllDay ? '' : 'T235959Z');
      const count = Math.ceil(durationDays / template.minPeriodDays);
      rule += random.pickItem([`;UNTIL=${untilValue}`, `;COUNT=${count}`]);
    }
    const lines = template.isAllDay
      ? createAllDayLines(random, date, 1)
      : createTimedLines(random, date);
    return [...lines, `RRULE:${rule}`];
  };
}

const FACTORIES_BY_KIND = new Map([
  ['all-day', createAllDayFactory],
  ['timed', createTimedFactory],
  ['recurring', createRecurringFactory],
]);

/**
 * Returns the text of an ICS feed with CRLF line endings. Equal options give equal text.
 *
 * @param {object} options
 * @param {'all-day' | 'timed' | 'recurring'} options.kind
 * @param {number} options.eventCount Number of VEVENT components.
 * @param {number} [options.seed] Integer seed of the pseudorandom number generator.
 * @param {string} options.today Reference date as YYYY-MM-DD.
 * @returns {string}
 */
export function generateFeed({ kind, eventCount, seed = 1, today }) {
  const createFactory = FACTORIES_BY_KIND.get(kind);
  if (!createFactory) {
    throw new RangeError(
      `kind must be one of ${[...FACTORIES_BY_KIND.keys()].join(', ')}; got ${kind}`,
    );
  }
  if (!Number.isInteger(eventCount) || eventCount < 0) {
    throw new RangeError(`eventCount must be a non-negative integer; got ${eventCount}`);
  }
  const todayDate = new Date(`${today}T00:00:00Z`);
  if (todayDate.toJSON()?.slice(0, 10) !== String(today)) {
    throw new RangeError(`today must be a valid YYYY-MM-DD date; got ${today}`);
  }

  const createEventLines = createFactory(createRandom(seed), todayDate);
  const lines = ['BEGIN:VCALENDAR', 'VERSION:2.0', 'PRODID:-//Example//Feed generator//EN'];
  if (kind !== 'all-day') lines.push(...TIME_ZONES.flatMap(createTimeZoneLines));
  for (let index = 0; index < eventCount; index += 1) {
    lines.push(
      'BEGIN:VEVENT',
      `UID:${kind}-${String(index).padStart(5, '0')}@example.com`,
      `DTSTAMP:${formatDate(todayDate)}T000000Z`,
      ...createEventLines(),
      'END:VEVENT',
    );
  }
  lines.push('END:VCALENDAR');
  return `${lines.map(foldLine).join('\r\n')}\r\n`;
}
