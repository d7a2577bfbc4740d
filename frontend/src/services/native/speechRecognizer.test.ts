import { Platform } from 'react-native';

import {
  ExpoSpeechRecognitionModule as nativeModule,
  nativeEvents,
} from '@test/fakes/fakeExpoSpeechRecognition';

import { speechRecognizer } from './speechRecognizer';

jest.mock('expo-speech-recognition', () =>
  jest.requireActual('@test/fakes/fakeExpoSpeechRecognition'),
);

const onResult = jest.fn();
const onEnd = jest.fn();
let session;

function emitResult(transcript, isFinal) {
  nativeEvents.emit('result', { results: [{ transcript }], isFinal });
}

function emitErrorAndEnd(error) {
  nativeEvents.emit('error', { error });
  nativeEvents.emit('end', null);
}

const flushNativeEvents = () => Promise.resolve();

beforeEach(() => {
  jest.clearAllMocks();
  nativeEvents.removeAllListeners();
  session = speechRecognizer.startSession({ contextualStrings: ['Kimura'], onResult, onEnd });
});

it.each([true, false])('reports the permission granted = %s', async (granted) => {
  nativeModule.requestPermissionsAsync.mockResolvedValue({ granted });

  expect(await speechRecognizer.requestPermission()).toBe(granted);
});

it('requests continuous recognition with interim results and technique names', () => {
  expect(nativeModule.start.mock.calls).toMatchObject([
    [{ continuous: true, interimResults: true, contextualStrings: ['Kimura'] }],
  ]);
});

it('records in an iOS category that keeps music and the timer audible', () => {
  expect(nativeModule.start.mock.lastCall[0].iosCategory).toMatchObject({
    categoryOptions: expect.arrayContaining(['mixWithOthers']),
    mode: 'default',
  });
});

it('forwards a result', () => {
  emitResult('knee cut', false);

  expect(onResult).toHaveBeenCalledWith({ transcript: 'knee cut', isFinal: false });
});

it('tolerates an empty results array', () => {
  nativeEvents.emit('result', { results: [], isFinal: true });

  expect(onResult).toHaveBeenCalledWith({ transcript: '', isFinal: true });
});

it('restarts when the recognizer ends at a pause', () => {
  emitResult('knee cut', true);
  nativeEvents.emit('end', null);

  expect(nativeModule.start).toHaveBeenCalledTimes(2);
  expect(onEnd).not.toHaveBeenCalled();
});

it('ends when a restarted recognition detects no speech', () => {
  emitResult('knee cut', true);
  nativeEvents.emit('end', null);

  nativeEvents.emit('end', null);

  expect(onEnd.mock.calls).toEqual([[null]]);
});

it.each([
  ['not-allowed', 'permission_denied'],
  ['speech-timeout', 'no_speech'],
  ['network', 'network'],
  ['language-not-supported', 'unavailable'],
  ['audio-capture', 'failed'],
])('reports the error %s as %s', (errorCode, expectedReason) => {
  emitErrorAndEnd(errorCode);

  expect(onEnd.mock.calls).toEqual([[expectedReason]]);
});

it('falls back to en-US for a locale without a recognizer', () => {
  nativeEvents.removeAllListeners();
  jest.requireMock('expo-localization').getLocales.mockReturnValueOnce([{ languageTag: 'en-DE' }]);
  speechRecognizer.startSession({ contextualStrings: [], onResult, onEnd });

  emitErrorAndEnd('language-not-supported');

  expect(nativeModule.start.mock.calls.slice(1)).toMatchObject([
    [{ lang: 'en-DE' }],
    [{ lang: 'en-US' }],
  ]);
});

it('delivers the last result after stop', async () => {
  session.stop();
  emitResult('knee cut', true);
  await flushNativeEvents();

  expect(onResult.mock.calls).toEqual([[{ transcript: 'knee cut', isFinal: true }]]);
  expect(onEnd.mock.calls).toEqual([[null]]);
});

it.each([
  ['client', null],
  ['no-speech', null],
  ['network', 'network'],
])('reports the error %s after stop as %s', async (error, expectedReason) => {
  session.stop();
  nativeEvents.emit('error', { error });
  await flushNativeEvents();

  expect(onEnd.mock.calls).toEqual([[expectedReason]]);
});

it('calls no callback after abort', async () => {
  session.abort();
  emitResult('knee cut', true);
  await flushNativeEvents();

  expect(onResult).not.toHaveBeenCalled();
  expect(onEnd).not.toHaveBeenCalled();
});

it('removes its listeners at the end', () => {
  nativeEvents.emit('end', null);

  expect(nativeEvents.eventNames()).toEqual([]);
});

it('restores the playback category on iOS only', () => {
  nativeEvents.emit('end', null);

  const expectedCalls = Platform.select({
    ios: [[{ category: 'playback', categoryOptions: ['mixWithOthers'], mode: 'default' }]],
    android: [],
  });
  expect(nativeModule.setCategoryIOS.mock.calls).toEqual(expectedCalls);
});
