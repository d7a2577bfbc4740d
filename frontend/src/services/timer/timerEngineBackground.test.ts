import { usePendingToastStore } from '@/store/toastStore';
import {
  getTimerState,
  launchTimerPhone,
  listBellOffsetsMs,
  listRungBells,
  startRunOnPhone,
} from '@test/timerDevice';

const ALL_BELLS = ['0 start', '7 warning', '10 end', '15 start', '22 warning', '25 end'];

async function startLockedRun(platform, settingOverrides) {
  const { phone } = await startRunOnPhone(platform, settingOverrides);
  phone.enterBackground();
  return phone;
}

describe.each(['android', 'ios'])('a locked %s phone', (platform) => {
  it('acceptance 8: rings at 0, 7, 10, 15, 22 and 25 s', async () => {
    const phone = await startLockedRun(platform);

    await phone.advanceTime(60);

    expect(listRungBells(phone)).toEqual(ALL_BELLS);
  });

  it('acceptance 8: ends at 25 s', async () => {
    const phone = await startLockedRun(platform);

    await phone.advanceTime(24.95);
    expect(getTimerState().status).toBe('running');
    await phone.advanceTime(0.25);

    expect(getTimerState().status).toBe('finished');
  });

  it('rings all 150 bells of 50 five-minute rounds, each within 250 ms', async () => {
    const settings = { rounds: 50, workSec: 300, restSec: 60, warnSec: 30 };
    const expectedOffsetsSec = Array.from({ length: 50 }, (_, index) => index * 360).flatMap(
      (startSec) => [startSec, startSec + 270, startSec + 300],
    );
    const phone = await startLockedRun(platform, settings);

    await phone.advanceTime(50 * 360);

    const delaysMs = listBellOffsetsMs(phone).map(
      (offsetMs, index) => offsetMs - expectedOffsetsSec[index] * 1000,
    );
    expect(delaysMs).toHaveLength(150);
    expect(Math.min(...delaysMs)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...delaysMs)).toBeLessThanOrEqual(250);
  });

  it('rings a bell again after its player failed', async () => {
    const phone = await startLockedRun(platform);
    await phone.advanceTime(1);

    phone.players.find(({ source }) => source === 'start').failPlayback();
    await phone.advanceTime(30);

    expect(listRungBells(phone)).toEqual(ALL_BELLS);
  });

  it('keeps the music playing', async () => {
    const phone = await startLockedRun(platform);

    await phone.advanceTime(30);

    expect(phone.isMusicPlaying).toBe(true);
  });

  it('stops all playback after the last bell', async () => {
    const phone = await startLockedRun(platform);

    await phone.advanceTime(29);

    expect(phone.isPlaying()).toBe(false);
  });
});

describe('the Android lock screen', () => {
  it('shows the phase and the round', async () => {
    const phone = await startLockedRun('android');

    await phone.advanceTime(23);

    expect(phone.lockScreen.metadata).toEqual({ title: 'Warning · Round 2/2', artist: 'Sparring' });
  });

  it('is cleared only once the last bell has rung out', async () => {
    const phone = await startLockedRun('android');

    await phone.advanceTime(27.5);
    expect(phone.lockScreen).not.toBeNull();
    await phone.advanceTime(1);

    expect(phone.lockScreen).toBeNull();
  });

  it('pauses the run', async () => {
    const phone = await startLockedRun('android');
    await phone.advanceTime(4);

    phone.lockScreen.player.pause();
    await phone.advanceTime(60);
    phone.enterForeground();

    expect(getTimerState()).toMatchObject({ status: 'paused', periodRemainingSec: 6 });
  });

  it('resumes the run', async () => {
    const phone = await startLockedRun('android', { rounds: 1 });
    await phone.advanceTime(4);
    phone.lockScreen.player.pause();
    await phone.advanceTime(60);

    phone.lockScreen.player.play();
    await phone.advanceTime(10);

    expect(listRungBells(phone)).toEqual(['0 start', '67 warning', '70 end']);
  });

  it('is cleared by a pause during the last bell', async () => {
    const phone = await startLockedRun('android');
    await phone.advanceTime(26);

    phone.lockScreen.player.pause();
    await phone.advanceTime(1);

    expect(phone.lockScreen).toBeNull();
  });

  it('is activated once a run that was restored in the background becomes visible', async () => {
    await startRunOnPhone('android');
    const { phone, engine } = await launchTimerPhone('android', 2);
    phone.enterBackground();
    engine.restoreRun();

    phone.enterForeground();
    await phone.advanceTime(1.5);

    expect(phone.lockScreen.metadata.title).toBe('Work · Round 1/2');
  });
});

describe('iOS interruptions', () => {
  it('rings every bell after a headphone disconnect', async () => {
    const phone = await startLockedRun('ios');
    await phone.advanceTime(1);

    phone.disconnectHeadphones();
    await phone.advanceTime(30);

    expect(listRungBells(phone)).toEqual(ALL_BELLS);
  });

  it('survives more disconnects than the limit on consecutive restarts', async () => {
    const phone = await startLockedRun('ios');

    for (let count = 0; count < 10; count += 1) {
      await phone.advanceTime(2.6);
      phone.disconnectHeadphones();
    }

    expect(listRungBells(phone)).toEqual(ALL_BELLS);
  });

  it('continues after a call without the bells that it missed', async () => {
    const phone = await startLockedRun('ios');
    await phone.advanceTime(3);

    const endCall = phone.startCall();
    await phone.advanceTime(15);
    endCall({ shouldResume: true });
    await phone.advanceTime(10);

    expect(listRungBells(phone)).toEqual(['0 start', '22 warning', '25 end']);
  });

  it('recovers from a call that iOS does not resume once the app is opened', async () => {
    const phone = await startLockedRun('ios');
    await phone.advanceTime(3);
    const endCall = phone.startCall();
    await phone.advanceTime(15);
    endCall({ shouldResume: false });

    phone.enterForeground();
    await phone.advanceTime(0.5);
    phone.enterBackground();
    await phone.advanceTime(10);

    expect(listRungBells(phone)).toEqual(['0 start', '22 warning', '25 end']);
  });

  it('tells the user when a bell cannot ring', async () => {
    const { phone } = await startRunOnPhone('ios');
    await phone.advanceTime(3);

    phone.startCall();
    await phone.advanceTime(5);

    expect(usePendingToastStore.getState().pendingToast.message).toMatch(/^Couldn’t ring the bell/);
  });
});
