import { keepPreviousData, useQuery } from '@tanstack/react-query';
import {
  getCalendarEvent,
  getSourcesByDate,
  listDayEvents,
  listUpcomingHolidays,
} from '../services/calendar/calendarEvents';
import { HOME_ENTRY_COUNT } from '../services/homeEntries';
import { CALENDAR_QUERY_KEY } from './useCalendarSources';
import { useServiceContext } from './useServiceContext';
import { useTimeZone, useToday } from './useToday';

export function useSourcesByDate(firstDate, lastDate) {
  const context = useServiceContext();
  const timeZone = useTimeZone();
  return useQuery({
    queryKey: [...CALENDAR_QUERY_KEY, 'sourcesByDate', firstDate, lastDate, timeZone],
    queryFn: () => getSourcesByDate(context, firstDate, lastDate),
  });
}

export function useDayEvents(date) {
  const context = useServiceContext();
  const timeZone = useTimeZone();
  return useQuery({
    queryKey: [...CALENDAR_QUERY_KEY, 'dayEvents', date, timeZone],
    queryFn: () => listDayEvents(context, date),
  });
}

export function useCalendarEvent(id) {
  const context = useServiceContext();
  return useQuery({
    queryKey: [...CALENDAR_QUERY_KEY, 'event', id],
    queryFn: () => getCalendarEvent(context, String(id)),
  });
}

export function useUpcomingHolidays() {
  const context = useServiceContext();
  const today = useToday();
  return useQuery({
    queryKey: [...CALENDAR_QUERY_KEY, 'upcomingHolidays', today],
    queryFn: () => listUpcomingHolidays(context, today, HOME_ENTRY_COUNT),
    placeholderData: keepPreviousData,
  });
}
