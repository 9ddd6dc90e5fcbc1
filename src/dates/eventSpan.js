import { getLocalDateTime } from './timeZone';

/**
 * Returns `{startDate, endDate, startTime, endTime}` of an imported event in `timeZone`. `endDate`
 * is the last covered day. The times are `{date, hour, minute}`, or null if the event has none.
 */
export function getEventSpan({ start, end, allDay }, timeZone) {
  if (allDay) return { startDate: start, endDate: end ?? start, startTime: null, endTime: null };
  const startTime = getLocalDateTime(Date.parse(start), timeZone);
  return {
    startDate: startTime.date,
    // An event does not cover its own end, so one that ends at midnight stays on the day before.
    endDate: end ? getLocalDateTime(Date.parse(end) - 1, timeZone).date : startTime.date,
    startTime,
    endTime: end ? getLocalDateTime(Date.parse(end), timeZone) : null,
  };
}
