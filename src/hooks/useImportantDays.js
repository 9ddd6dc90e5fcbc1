import { useQuery } from '@tanstack/react-query';
import { deleteImportantDay, listImportantDays, saveImportantDay } from '../services/importantDays';
import { useServiceContext } from './useServiceContext';
import { useServiceMutation } from './useServiceMutation';

const IMPORTANT_DAYS_QUERY_KEY = ['importantDays'];

export function useImportantDays({ select } = {}) {
  const context = useServiceContext();
  return useQuery({
    queryKey: IMPORTANT_DAYS_QUERY_KEY,
    queryFn: () => listImportantDays(context),
    select,
  });
}

/** The data is null if no important day has `id`. */
export function useImportantDay(id) {
  return useImportantDays({ select: (days) => days.find((day) => day.id === id) ?? null });
}

export function useSaveImportantDay() {
  return useServiceMutation(saveImportantDay, IMPORTANT_DAYS_QUERY_KEY);
}

export function useDeleteImportantDay() {
  return useServiceMutation(deleteImportantDay, IMPORTANT_DAYS_QUERY_KEY);
}
