import { getEventSpan } from '../../dates/eventSpan';

export function formatEventTitle(t, event) {
  return event.title || t('calendar.untitled');
}

/** Returns "All day", "18:30–20:00", or both ends with their dates if `event` spans several days. */
export function formatEventTime({ t, dateFormatter, timeZone }, event) {
  const { formatNearDate, formatDateRange, formatTime } = dateFormatter;
  const span = getEventSpan(event, timeZone);
  const { startDate, endDate, startTime, endTime } = span;

  if (event.allDay) return startDate === endDate ? t('calendar.allDay') : formatDateRange(span);
  if (!endTime) return formatTime(startTime);
  if (startDate === endDate) {
    return t('calendar.timeRange', { start: formatTime(startTime), end: formatTime(endTime) });
  }
  const formatDateTime = (time) =>
    t('calendar.dateTime', { date: formatNearDate(time.date, 'plain'), time: formatTime(time) });
  return t('dates.range', { start: formatDateTime(startTime), end: formatDateTime(endTime) });
}
