import AsyncStorage from '@react-native-async-storage/async-storage';

import { getTimerState, launchTimerPhone, listRungBells, startRunOnPhone } from '@test/timerDevice';

import { playHaptic } from '../haptics';

jest.mock('../haptics');

beforeEach(() => jest.clearAllMocks());

it('delays the remaining bells by the length of a pause', async () => {
  const { phone, engine } = await startRunOnPhone('android', { rounds: 1 });
  await phone.advanceTime(4);

  engine.pauseRun();
  await phone.advanceTime(60);
  engine.resumeRun();
  await phone.advanceTime(10);

  expect(listRungBells(phone)).toEqual(['0 start', '67 warning', '70 end']);
});

it('rings the end bell and no warning when a round is skipped', async () => {
  const { phone, engine } = await startRunOnPhone('android', { warnSec: 1 });
  await phone.advanceTime(3);

  engine.skipPeriod();
  await phone.advanceTime(6);

  expect(listRungBells(phone)).toEqual(['0 start', '3 end', '8 start']);
});

it('holds the bell of a skip during a pause until Resume', async () => {
  const { phone, engine } = await startRunOnPhone('android', { restSec: 0 });
  await phone.advanceTime(3);

  engine.pauseRun();
  engine.skipPeriod();
  await phone.advanceTime(20);
  engine.resumeRun();
  await phone.advanceTime(1);

  expect(listRungBells(phone)).toEqual(['0 start', '23 start']);
});

it('leaves no playback, notification or interval after a reset', async () => {
  const { phone, engine } = await startRunOnPhone('android');
  await phone.advanceTime(3);

  engine.clearRun();
  await phone.advanceTime(30);

  expect([phone.isPlaying(), phone.lockScreen, jest.getTimerCount()]).toEqual([false, null, 0]);
});

it('does not start the loop when a reset comes before the audio mode is set', async () => {
  const { phone, engine } = await launchTimerPhone('android');

  engine.startRun('Sparring', { rounds: 1, workSec: 60, restSec: 0, warnSec: 0 });
  engine.clearRun();
  await phone.advanceTime(5);

  expect(phone.isPlaying()).toBe(false);
});

it('rings a second run on the same players', async () => {
  const { phone, engine } = await startRunOnPhone('android', { rounds: 1, warnSec: 0 });
  await phone.advanceTime(20);

  engine.startRun('Again', { rounds: 1, workSec: 600, restSec: 0, warnSec: 0 });
  phone.enterBackground();
  await phone.advanceTime(601);

  expect(listRungBells(phone)).toEqual(['0 start', '10 end', '20 start', '620 end']);
});

it('gives one haptic for each phase change', async () => {
  const { phone } = await startRunOnPhone('ios');

  await phone.advanceTime(30);

  expect(playHaptic.mock.calls).toEqual(new Array(6).fill(['phaseChange']));
});

it('writes nothing to storage while it ticks', async () => {
  const { phone } = await startRunOnPhone('android');
  AsyncStorage.setItem.mockClear();

  await phone.advanceTime(30);

  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

describe('after process termination', () => {
  async function restoreRunAt(offsetSec) {
    const { phone, engine } = await launchTimerPhone('android', offsetSec);
    engine.restoreRun();
    return phone;
  }

  async function runForOneSecond() {
    const { phone, engine } = await startRunOnPhone('android');
    await phone.advanceTime(1);
    return engine;
  }

  it('continues at the right point', async () => {
    await runForOneSecond();

    await restoreRunAt(16);

    expect(getTimerState()).toMatchObject({ status: 'running', round: 2, periodRemainingSec: 9 });
  });

  it('rings the remaining bells and no missed one', async () => {
    await runForOneSecond();

    const phone = await restoreRunAt(15.5);
    phone.enterBackground();
    await phone.advanceTime(15);

    expect(listRungBells(phone)).toEqual(['22 warning', '25 end']);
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
    const { phone, engine } = await launchTimerPhone('android', 600);
    engine.restoreRun();

    engine.resumeRun();
    await phone.advanceTime(1);

    expect(listRungBells(phone)).toEqual(['600 end']);
  });

  it('finishes a run that ended meanwhile without creating a player', async () => {
    await runForOneSecond();

    const phone = await restoreRunAt(3600);

    expect([getTimerState().status, phone.players]).toEqual(['finished', []]);
  });
});
