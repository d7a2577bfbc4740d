import { DarkTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { COLORS } from '@/constants/theme';
import { resetClockFormatter } from '@/utils/dateFormat';

import { AccountProvider } from './AccountProvider';
import { QueryProvider } from './QueryProvider';
import { StartupGate } from './StartupGate';
import { ToastOverlay, ToastPresenter } from '../ui/ToastOverlay';

const NAVIGATION_THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: COLORS.background, primary: COLORS.brand },
};

export function AppProviders({ children }: PropsWithChildren): ReactElement {
  // The device's 24-hour setting can change only while the app is in the background.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', resetClockFormatter);
    return () => subscription.remove();
  }, []);

  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: COLORS.background }}>
      <KeyboardProvider>
        <ThemeProvider value={NAVIGATION_THEME}>
          <StatusBar style="light" />
          <QueryProvider>
            <StartupGate>
              <AccountProvider>{children}</AccountProvider>
            </StartupGate>
          </QueryProvider>
          <ToastOverlay />
          <ToastPresenter />
        </ThemeProvider>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
