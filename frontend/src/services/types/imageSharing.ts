import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface ImageSharing {
  /** Resolves to a base64 PNG of the mounted view, at the screen's pixel density. */
  capturePng(viewRef: RefObject<View | null>): Promise<string>;
  /** Opens the system's share sheet, and resolves when it closes. */
  sharePng(fileName: string, base64: string): Promise<void>;
}
