import Ionicons from '@expo/vector-icons/Ionicons';
import { JetBrainsMono_700Bold } from '@expo-google-fonts/jetbrains-mono/700Bold';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';

import { MONO_FONT_FAMILY } from '@/constants/theme';
import { DatabaseContext } from '@/hooks/useDatabase';
import { useStartup } from '@/hooks/useStartup';

import { FatalErrorScreen } from './FatalErrorScreen';

const FONTS = { ...Ionicons.font, [MONO_FONT_FAMILY]: JetBrainsMono_700Bold };

/** Renders `children` once the fonts, the persisted stores and the database are ready. */
export function StartupGate({ children }: PropsWithChildren): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const startup = useStartup();
  const isLoading = startup.isPending || !(areFontsLoaded || fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (!startup.data) {
    return (
      <FatalErrorScreen
        title="Couldn’t open your training data"
        description="Nothing was deleted. Check that your phone has free space and that Underhook is up to date."
        onRetry={() => startup.refetch()}
      />
    );
  }
  return <DatabaseContext value={startup.data}>{children}</DatabaseContext>;
}
