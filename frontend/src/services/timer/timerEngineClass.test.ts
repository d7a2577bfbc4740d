import { buildClassBlocks } from '@test/builders/timer';
import {
  getTimerState,
  listRungBells,
  restoreRunAt,
  startRequestOnDevice,
} from '@test/timerDevice';

const FIRST_THREE_BLOCKS_BELLS = [
  ...['0 start', '10 end'],
  ...['15 start', '22 warning', '25 end', '30 start', '37 warning', '40 end'],
  ...['45 start', '55 start'],
];

async function startLockedClass(platform, lastBlockOverrides) {
  const blocks = buildClassBlocks(lastBlockOverrides);
  const { device } = await startRequestOnDevice(platform, { blocks });
  device.enterBackground();
  return device;
}

describe('a four-block class', () => {
  it.each(['android', 'ios'])(
    'rings every bell within 250 ms on a locked %s device',
    async (platform) => {
      const device = await startLockedClass(platform);

      await device.advanceTime(100);

      expect(listRungBells(device)).toEqual([
        ...FIRST_THREE_BLOCKS_BELLS,
        ...['65 start', '72 warning', '75 end', '80 start', '87 warning', '90 end'],
      ]);
    },
  );

  it('names the current block on the lock screen', async () => {
    const device = await startLockedClass('android');

    await device.advanceTime(31);

    expect(device.lockScreen.metadata).toEqual({ title: 'Work · Round 2/2', artist: 'Drills' });
  });

  it('resumes in the right block after process termination', async () => {
    await startLockedClass('android');

    await restoreRunAt(57);

    expect(getTimerState()).toMatchObject({
      status: 'running',
      block: { title: 'Positional' },
      round: 2,
      periodRemainingSec: 8,
    });
  });
});

describe('a block that starts manually', () => {
  const startManualClass = (platform = 'android') =>
    startLockedClass(platform, { startsManually: true });

  it.each(['android', 'ios'])('follows an end bell with silence on %s', async (platform) => {
    const device = await startManualClass(platform);

    await device.advanceTime(200);

    expect(listRungBells(device)).toEqual([...FIRST_THREE_BLOCKS_BELLS, '65 end']);
  });

  it('starts from the lock screen', async () => {
    const device = await startManualClass();
    await device.advanceTime(200);

    device.lockScreen.player.play();
    await device.advanceTime(11);

    expect(listRungBells(device).slice(-3)).toEqual(['200 start', '207 warning', '210 end']);
  });

  it('starts with its full length from the lock screen after device sleep', async () => {
    const device = await startManualClass();
    await device.advanceTime(70);
    // Sleep stops the monotonic clock, so only the system clock advances.
    device.changeSystemClock(600);

    device.lockScreen.player.play();
    await device.advanceTime(11);

    expect(listRungBells(device).slice(-3)).toEqual(['670 start', '677 warning', '680 end']);
  });

  it('starts from the lock screen after process termination', async () => {
    await startManualClass();
    const device = await restoreRunAt(100);
    device.enterBackground();
    await device.advanceTime(200);

    device.lockScreen.player.play();
    await device.advanceTime(11);

    expect(listRungBells(device)).toEqual(['300 start', '307 warning', '310 end']);
  });

  it('waits in silence when it was reached after process termination', async () => {
    await startManualClass();

    const device = await restoreRunAt(3600);
    await device.advanceTime(5);

    expect([getTimerState().status, listRungBells(device)]).toEqual(['waiting', []]);
  });

  it('rings no late end bell when it was reached during a call', async () => {
    const device = await startManualClass('ios');
    await device.advanceTime(60);

    const endCall = device.startCall();
    await device.advanceTime(30);
    endCall({ shouldResume: true });
    await device.advanceTime(5);

    expect(listRungBells(device)).toEqual(FIRST_THREE_BLOCKS_BELLS);
  });
});
