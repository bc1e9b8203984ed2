import { focusManager, QueryClient, QueryClientProvider, useQuery } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';

import type { Services } from '../services/types';
import { NewerDatabaseError } from '../storage/migrations';
import { openStorage } from '../storage/openStorage';
import { getSavedDataQueries } from './queries/savedDataQueries';
import { ServicesContext, type AppServices } from './useServices';

export interface LaunchFailure {
  /** True where a newer version of the app wrote the saved data. */
  isNewerVersion: boolean;
  retry: () => void;
}

interface DataProviderProps {
  services: Services;
  renderFailure: (failure: LaunchFailure) => ReactNode;
  children: ReactNode;
}

/** Renders nothing until saved data is open and cached. */
export function DataProvider({ services, renderFailure, children }: DataProviderProps) {
  const [queryClient] = useState(createQueryClient);
  // A query clears its error while it refetches; the failure screen stays during a retry.
  const [launchError, setLaunchError] = useState<unknown>(null);
  const { data: appServices, refetch } = useQuery(
    {
      queryKey: ['launch'],
      queryFn: () =>
        loadSavedData(services, queryClient).catch((error: unknown) => {
          services.logger.logError('Cannot open saved data', error);
          setLaunchError(error);
          return null;
        }),
    },
    queryClient,
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  if (appServices) {
    return (
      <QueryClientProvider client={queryClient}>
        <ServicesContext value={appServices}>{children}</ServicesContext>
      </QueryClientProvider>
    );
  }
  if (!launchError) return null;
  return renderFailure({
    isNewerVersion: launchError instanceof NewerDatabaseError,
    retry: () => void refetch(),
  });
}

function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: Infinity, retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

async function loadSavedData(services: Services, queryClient: QueryClient): Promise<AppServices> {
  const appServices = { ...services, storage: await openStorage(services) };
  const queries = getSavedDataQueries(appServices);
  await Promise.all([
    queryClient.fetchQuery(queries.settings),
    queryClient.fetchQuery(queries.signProgress),
    queryClient.fetchQuery(queries.levelProgress),
    queryClient.fetchQuery(queries.mistakes),
    queryClient.fetchQuery(queries.dailyAccuracy),
  ]);
  return appServices;
}
