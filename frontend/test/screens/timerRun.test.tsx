import { act, screen } from '@testing-library/react-native';

import { KeepAwake } from '@/components/timer/KeepAwake';
import { Text } from '@/components/ui/Text';
import { journalEntries } from '@/db/schema/journal';
import { advanceTimers, pressButton, pressTab, selectOption } from '@test/interactions';
import { renderApp } from '@test/testDevice';

// The spy shows which texts render.
jest.mock('@/components/ui/Text', () => ({
  Text: jest.fn(jest.requireActual('@/components/ui/Text').Text),
}));

/** Starts 5 rounds of 5:00, with 1:00 of rest and a 0:30 warning. */
async function startDefaultRun() {
  const device = await renderApp('/timer');
  await pressButton('Start');
  return device;
}

/** Moves the clock without running every tick in between. */
async function jumpSeconds(durationSec) {
  jest.setSystemTime(Date.now() + durationSec * 1000 - 100);
  await advanceTimers(100);
}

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

  await jumpSeconds(offsetSec);

  expect(screen.getByText(phaseLabel)).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent(countdown);
  expect(screen.getByText(roundText)).toBeOnTheScreen();
});

it('counts no time between Pause and Resume', async () => {
  await startDefaultRun();

  await pressButton('Pause');
  await jumpSeconds(120);
  await pressButton('Resume');

  expect(screen.getByRole('timer')).toHaveTextContent('4:59');
});

it('skips to the rest', async () => {
  await startDefaultRun();

  await pressButton('Skip');

  expect(screen.getByText('Next: round 2')).toBeOnTheScreen();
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

it('warns during a run when the phone is muted', async () => {
  const { services } = await startDefaultRun();

  act(() => services.timerAudio.setMuted(true));

  expect(screen.getByText(/phone is muted/)).toBeOnTheScreen();
});

it('renders only the digits on a tick', async () => {
  await startDefaultRun();

  expect(new Set(await listTextsRenderedByTick())).toEqual(new Set(['4:59', '28:59 left']));
});

it('reopens at the right point after a restart', async () => {
  const device = await startDefaultRun();
  await jumpSeconds(437.5);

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

describe('the summary', () => {
  async function finishDefaultRun() {
    const device = await startDefaultRun();
    await jumpSeconds(29 * 60);
    return device;
  }

  it('shows the work time', async () => {
    await finishDefaultRun();

    expect(screen.getByLabelText('Work time: 25:00')).toBeOnTheScreen();
  });

  it('logs the session through a prefilled entry', async () => {
    const { database } = await finishDefaultRun();

    await pressButton('Log this session');
    await selectOption('No-Gi');
    await pressButton('Save session');

    expect(await database.select().from(journalEntries)).toMatchObject([
      {
        startedAt: expect.stringMatching(/^2027-01-08T21:00/),
        durationMin: 29,
        notes: 'Sparring 5×5: 5 rounds of 5:00, 1:00 rest.',
      },
    ]);
  });

  it('removes the compact bar on Done', async () => {
    await finishDefaultRun();

    await pressButton('Done');

    expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Open timer/ })).toBeNull();
  });
});
