import { countDays, formatEpochDay, getEpochDay, getEpochDayWeekday } from './calendarDate';
import { getPeriod, splitIntoWeeks } from './period';

const WEEKDAYS_PER_WEEK = 5;
const SUNDAY = 0;
const SATURDAY = 6;

/** Counts Mondays to Fridays among the `dayCount` days from `firstDate`, in constant time. */
function countWeekdays(firstDate, dayCount) {
  const { weeks, extraDays } = splitIntoWeeks(dayCount);
  let weekdayCount = weeks * WEEKDAYS_PER_WEEK;
  for (let offset = 0; offset < extraDays; offset += 1) {
    const weekday = getEpochDayWeekday(getEpochDay(firstDate) + offset);
    if (weekday !== SUNDAY && weekday !== SATURDAY) weekdayCount += 1;
  }
  return weekdayCount;
}

/** Orders the two dates first; `includeEndDate` then extends the later one by a day. */
export function getDateDifference(startDate, endDate, { includeEndDate }) {
  const isBefore = endDate < startDate;
  const [earlierDate, laterDate] = isBefore ? [endDate, startDate] : [startDate, endDate];
  const exclusiveEndDate = formatEpochDay(getEpochDay(laterDate) + (includeEndDate ? 1 : 0));
  const totalDays = countDays(earlierDate, exclusiveEndDate);
  return {
    isBefore,
    totalDays,
    ...splitIntoWeeks(totalDays),
    period: getPeriod(earlierDate, exclusiveEndDate),
    weekdayCount: countWeekdays(earlierDate, totalDays),
  };
}
