import NetInfo from '@react-native-community/netinfo';
import {
  focusManager,
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { logError } from '@/utils/errorLog';

function createQueryClient(): QueryClient {
  return new QueryClient({
    // Only the first element of `queryKey` is a name. The others can hold the user's text.
    queryCache: new QueryCache({
      onError: (error, { queryKey }) => logError(`query ${queryKey[0]}`, error),
    }),
    mutationCache: new MutationCache({ onError: (error) => logError('mutation', error) }),
  });
}

function subscribeToConnectivity(): () => void {
  // NetInfo's reachability probe would poll a third-party host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  // `isConnected` is null while the state is unknown.
  return NetInfo.addEventListener(({ isConnected }) =>
    onlineManager.setOnline(isConnected !== false),
  );
}

function subscribeToAppState(): () => void {
  const subscription = AppState.addEventListener('change', (appState) => {
    focusManager.setFocused(appState === 'active');
    // iOS sends no connectivity events to a suspended app.
    if (appState === 'active') void NetInfo.refresh();
  });
  return () => subscription.remove();
}

export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const [queryClient] = useState(createQueryClient);

  useEffect(() => subscribeToConnectivity(), []);
  useEffect(() => subscribeToAppState(), []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
