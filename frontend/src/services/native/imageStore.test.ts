import * as ImagePicker from 'expo-image-picker';

import { File, Paths, resetFakeFileSystem } from '@test/fakes/fakeExpoFileSystem';
import { unreleasedObjects } from '@test/fakes/fakeExpoImageManipulator';

import { imageStore } from './imageStore';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/fakeExpoFileSystem'));
jest.mock('expo-image-manipulator', () =>
  jest.requireActual('@test/fakes/fakeExpoImageManipulator'),
);
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));

const JPEG_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 0xd9);

function buildPickerResult(image = {}) {
  const file = new File(Paths.cache, 'picked.heic');
  file.write(JSON.stringify({ width: 4000, height: 3000, ...image }));
  return { canceled: false, assets: [{ uri: file.uri }] };
}

function pickFromLibrary(image?) {
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(buildPickerResult(image));
  return imageStore.pickImage('library');
}

async function readStoredImage(imageKey) {
  return JSON.parse(await new File(await imageStore.getImageUri(imageKey)).text());
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  resetFakeFileSystem();
  unreleasedObjects.clear();
});

describe('picking', () => {
  it('stores a library photo as a JPEG without asking for a permission', async () => {
    const { imageKey } = await pickFromLibrary();

    expect(await readStoredImage(imageKey)).toMatchObject({ format: 'jpeg' });
    expect(ImagePicker.requestCameraPermissionsAsync).not.toHaveBeenCalled();
  });

  it('stores a camera photo outside the cache', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
    ImagePicker.launchCameraAsync.mockResolvedValue(buildPickerResult());

    const { imageKey } = await imageStore.pickImage('camera');

    expect(await imageStore.getImageUri(imageKey)).toBe(`file:///documents/images/${imageKey}.jpg`);
  });

  it('does not open the camera without its permission', async () => {
    ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

    expect(await imageStore.pickImage('camera')).toEqual({ status: 'permission_denied' });
    expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  });

  it('reports a cancelled picker', async () => {
    ImagePicker.launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await imageStore.pickImage('library')).toEqual({ status: 'cancelled' });
  });

  it('stores the photo that was picked while Android had destroyed the app', async () => {
    ImagePicker.getPendingResultAsync.mockResolvedValue(buildPickerResult());

    const imageKey = await imageStore.recoverPendingImage();

    expect(await imageStore.listImageKeys()).toEqual([imageKey]);
  });

  it.each([null, { canceled: true, assets: null }, { code: 'ERR_PICKER', message: 'Failed' }])(
    'recovers nothing from the pending result %j',
    async (result) => {
      ImagePicker.getPendingResultAsync.mockResolvedValue(result);

      expect(await imageStore.recoverPendingImage()).toBeNull();
    },
  );
});

describe('encoding', () => {
  it.each([
    ['scales a landscape photo', { width: 4000, height: 3000 }, { width: 1600, height: 1200 }],
    ['scales a portrait photo', { width: 3000, height: 4000 }, { width: 1200, height: 1600 }],
    ['does not enlarge a small photo', { width: 800, height: 600 }, { width: 800, height: 600 }],
  ])('%s', async (_name, size, expectedSize) => {
    const { imageKey } = await pickFromLibrary(size);

    expect(await readStoredImage(imageKey)).toMatchObject(expectedSize);
  });

  it('lowers the quality until the file is within 2 MB', async () => {
    const { imageKey } = await pickFromLibrary({ maxByteCount: 3_000_000 });

    expect((await imageStore.readImage(imageKey)).size).toBe(1_800_000);
  });

  it('leaves no file if no quality is within 2 MB', async () => {
    await expect(pickFromLibrary({ maxByteCount: 7_000_000 })).rejects.toThrow('exceeds');

    expect(await imageStore.listImageKeys()).toEqual([]);
    expect(Paths.cache.list().map(({ name }) => name)).toEqual(['picked.heic']);
  });

  it('releases every native bitmap', async () => {
    await pickFromLibrary();

    expect(unreleasedObjects.size).toBe(0);
  });
});

describe('transfers', () => {
  it('returns a downloaded photo as an upload part with a name and bytes', async () => {
    await imageStore.saveImage('key', JPEG_BYTES.buffer);

    const part = await imageStore.readImage('key');

    expect([part.name, await part.bytes()]).toEqual(['key.jpg', JPEG_BYTES]);
  });

  it('accepts a second download of one photo', async () => {
    await imageStore.saveImage('key', JPEG_BYTES.buffer);
    await imageStore.saveImage('key', JPEG_BYTES.buffer);

    expect(await imageStore.listImageKeys()).toEqual(['key']);
  });

  it('keeps no partial photo after a failed write', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('No space left on device');
    });

    await expect(imageStore.saveImage('key', JPEG_BYTES.buffer)).rejects.toThrow('No space');

    expect(await imageStore.getImageUri('key')).toBeNull();
  });

  it('has no upload part for a missing file', async () => {
    expect(await imageStore.readImage('missing')).toBeNull();
  });
});

it('deletes a photo idempotently', async () => {
  const { imageKey } = await pickFromLibrary();

  await imageStore.deleteImage(imageKey);
  await imageStore.deleteImage(imageKey);

  expect(await imageStore.listImageKeys()).toEqual([]);
});
