import { type ComponentType, createContext, use } from 'react';

import type { SqliteConnection } from '@/db/sqliteConnection';

import type { ApiClient } from './api/apiClient';
import type { OEmbedApi } from './api/oEmbedApi';
import type { DateTimePickerProps } from './types/dateTimePicker';
import type { DocumentAccess } from './types/documentAccess';
import type { ImageSharing } from './types/imageSharing';
import type { ImageStore } from './types/imageStore';
import type { ShareReceiver } from './types/shareReceiver';
import type { SpeechRecognizer } from './types/speechRecognizer';
import type { TimerAudio } from './types/timerAudio';
import type { TokenStore } from './types/tokenStore';
import type { VideoPlayerProps } from './types/videoPlayer';

/** The app's dependencies on the device and the network. An entry point provides them. */
export interface Services {
  openSqliteConnection(): Promise<SqliteConnection>;
  api: ApiClient;
  oEmbedApi: OEmbedApi;
  tokenStore: TokenStore;
  imageStore: ImageStore;
  speechRecognizer: SpeechRecognizer;
  timerAudio: TimerAudio;
  documentAccess: DocumentAccess;
  imageSharing: ImageSharing;
  shareReceiver: ShareReceiver;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext ancestor');
  return services;
}
