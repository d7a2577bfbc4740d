import { Platform } from 'react-native';

import { createFakeAudioDevice } from '@test/fakes/fakeExpoAudio';

import { createTimerAudio } from './timerAudio';

jest.mock('expo-audio', () => jest.requireActual('@test/fakes/fakeExpoAudio'));
jest.mock('react-native-volume-manager', () => ({}));

const PLAYING_STATE = { isPaused: false, title: 'Work · Round 1/2', subtitle: 'Sparring' };
const PAUSED_STATE = { ...PLAYING_STATE, isPaused: true };

async function startSession(platform = Platform.OS) {
  jest.useFakeTimers();
  const device = createFakeAudioDevice(platform);
  const audio = createTimerAudio();
  const listeners = { onTick: jest.fn(), onPause: jest.fn(), onResume: jest.fn() };
  const session = audio.startSession(listeners);
  session.update(PLAYING_STATE);
  await device.advanceTime(1);
  const loopPlayer = device.players.find(({ loop }) => loop);
  return { device, audio, listeners, session, loopPlayer };
}

afterEach(() => jest.restoreAllMocks());

it('mixes with music, in the background and in silent mode', async () => {
  const { device } = await startSession();

  expect(device.audioMode).toEqual({
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: true,
    playsInSilentMode: true,
  });
});

it('sets the audio mode again for each session', async () => {
  const { device, audio, listeners, session } = await startSession();

  session.stop();
  audio.startSession(listeners).update(PLAYING_STATE);

  expect(device.audioModeChangeCount).toBe(2);
});

it('does not set the audio mode again for a bell', async () => {
  const { device, audio } = await startSession();

  await audio.playBell('warning');

  expect(device.audioModeChangeCount).toBe(1);
});

it('keeps the music playing for a test bell outside a session', async () => {
  jest.useFakeTimers();
  const device = createFakeAudioDevice(Platform.OS);

  await createTimerAudio().playBell('start');

  expect(device.isMusicPlaying).toBe(true);
});

it('uses the lock screen on Android only', async () => {
  const { device } = await startSession();

  expect(device.lockScreen !== null).toBe(Platform.OS === 'android');
});

it('does not mistake the late events of its own pause and resume for the user’s', async () => {
  const { device, listeners, session } = await startSession();

  [PAUSED_STATE, PLAYING_STATE, PAUSED_STATE].forEach(session.update);
  await device.advanceTime(1);
  [PLAYING_STATE, PAUSED_STATE, PLAYING_STATE].forEach(session.update);
  await device.advanceTime(1);

  expect(listeners.onPause).not.toHaveBeenCalled();
  expect(listeners.onResume).not.toHaveBeenCalled();
});

it('reloads the loop after a playback error', async () => {
  const { device, loopPlayer } = await startSession();

  loopPlayer.failPlayback();
  await device.advanceTime(1);

  expect(loopPlayer.playing).toBe(true);
});

it('stops restarting a loop that iOS keeps paused', async () => {
  const { device, loopPlayer } = await startSession('ios');
  loopPlayer.play = jest.fn(() => loopPlayer.emitStatus());

  loopPlayer.pause();
  await device.advanceTime(10);

  expect(loopPlayer.play).toHaveBeenCalledTimes(5);
});
