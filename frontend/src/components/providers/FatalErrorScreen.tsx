import * as SplashScreen from 'expo-splash-screen';
import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { useShareDiagnostics } from '@/hooks/useShareDiagnostics';

import { ErrorState } from '../ui/ErrorState';
import { TextButton } from '../ui/TextButton';

/** Replaces the whole app, so it depends on no provider inside the router. */
export function FatalErrorScreen(props: ComponentProps<typeof ErrorState>): ReactElement {
  const shareDiagnostics = useShareDiagnostics();
  useEffect(() => SplashScreen.hide(), []);

  return (
    <View role="main" className="flex-1 justify-center bg-background">
      <ErrorState {...props} />
      <TextButton label="Share diagnostics" color="secondary" onPress={shareDiagnostics} />
    </View>
  );
}
