// A smaller difference between the two clocks is jitter.
const MIN_ROLLBACK_MS = 1000;

interface ClockSample {
  nowMs: number;
  /** How far the system clock was set back since the previous sample, or 0. */
  rollbackMs: number;
}

/**
 * Returns a function that samples the system clock and compares it with the monotonic clock.
 * A forward jump counts as elapsed time, because the monotonic clock can stop during device sleep.
 */
export function createClockMonitor(): () => ClockSample {
  let previousDifferenceMs = Date.now() - performance.now();

  return () => {
    const nowMs = Date.now();
    const differenceMs = nowMs - performance.now();
    const rollbackMs = Math.round(previousDifferenceMs - differenceMs);
    previousDifferenceMs = differenceMs;
    return { nowMs, rollbackMs: rollbackMs >= MIN_ROLLBACK_MS ? rollbackMs : 0 };
  };
}
