import { File } from 'expo-file-system';
import { ImageManipulator, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import { MAX_IMAGE_BYTES, MAX_IMAGE_EDGE_PX } from '@/constants/limits';

const JPEG_QUALITIES = [0.8, 0.6, 0.3];

async function loadScaledImage(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  try {
    // Rendering applies the EXIF rotation, so these dimensions are the displayed ones.
    const original = await context.renderAsync();
    const { width, height } = original;
    if (Math.max(width, height) <= MAX_IMAGE_EDGE_PX) return original;

    const longEdge = width >= height ? { width: MAX_IMAGE_EDGE_PX } : { height: MAX_IMAGE_EDGE_PX };
    const scaled = await context.resize(longEdge).renderAsync();
    original.release();
    return scaled;
  } finally {
    context.release();
  }
}

/** Writes a temporary JPEG within the size limits. Re-encoding also removes GPS metadata. */
export async function encodeJpeg(uri: string): Promise<File> {
  const image = await loadScaledImage(uri);
  try {
    for (const quality of JPEG_QUALITIES) {
      const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
      const file = new File(result.uri);
      if (file.size <= MAX_IMAGE_BYTES) return file;
      file.delete();
    }
    throw new Error(`JPEG exceeds ${MAX_IMAGE_BYTES} bytes at quality ${JPEG_QUALITIES.at(-1)}`);
  } finally {
    image.release();
  }
}
