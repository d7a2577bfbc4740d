import { randomUUID } from 'node:crypto';

import { File, Paths } from './fakeExpoFileSystem';

// An image file is JSON with its dimensions and `maxByteCount`, its size at quality 1.

export const SaveFormat = { JPEG: 'jpeg', PNG: 'png', WEBP: 'webp' };

/** The native objects that still hold a bitmap. */
export const unreleasedObjects = new Set();

class SharedObject {
  constructor(image) {
    this.image = image;
    unreleasedObjects.add(this);
  }

  getImage() {
    if (!unreleasedObjects.has(this)) throw new Error('Cannot use a released shared object');
    return this.image;
  }

  release() {
    unreleasedObjects.delete(this);
  }
}

class ImageRef extends SharedObject {
  get width() {
    return this.getImage().width;
  }

  get height() {
    return this.getImage().height;
  }

  async saveAsync({ format = SaveFormat.JPEG, compress = 1 } = {}) {
    const { width, height, maxByteCount = 0 } = this.getImage();
    const file = new File(Paths.cache, `${randomUUID()}.${format}`);
    file.write(JSON.stringify({ width, height, format, compress }).padEnd(maxByteCount * compress));
    return { uri: file.uri, width, height };
  }
}

class ImageManipulatorContext extends SharedObject {
  /** Keeps the aspect ratio if one dimension is given, and enlarges if asked to. */
  resize({ width, height }) {
    this.image = this.getImage().then((image) => ({
      ...image,
      width: width ?? Math.round((height * image.width) / image.height),
      height: height ?? Math.round((width * image.height) / image.width),
    }));
    return this;
  }

  async renderAsync() {
    return new ImageRef(await this.getImage());
  }
}

export const ImageManipulator = {
  /** A file that cannot be decoded fails in `renderAsync`. */
  manipulate: (uri) => new ImageManipulatorContext(new File(uri).text().then(JSON.parse)),
};
