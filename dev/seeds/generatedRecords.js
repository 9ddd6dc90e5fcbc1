import times from 'lodash/times';
import { addDays } from '../../src/dates/calendarDate';
import { IMPORTANT_DAY_TYPES, isYearlyByDefault } from '../../src/services/importantDays';

const GIVEN_NAMES = [
  'Ada',
  'Bo',
  'Chloé',
  'Dev',
  'Émile',
  'Farah',
  'Gus',
  'Hana',
  'Ivo',
  'Zoë',
  '李娜',
];
const SURNAMES = ['Okafor', 'Lindqvist', 'Moreau', 'Ng', 'Patel', 'Reyes', 'Sato'];
const RELATIONSHIPS = ['Cousin', 'Aunt', 'Uncle', 'Niece', 'Friend'];
const TITLES = [
  'Reunion',
  'Recital',
  'Deadline',
  'Road trip',
  'Marathon',
  'Housewarming',
  'Launch',
];
// A prime stride spreads consecutive indexes over the whole date range.
const DAY_STRIDE = 7919;
const MAX_AGE_DAYS = 33_000;
const EVENT_RANGE_DAYS = 1095;

function pickItem(items, index) {
  return items[index % items.length];
}

/** Returns `count` members and `count` important days. Equal arguments give equal records. */
export function generateRecords(today, count) {
  return {
    birthDate: '1990-05-10',
    members: times(count, (index) => ({
      name: `${pickItem(GIVEN_NAMES, index)} ${pickItem(SURNAMES, index)}`,
      relationship: pickItem(RELATIONSHIPS, index),
      birthDate: addDays(today, -(((index + 1) * DAY_STRIDE) % MAX_AGE_DAYS)),
      yearUnknown: index % 13 === 12,
      notes: index % 3 === 0 ? 'Likes books, tea and long walks.' : '',
    })),
    importantDays: times(count, (index) => {
      const type = pickItem(IMPORTANT_DAY_TYPES, index);
      const date = addDays(today, (((index + 1) * DAY_STRIDE) % EVENT_RANGE_DAYS) - 365);
      return {
        title: `${pickItem(TITLES, index)} ${index + 1}`,
        type,
        date,
        endDate: type === 'trip' ? addDays(date, 4) : null,
        repeatsYearly: isYearlyByDefault(type),
        starred: index % 7 === 0,
      };
    }),
  };
}
