import chunk from 'lodash/chunk';
import range from 'lodash/range';
import { DAYS_PER_WEEK, formatEpochDay, getEpochDay } from '../../dates/calendarDate';
import {
  MILLISECONDS_PER_DAY,
  MILLISECONDS_PER_SECOND,
  formatInstant,
  getStartOfDay,
} from '../../dates/timeZone';

/** Intl is slow on Hermes, so a week is only resolved day by day if its UTC offset changes. */
function listDayStarts(epochDays, timeZone) {
  const resolveStart = (epochDay) => getStartOfDay(formatEpochDay(epochDay), timeZone);
  return chunk(epochDays, DAYS_PER_WEEK).flatMap((week) => {
    const firstStart = resolveStart(week[0]);
    const regularStarts = week.map((_epochDay, index) => firstStart + index * MILLISECONDS_PER_DAY);
    const hasOneOffset = regularStarts.at(-1) === resolveStart(week.at(-1));
    return hasOneOffset ? regularStarts : week.map(resolveStart);
  });
}

/**
 * Returns `{date, firstInstant, lastInstant}` for each day from `firstDate` to `lastDate`. The
 * instants are the first and last second of the day in `timeZone`, in the format of stored events.
 */
export function listLocalDays(firstDate, lastDate, timeZone) {
  const epochDays = range(getEpochDay(firstDate), getEpochDay(lastDate) + 1);
  const dayStarts = listDayStarts([...epochDays, epochDays.at(-1) + 1], timeZone);
  return epochDays.map((epochDay, index) => ({
    date: formatEpochDay(epochDay),
    firstInstant: formatInstant(dayStarts[index]),
    lastInstant: formatInstant(dayStarts[index + 1] - MILLISECONDS_PER_SECOND),
  }));
}
