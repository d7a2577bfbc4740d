import { fireEvent, screen } from '@testing-library/react-native';

import { buildEntry, buildEntryOnDay, buildRound, buildTechnique } from '@test/builders/journal';
import { pressButton, pressTab, selectOption } from '@test/interactions';
import { renderJournal } from '@test/journalInteractions';

const renderStats = (entries) => renderJournal(entries, '/stats');

describe('weekly chart', () => {
  function selectPreviousWeek() {
    fireEvent(screen.getByRole('slider', { name: 'Sessions per week' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
  }

  beforeEach(() =>
    renderStats(['2025-03-03', '2025-03-10', '2027-01-04'].map((day) => buildEntryOnDay(day))),
  );

  it('has a column for an empty week', () => {
    selectPreviousWeek();

    expect(screen.getByLabelText('Dec 28, 2026 – Jan 3: 0 sessions · 0m')).toBeOnTheScreen();
  });

  it('describes a visible week after a range change', async () => {
    await selectOption('All time');
    await pressButton('Earlier weeks');
    selectPreviousWeek();
    expect(screen.getByText('Mar 3 – Mar 9, 2025')).toBeOnTheScreen();

    await selectOption('12 months');
    await selectOption('All time');

    expect(screen.getByText('Jan 4 – Jan 8')).toBeOnTheScreen();
  });
});

it('limits the heat map to the range', async () => {
  await renderStats([buildEntryOnDay('2026-11-02'), buildEntry()]);
  expect(screen.getByText('2 training days')).toBeOnTheScreen();

  await selectOption('4 weeks');

  expect(screen.getByText('1 training day')).toBeOnTheScreen();
});

describe('trend', () => {
  beforeEach(() =>
    renderStats([
      buildEntryOnDay('2026-12-01', { techniques: [buildTechnique('Sweep', { landedCount: 2 })] }),
      buildEntry({
        techniques: [buildTechnique('Armbar', { landedCount: 2 })],
        rounds: [
          buildRound('Sam', [buildTechnique('Pass', { concededCount: 1 })]),
          buildRound('Sam'),
        ],
      }),
    ]),
  );

  it('is per session for a kind that only sessions without rounds log', async () => {
    await pressTab('Sweeps');

    expect(screen.getByText('Landed 2 · Conceded 0 per session')).toBeOnTheScreen();
  });

  it('divides the own counts of a session by its rounds', () => {
    expect(screen.getByText('Landed 1 · Caught in 0 per round')).toBeOnTheScreen();
  });

  it('is per round for a kind that a round logs', async () => {
    await pressTab('Passes');

    expect(screen.getByText('Landed 0 · Conceded 0.5 per round')).toBeOnTheScreen();
  });

  it('switches from per round to per session', async () => {
    await pressTab('Passes');

    await pressTab('Per session');

    expect(screen.getByText('Landed 0 · Conceded 1 per session')).toBeOnTheScreen();
  });
});
