import { type ErrorBoundaryProps, Stack } from 'expo-router';
import { type ReactElement, useEffect } from 'react';

import { ChallengeCompletionNotifier } from '@/components/challenges/ChallengeCompletionNotifier';
import { SavedVideoUpdater } from '@/components/playlists/SavedVideoUpdater';
import { SharedLinkReceiver } from '@/components/playlists/SharedLinkReceiver';
import { AppProviders } from '@/components/providers/AppProviders';
import { FatalErrorScreen } from '@/components/providers/FatalErrorScreen';
import { TimerLifecycle } from '@/components/timer/TimerLifecycle';
import { logError } from '@/utils/errorLog';

// A link to any other screen opens it on top of the tabs, so that Back has a destination.
export const unstable_settings = { anchor: '(tabs)' };

export function ErrorBoundary({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => logError('render', error), [error]);

  return <FatalErrorScreen title="Something went wrong" onRetry={retry} />;
}

export default function RootLayout(): ReactElement {
  return (
    <AppProviders>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="timer-run" options={{ animation: 'slide_from_bottom' }} />
      </Stack>
      <TimerLifecycle />
      <ChallengeCompletionNotifier />
      <SavedVideoUpdater />
      <SharedLinkReceiver />
    </AppProviders>
  );
}
