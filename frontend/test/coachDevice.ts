import { fireEvent } from '@testing-library/react-native';

import { ANA, MARCUS } from './builders/coach';
import { pressButton } from './interactions';
import { renderApp } from './testDevice';

/** Opens Coach on Friday 8 January 2027 at 18:30, with the trainers Ana and Marcus. */
export function renderSchedule(records = {}) {
  return renderApp('/coach', {
    now: new Date(2027, 0, 8, 18, 30),
    records: { trainer: [ANA, MARCUS], ...records },
  });
}

export async function chooseMenuAction(label) {
  await pressButton(/^More for Fundamentals/);
  await pressButton(label);
}

/** Returns the number of presses in `performSteps`, plus one tap to focus each field that it types in. */
export async function countTaps(performSteps) {
  const spies = [jest.spyOn(fireEvent, 'press'), jest.spyOn(fireEvent, 'changeText')];
  await performSteps();
  const tapCount = spies.flatMap((spy) => spy.mock.calls).length;
  spies.forEach((spy) => spy.mockRestore());
  return tapCount;
}
