import { useQuery } from '@tanstack/react-query';
import { listDirectoryEntries, refreshDirectory } from '../services/holidays/holidayDirectory';
import { validateRegion } from '../services/holidays/holidayImport';
import { useServiceContext } from './useServiceContext';
import { useServiceMutation } from './useServiceMutation';

const DIRECTORY_QUERY_KEY = ['holidayDirectory'];

export function useHolidayDirectory({ select } = {}) {
  const context = useServiceContext();
  return useQuery({
    queryKey: DIRECTORY_QUERY_KEY,
    queryFn: () => listDirectoryEntries(context),
    select,
  });
}

/** The data is null if the directory has no `country`. */
export function useDirectoryEntry(country) {
  return useHolidayDirectory({
    select: (entries) => entries.find((entry) => entry.country === country) ?? null,
  });
}

/** The data is also null if `region`, which is null for nationwide, cannot be imported. */
export function useImportableEntry(country, region) {
  const isImportable = (entry) => entry.country === country && !validateRegion(entry, region);
  return useHolidayDirectory({ select: (entries) => entries.find(isImportable) ?? null });
}

export function useRefreshDirectory() {
  return useServiceMutation(refreshDirectory, DIRECTORY_QUERY_KEY);
}
