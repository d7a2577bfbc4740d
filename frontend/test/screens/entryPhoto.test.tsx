import { screen } from '@testing-library/react-native';

import { pressButton, selectOption } from '@test/interactions';
import { renderApp } from '@test/testDevice';

let device;
let imageStore;

async function takePhoto(buttonName = 'Add photo') {
  await pressButton(buttonName);
  await pressButton('Take a photo');
}

beforeEach(async () => {
  device = await renderApp('/journal');
  imageStore = device.services.imageStore;
  await pressButton('Add session');
});

it('opens the full photo from its thumbnail in the list', async () => {
  await takePhoto();
  await selectOption('Gi');
  await pressButton('Save session');

  await pressButton('View photo');

  expect(screen.getByLabelText('Session photo')).toBeOnTheScreen();
});

it('deletes a replaced photo at the next startup and keeps the draft’s', async () => {
  await takePhoto();
  await takePhoto('Replace photo');
  const [, replacementKey] = await imageStore.listImageKeys();

  await device.launchApp('/journal');

  expect(await imageStore.listImageKeys()).toEqual([replacementKey]);
});

it('keeps the photo of a saved entry at the next startup', async () => {
  await takePhoto();
  await selectOption('Gi');
  await pressButton('Save session');

  await device.launchApp('/journal');

  expect(await imageStore.listImageKeys()).toHaveLength(1);
});

it('removes a photo', async () => {
  await takePhoto();

  await pressButton('Remove photo');

  expect(screen.queryByRole('button', { name: 'View photo' })).not.toBeOnTheScreen();
});

it('recovers a photo taken while Android had destroyed the app', async () => {
  imageStore.pickImage.mockReturnValue(new Promise(() => {}));
  await takePhoto();
  imageStore.recoverPendingImage.mockResolvedValueOnce('recovered-key');

  await device.launchApp('/journal');
  await pressButton('Continue');

  expect(screen.getByRole('button', { name: 'View photo' })).toBeOnTheScreen();
});

it('blocks Save until the photo is stored', async () => {
  imageStore.pickImage.mockReturnValue(new Promise(() => {}));

  await takePhoto();

  expect(screen.getByRole('button', { name: 'Adding photo' })).toBeDisabled();
});

it('leaves no draft after the picker is cancelled on an unchanged form', async () => {
  imageStore.pickImage.mockResolvedValue({ status: 'cancelled' });
  await takePhoto();

  await pressButton('Close');

  expect(screen.queryByText('You have an unsaved session')).not.toBeOnTheScreen();
});

it('shows a tip when the camera is denied', async () => {
  imageStore.pickImage.mockResolvedValue({ status: 'permission_denied' });

  await takePhoto();

  expect(screen.getByText('To take a photo, allow the camera in Settings.')).toBeOnTheScreen();
});

it('shows an error when the photo cannot be stored', async () => {
  imageStore.pickImage.mockRejectedValue(new Error('no space left on device'));

  await takePhoto();

  expect(screen.getByText(/Couldn’t add that photo/)).toBeOnTheScreen();
});
