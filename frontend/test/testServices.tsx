import { View } from 'react-native';

import { createFakeApiClient } from '@dev/fakeApi/fakeApiClient';

import { createFakeImageStore } from './fakes/fakeImageStore';
import { createFakeSpeechRecognizer } from './fakes/fakeSpeechRecognizer';
import { createFakeTimerAudio } from './fakes/fakeTimerAudio';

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
  return {
    openSqliteConnection: jest.fn(async () => connection),
    api: createFakeApiClient(),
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
    VideoPlayer: (props) => <View testID="video-player" {...props} />,
    DateTimePicker: (props) => <View testID="date-time-picker" {...props} />,
  };
}
