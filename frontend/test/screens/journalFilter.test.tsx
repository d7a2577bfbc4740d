import { screen } from '@testing-library/react-native';

import { PAGE_SIZE } from '@/constants/limits';
import { COLORS } from '@/constants/theme';
import { buildEntry } from '@test/builders/journal';
import { enterText, pressButton, selectOption } from '@test/interactions';
import { listEntryLabels, renderJournal } from '@test/journalInteractions';

const SEARCH_LABEL = 'Notes, partners or techniques';

async function searchJournal(query) {
  await pressButton('Search journal');
  await enterText(SEARCH_LABEL, query);
}

it('searches without case and accents', async () => {
  await renderJournal([buildEntry({ partner: 'João' }), buildEntry({ partner: 'Sam' })]);

  await searchJournal('joao');

  expect(listEntryLabels()).toEqual([expect.stringContaining('João')]);
});

it('filters by category', async () => {
  await renderJournal([buildEntry({ category: 'judo' }), buildEntry({ category: 'gi' })]);

  await selectOption('Judo');

  expect(listEntryLabels()).toEqual([expect.stringMatching(/^Judo/)]);
});

it('offers to clear a filter that matches nothing', async () => {
  await renderJournal([buildEntry()]);
  await searchJournal('berimbolo');

  await pressButton('Show all sessions');

  expect(listEntryLabels()).toHaveLength(1);
});

it('has chips only for the categories in use', async () => {
  await renderJournal([buildEntry({ category: 'judo' }), buildEntry({ category: 'gi' })]);

  const labels = screen.getAllByRole('radio').map(({ props }) => props.accessibilityLabel);

  expect(labels).toEqual(['All', 'Gi', 'Judo']);
});

it('has no chips while one category is in use', async () => {
  await renderJournal([buildEntry()]);

  expect(screen.queryAllByRole('radio')).toEqual([]);
});

it('totals the matches beyond the first page', async () => {
  const matches = Array.from({ length: PAGE_SIZE + 1 }, () => buildEntry({ partner: 'Sam' }));
  await renderJournal([...matches, buildEntry()]);

  await searchJournal('sam');

  expect(screen.getByText(`${matches.length} sessions found`)).toBeOnTheScreen();
});

it('highlights a match in another spelling at the end of long notes', async () => {
  await renderJournal([buildEntry({ notes: `${'Warm-up. '.repeat(50)}Then the knee slice.` })]);

  await searchJournal('knee cut');

  expect(screen.getByText('knee slice')).toHaveStyle({ color: COLORS.brand });
});

describe('a new session', () => {
  beforeEach(() => renderJournal([buildEntry({ category: 'judo', partner: 'Sam' }), buildEntry()]));

  it('clears a category that would hide it', async () => {
    await selectOption('Judo');
    await pressButton('Add session');
    await selectOption('MMA');

    await pressButton('Save session');

    expect(listEntryLabels()).toHaveLength(3);
  });

  it('clears a search that would hide it', async () => {
    await searchJournal('sam');
    await pressButton('Add session');

    await pressButton('Save session');

    expect(listEntryLabels()).toHaveLength(3);
  });

  it('keeps a search that it matches', async () => {
    await searchJournal('sam');
    await pressButton('Add session');
    await pressButton('Add Sam');

    await pressButton('Save session');

    expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('sam');
  });
});
