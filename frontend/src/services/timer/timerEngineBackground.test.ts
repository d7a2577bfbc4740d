import { usePendingToastStore } from '@/store/toastStore';
import {
  getTimerState,
  launchTimerDevice,
  listBellOffsetsMs,
  listRungBells,
  startRunOnDevice,
} from '@test/timerDevice';

const ALL_BELLS = ['0 start', '7 warning', '10 end', '15 start', '22 warning', '25 end'];

async function startLockedRun(platform, settingOverrides) {
  const { device } = await startRunOnDevice(platform, settingOverrides);
  device.enterBackground();
  return device;
}

describe.each(['android', 'ios'])('a locked %s device', (platform) => {
  it('acceptance 8: rings at 0, 7, 10, 15, 22 and 25 s', async () => {
    const device = await startLockedRun(platform);

    await device.advanceTime(60);

    expect(listRungBells(device)).toEqual(ALL_BELLS);
  });

  it('acceptance 8: ends at 25 s', async () => {
    const device = await startLockedRun(platform);

    await device.advanceTime(24.95);
    expect(getTimerState().status).toBe('running');
    await device.advanceTime(0.25);

    expect(getTimerState().status).toBe('finished');
  });

  it('rings all 150 bells of 50 five-minute rounds, each within 250 ms', async () => {
    const settings = { rounds: 50, workSec: 300, restSec: 60, warnSec: 30 };
    const expectedOffsetsSec = Array.from({ length: 50 }, (_, index) => index * 360).flatMap(
      (startSec) => [startSec, startSec + 270, startSec + 300],
    );
    const device = await startLockedRun(platform, settings);

    await device.advanceTime(50 * 360);

    const delaysMs = listBellOffsetsMs(device).map(
      (offsetMs, index) => offsetMs - expectedOffsetsSec[index] * 1000,
    );
    expect(delaysMs).toHaveLength(150);
    expect(Math.min(...delaysMs)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...delaysMs)).toBeLessThanOrEqual(250);
  });

  it('rings a bell again after its player failed', async () => {
    const device = await startLockedRun(platform);
    await device.advanceTime(1);

    device.players.find(({ source }) => source === 'start').failPlayback();
    await device.advanceTime(30);

    expect(listRungBells(device)).toEqual(ALL_BELLS);
  });

  it('keeps the music playing', async () => {
    const device = await startLockedRun(platform);

    await device.advanceTime(30);

    expect(device.isMusicPlaying).toBe(true);
  });

  it('stops all playback after the last bell', async () => {
    const device = await startLockedRun(platform);

    await device.advanceTime(29);

    expect(device.isPlaying()).toBe(false);
  });
});

describe('the Android lock screen', () => {
  it('shows the phase and the round', async () => {
    const device = await startLockedRun('android');

    await device.advanceTime(23);

    expect(device.lockScreen.metadata).toEqual({
      title: 'Warning · Round 2/2',
      artist: 'Sparring',
    });
  });

  it('is cleared only once the last bell has finished', async () => {
    const device = await startLockedRun('android');

    await device.advanceTime(27.5);
    expect(device.lockScreen).not.toBeNull();
    await device.advanceTime(1);

    expect(device.lockScreen).toBeNull();
  });

  it('pauses the run', async () => {
    const device = await startLockedRun('android');
    await device.advanceTime(4);

    device.lockScreen.player.pause();
    await device.advanceTime(60);
    device.enterForeground();

    expect(getTimerState()).toMatchObject({ status: 'paused', periodRemainingSec: 6 });
  });

  it('resumes the run', async () => {
    const device = await startLockedRun('android', { rounds: 1 });
    await device.advanceTime(4);
    device.lockScreen.player.pause();
    await device.advanceTime(60);

    device.lockScreen.player.play();
    await device.advanceTime(10);

    expect(listRungBells(device)).toEqual(['0 start', '67 warning', '70 end']);
  });

  it('is cleared by a pause during the last bell', async () => {
    const device = await startLockedRun('android');
    await device.advanceTime(26);

    device.lockScreen.player.pause();
    await device.advanceTime(1);

    expect(device.lockScreen).toBeNull();
  });

  it('is activated once a run that was restored in the background becomes visible', async () => {
    await startRunOnDevice('android');
    const { device, engine } = await launchTimerDevice('android', 2);
    device.enterBackground();
    engine.restoreRun();

    device.enterForeground();
    await device.advanceTime(1.5);

    expect(device.lockScreen.metadata.title).toBe('Work · Round 1/2');
  });
});

describe('iOS interruptions', () => {
  it('rings every bell after a headphone disconnect', async () => {
    const device = await startLockedRun('ios');
    await device.advanceTime(1);

    device.disconnectHeadphones();
    await device.advanceTime(30);

    expect(listRungBells(device)).toEqual(ALL_BELLS);
  });

  it('keeps playing after more disconnects than the limit on consecutive restarts', async () => {
    const device = await startLockedRun('ios');

    for (let count = 0; count < 10; count += 1) {
      await device.advanceTime(2.6);
      device.disconnectHeadphones();
    }

    expect(listRungBells(device)).toEqual(ALL_BELLS);
  });

  it('continues after a call without the bells that it missed', async () => {
    const device = await startLockedRun('ios');
    await device.advanceTime(3);

    const endCall = device.startCall();
    await device.advanceTime(15);
    endCall({ shouldResume: true });
    await device.advanceTime(10);

    expect(listRungBells(device)).toEqual(['0 start', '22 warning', '25 end']);
  });

  it('recovers from a call that iOS does not resume once the app is opened', async () => {
    const device = await startLockedRun('ios');
    await device.advanceTime(3);
    const endCall = device.startCall();
    await device.advanceTime(15);
    endCall({ shouldResume: false });

    device.enterForeground();
    await device.advanceTime(0.5);
    device.enterBackground();
    await device.advanceTime(10);

    expect(listRungBells(device)).toEqual(['0 start', '22 warning', '25 end']);
  });

  it('reports a bell that cannot play', async () => {
    const { device } = await startRunOnDevice('ios');
    await device.advanceTime(3);

    device.startCall();
    await device.advanceTime(5);

    expect(usePendingToastStore.getState().pendingToast.message).toMatch(/^Couldn’t ring the bell/);
  });
});
