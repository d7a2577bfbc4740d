import { useTimerRunStore } from '@/store/timerRunStore';
import {
  getTimerState,
  listBellOffsetsMs,
  listRungBells,
  restoreRunAt,
  startRunOnDevice,
} from '@test/timerDevice';

describe.each([-3600, -2])('a system clock change of %i s', (changeSec) => {
  async function changeClockAtFourSeconds() {
    const { device } = await startRunOnDevice('android');
    device.enterBackground();
    await device.advanceTime(4);
    device.changeSystemClock(changeSec);
    return device;
  }

  it('moves no bell', async () => {
    const device = await changeClockAtFourSeconds();

    await device.advanceTime(30);

    const offsetsSec = listBellOffsetsMs(device)
      .slice(1)
      .map((offsetMs) => Math.round(offsetMs / 1000) - changeSec);
    expect(offsetsSec).toEqual([7, 10, 15, 22, 25]);
  });

  it('stays corrected after process termination', async () => {
    const device = await changeClockAtFourSeconds();
    await device.advanceTime(1);

    await restoreRunAt(changeSec + 16);

    expect(getTimerState()).toMatchObject({ round: 2, periodRemainingSec: 9 });
  });
});

it('counts down after the clock was set back while no process was running', async () => {
  await startRunOnDevice('android');

  const device = await restoreRunAt(-3600);
  await device.advanceTime(4);

  expect(getTimerState().periodRemainingSec).toBe(6);
});

it.each([
  [16, { status: 'running', round: 2, periodRemainingSec: 9 }],
  [30, { status: 'finished' }],
])(
  'keeps a run that was left at %i s when the clock is set back after process termination',
  async (offsetSec, expectedState) => {
    const { device } = await startRunOnDevice('android');
    await device.advanceTime(offsetSec);
    device.enterBackground();

    await restoreRunAt(-3600);

    expect(getTimerState()).toMatchObject(expectedState);
  },
);

it('advances the run when the system clock jumps forward between two ticks', async () => {
  const { device } = await startRunOnDevice('android');
  await device.advanceTime(1);

  device.changeSystemClock(17);
  await device.advanceTime(10);

  expect(listRungBells(device)).toEqual(['0 start', '22 warning', '25 end']);
});

it('counts device sleep during a suspension as elapsed time', async () => {
  const { device } = await startRunOnDevice('ios');
  await device.advanceTime(1);
  device.enterBackground();
  device.startCall();
  await device.advanceTime(5);

  // Sleep stops the monotonic clock, so only the system clock advances.
  device.changeSystemClock(10);
  device.enterForeground();

  expect(getTimerState()).toMatchObject({ round: 2, periodRemainingSec: 9 });
});

it('keeps the start time of a finished run across device sleep', async () => {
  const { device } = await startRunOnDevice('android');
  const { startedAtMs } = useTimerRunStore.getState().run;
  await device.advanceTime(30);
  device.enterBackground();

  device.changeSystemClock(3600);
  device.enterForeground();

  expect(useTimerRunStore.getState().run.startedAtMs).toBe(startedAtMs);
});
