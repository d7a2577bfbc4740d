import AsyncStorage from '@react-native-async-storage/async-storage';

import { buildRunRequest, buildTimerBlock } from '@test/builders/timer';
import {
  getTimerState,
  launchTimerDevice,
  listRungBells,
  restoreRunAt,
  startRequestOnDevice,
  startRunOnDevice,
} from '@test/timerDevice';

import { playHaptic } from '../haptics';

jest.mock('../haptics');

beforeEach(() => jest.clearAllMocks());

it('delays the remaining bells by the length of a pause', async () => {
  const { device, engine } = await startRunOnDevice('android', { rounds: 1 });
  await device.advanceTime(4);

  engine.pauseRun();
  await device.advanceTime(60);
  engine.resumeRun();
  await device.advanceTime(10);

  expect(listRungBells(device)).toEqual(['0 start', '67 warning', '70 end']);
});

it('finishes when Pause is pressed between the end of the run and the next tick', async () => {
  const { device, engine } = await startRunOnDevice('android');
  await device.advanceTime(24.95);

  jest.setSystemTime(Date.now() + 60);
  engine.pauseRun();

  expect(getTimerState().status).toBe('finished');
});

it('rings the end bell and no warning when a round is skipped', async () => {
  const { device, engine } = await startRunOnDevice('android', { warnSec: 1 });
  await device.advanceTime(3);

  engine.skipPeriod();
  await device.advanceTime(6);

  expect(listRungBells(device)).toEqual(['0 start', '3 end', '8 start']);
});

it('holds the bell of a skip during a pause until Resume', async () => {
  const { device, engine } = await startRunOnDevice('android', { restSec: 0 });
  await device.advanceTime(3);

  engine.pauseRun();
  engine.skipPeriod();
  await device.advanceTime(20);
  engine.resumeRun();
  await device.advanceTime(1);

  expect(listRungBells(device)).toEqual(['0 start', '23 start']);
});

it('delays every bell by the lead-in', async () => {
  const blocks = [buildTimerBlock({ rounds: 1 })];
  const { device } = await startRequestOnDevice('android', { blocks, hasLeadIn: true });

  device.enterBackground();
  await device.advanceTime(30);

  expect(listRungBells(device)).toEqual(['10 start', '17 warning', '20 end']);
});

it.each([
  ['restartRound', ['0 start', '4 start', '14 end']],
  ['addRound', ['0 start', '10 end', '15 start', '25 end']],
  ['finishRun', ['0 start', '4 end']],
])('after %s at 4 s rings %j', async (actionName, expectedBells) => {
  const { device, engine } = await startRunOnDevice('android', { rounds: 1, warnSec: 0 });
  await device.advanceTime(4);

  engine[actionName]();
  await device.advanceTime(30);

  expect(listRungBells(device)).toEqual(expectedBells);
});

it('rings the remaining bells after the skip that finished the run is undone', async () => {
  const { device, engine } = await startRunOnDevice('android', { rounds: 1 });
  await device.advanceTime(4);
  engine.skipPeriod();
  await device.advanceTime(20);

  engine.undoSkip();
  device.enterBackground();
  await device.advanceTime(10);

  expect(listRungBells(device)).toEqual(['0 start', '4 end', '27 warning', '30 end']);
});

it('leaves no playback, notification or interval after a reset', async () => {
  const { device, engine } = await startRunOnDevice('android');
  await device.advanceTime(3);

  engine.clearRun();
  await device.advanceTime(30);

  expect([device.isPlaying(), device.lockScreen, jest.getTimerCount()]).toEqual([false, null, 0]);
});

it('does not start the loop when a reset comes before the audio mode is set', async () => {
  const { device, engine } = await launchTimerDevice('android');

  engine.startRun(buildRunRequest());
  engine.clearRun();
  await device.advanceTime(5);

  expect(device.isPlaying()).toBe(false);
});

it('rings a second run on the same players', async () => {
  const { device, engine } = await startRunOnDevice('android', { rounds: 1, warnSec: 0 });
  await device.advanceTime(20);

  const blocks = [buildTimerBlock({ rounds: 1, workSec: 600, warnSec: 0 })];
  engine.startRun(buildRunRequest({ blocks }));
  device.enterBackground();
  await device.advanceTime(601);

  expect(listRungBells(device)).toEqual(['0 start', '10 end', '20 start', '620 end']);
});

it('gives one haptic for each phase change', async () => {
  const { device } = await startRunOnDevice('ios');

  await device.advanceTime(30);

  expect(playHaptic.mock.calls).toEqual(new Array(6).fill(['phaseChange']));
});

it('writes nothing to storage while it ticks', async () => {
  const { device } = await startRunOnDevice('android');
  AsyncStorage.setItem.mockClear();

  await device.advanceTime(30);

  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

describe('after process termination', () => {
  async function runForOneSecond() {
    const { device, engine } = await startRunOnDevice('android');
    await device.advanceTime(1);
    return engine;
  }

  it('continues at the elapsed offset', async () => {
    await runForOneSecond();

    await restoreRunAt(16);

    expect(getTimerState()).toMatchObject({ status: 'running', round: 2, periodRemainingSec: 9 });
  });

  it('rings the remaining bells and no missed one', async () => {
    await runForOneSecond();

    const device = await restoreRunAt(15.5);
    device.enterBackground();
    await device.advanceTime(15);

    expect(listRungBells(device)).toEqual(['22 warning', '25 end']);
  });

  it('keeps a paused run paused', async () => {
    (await runForOneSecond()).pauseRun();

    await restoreRunAt(3600);

    expect(getTimerState()).toMatchObject({ status: 'paused', round: 1, periodRemainingSec: 9 });
  });

  it('rings the bell of a skip during a pause on Resume', async () => {
    const terminatedEngine = await runForOneSecond();
    terminatedEngine.pauseRun();
    terminatedEngine.skipPeriod();
    const { device, engine } = await launchTimerDevice('android', 600);
    engine.restoreRun();

    engine.resumeRun();
    await device.advanceTime(1);

    expect(listRungBells(device)).toEqual(['600 end']);
  });

  it('finishes a run that ended meanwhile without creating a player', async () => {
    await runForOneSecond();

    const device = await restoreRunAt(3600);

    expect([getTimerState().status, device.players]).toEqual(['finished', []]);
  });
});
