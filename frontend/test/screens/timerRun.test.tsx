import { act, fireEvent, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { KeepAwake } from '@/components/timer/KeepAwake';
import { Text } from '@/components/ui/Text';
import { createFakeTimerAudio } from '@test/fakes/fakeTimerAudio';
import { advanceTimers, pressButton, pressElement, pressTab } from '@test/interactions';
import { renderApp } from '@test/testDevice';
import { advanceClock, startDefaultRun } from '@test/timerInteractions';

// The spy shows which texts render.
jest.mock('@/components/ui/Text', () => ({
  Text: jest.fn(jest.requireActual('@/components/ui/Text').Text),
}));

async function listTextsRenderedByTick() {
  Text.mockClear();
  await advanceTimers(1000);
  return Text.mock.calls.map(([{ children }]) => [children].flat().join(''));
}

it.each([
  [0, 'Work', '5:00', '1/5'],
  [270, 'Warning', '0:30', '1/5'],
  [300, 'Rest', '1:00', '1/5'],
  [438, 'Work', '3:42', '2/5'],
])('at %i s shows %s, %s and %s', async (offsetSec, phaseLabel, countdown, roundText) => {
  await startDefaultRun();

  await advanceClock(offsetSec);

  expect(screen.getByText(phaseLabel)).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent(countdown);
  expect(screen.getByText(roundText)).toBeOnTheScreen();
});

it('counts no time between Pause and Resume', async () => {
  await startDefaultRun();

  await pressButton('Pause');
  await advanceClock(120);
  await pressButton('Resume');

  expect(screen.getByRole('timer')).toHaveTextContent('4:59');
});

it('skips to the rest', async () => {
  await startDefaultRun();

  await pressButton('Skip');

  expect(screen.getByText('Next: round 2')).toBeOnTheScreen();
});

it('steps back after a mistaken Skip', async () => {
  await startDefaultRun();
  await advanceClock(100);
  await pressButton('Skip');

  await pressButton('Undo skip');

  expect(screen.getByRole('timer')).toHaveTextContent('3:19');
});

it('keeps running when the second tap on Undo skip lands on Pause', async () => {
  await startDefaultRun();
  await pressButton('Skip');
  fireEvent.press(screen.getByRole('button', { name: 'Undo skip' }));
  await advanceTimers(150);

  await pressButton('Pause');

  expect(screen.getByText('Work')).toBeOnTheScreen();
});

it('adds a round', async () => {
  await startDefaultRun();

  await pressButton('Add a round');

  expect(screen.getByText('1/6')).toBeOnTheScreen();
});

it('restarts the round', async () => {
  await startDefaultRun();
  await advanceClock(100);

  await pressButton('Restart round');

  expect(screen.getByRole('timer')).toHaveTextContent('5:00');
});

it('keeps running when the second tap on Start lands on Pause', async () => {
  await renderApp('/timer');
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  await advanceTimers(150);

  await pressButton('Pause');

  expect(screen.getByText('Work')).toBeOnTheScreen();
});

it('keeps a legible font size when the dial has no height', async () => {
  await startDefaultRun();

  fireEvent(screen.getByTestId('countdown-dial'), 'layout', {
    nativeEvent: { layout: { height: 0 } },
  });

  expect(StyleSheet.flatten(screen.getByText('Work').props.style).fontSize).toBeGreaterThan(11);
});

it('remembers the lead-in after a restart', async () => {
  const device = await renderApp('/timer');
  await pressElement(screen.getByRole('checkbox', { name: /^Lead-in/ }));

  await device.launchApp('/timer');
  await pressButton('Start');

  expect(screen.getByRole('timer')).toHaveTextContent('0:10');
});

it('returns to the setup after a confirmed reset', async () => {
  await startDefaultRun();

  await pressButton('Reset');
  await pressButton('Reset timer');

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

it('keeps running when the reset is cancelled', async () => {
  await startDefaultRun();

  await pressButton('Reset');
  await pressButton('Keep going');

  expect(screen.getByRole('timer')).toHaveTextContent('4:59');
});

it('warns during a run when the device is muted', async () => {
  const { services } = await startDefaultRun();

  act(() => services.timerAudio.setMuted(true));

  expect(screen.getByText(/phone is muted/)).toBeOnTheScreen();
});

it('renders only the digits on a tick', async () => {
  await startDefaultRun();

  expect(new Set(await listTextsRenderedByTick())).toEqual(new Set(['4:59', '28:59 left']));
});

it('reopens at the elapsed offset after a restart', async () => {
  const device = await startDefaultRun();
  await advanceClock(437.5);
  // A new `timerAudio` gets a new engine, as a new process does.
  device.services.timerAudio = createFakeTimerAudio();

  await device.launchApp('/');

  expect(screen.getByRole('timer')).toHaveTextContent('3:42');
});

it('leads to the setup when no timer is running', async () => {
  await renderApp('/timer-run');

  await pressButton('Set up rounds');

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
});

describe('on the setup screen', () => {
  it('offers no second Start', async () => {
    await startDefaultRun();

    await pressButton('Minimise timer');

    expect(screen.getByText(/Changes apply to the next one/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
  });

  it('keeps the settings of the run when a setting changes', async () => {
    await startDefaultRun();
    await pressButton('Minimise timer');

    await pressButton('Increase rounds');

    expect(screen.getByText('Round 1/5')).toBeOnTheScreen();
  });
});

describe('on another tab', () => {
  async function openJournalDuringRun() {
    await startDefaultRun();
    await pressButton('Minimise timer');
    await pressTab('Journal');
  }

  it('returns to the run from the compact bar', async () => {
    await openJournalDuringRun();

    await pressButton('Open timer: Work, Round 1/5');

    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });

  it('renders only the digits of the compact bar on a tick', async () => {
    await openJournalDuringRun();

    expect(await listTextsRenderedByTick()).toEqual(['4:58']);
  });

  it('keeps the screen on until the run is paused', async () => {
    await openJournalDuringRun();
    expect(screen.UNSAFE_queryByType(KeepAwake)).not.toBeNull();

    await pressButton('Pause timer');

    expect(screen.UNSAFE_queryByType(KeepAwake)).toBeNull();
  });
});
