import { splitDate } from '../../src/dates/calendarDate';
import { getToday } from '../../src/dates/timeZone';
import { parseCalendar } from '../../src/ics/parseCalendar';
import { importFeed } from '../../src/services/calendar/feedImport';
import { MAX_EVENT_COUNT } from '../../src/services/calendar/limits';
import { importHolidays } from '../../src/services/holidays/holidayImport';
import { generateFeed } from '../feeds/generateFeed.mjs';
import { createChoirFeed } from '../feeds/sampleFeeds.mjs';
import { generateRecords } from './generatedRecords';
import { createLongestRecords, createSampleRecords } from './sampleRecords';
import { storeRecords } from './storeRecords';

const FEED_SERVER_ORIGIN = 'http://127.0.0.1:8790';
const RECORD_FACTORIES = { sample: createSampleRecords, longest: createLongestRecords };

function storeFeed(context, { name, path, text }) {
  const { clock } = context;
  const download = parseCalendar(text, { today: getToday(clock), timeZone: clock.getTimeZone() });
  return importFeed(context, { ...download, url: FEED_SERVER_ORIGIN + path }, name);
}

async function storeSampleSources(context, today, feedName = 'Community choir') {
  const { year } = splitDate(today);
  await importHolidays(context, {
    country: 'gbr',
    region: 'england-and-wales',
    years: [year, year + 1],
  });
  await storeFeed(context, {
    name: feedName,
    path: `/choir.ics?today=${today}`,
    text: createChoirFeed(today),
  });
}

async function storeFullFeeds(context, today, feedCount) {
  for (let index = 1; index <= feedCount; index += 1) {
    const kind = index % 2 === 0 ? 'timed' : 'all-day';
    await storeFeed(context, {
      name: `Feed ${index}`,
      path: `/generated.ics?kind=${kind}&count=${MAX_EVENT_COUNT}&index=${index}`,
      text: generateFeed({ kind, eventCount: MAX_EVENT_COUNT, seed: index, today }),
    });
  }
}

/** `seed` is 'empty', 'sample', 'longest' or a record count; `feeds` is a count of full feeds. */
export async function seedDatabase(context, { seed, feeds = 0 }) {
  const today = getToday(context.clock);
  if (seed in RECORD_FACTORIES) {
    const records = RECORD_FACTORIES[seed](today);
    await storeRecords(context, records);
    await storeSampleSources(context, today, records.feedName);
  } else if (seed !== 'empty') {
    await storeRecords(context, generateRecords(today, Number(seed)));
  }
  await storeFullFeeds(context, today, Number(feeds));
}
