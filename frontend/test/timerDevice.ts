import { createTimerAudio } from '@/services/native/timer/timerAudio';
import { createTimerEngine } from '@/services/timer/timerEngine';
import { hydratePersistedStores } from '@/store/persistedStore';
import { useTimerClockStore, useTimerRunStore } from '@/store/timerRunStore';
import { getTimerPosition } from '@/utils/timer/timerPosition';
import { getRunStatus } from '@/utils/timer/timerRun';

import { buildRunRequest, buildTimerBlock } from './builders/timer';
import { createFakeAudioDevice } from './fakes/fakeExpoAudio';

jest.mock('expo-audio', () => jest.requireActual('./fakes/fakeExpoAudio'));
jest.mock('react-native-volume-manager', () => ({}));
// Jest's asset transform gives every file the same id.
jest.mock('@assets/sounds/start.wav', () => 'start');
jest.mock('@assets/sounds/warning.wav', () => 'warning');
jest.mock('@assets/sounds/end.wav', () => 'end');

const RUN_STARTED_AT_MS = Date.UTC(2027, 0, 8, 19);

/** Starts the real engine and audio adapter in a new process, `offsetSec` after the run began. */
export async function launchTimerDevice(platform, offsetSec = 0) {
  jest.useFakeTimers({ now: RUN_STARTED_AT_MS + offsetSec * 1000 });
  const device = createFakeAudioDevice(platform);
  useTimerClockStore.setState(useTimerClockStore.getInitialState());
  await hydratePersistedStores();
  return { device, engine: createTimerEngine(createTimerAudio()) };
}

export async function startRequestOnDevice(platform, requestOverrides) {
  const { device, engine } = await launchTimerDevice(platform);
  engine.startRun(buildRunRequest(requestOverrides));
  return { device, engine };
}

/** Starts one block, by default of 2 × 10 s with 5 s of rest and a 3 s warning. */
export function startRunOnDevice(platform, settingOverrides = {}) {
  return startRequestOnDevice(platform, { blocks: [buildTimerBlock(settingOverrides)] });
}

/** Restores the stored run in a new process, `offsetSec` after the run began. */
export async function restoreRunAt(offsetSec) {
  const { device, engine } = await launchTimerDevice('android', offsetSec);
  engine.restoreRun();
  return device;
}

export function listBellOffsetsMs(device) {
  return device.sounds.map(({ atMs }) => atMs - RUN_STARTED_AT_MS);
}

/** Returns each bell as "7 warning". Rounding to 0.5 s leaves a tolerance of 250 ms. */
export function listRungBells(device) {
  return listBellOffsetsMs(device).map(
    (offsetMs, index) => `${Math.round(offsetMs / 500) / 2} ${device.sounds[index].source}`,
  );
}

export function getTimerState() {
  const { run } = useTimerRunStore.getState();
  const { offsetSec } = useTimerClockStore.getState();
  return { status: getRunStatus(run, offsetSec), ...getTimerPosition(run.blocks, offsetSec) };
}
