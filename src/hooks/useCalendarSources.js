import { useMutation, useMutationState, useQuery, useQueryClient } from '@tanstack/react-query';
import { importFeed, previewFeed } from '../services/calendar/feedImport';
import { refreshSource } from '../services/calendar/sourceRefresh';
import {
  listSources,
  removeSource,
  renameSource,
  setSourceColour,
  setSourceVisibility,
} from '../services/calendar/sources';
import { importHolidays } from '../services/holidays/holidayImport';
import { useIsOffline } from './useIsOffline';
import { useServiceContext } from './useServiceContext';
import { useServiceMutation } from './useServiceMutation';

/** The prefix of every query of sources and their events. */
export const CALENDAR_QUERY_KEY = ['calendar'];

function useCalendarMutation(serviceFunction) {
  return useServiceMutation(serviceFunction, CALENDAR_QUERY_KEY);
}

export function useCalendarSources() {
  const context = useServiceContext();
  return useQuery({
    queryKey: [...CALENDAR_QUERY_KEY, 'sources'],
    queryFn: () => listSources(context),
  });
}

/** A failed fetch is stored as the status of its source, so this reloads after a failure too. */
function useFetchMutation(options) {
  const queryClient = useQueryClient();
  const onSettled = () => queryClient.invalidateQueries({ queryKey: CALENDAR_QUERY_KEY });
  return useMutation({ ...options, onSettled });
}

/** `isRefreshing` and `result` also cover a refresh that an earlier mount of the screen started. */
export function useRefreshSource(sourceId) {
  const context = useServiceContext();
  const isOffline = useIsOffline();
  const mutationKey = [...CALENDAR_QUERY_KEY, 'refresh', sourceId];
  const mutation = useFetchMutation({
    mutationKey,
    gcTime: Infinity,
    mutationFn: () => refreshSource(context, sourceId, { isOffline }),
  });
  const latestRefresh = useMutationState({ filters: { mutationKey } }).at(-1);
  return {
    isRefreshing: latestRefresh?.status === 'pending',
    result: latestRefresh?.data,
    startRefresh: () => mutation.mutate(),
  };
}

export function usePreviewFeed() {
  const context = useServiceContext();
  return useMutation({ mutationFn: ({ url, signal }) => previewFeed(context, url, { signal }) });
}

export function useImportFeed() {
  return useCalendarMutation((context, { preview, name }) => importFeed(context, preview, name));
}

export function useImportHolidays() {
  const context = useServiceContext();
  return useFetchMutation({
    mutationFn: ({ selection, signal }) => importHolidays(context, selection, { signal }),
  });
}

export function useRenameSource() {
  return useCalendarMutation((context, { id, name }) => renameSource(context, id, name));
}

export function useSetSourceColour() {
  return useCalendarMutation((context, { id, colour }) => setSourceColour(context, id, colour));
}

export function useSetSourceVisibility() {
  return useCalendarMutation((context, { id, visible }) =>
    setSourceVisibility(context, id, visible),
  );
}

export function useRemoveSource() {
  return useCalendarMutation(removeSource);
}
