import { range } from 'es-toolkit/math/range';

const MAX_INTERVAL_COUNT = 4;
const STEP_FACTORS = [1, 2, 5];

/** Returns ascending round values that cover `minValue` (at most 0) to `maxValue` (at least 0). */
export function listScaleTicks(minValue: number, maxValue: number, minStep: number): number[] {
  const exactStep = Math.max(minStep, (maxValue - minValue) / MAX_INTERVAL_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(exactStep));
  const step = magnitude * (STEP_FACTORS.find((factor) => factor * magnitude >= exactStep) ?? 10);
  const lastIndex = Math.max(1, Math.ceil(maxValue / step));
  return range(Math.floor(minValue / step), lastIndex + 1).map((index) => index * step);
}
