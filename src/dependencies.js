import { createContext, useContext } from 'react';

/** Holds the object that an entry point passes to `App`; see `createDeviceDependencies`. */
export const DependenciesContext = createContext(null);

export function useDependencies() {
  return useContext(DependenciesContext);
}
