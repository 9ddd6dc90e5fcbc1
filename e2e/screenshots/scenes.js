import {
  chooseOption,
  getButton,
  getInput,
  pressButton,
  previewFeed,
  swipeLeft,
  toggleSwitch,
  typeDate,
} from '../support/preview';

const EMPTY = { seed: 'empty' };
const LONGEST = { seed: 'longest' };
const OFFLINE = { offline: 1 };
const WRITE_FAULT = { fault: 'write' };
const SOURCES = '/calendar-sources';
const ADD_FEED = '/calendar-sources/add-ics';
const DIRECTORY = '/calendar-sources/holiday-directory';
const SCOTLAND = `${DIRECTORY}/gbr/years?region=scotland`;

function pressButtons(...names) {
  return async (page) => {
    for (const name of names) await pressButton(page, name);
  };
}

function searchFor(label, text) {
  return async (page) => {
    await pressButton(page, label);
    await page.keyboard.type(text);
  };
}

function enterMember(name, digits, ...buttonNames) {
  return async (page) => {
    await getInput(page, 'Name').fill(name);
    await typeDate(page, 'Birth date', digits);
    await pressButtons(...buttonNames)(page);
  };
}

function enterDayCount(text) {
  return (page) => getInput(page, 'Number of days').fill(text);
}

