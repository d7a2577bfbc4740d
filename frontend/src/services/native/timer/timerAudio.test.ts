import { Platform } from 'react-native';

import { createFakeAudioPhone } from '@test/fakes/fakeExpoAudio';

import { createTimerAudio } from './timerAudio';

jest.mock('expo-audio', () => jest.requireActual('@test/fakes/fakeExpoAudio'));
jest.mock('react-native-volume-manager', () => ({}));

const PLAYING_STATE = { isPaused: false, title: 'Work · Round 1/2', subtitle: 'Sparring' };
const PAUSED_STATE = { ...PLAYING_STATE, isPaused: true };

async function startSession(platform = Platform.OS) {
  jest.useFakeTimers();
  const phone = createFakeAudioPhone(platform);
  const audio = createTimerAudio();
  const listeners = { onTick: jest.fn(), onPause: jest.fn(), onResume: jest.fn() };
  const session = audio.startSession(listeners);
  session.update(PLAYING_STATE);
  await phone.advanceTime(1);
  const loopPlayer = phone.players.find(({ loop }) => loop);
  return { phone, audio, listeners, session, loopPlayer };
}

afterEach(() => jest.restoreAllMocks());

it('mixes with music, in the background and in silent mode', async () => {
  const { phone } = await startSession();

  expect(phone.audioMode).toEqual({
    interruptionMode: 'mixWithOthers',
    shouldPlayInBackground: true,
    playsInSilentMode: true,
  });
});

it('sets the audio mode again for each session', async () => {
  const { phone, audio, listeners, session } = await startSession();

  session.stop();
  audio.startSession(listeners).update(PLAYING_STATE);

  expect(phone.audioModeChangeCount).toBe(2);
});

it('does not set the audio mode again for a bell', async () => {
  const { phone, audio } = await startSession();

  await audio.playBell('warning');

  expect(phone.audioModeChangeCount).toBe(1);
});

it('keeps the music playing for a test bell outside a session', async () => {
  const phone = createFakeAudioPhone(Platform.OS);

  await createTimerAudio().playBell('start');

  expect(phone.isMusicPlaying).toBe(true);
});

it('uses the lock screen on Android only', async () => {
  const { phone } = await startSession();

  expect(phone.lockScreen !== null).toBe(Platform.OS === 'android');
});

it('does not mistake the late events of its own pause and resume for the user’s', async () => {
  const { phone, listeners, session } = await startSession();

  [PAUSED_STATE, PLAYING_STATE, PAUSED_STATE].forEach(session.update);
  await phone.advanceTime(1);
  [PLAYING_STATE, PAUSED_STATE, PLAYING_STATE].forEach(session.update);
  await phone.advanceTime(1);

  expect(listeners.onPause).not.toHaveBeenCalled();
  expect(listeners.onResume).not.toHaveBeenCalled();
});

it('reloads the loop after a playback error', async () => {
  const { phone, loopPlayer } = await startSession();

  loopPlayer.failPlayback();
  await phone.advanceTime(1);

  expect(loopPlayer.playing).toBe(true);
});

it('stops restarting a loop that iOS keeps paused', async () => {
  const { phone, loopPlayer } = await startSession('ios');
  loopPlayer.play = jest.fn(() => loopPlayer.emitStatus());

  loopPlayer.pause();
  await phone.advanceTime(10);

  expect(loopPlayer.play).toHaveBeenCalledTimes(5);
});
