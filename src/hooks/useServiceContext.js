import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import { createDatabase } from '../database/createDatabase';
import { NewerSchemaError } from '../database/migrate';
import { useDependencies } from '../dependencies';
import { recoverInterruptedRefreshes } from '../services/calendar/sourceRefresh';

export const ServiceContext = createContext(null);

/** Returns the first argument of every service function. */
export function useServiceContext() {
  return useContext(ServiceContext);
}

async function openServiceContext(dependencies) {
  const { openConnection, clock, createId, httpClient, holidayProviders } = dependencies;
  const database = await createDatabase(await openConnection());
  const context = { database, clock, createId, httpClient, holidayProviders };
  await recoverInterruptedRefreshes(context);
  return context;
}

/** Opens the database. `failureCode` is null, 'open' or 'newerData'. */
export function useOpenedServiceContext() {
  const dependencies = useDependencies();
  const [result, setResult] = useState({ context: null, failureCode: null });

  const openContext = useCallback(() => {
    openServiceContext(dependencies).then(
      (context) => setResult({ context, failureCode: null }),
      (error) => {
        const failureCode = error instanceof NewerSchemaError ? 'newerData' : 'open';
        setResult({ context: null, failureCode });
      },
    );
  }, [dependencies]);

  useEffect(openContext, [openContext]);

  function retryOpen() {
    setResult({ context: null, failureCode: null });
    openContext();
  }

  return { ...result, retryOpen };
}
