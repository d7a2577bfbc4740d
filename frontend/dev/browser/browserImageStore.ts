import { MAX_IMAGE_EDGE_PX } from '@/constants/limits';
import type { ImageStore } from '@/services/types/imageStore';

import { pickBrowserFile } from './pickBrowserFile';

// A new object URL for the same photo would make it load again.
const objectUrlByKey = new Map<string, string>();

function openImageCache(): Promise<Cache> {
  return caches.open('images');
}

async function readImage(imageKey: string): Promise<Blob | null> {
  const response = await (await openImageCache()).match(`/${imageKey}`);
  return response ? response.blob() : null;
}

async function saveImage(imageKey: string, jpeg: ArrayBuffer | Blob): Promise<void> {
  const response = new Response(jpeg, { headers: { 'Content-Type': 'image/jpeg' } });
  await (await openImageCache()).put(`/${imageKey}`, response);
}

/** Stores the content of `canvas` as a JPEG and returns its key. */
export async function storeCanvasImage(canvas: OffscreenCanvas): Promise<string> {
  const imageKey = crypto.randomUUID();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  await saveImage(imageKey, jpeg);
  return imageKey;
}

/** Keeps photos in the browser's Cache Storage. */
export const browserImageStore: ImageStore = {
  async pickImage() {
    const file = await pickBrowserFile('image/*');
    if (!file) return { status: 'cancelled' };

    const bitmap = await createImageBitmap(file);
    const scale = Math.min(1, MAX_IMAGE_EDGE_PX / Math.max(bitmap.width, bitmap.height));
    const canvas = new OffscreenCanvas(bitmap.width * scale, bitmap.height * scale);
    canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
    return { status: 'picked', imageKey: await storeCanvasImage(canvas) };
  },

  recoverPendingImage: async () => null,

  async getImageUri(imageKey) {
    const jpeg = await readImage(imageKey);
    if (!jpeg) return null;
    const objectUrl = objectUrlByKey.get(imageKey) ?? URL.createObjectURL(jpeg);
    objectUrlByKey.set(imageKey, objectUrl);
    return objectUrl;
  },

  readImage,
  saveImage,

  async listImageKeys() {
    const requests = await (await openImageCache()).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  },

  async deleteImage(imageKey) {
    await (await openImageCache()).delete(`/${imageKey}`);
  },
};
