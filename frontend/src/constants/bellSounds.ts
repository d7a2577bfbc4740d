import endSound from '@assets/sounds/end.wav';
import startSound from '@assets/sounds/start.wav';
import warningSound from '@assets/sounds/warning.wav';

import type { BellType } from './timer';

export const BELL_SOUNDS: Record<BellType, number> = {
  start: startSound,
  warning: warningSound,
  end: endSound,
};
