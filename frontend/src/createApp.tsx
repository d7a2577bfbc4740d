import './global.css';

import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ComponentType } from 'react';

import { type Services, ServicesContext } from '@/services/servicesContext';

const routeModules = require.context('./app');

export function createApp(services: Services): ComponentType {
  // StartupGate hides the splash screen once fonts, stores and the database have loaded.
  void SplashScreen.preventAutoHideAsync();

  return function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeModules} />
      </ServicesContext>
    );
  };
}
