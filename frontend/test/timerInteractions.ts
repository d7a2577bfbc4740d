import { installFakeMonotonicClock } from './fakes/fakeMonotonicClock';
import { advanceTimers, pressButton } from './interactions';
import { renderApp } from './testDevice';

/** Starts 5 rounds of 5:00, with 1:00 of rest and a 0:30 warning. */
export async function startDefaultRun() {
  const device = await renderApp('/timer');
  await pressButton('Start');
  return device;
}

/** Passes `durationSec` and runs only the last tick. */
export async function advanceClock(durationSec) {
  installFakeMonotonicClock();
  jest.setSystemTime(Date.now() + durationSec * 1000 - 100);
  await advanceTimers(100);
}
