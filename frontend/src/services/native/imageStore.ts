import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import * as ImagePicker from 'expo-image-picker';

import { encodeJpeg } from './jpegEncoder';
import type { ImageStore } from '../types/imageStore';

const FILE_EXTENSION = '.jpg';

// iOS changes the container path on update, so paths are derived and never stored.
function getImageDirectory(): Directory {
  return new Directory(Paths.document, 'images');
}

function getImageFile(imageKey: string): File {
  return new File(getImageDirectory(), imageKey + FILE_EXTENSION);
}

async function moveIntoStore(temporaryFile: File, imageKey: string): Promise<void> {
  getImageDirectory().create({ idempotent: true });
  await temporaryFile.move(getImageFile(imageKey), { overwrite: true });
}

async function storePickedImage(result: ImagePicker.ImagePickerResult): Promise<string | null> {
  const asset = result.assets?.[0];
  if (!asset) return null;

  const imageKey = randomUUID();
  await moveIntoStore(await encodeJpeg(asset.uri), imageKey);
  return imageKey;
}

export const imageStore: ImageStore = {
  async pickImage(source) {
    // The system's photo picker needs no permission.
    if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) {
      return { status: 'permission_denied' };
    }
    const launchPicker =
      source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
    const imageKey = await storePickedImage(await launchPicker({ mediaTypes: ['images'] }));
    return imageKey ? { status: 'picked', imageKey } : { status: 'cancelled' };
  },

  async recoverPendingImage() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? storePickedImage(result) : null;
  },

  async getImageUri(imageKey) {
    const file = getImageFile(imageKey);
    return file.exists ? file.uri : null;
  },

  async readImage(imageKey) {
    const file = getImageFile(imageKey);
    return file.exists ? file : null;
  },

  async saveImage(imageKey, jpeg) {
    const temporaryFile = new File(Paths.cache, imageKey + FILE_EXTENSION);
    temporaryFile.create({ overwrite: true });
    temporaryFile.write(new Uint8Array(jpeg));
    await moveIntoStore(temporaryFile, imageKey);
  },

  async listImageKeys() {
    const directory = getImageDirectory();
    if (!directory.exists) return [];
    return directory.list().map(({ name }) => name.replace(FILE_EXTENSION, ''));
  },

  async deleteImage(imageKey) {
    const file = getImageFile(imageKey);
    if (file.exists) file.delete();
  },
};
