import * as SplashScreen from 'expo-splash-screen';
import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { ErrorState } from '../ui/ErrorState';

/** Replaces the whole app, so it depends on no provider. */
export function FatalErrorScreen(props: ComponentProps<typeof ErrorState>): ReactElement {
  useEffect(() => SplashScreen.hide(), []);

  return (
    <View role="main" className="flex-1 justify-center bg-background">
      <ErrorState {...props} />
    </View>
  );
}
