const MIN_CLOCK_CHANGE_MS = 1000;
// A longer interval between two samples means that the process was suspended.
const MAX_SAMPLE_INTERVAL_MS = 1000;

interface ClockSample {
  nowMs: number;
  /** How far the system clock was set since the previous sample. Negative is backwards. */
  changeMs: number;
}

/**
 * Returns a function that samples the system clock and compares it with the monotonic clock. The
 * monotonic clock stops during device sleep, so a gain across a suspension counts as elapsed time.
 */
export function createClockMonitor(): () => ClockSample {
  let previous = { nowMs: Date.now(), monotonicMs: performance.now() };

  return () => {
    const nowMs = Date.now();
    const monotonicMs = performance.now();
    const intervalMs = monotonicMs - previous.monotonicMs;
    const gainMs = Math.round(nowMs - previous.nowMs - intervalMs);
    previous = { nowMs, monotonicMs };

    const isSetBack = gainMs <= -MIN_CLOCK_CHANGE_MS;
    const isSetForward = gainMs >= MIN_CLOCK_CHANGE_MS && intervalMs <= MAX_SAMPLE_INTERVAL_MS;
    return { nowMs, changeMs: isSetBack || isSetForward ? gainMs : 0 };
  };
}
