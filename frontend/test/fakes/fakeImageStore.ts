import { Blob } from 'node:buffer';
import { randomUUID } from 'node:crypto';

export function createFakeImageStore() {
  const imageKeys = new Set();
  return {
    imageKeys,
    pickImage: jest.fn(async () => {
      const imageKey = randomUUID();
      imageKeys.add(imageKey);
      return { status: 'picked', imageKey };
    }),
    recoverPendingImage: jest.fn(async () => null),
    getImageUri: async (imageKey) => (imageKeys.has(imageKey) ? `file:///${imageKey}.jpg` : null),
    readImage: async (imageKey) => (imageKeys.has(imageKey) ? new Blob([imageKey]) : null),
    saveImage: jest.fn(async (imageKey) => void imageKeys.add(imageKey)),
    listImageKeys: async () => [...imageKeys],
    deleteImage: async (imageKey) => void imageKeys.delete(imageKey),
  };
}
