import { screen } from '@testing-library/react-native';

import { buildEntryOnDay } from '@test/builders/journal';
import { pressButton, pressTab } from '@test/interactions';
import { renderJournal } from '@test/journalInteractions';

const ENTRIES = ['2026-03-02', '2026-12-01', '2027-01-04'].map((day) => buildEntryOnDay(day));

it('reaches the previous year from Stats', async () => {
  await renderJournal(ENTRIES, '/stats');

  await pressButton('Recap');
  await pressTab('Year');
  await pressButton('Previous year');

  expect(screen.getByLabelText('2 training days')).toBeOnTheScreen();
});

it('shares the captured image', async () => {
  const { services } = await renderJournal(ENTRIES, '/recap?period=2026-12');
  services.imageSharing.capturePng.mockResolvedValue('cG5n');

  await pressButton('Share image');

  expect(services.imageSharing.sharePng).toHaveBeenCalledWith('underhook-2026-12.png', 'cG5n');
});

it('reports a failed capture', async () => {
  const { services } = await renderJournal(ENTRIES, '/recap?period=2026');
  services.imageSharing.capturePng.mockRejectedValue(new Error('Failed to capture view snapshot'));

  await pressButton('Share image');

  expect(screen.getByText('Couldn’t share the image. Try again.')).toBeOnTheScreen();
});

it('offers no image of a month without sessions', async () => {
  await renderJournal(ENTRIES, '/recap?period=2026-11');

  expect(screen.getByText('No sessions in November 2026')).toBeOnTheScreen();
  expect(screen.queryByText('Share image')).not.toBeOnTheScreen();
});
