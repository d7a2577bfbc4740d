import {
  listPendingImages,
  type PendingImage,
  saveImageTransfer,
} from '@/db/sync/imageTransferQueries';
import type { TransferStatus } from '@/types/sync';
import { calculateBackoffMs } from '@/utils/account/backoff';
import { logError } from '@/utils/errorLog';

import { runSessionTransaction, type SyncContext } from './syncContext';
import { ApiError, type ApiErrorCode } from '../api/apiError';

type Direction = 'upload' | 'download';

// These concern one photo. Any other error would also fail the rest of the queue.
const STATUS_BY_ERROR_CODE: Record<Direction, Partial<Record<ApiErrorCode, TransferStatus>>> = {
  upload: { account_full: 'account_full', invalid_image: 'rejected', too_large: 'rejected' },
  download: { not_found: 'not_on_server', invalid_request: 'rejected' },
};

const RETRIED_STATUSES: TransferStatus[] = ['failed', 'not_on_server'];

function saveAttempt(
  context: SyncContext,
  image: PendingImage,
  status: TransferStatus,
): Promise<void> {
  const attemptCount = image.attemptCount + 1;
  const retryAtMs = RETRIED_STATUSES.includes(status)
    ? Date.now() + calculateBackoffMs(attemptCount)
    : null;
  return runSessionTransaction(context, (transaction) =>
    saveImageTransfer(transaction, { imageKey: image.imageKey, status, attemptCount, retryAtMs }),
  );
}

async function uploadImage(
  { api, imageStore, session }: SyncContext,
  imageKey: string,
): Promise<void> {
  const jpeg = await imageStore.readImage(imageKey);
  if (!jpeg) throw new Error(`No file for imageKey ${imageKey}`);
  await api.media.uploadImage(imageKey, jpeg, session);
}

async function downloadImage(
  { api, imageStore, session }: SyncContext,
  imageKey: string,
): Promise<void> {
  await imageStore.saveImage(imageKey, await api.media.downloadImage(imageKey, session));
}

async function transferImage(
  context: SyncContext,
  image: PendingImage,
  direction: Direction,
): Promise<void> {
  try {
    if (direction === 'upload') await uploadImage(context, image.imageKey);
    else await downloadImage(context, image.imageKey);
    await saveAttempt(context, image, 'complete');
  } catch (error) {
    const status =
      error instanceof ApiError ? STATUS_BY_ERROR_CODE[direction][error.code] : undefined;
    await saveAttempt(context, image, status ?? 'failed');
    if (!status) throw error;
    // A photo that another device has yet to upload is retried often, and is not an error.
    if (status !== 'not_on_server') logError('transferImage', error);
  }
}

/** A photo is uploaded if its file is on this device, and downloaded otherwise. */
async function listDueImages(context: SyncContext): Promise<Record<Direction, PendingImage[]>> {
  const dueImages = (await listPendingImages(context.database)).filter(
    ({ retryAtMs }) => retryAtMs !== null && retryAtMs <= Date.now(),
  );
  const storedKeys = new Set(dueImages.length > 0 ? await context.imageStore.listImageKeys() : []);
  return {
    upload: dueImages.filter(({ imageKey }) => storedKeys.has(imageKey)),
    download: dueImages.filter(({ imageKey }) => !storedKeys.has(imageKey)),
  };
}

/** Transfers the due photos, uploads first. Checks `shouldYield` after each one. */
export async function syncImages(context: SyncContext, shouldYield: () => boolean): Promise<void> {
  const dueImages = await listDueImages(context);
  for (const phase of ['upload', 'download'] as const) {
    for (const [index, image] of dueImages[phase].entries()) {
      context.onProgress?.({ phase, completedCount: index, totalCount: dueImages[phase].length });
      await transferImage(context, image, phase);
      if (shouldYield()) return;
    }
  }
}

export async function downloadImages(context: SyncContext): Promise<void> {
  for (const image of (await listDueImages(context)).download) {
    await transferImage(context, image, 'download');
  }
}

/** Returns the time until a photo is due, or null if none will be. */
export async function getImageRetryDelayMs({ database }: SyncContext): Promise<number | null> {
  const retryTimesMs = (await listPendingImages(database)).flatMap(
    ({ retryAtMs }) => retryAtMs ?? [],
  );
  return retryTimesMs.length > 0 ? Math.max(0, Math.min(...retryTimesMs) - Date.now()) : null;
}
