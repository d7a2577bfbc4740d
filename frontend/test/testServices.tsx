import { View } from 'react-native';

import { createFakeApiClient } from '@dev/fakeApi/fakeApiClient';
import { createFakeOEmbedApi } from '@dev/fakeApi/fakeOEmbedApi';

import { createFakeImageStore } from './fakes/fakeImageStore';
import { createFakeSpeechRecognizer } from './fakes/fakeSpeechRecognizer';
import { createFakeTimerAudio } from './fakes/fakeTimerAudio';
import { createFakeVideoPlayer } from './fakes/fakeVideoPlayer';

function createFakeTokenStore() {
  let storedToken = null;
  return {
    getToken: async () => storedToken,
    setToken: async (token) => void (storedToken = token),
    deleteToken: async () => void (storedToken = null),
  };
}

/** The component fakes keep their props, so a test can call them with `fireEvent`. */
export function createTestServices(connection) {
  const api = createFakeApiClient();
  return {
    openSqliteConnection: jest.fn(async () => connection),
    api,
    oEmbedApi: createFakeOEmbedApi('https://api.example', () => api.feed.isReachable),
    tokenStore: createFakeTokenStore(),
    imageStore: createFakeImageStore(),
    speechRecognizer: createFakeSpeechRecognizer(),
    timerAudio: createFakeTimerAudio(),
    imageSharing: {
      capturePng: jest.fn(async () => 'iVBORw0KGgo='),
      sharePng: jest.fn(async () => undefined),
    },
    documentAccess: {
      pickDocument: jest.fn(async () => null),
      shareCsvFile: jest.fn(async () => undefined),
      shareText: jest.fn(async () => undefined),
    },
    shareReceiver: { subscribeToText: jest.fn(() => () => undefined) },
    VideoPlayer: createFakeVideoPlayer(),
    DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
  };
}
