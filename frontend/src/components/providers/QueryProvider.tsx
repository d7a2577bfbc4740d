import NetInfo from '@react-native-community/netinfo';
import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { AppState } from 'react-native';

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
  const [queryClient] = useState(() => new QueryClient());

  useEffect(() => subscribeToConnectivity(), []);
  useEffect(() => subscribeToAppState(), []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
