import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { logError } from '@/utils/errorLog';
import { pressButton, pressElement } from '@test/interactions';
import { renderApp } from '@test/testDevice';

import { version } from '../../package.json';

let device;

beforeEach(async () => {
  device = await renderApp('/settings');
});

it('shows the version of the package', () => {
  expect(screen.getByText(`Underhook ${version}`)).toBeOnTheScreen();
});

it('opens the bundled privacy policy', async () => {
  await pressButton(/Privacy policy/);

  expect(screen.getByText(/uses YouTube API Services/)).toBeOnTheScreen();
});

it.each([
  [/YouTube’s terms/, 'https://www.youtube.com/t/terms'],
  [/Google’s privacy policy/, 'https://policies.google.com/privacy'],
])('links to %s', async (name, expectedUrl) => {
  Linking.openURL.mockResolvedValue(true);

  await pressElement(screen.getByRole('link', { name }));

  expect(Linking.openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it('shares the versions and a logged error without its message', async () => {
  logError('saveEntry', new TypeError('Rolled with Sam'));

  await pressButton(/Share diagnostics/);

  expect(device.services.documentAccess.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/^Underhook [\d.]+\nios .* saveEntry: TypeError$/s),
  );
});
