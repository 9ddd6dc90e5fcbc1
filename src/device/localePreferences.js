import { getCalendars, getLocales } from 'expo-localization';
import { WEEK_STARTS } from '../services/profile';

const MONDAY = 1;
// 2033-11-22 at noon UTC: each part has digits that no other part contains.
const PROBE_INSTANT = Date.UTC(2033, 10, 22, 12);

function getDateOrder(regionCode, languageCode) {
  const languageTag = [languageCode ?? 'en', regionCode].filter(Boolean).join('-');
  const text = new Intl.DateTimeFormat(`${languageTag}-u-ca-gregory-nu-latn`, {
    timeZone: 'UTC',
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  }).format(PROBE_INSTANT);
  const monthIndex = text.indexOf('11');
  if (text.indexOf('33') < monthIndex) return 'ymd';
  return monthIndex < text.indexOf('22') ? 'mdy' : 'dmy';
}

/** Returns `{regionCode, dateOrder, weekStart, uses24HourClock}` from the system settings. */
export function getLocalePreferences() {
  const [locale] = getLocales();
  const [{ firstWeekday, uses24hourClock }] = getCalendars();
  const regionCode = /^[A-Z]{2}$/.test(locale.regionCode) ? locale.regionCode : null;
  const weekStart = firstWeekday - 1;
  return {
    regionCode,
    dateOrder: getDateOrder(regionCode, locale.languageCode),
    weekStart: WEEK_STARTS.includes(weekStart) ? weekStart : MONDAY,
    uses24HourClock: uses24hourClock !== false,
  };
}
