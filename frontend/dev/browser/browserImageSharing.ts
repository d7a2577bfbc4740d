import type { ImageSharing } from '@/services/types/imageSharing';

/** Replaces the share sheet with a download. */
export const browserImageSharing: ImageSharing = {
  async capturePng(viewRef) {
    // The library's browser build includes html2canvas, which a device never loads.
    const { captureRef } = await import('react-native-view-shot');
    // html2canvas finds a font's baseline with an inline image, which Tailwind makes a block.
    const style = document.head.appendChild(document.createElement('style'));
    style.textContent = 'img { display: inline }';
    return captureRef(viewRef, { format: 'png', result: 'base64' }).finally(() => style.remove());
  },

  async sharePng(fileName, base64) {
    const href = `data:image/png;base64,${base64}`;
    Object.assign(document.createElement('a'), { href, download: fileName }).click();
  },
};
