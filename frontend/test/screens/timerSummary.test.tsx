import { screen } from '@testing-library/react-native';

import { journalEntries } from '@/db/schema/journal';
import { flushAsyncWork, pressButton, selectOption } from '@test/interactions';
import { advanceClock, startDefaultRun } from '@test/timerInteractions';

const queryCompactBar = () => screen.queryByRole('button', { name: /^Open timer/ });

async function finishDefaultRun() {
  const device = await startDefaultRun();
  await advanceClock(29 * 60);
  await flushAsyncWork();
  return device;
}

async function logSession() {
  await pressButton('Log this session');
  await selectOption('No-Gi');
  await pressButton('Save session');
}

it('shows the work time', async () => {
  await finishDefaultRun();

  expect(screen.getByLabelText('Work time: 25:00')).toBeOnTheScreen();
});

it('shows the time so far after an early finish', async () => {
  await startDefaultRun();
  await advanceClock(23 * 60 - 0.5);

  await pressButton('Finish');

  expect(screen.getByLabelText('Total time: 23:00')).toBeOnTheScreen();
});

it('logs the session with its completed rounds', async () => {
  const { database } = await finishDefaultRun();

  await logSession();

  expect(await database.select().from(journalEntries)).toMatchObject([
    {
      startedAt: expect.stringMatching(/^2027-01-08T21:00/),
      durationMin: 29,
      rounds: new Array(5).fill({ techniques: [] }),
      notes: 'Sparring 5×5: 5 rounds of 5:00, 1:00 rest.',
    },
  ]);
});

it('clears the run once its entry is saved', async () => {
  await finishDefaultRun();

  await logSession();

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  expect(queryCompactBar()).toBeNull();
});

it('keeps the run when its form is closed unedited', async () => {
  await finishDefaultRun();
  await pressButton('Log this session');

  await pressButton('Close');

  expect(queryCompactBar()).toHaveAccessibleName('Open timer: Finished, See the summary');
});

it('keeps the run when Done is not confirmed', async () => {
  await finishDefaultRun();

  await pressButton('Done');
  await pressButton('Cancel');
  await pressButton('Minimise timer');

  expect(queryCompactBar()).toBeOnTheScreen();
});

it('clears the run when Done is confirmed', async () => {
  await finishDefaultRun();

  await pressButton('Done');
  await pressButton('Don’t log');

  expect(screen.getByRole('button', { name: 'Start' })).toBeOnTheScreen();
  expect(queryCompactBar()).toBeNull();
});

describe('Start after a finished run', () => {
  beforeEach(async () => {
    await finishDefaultRun();
    await pressButton('Minimise timer');
    await pressButton('Start');
  });

  it('can keep that run for logging', async () => {
    await pressButton('Keep this one');

    expect(screen.getByRole('button', { name: 'Log this session' })).toBeOnTheScreen();
  });

  it('can discard that run', async () => {
    await pressButton('Discard and start');

    expect(screen.getByRole('timer')).toHaveTextContent('5:00');
  });
});
