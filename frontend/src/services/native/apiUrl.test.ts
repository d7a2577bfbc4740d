import Constants from 'expo-constants';

import { getApiUrl } from './apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

beforeEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
  Constants.expoConfig.hostUri = '192.168.1.20:8081';
});

it('uses the computer that serves the bundle', () => {
  expect(getApiUrl()).toBe('http://192.168.1.20:8000');
});

it('prefers EXPO_PUBLIC_API_URL', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com/';

  expect(getApiUrl()).toBe('https://api.example.com');
});

it('names the missing setting in a release build', () => {
  Constants.expoConfig.hostUri = undefined;

  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL');
});
