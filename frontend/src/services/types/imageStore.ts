export type ImageSource = 'camera' | 'library';

export type ImagePickResult =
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
  listImageKeys(): Promise<string[]>;
  deleteImage(imageKey: string): Promise<void>;
}
