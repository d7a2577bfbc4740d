import Constants from 'expo-constants';

const LOCAL_SERVER_PORT = 8000;

/** Returns EXPO_PUBLIC_API_URL, else the server on the computer that serves the bundle. */
export function getApiUrl(): string {
  const configuredUrl = process.env.EXPO_PUBLIC_API_URL;
  if (configuredUrl) return configuredUrl.replace(/\/+$/, '');

  const metroHost = Constants.expoConfig?.hostUri;
  if (!metroHost) throw new Error('EXPO_PUBLIC_API_URL must be set for a release build');
  return `http://${new URL(`http://${metroHost}`).hostname}:${LOCAL_SERVER_PORT}`;
}
