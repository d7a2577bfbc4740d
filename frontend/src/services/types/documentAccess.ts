interface PickedDocument {
  name: string;
  /** Known before reading, so that an oversized file is refused at once. */
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
  /** Frees the app's temporary copy of the document. It cannot be read afterwards. */
  deleteCopy(): void;
}

/** The system's document picker and share sheet. */
export interface DocumentAccess {
  /** Resolves to null if the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  shareCsvFile(fileName: string, text: string): Promise<void>;
  shareText(text: string): Promise<void>;
}
