import { AppState } from 'react-native';

/** Starts React Native's AppState mock as active. Returns the function that changes its state. */
export function installFakeAppState() {
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    const callListener = (appState) => listener(appState);
    listeners.add(callListener);
    return { remove: () => listeners.delete(callListener) };
  });
  return (appState) => {
    AppState.currentState = appState;
    listeners.forEach((listener) => listener(appState));
  };
}
