import { useSyncExternalStore } from 'react';
import { useDependencies } from '../dependencies';

export function useIsOffline() {
  const { connectivity } = useDependencies();
  return useSyncExternalStore(connectivity.subscribe, connectivity.getIsOffline);
}