// Each scene is `{path, parameters, prepare, isTall}`. The sample records are the default.
export const SCENES = {
  home: { path: '/' },
  'home-first-run': { path: '/', parameters: EMPTY },
  'home-birthday': {
    path: '/my-birthday',
    async prepare(page) {
      await typeDate(page, 'Birth date', '10011990');
      await pressButton(page, 'Save');
    },
  },
  'home-longest': { path: '/', parameters: LONGEST, isTall: true },
  'home-loading': { path: '/', parameters: { fault: 'slow' } },
  'home-read-failed': { path: '/', parameters: { fault: 'read' } },
  'my-birthday': { path: '/my-birthday', isTall: true },
  'my-birthday-unset': { path: '/my-birthday', parameters: EMPTY },
  'my-birthday-future': {
    path: '/my-birthday',
    prepare: (page) => typeDate(page, 'Birth date', '01012030'),
  },
  'my-birthday-clear': { path: '/my-birthday', prepare: pressButtons('Clear') },
  'my-birthday-picker': { path: '/my-birthday', prepare: pressButtons(/choose from a calendar/) },

  family: { path: '/family' },
  'family-empty': { path: '/family', parameters: EMPTY },
  'family-birthday': { path: '/member/form', prepare: enterMember('Ivy', '10012006', 'Save') },
  'family-longest': { path: '/family', parameters: LONGEST, isTall: true },
  'family-many': { path: '/family', parameters: { seed: 500 } },
  'family-search': { path: '/family', prepare: searchFor('Search family', 'zoe') },
  'family-no-results': { path: '/family', prepare: searchFor('Search family', 'xyz') },
  'family-swipe': {
    path: '/family',
    prepare: (page) => swipeLeft(page, getButton(page, /^Amara, /)),
  },
  'family-read-failed': { path: '/family', parameters: { fault: 'read' } },
  member: { path: '/member/member-0', isTall: true },
  'member-year-unknown': { path: '/member/member-7', isTall: true },
  'member-birthday': {
    path: '/member/form',
    prepare: enterMember('Ivy', '10012006', 'Save', /^Ivy, /),
  },
  'member-longest': { path: '/member/member-0', parameters: LONGEST, isTall: true },
  'member-not-found': { path: '/member/unknown' },
  'member-form': { path: '/member/form', prepare: enterMember('Ivy', '14031941') },
  'member-form-errors': {
    path: '/member/form',
    async prepare(page) {
      await typeDate(page, 'Birth date', '31021948');
      await pressButton(page, 'Save');
    },
  },
  'member-form-next': {
    path: '/member/form',
    prepare: enterMember('Ivy', '14031941', 'Save and add another'),
  },
  'member-form-duplicate': {
    path: '/member/form',
    prepare: enterMember('Zoë', '29022020', 'Save'),
  },
  'member-form-discard': { path: '/member/form', prepare: enterMember('Ivy', '14031941', 'Close') },
  'member-form-write-failed': {
    path: '/member/form',
    parameters: WRITE_FAULT,
    prepare: enterMember('Ivy', '14031941', 'Save'),
  },
  'member-form-year-unknown': { path: '/member/form?id=member-7' },
  'member-form-delete': {
    path: '/member/form?id=member-0',
    parameters: LONGEST,
    prepare: pressButtons('Delete'),
  },

  days: { path: '/important-days' },
  'days-empty': { path: '/important-days', parameters: EMPTY },
  'days-past': { path: '/important-days?period=past' },
  'days-no-results': { path: '/important-days', prepare: (page) => chooseOption(page, 'Birthday') },
  'days-longest': { path: '/important-days', parameters: LONGEST },
  'day-yearly': { path: '/important-day/day-3' },
  'day-ongoing': { path: '/important-day/day-0' },
  'day-past': { path: '/important-day/day-5' },
  'day-today': {
    path: '/important-day/form?date=2027-01-10',
    async prepare(page) {
      await getInput(page, 'Title').fill('Moving day');
      await pressButtons('Save', /^Moving day/)(page);
    },
  },
  'day-longest': { path: '/important-day/day-0', parameters: LONGEST, isTall: true },
  'day-form': { path: '/important-day/form' },
  'day-form-errors': {
    path: '/important-day/form?id=day-2',
    isTall: true,
    prepare: (page) => typeDate(page, 'End date', '01012027'),
  },

  calendar: { path: '/calendar', prepare: pressButtons(/^Tuesday 19 January/) },
  'calendar-first-run': { path: '/calendar', parameters: EMPTY },
  'calendar-longest': {
    path: '/calendar',
    parameters: LONGEST,
    prepare: pressButtons(/^Wednesday 13 January/),
  },
  'calendar-busy': { path: '/calendar', parameters: { seed: 500, feeds: 3 } },
  'calendar-sheet': { path: '/calendar', prepare: pressButtons('Choose calendars') },
  'calendar-sheet-empty': {
    path: '/calendar',
    parameters: EMPTY,
    prepare: pressButtons('Choose calendars'),
  },
  'calendar-event': {
    path: '/calendar',
    prepare: pressButtons(/^Tuesday 19 January/, /^Choir rehearsal/),
  },
  sources: { path: SOURCES },
  'sources-empty': { path: SOURCES, parameters: EMPTY },
  'sources-longest': { path: SOURCES, parameters: LONGEST },
  'sources-refreshing': {
    path: SOURCES,
    parameters: { holidayDelay: 60_000 },
    prepare: pressButtons(/^England/, 'Refresh'),
  },
  'sources-offline-error': {
    path: SOURCES,
    parameters: OFFLINE,
    prepare: pressButtons(/^Community/, /^Refresh/),
  },
  'sources-actions': { path: SOURCES, parameters: OFFLINE, prepare: pressButtons(/^Community/) },
  'sources-rename': { path: SOURCES, prepare: pressButtons(/^Community/, 'Rename') },
  'sources-colour': { path: SOURCES, prepare: pressButtons(/^Community/, 'Change colour') },
  'sources-remove': { path: SOURCES, prepare: pressButtons(/^Community/, 'Remove') },
  feed: { path: ADD_FEED },
  'feed-offline': { path: ADD_FEED, parameters: OFFLINE },
  'feed-loading': { path: ADD_FEED, prepare: (page) => previewFeed(page, '/slow.ics') },
  'feed-preview': {
    path: ADD_FEED,
    parameters: EMPTY,
    prepare: (page) => previewFeed(page, '/choir.ics'),
  },
  'feed-warning': { path: ADD_FEED, prepare: (page) => previewFeed(page, '/unreadable.ics') },
  'feed-duplicate': { path: ADD_FEED, prepare: (page) => previewFeed(page, '/choir.ics') },
  'feed-invalid': { path: ADD_FEED, prepare: (page) => previewFeed(page, '/page.html') },
  directory: { path: DIRECTORY },
  'directory-offline': { path: DIRECTORY, parameters: OFFLINE },
  'directory-no-results': {
    path: DIRECTORY,
    prepare: (page) => page.getByRole('searchbox').fill('Atlantis'),
  },
  'directory-regions': { path: `${DIRECTORY}/gbr` },
  'directory-nationwide': { path: `${DIRECTORY}/deu` },
  'directory-years': { path: `${DIRECTORY}/gbr/years?region=england-and-wales` },
  'directory-years-offline': { path: SCOTLAND, parameters: OFFLINE },
  'directory-importing': {
    path: SCOTLAND,
    parameters: { holidayDelay: 60_000 },
    prepare: pressButtons(/^Import/),
  },
  'directory-missing-year': {
    path: `${DIRECTORY}/jpn/years`,
    async prepare(page) {
      await page.getByRole('radio', { name: '2030' }).last().click();
      await pressButton(page, /^Import/);
    },
  },

  tools: { path: '/tools' },
  'tool-age': {
    path: '/tools/age',
    isTall: true,
    prepare: (page) => typeDate(page, 'Birth date', '06051931'),
  },
  'tool-age-empty': { path: '/tools/age' },
  'tool-difference': {
    path: '/tools/date-difference',
    async prepare(page) {
      await typeDate(page, 'From', '01012026');
      await typeDate(page, 'To', '01032026');
    },
  },
  'tool-difference-largest': {
    path: '/tools/date-difference',
    async prepare(page) {
      await typeDate(page, 'From', '31129999');
      await typeDate(page, 'To', '01010001');
      await toggleSwitch(page, 'Include end date');
    },
  },
  'tool-add-days': { path: '/tools/add-days', prepare: enterDayCount('100') },
  'tool-add-days-invalid': { path: '/tools/add-days', prepare: enterDayCount('1.5') },
  'tool-add-days-out-of-range': {
    path: '/tools/add-days',
    async prepare(page) {
      await typeDate(page, 'Start date', '31129999');
      await enterDayCount('1')(page);
    },
  },
  settings: { path: '/settings', isTall: true },
  'settings-delete-all': { path: '/settings', prepare: pressButtons('Delete all data') },

  'failure-unknown-route': { path: '/nowhere' },
  'failure-open': { path: '/', parameters: { fault: 'open' } },
  'failure-newer-data': { path: '/', parameters: { fault: 'newer' } },
  'failure-crash': { path: '/', parameters: { fault: 'corrupt' } },
};
