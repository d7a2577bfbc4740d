// Loading this module resets the iOS audio category, so it must load before a timer run starts.
import 'react-native-volume-manager';

import { create as createAxios } from 'axios';
import { registerRootComponent } from 'expo';

import { createApp } from '@/createApp';
import { createApiClient } from '@/services/api/apiClient';
import { createOEmbedApi } from '@/services/api/oEmbedApi';
import { DateTimePicker } from '@/services/native/DateTimePicker';
import { VideoPlayer } from '@/services/native/VideoPlayer';
import { getApiUrl } from '@/services/native/apiUrl';
import { documentAccess } from '@/services/native/documentAccess';
import { imageSharing } from '@/services/native/imageSharing';
import { imageStore } from '@/services/native/imageStore';
import { shareReceiver } from '@/services/native/shareReceiver';
import { speechRecognizer } from '@/services/native/speechRecognizer';
import { openSqliteConnection } from '@/services/native/sqliteConnection';
import { createTimerAudio } from '@/services/native/timer/timerAudio';
import { tokenStore } from '@/services/native/tokenStore';

registerRootComponent(
  createApp({
    openSqliteConnection,
    api: createApiClient(getApiUrl()),
    oEmbedApi: createOEmbedApi(createAxios()),
    tokenStore,
    imageStore,
    speechRecognizer,
    timerAudio: createTimerAudio(),
    documentAccess,
    imageSharing,
    shareReceiver,
    VideoPlayer,
    DateTimePicker,
  }),
);
