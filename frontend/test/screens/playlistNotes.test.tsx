import { fireEvent, screen } from '@testing-library/react-native';
import { screen as routerScreen } from 'expo-router/testing-library';
import { TextInput } from 'react-native';

import { buildPlaylist, buildPlaylistItem } from '@test/builders/playlists';
import { enterText, pressButton, pressElement } from '@test/interactions';
import { renderApp } from '@test/testDevice';

beforeEach(() =>
  renderApp('/playlists/guard', {
    records: { playlist: [buildPlaylist()], playlist_item: [buildPlaylistItem({ startSec: 30 })] },
  }),
);

describe('the gameplan notes', () => {
  beforeEach(async () => {
    await pressButton('Add notes');
    await enterText('Notes', 'Start with the knee slice.');
    await pressButton('Save notes');
  });

  it('link to a technique', async () => {
    await pressElement(screen.getByRole('link', { name: 'knee slice' }));

    expect(routerScreen).toHaveSearchParams({ name: 'Knee cut' });
  });

  it('open for editing with the saved text', async () => {
    await pressButton('Edit notes');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Start with the knee slice.');
  });
});

describe('the note sheet of a video', () => {
  async function openNoteSheet() {
    await pressButton('Options for Knee cut basics');
    await pressButton('Note and clip');
  }

  beforeEach(openNoteSheet);

  it('closes at once without changes', async () => {
    await pressButton('Close');

    expect(screen.queryByLabelText('Note')).toBeNull();
  });

  it('stays open with unsaved text', async () => {
    await enterText('Note', 'Head low');

    await pressButton('Close');

    expect(screen.getByText('You haven’t saved this.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Head low');
  });

  it('reopens without discarded text', async () => {
    await enterText('Note', 'Head low');
    await pressButton('Close');
    await pressButton('Discard');

    await openNoteSheet();

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  it('selects a time field on focus', () => {
    fireEvent(screen.getByLabelText('Start second'), 'focus');

    expect(TextInput.prototype.setSelection).toHaveBeenLastCalledWith(0, 2);
  });
});
