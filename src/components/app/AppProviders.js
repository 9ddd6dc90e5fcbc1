import { QueryClientProvider } from '@tanstack/react-query';
import { useState } from 'react';
import { createQueryClient } from '../../hooks/queryClient';
import { PreferencesProvider } from '../../hooks/usePreferences';
import { useProfile } from '../../hooks/useProfile';
import { ServiceContext, useOpenedServiceContext } from '../../hooks/useServiceContext';
import { TodayProvider } from '../../hooks/useToday';
import FailureScreen from './FailureScreen';

function ProfileLoader({ children }) {
  const { data: profile, isError, refetch } = useProfile();
  // A failed reload keeps the last profile, so that open screens and their input stay mounted.
  if (profile) return <PreferencesProvider profile={profile}>{children}</PreferencesProvider>;
  return isError ? <FailureScreen code="read" onRetry={() => refetch()} /> : null;
}

/** Renders nothing, behind the splash screen, until the database is open and the profile read. */
export default function AppProviders({ children }) {
  const [queryClient] = useState(createQueryClient);
  const { context, failureCode, retryOpen } = useOpenedServiceContext();

  if (failureCode) {
    const onRetry = failureCode === 'open' ? retryOpen : undefined;
    return <FailureScreen code={failureCode} onRetry={onRetry} />;
  }
  if (!context) return null;
  return (
    <ServiceContext value={context}>
      <QueryClientProvider client={queryClient}>
        <TodayProvider>
          <ProfileLoader>{children}</ProfileLoader>
        </TodayProvider>
      </QueryClientProvider>
    </ServiceContext>
  );
}
