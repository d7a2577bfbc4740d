import '@expo/metro-runtime';

import { createApp } from '@/createApp';
import { createApiClient } from '@/services/api/apiClient';
import { openSqliteConnection } from '@/services/native/sqliteConnection';
import { registerRootComponent } from 'expo';

import { BrowserDateTimePicker } from './browser/BrowserDateTimePicker';
import { FakeVideoPlayer } from './browser/FakeVideoPlayer';
import { browserDocumentAccess } from './browser/browserDocumentAccess';
import { browserImageSharing } from './browser/browserImageSharing';
import { browserImageStore } from './browser/browserImageStore';
import { createBrowserShareReceiver } from './browser/browserShareReceiver';
import { browserTimerAudio } from './browser/browserTimerAudio';
import { browserTokenStore } from './browser/browserTokenStore';
import { scriptedSpeechRecognizer } from './browser/scriptedSpeechRecognizer';
import { createFakeOEmbedApi } from './fakeApi/fakeOEmbedApi';
import { loadSampleData } from './sample/loadSampleData';

const searchParams = new URLSearchParams(location.search);
// The end-to-end tests store the address of their own server.
const apiUrl = localStorage.getItem('previewApiUrl') ?? `http://${location.hostname}:8000`;

registerRootComponent(
  createApp({
    async openSqliteConnection() {
      const connection = await openSqliteConnection();
      if (searchParams.has('sample')) await loadSampleData(connection, { searchParams, apiUrl });
      return connection;
    },
    api: createApiClient(apiUrl),
    oEmbedApi: createFakeOEmbedApi(apiUrl, () => navigator.onLine),
    tokenStore: browserTokenStore,
    imageStore: browserImageStore,
    speechRecognizer: scriptedSpeechRecognizer,
    timerAudio: browserTimerAudio,
    documentAccess: browserDocumentAccess,
    imageSharing: browserImageSharing,
    shareReceiver: createBrowserShareReceiver(searchParams),
    VideoPlayer: FakeVideoPlayer,
    DateTimePicker: BrowserDateTimePicker,
  }),
);
