import { act, fireEvent, screen } from '@testing-library/react-native';

// Each round lets one query resolve and render. Their total exceeds two sheet animations.
const FLUSH_ROUND_COUNT = 10;
const FLUSH_ROUND_MS = 60;

export function advanceTimers(durationMs) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Runs pending promises, renders and animations, so that `getBy` queries see the result. */
export async function flushAsyncWork() {
  for (let round = 0; round < FLUSH_ROUND_COUNT; round += 1) await advanceTimers(FLUSH_ROUND_MS);
}

export async function pressElement(element) {
  fireEvent.press(element);
  await flushAsyncWork();
}

export function pressButton(name) {
  return pressElement(screen.getByRole('button', { name }));
}

export function pressTab(name) {
  return pressElement(screen.getByRole('tab', { name }));
}

export function selectOption(name) {
  return pressElement(screen.getByRole('radio', { name }));
}

export function toggleCheckbox(name) {
  return pressElement(screen.getByRole('checkbox', { name }));
}

export async function enterText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await flushAsyncWork();
}

/** Opens the picker of the "Date" or "Time" button and picks `date`. */
export async function pickDateTime(label, date) {
  await pressButton(new RegExp(`^${label}:`));
  fireEvent(screen.getByTestId('date-time-picker'), 'change', date);
  await flushAsyncWork();
}
