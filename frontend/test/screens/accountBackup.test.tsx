import { act, screen } from '@testing-library/react-native';

import { signIn, signOut } from '@test/accountInteractions';
import { buildEntry } from '@test/builders/journal';
import { advanceTimers, flushAsyncWork, pressButton } from '@test/interactions';
import { getServerAccount, holdNextResponse } from '@test/syncDevice';
import { createTestDevice } from '@test/testDevice';

/** Creates a device, lets `prepareServices` adjust its fakes, and signs in from Settings. */
async function renderSignedIn({ entries = [], prepareServices = (_services) => undefined } = {}) {
  const device = await createTestDevice({ records: { journal_entry: entries } });
  prepareServices(device.services);
  await device.launchApp('/settings');
  await signIn(device.services.api);
  return { ...device, api: device.services.api };
}

it('acceptance 12: an entry from device A is restored on device B', async () => {
  const { api } = await renderSignedIn({ entries: [buildEntry({ partner: 'Sam' })] });
  screen.unmount();

  const device = await renderSignedIn({ prepareServices: (services) => (services.api = api) });
  await device.launchApp('/journal');

  expect(screen.getByRole('button', { name: /60 minutes.*Sam$/ })).toBeOnTheScreen();
});

it('shows a photo as soon as its download finishes', async () => {
  const device = await renderSignedIn({
    entries: [buildEntry({ imageKey: 'photo' })],
    prepareServices: ({ imageStore }) => imageStore.imageKeys.add('photo'),
  });
  await device.services.imageStore.deleteImage('photo');
  const releaseDownload = holdNextResponse(device.api.media, 'downloadImage');
  await device.launchApp('/photo/photo');
  expect(screen.queryByLabelText('Session photo')).toBeNull();

  await act(() => releaseDownload());
  await flushAsyncWork();

  expect(screen.getByLabelText('Session photo')).toBeOnTheScreen();
});

it('updates the age of the backup on the More tab', async () => {
  const device = await renderSignedIn();
  await device.launchApp('/more');

  await advanceTimers(135_000);

  expect(screen.getByRole('button', { name: 'Settings, Backed up 2 min ago' })).toBeOnTheScreen();
});

it('shows a failure until a backup succeeds', async () => {
  const { api } = await renderSignedIn();
  api.server.isReachable = false;
  await pressButton('Back up now');
  expect(screen.getByText(/^Can’t reach the backup server/)).toBeOnTheScreen();

  api.server.isReachable = true;
  await pressButton('Back up now');

  expect(screen.queryByText(/^Can’t reach the backup server/)).toBeNull();
});

it.each([
  ['invalid_record', /^Couldn’t back up the session of Jan 4, 2027/],
  ['account_full', /^Your backup is full/],
])('explains a record refused with %s', async (code, expectedMessage) => {
  await renderSignedIn({
    entries: [buildEntry()],
    prepareServices: ({ api }) => (api.sync.getRejectionCode = () => code),
  });

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('warns of an incomplete restore before a sign-out', async () => {
  await renderSignedIn({
    entries: [buildEntry({ imageKey: 'photo' })],
    prepareServices: ({ api }) => (api.media.downloadImage = () => new Promise(() => undefined)),
  });

  await pressButton('Sign out');

  expect(screen.getByText(/hasn’t downloaded 1 photo yet/)).toBeOnTheScreen();
});

it('says that backup has stopped after a sign-out', async () => {
  await renderSignedIn();

  await signOut();

  expect(screen.getByText('Backup has stopped')).toBeOnTheScreen();
});

it('says on any screen that backup has stopped after a 401', async () => {
  const device = await renderSignedIn();
  device.api.server.accountsByToken.clear();

  await device.launchApp('/journal');

  expect(screen.getByText('You’re signed out, so backup has stopped')).toBeOnTheScreen();
});

it('lets the user stay signed out after a 401', async () => {
  const { api } = await renderSignedIn();
  api.server.accountsByToken.clear();
  await pressButton('Back up now');

  await pressButton('Stay signed out');

  expect(screen.getByText(/^You signed out/)).toBeOnTheScreen();
});

it('deletes the account only after a confirmation', async () => {
  const { api } = await renderSignedIn();

  await pressButton('Delete account and cloud data');
  expect(getServerAccount(api)).toBeDefined();

  await pressButton('Delete account');
  expect(getServerAccount(api)).toBeUndefined();
});

it('explains a deletion that fails', async () => {
  const { api } = await renderSignedIn();
  api.server.isReachable = false;

  await pressButton('Delete account and cloud data');
  await pressButton('Delete account');

  expect(screen.getByText(/^Couldn’t finish deleting. Can’t reach the server/)).toBeOnTheScreen();
});
