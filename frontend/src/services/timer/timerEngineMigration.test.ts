import AsyncStorage from '@react-native-async-storage/async-storage';

import { useTimerRunStore } from '@/store/timerRunStore';
import { summarizeRun } from '@/utils/timer/runSummary';
import storedRuns from '@test/dumps/1.0.0/timerRuns.json';
import { getTimerState, listRungBells, restoreRunAt } from '@test/timerDevice';

/** Both runs have 2 × 10 s with 5 s of rest, after a pause of 20 s and 4 s of skipped work. */
async function restoreStoredRun(storedRun, offsetSec) {
  await AsyncStorage.setItem('store:timerRun', JSON.stringify(storedRun));
  return restoreRunAt(offsetSec);
}

describe('a run stored by release 1.0.0', () => {
  it('rings its remaining bells', async () => {
    const device = await restoreStoredRun(storedRuns.running, 28);

    await device.advanceTime(20);

    expect(listRungBells(device)).toEqual(['31 start', '38 warning', '41 end']);
  });

  it('stays paused at its offset', async () => {
    await restoreStoredRun(storedRuns.paused, 3600);

    expect(getTimerState()).toMatchObject({ status: 'paused', round: 2, periodRemainingSec: 7 });
  });

  it('keeps its skipped time out of the summary', async () => {
    await restoreStoredRun(storedRuns.paused, 3600);

    expect(summarizeRun(useTimerRunStore.getState().run)).toMatchObject({
      workSec: 16,
      totalSec: 19,
    });
  });
});
