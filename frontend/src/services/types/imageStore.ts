export type ImageSource = 'camera' | 'library';

type ImagePickResult =
  | { status: 'picked'; imageKey: string }
  | { status: 'cancelled' }
  | { status: 'permission_denied' };

/** Keeps journal photos on the device as JPEG files, each named by a UUID. */
export interface ImageStore {
  /** Lets the user choose a photo, and stores it within the size limits. */
  pickImage(source: ImageSource): Promise<ImagePickResult>;
  /** Stores the photo that was picked while Android had destroyed the app, and returns its key. */
  recoverPendingImage(): Promise<string | null>;
  /** Resolves to null if the file is not on this device. */
  getImageUri(imageKey: string): Promise<string | null>;
  /** Returns the file as a `FormData` part for `fetch`, or null if it is not on this device. */
  readImage(imageKey: string): Promise<Blob | null>;
  /** Stores a downloaded JPEG. A failure leaves no partial file under `imageKey`. */
  saveImage(imageKey: string, jpeg: ArrayBuffer): Promise<void>;
  listImageKeys(): Promise<string[]>;
  deleteImage(imageKey: string): Promise<void>;
}
