import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTimers, pressButton } from './interactions';
import { renderApp } from './testDevice';

/** Reports the size of a portrait screen. The safe area frame is otherwise 0 × 0 under Jest. */
export function reportPortraitFrame() {
  const frame = { x: 0, y: 0, width: 390, height: 844 };
  const insets = { top: 47, right: 0, bottom: 34, left: 0 };
  fireEvent(screen.root, 'insetsChange', { nativeEvent: { frame, insets } });
}

/** Starts 5 rounds of 5:00, with 1:00 of rest and a 0:30 warning. */
export async function startDefaultRun() {
  const device = await renderApp('/timer');
  reportPortraitFrame();
  await pressButton('Start');
  return device;
}

/** Passes `durationSec` and runs only the last tick. */
export async function advanceClock(durationSec) {
  jest.setSystemTime(Date.now() + durationSec * 1000 - 100);
  await advanceTimers(100);
}
