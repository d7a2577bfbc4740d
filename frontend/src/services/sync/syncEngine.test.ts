import { focusManager, onlineManager } from '@tanstack/react-query';

import { describeLoggedErrors } from '@/utils/errorLog';
import { buildEntry } from '@test/builders/journal';
import {
  createSignedInDevice,
  createSyncDevice,
  flushPromises,
  holdNextResponse,
  listServerRecords,
  waitForChangeSync,
} from '@test/syncDevice';

const spyOnRequests = ({ api }) => jest.spyOn(api.sync, 'exchangeRecords');

afterEach(() => focusManager.setFocused(true));

it('sends nothing while signed out', async () => {
  const device = await createSyncDevice();
  const requestSpy = spyOnRequests(device);

  await device.saveEntry(buildEntry());
  await waitForChangeSync();

  expect(requestSpy).not.toHaveBeenCalled();
});

it('sends a burst of changes in one request, and then stays idle', async () => {
  const device = await createSignedInDevice();
  const requestSpy = spyOnRequests(device);

  await device.saveEntry(buildEntry());
  await device.saveEntry(buildEntry());
  await jest.advanceTimersByTimeAsync(3_600_000);

  expect(requestSpy.mock.calls.map(([{ records }]) => records.length)).toEqual([2]);
});

it('starts a requested sync only after the running one', async () => {
  const device = await createSignedInDevice();
  const requestSpy = spyOnRequests(device);
  const releaseResponse = holdNextResponse(device.api.sync, 'exchangeRecords');
  device.service.backUpNow();
  await flushPromises();

  device.service.backUpNow();
  device.service.backUpNow();
  await flushPromises();
  expect(requestSpy).toHaveBeenCalledTimes(1);

  await releaseResponse();
  expect(requestSpy).toHaveBeenCalledTimes(2);
});

it('sends a pending change when the app enters the background', async () => {
  const device = await createSignedInDevice();
  await device.saveEntry(buildEntry());

  focusManager.setFocused(false);
  await flushPromises();

  expect(listServerRecords(device.api)).toHaveLength(1);
});

it('receives what it missed when the app returns to the foreground', async () => {
  const device = await createSignedInDevice();
  focusManager.setFocused(false);
  await createSignedInDevice({ api: device.api, entries: [buildEntry()] });
  expect(await device.listEntries()).toHaveLength(0);

  focusManager.setFocused(true);
  await flushPromises();

  expect(await device.listEntries()).toHaveLength(1);
});

it('syncs at once when the device is online again', async () => {
  const device = await createSignedInDevice();
  onlineManager.setOnline(false);
  device.api.server.isReachable = false;
  await device.saveEntry(buildEntry());
  await waitForChangeSync();

  device.api.server.isReachable = true;
  onlineManager.setOnline(true);
  await flushPromises();

  expect(listServerRecords(device.api)).toHaveLength(1);
});

it('doubles the delay between failed attempts', async () => {
  const device = await createSignedInDevice();
  const requestSpy = spyOnRequests(device);
  device.api.server.isReachable = false;

  device.service.backUpNow();
  await jest.advanceTimersByTimeAsync(2000 + 4000 + 8000);

  expect(requestSpy).toHaveBeenCalledTimes(4);
});

it('reopens a socket that the server closed', async () => {
  const { tokensBySocket } = (await createSignedInDevice()).api.server;
  const [socket] = tokensBySocket.keys();

  tokensBySocket.clear();
  socket.onClose(false);
  await jest.advanceTimersByTimeAsync(2000);

  expect(tokensBySocket.size).toBe(1);
});

it('resets the socket’s backoff after a successful sync', async () => {
  const device = await createSignedInDevice();
  const { tokensBySocket } = device.api.server;
  for (const delayMs of [2000, 4000, 8000, 0]) {
    const [socket] = tokensBySocket.keys();
    tokensBySocket.clear();
    socket.onClose(false);
    await jest.advanceTimersByTimeAsync(delayMs);
  }

  device.service.backUpNow();
  await jest.advanceTimersByTimeAsync(2000);

  expect(tokensBySocket.size).toBe(1);
});

describe('a TypeError during a sync', () => {
  const error = new TypeError('undefined is not a function');
  let device;

  beforeEach(async () => {
    device = await createSyncDevice();
    spyOnRequests(device).mockRejectedValue(error);
    await device.signIn();
  });

  it('is not reported as a full disk', () => {
    expect(device.getState().failure).toBe('app_error');
  });

  it('is logged', () => {
    expect(describeLoggedErrors().at(-1)).toContain('syncRecords: TypeError');
  });
});
