export type LogDelta = 1 | -1;

/** One press of +1 or −1. */
export interface ManualLog {
  id: string;
  challengeId: string;
  /** UTC. */
  at: string;
  delta: LogDelta;
}

/** At equal times +1 comes first, because a −1 is possible only after a +1. */
function compareLogs(first: ManualLog, second: ManualLog): number {
  return Date.parse(first.at) - Date.parse(second.at) || second.delta - first.delta;
}

/**
 * Returns `logs` in time order, without each −1 that would take the total below 0.
 * That happens when two devices undo the same +1 before they sync.
 */
export function listEffectiveLogs(logs: ManualLog[]): ManualLog[] {
  const effectiveLogs: ManualLog[] = [];
  let total = 0;
  for (const log of [...logs].sort(compareLogs)) {
    if (total + log.delta < 0) continue;
    total += log.delta;
    effectiveLogs.push(log);
  }
  return effectiveLogs;
}

/** Returns an `at` that sorts after all `logs`, even when the device's clock is behind them. */
export function getNextLogTimestamp(logs: ManualLog[], now: Date): string {
  const timeMs = logs.reduce((maxMs, { at }) => Math.max(maxMs, Date.parse(at) + 1), now.getTime());
  return new Date(timeMs).toISOString();
}
