import { screen } from '@testing-library/react-native';

import { listTechniqueNotes } from '@/db/techniques/noteQueries';
import { buildEntry, buildTechnique } from '@test/builders/journal';
import { buildTechniqueNote } from '@test/builders/techniques';
import { enterText, pressButton, selectOption } from '@test/interactions';
import { renderApp } from '@test/testDevice';

const RECORDS = {
  journal_entry: [buildEntry({ techniques: [buildTechnique('Houdini', { landedCount: 2 })] })],
};

describe('the picker', () => {
  async function searchPicker(query) {
    const device = await renderApp('/entry/new', { records: RECORDS });
    await pressButton('Add technique');
    await enterText('Search or type your own', query);
    return device;
  }

  it('stores the kind that is chosen for a new name', async () => {
    const { database } = await searchPicker('Vanish');

    await pressButton('Use “Vanish”');
    await selectOption('Escape');

    expect(await listTechniqueNotes(database)).toEqual([
      buildTechniqueNote('Vanish', { kind: 'escape' }),
    ]);
  });

  it.each(['houdini', 'armbars', '--'])('does not offer "%s" as a new name', async (query) => {
    await searchPicker(query);

    expect(screen.queryByText(/^Use “/)).not.toBeOnTheScreen();
  });
});

describe('the menu of a custom technique', () => {
  async function chooseAction(label, records = RECORDS) {
    const device = await renderApp('/technique?name=Houdini', { records });
    await pressButton('Technique options');
    await pressButton(label);
    return device;
  }

  it('changes the kind', async () => {
    await chooseAction('Change kind');

    await selectOption('Escape');

    expect(screen.getByRole('button', { name: 'Conceded: 0' })).toBeOnTheScreen();
  });

  it('shows the new name after a rename', async () => {
    await chooseAction('Rename or merge');

    await enterText('Name', 'Vanish');
    await pressButton('Rename');

    expect(screen.getByRole('heading', { name: 'Vanish' })).toBeOnTheScreen();
  });

  it('shows the counts on the page of the technique that it was merged into', async () => {
    await chooseAction('Rename or merge');

    await enterText('Name', 'ghos');
    await selectOption('Ghost escape');
    await pressButton('Merge');

    expect(screen.getByRole('heading', { name: 'Ghost escape' })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Landed: 2' })).toBeOnTheScreen();
  });

  it('refuses an empty name', async () => {
    await chooseAction('Rename or merge');

    await enterText('Name', ' ');
    await pressButton('Rename');

    expect(screen.getByText('Enter a name')).toBeOnTheScreen();
  });

  it('asks before Close discards a typed name', async () => {
    await chooseAction('Rename or merge');
    await enterText('Name', 'Vanish');

    await pressButton('Close');

    expect(screen.getByText('You haven’t saved this.')).toBeOnTheScreen();
  });

  it('names a deleted technique beside its Undo', async () => {
    const note = buildTechniqueNote('Houdini', { kind: 'escape' });

    await chooseAction('Delete technique', { technique_note: [note] });

    expect(screen.getByText('“Houdini” deleted')).toBeOnTheScreen();
  });

  it('restores a deleted technique with Undo', async () => {
    const note = buildTechniqueNote('Houdini', { kind: 'escape', notes: 'Shoulder first' });
    const { database } = await chooseAction('Delete technique', { technique_note: [note] });

    await pressButton('Undo');

    expect(await listTechniqueNotes(database)).toEqual([note]);
  });
});
