import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { listEntries } from '@/db/journal/journalQueries';
import { ApiError } from '@/services/api/apiError';
import { enterLastCode, requestCode, signIn, signOut } from '@test/accountInteractions';
import { buildEntry } from '@test/builders/journal';
import { advanceTimers, enterText, pressButton } from '@test/interactions';
import { EMAIL, listServerRecords, OTHER_EMAIL } from '@test/syncDevice';
import { renderApp } from '@test/testDevice';

async function renderSettings(entries = []) {
  const { database, services } = await renderApp('/settings', {
    records: { journal_entry: entries },
  });
  return { database, ...services };
}

const expectBackedUp = () => expect(screen.getByText('Backed up just now')).toBeOnTheScreen();

it('normalises a pasted address and code', async () => {
  const { api } = await renderSettings();

  await requestCode(' Ana@Example.com ');
  await enterText('Six-digit code', api.server.codesByEmail.get(EMAIL).replace(/^.../, '$& '));

  expectBackedUp();
});

it('refuses an incomplete address', async () => {
  await renderSettings();

  await requestCode('ana@example');

  expect(screen.getByText(/^Enter an email address/)).toBeOnTheScreen();
});

it.each([
  ['unreachable', /^Can’t reach the server/],
  ['rate_limited', 'Too many attempts. Try again in 12 minutes.'],
  ['mail_failed', /^We couldn’t send the email/],
  ['database_unavailable', /^The server has a problem/],
])('explains a code request that fails with %s', async (code, expectedMessage) => {
  const { api } = await renderSettings();
  jest
    .spyOn(api.account, 'requestCode')
    .mockRejectedValue(new ApiError(code, { retryAfterSec: 700 }));

  await requestCode();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('accepts an earlier code after a rate limit', async () => {
  const { api } = await renderSettings();
  await api.account.requestCode(EMAIL);
  jest.spyOn(api.account, 'requestCode').mockRejectedValue(new ApiError('rate_limited'));
  await requestCode();

  await pressButton('I already have a code');
  await enterLastCode(api);

  expectBackedUp();
});

it('explains a refused code and clears it', async () => {
  await renderSettings();
  await requestCode();

  await enterText('Six-digit code', '999999');

  expect(screen.getByText(/^That code is wrong or has expired/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Six-digit code')).toHaveDisplayValue('');
});

it('announces a refused code to screen readers', async () => {
  await renderSettings();
  await requestCode();
  AccessibilityInfo.announceForAccessibility.mockClear();

  await enterText('Six-digit code', '999999');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^That code is wrong/),
  );
});

it('keeps the code for a retry when the server is unreachable', async () => {
  const { api } = await renderSettings();
  await requestCode();
  api.server.isReachable = false;
  await enterLastCode(api);

  api.server.isReachable = true;
  await pressButton('Verify code');

  expectBackedUp();
});

it('offers a new code after 30 seconds', async () => {
  const { api } = await renderSettings();
  await requestCode();
  const firstCode = api.server.codesByEmail.get(EMAIL);
  expect(screen.queryByRole('button', { name: 'Resend code' })).toBeNull();

  await advanceTimers(30_000);
  await pressButton('Resend code');

  expect(api.server.codesByEmail.get(EMAIL)).not.toBe(firstCode);
});

it('offers a new code at once when the attempts are exhausted', async () => {
  const { api } = await renderSettings();
  jest.spyOn(api.account, 'verifyCode').mockRejectedValue(new ApiError('code_attempts_exhausted'));
  await requestCode();

  await enterText('Six-digit code', '999999');

  expect(screen.getByText(/^Too many wrong tries/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Resend code' })).toBeOnTheScreen();
});

it('accepts a code after the screen was closed', async () => {
  const { api } = await renderSettings();
  await requestCode();
  await pressButton('Close');

  await pressButton('Sign in');
  await enterLastCode(api);

  expectBackedUp();
});

it('asks for the address again once the code has expired', async () => {
  await renderSettings();
  await requestCode();
  await pressButton('Close');
  jest.setSystemTime(Date.now() + 600_000);

  await pressButton('Sign in');

  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
});

it('warns that a merge leaves out the photos that have not downloaded', async () => {
  const { api } = await renderSettings([buildEntry({ imageKey: 'photo' })]);
  jest.spyOn(api.media, 'downloadImage').mockRejectedValue(new ApiError('unreachable'));
  await signIn(api);
  await signOut();

  await signIn(api, OTHER_EMAIL);

  expect(screen.getByText(/^Merging leaves out 1 photo/)).toBeOnTheScreen();
});

it('keeps the address when the user goes back to correct it', async () => {
  await renderSettings();
  await requestCode('ana@exampel.com');

  await pressButton('Change email');

  expect(screen.getByLabelText('Email')).toHaveDisplayValue('ana@exampel.com');
});

describe('signing in to a different account', () => {
  /** The previous account refused the device's only entry, so that entry has no backup. */
  async function renderAccountSwitchStep() {
    const device = await renderSettings([buildEntry()]);
    jest.spyOn(device.api.sync, 'getRejectionCode').mockReturnValueOnce('account_full');
    await signIn(device.api);
    await signOut();
    await signIn(device.api, OTHER_EMAIL);
    return device;
  }

  it('warns of changes that were never backed up', async () => {
    await renderAccountSwitchStep();

    expect(screen.getByText('1 change on this phone never got backed up.')).toBeOnTheScreen();
  });

  it('changes nothing if the user leaves without a choice', async () => {
    const { api, tokenStore } = await renderAccountSwitchStep();

    await pressButton('Close');

    expect(await tokenStore.getToken()).toBeNull();
    expect(listServerRecords(api, OTHER_EMAIL)).toEqual([]);
  });

  it('merges the device’s data', async () => {
    const { api } = await renderAccountSwitchStep();

    await pressButton('Merge');

    expect(listServerRecords(api, OTHER_EMAIL)).toHaveLength(1);
  });

  it('removes the device’s data only after a confirmation', async () => {
    const { database } = await renderAccountSwitchStep();

    await pressButton('Remove');
    expect(await listEntries(database)).toHaveLength(1);

    await pressButton('Remove and sign in');
    expect(await listEntries(database)).toHaveLength(0);
  });
});
