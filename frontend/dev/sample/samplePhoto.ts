import { storeCanvasImage } from '../browser/browserImageStore';

const WHITEBOARD_LINES = ['1. Underhook', '2. Head position', '3. Hips in close'];

/** Draws a gym whiteboard, stores it as a photo and returns its key. */
export async function storeSamplePhoto(): Promise<string> {
  const canvas = new OffscreenCanvas(1200, 900);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');

  context.fillStyle = '#3b4654';
  context.fillRect(0, 0, 1200, 700);
  context.fillStyle = '#1f5fbf';
  context.fillRect(0, 700, 1200, 200);
  context.fillStyle = '#f1f1ec';
  context.fillRect(240, 150, 720, 480);

  context.fillStyle = '#c62828';
  context.font = 'bold 84px sans-serif';
  context.fillText('KEY POINTS', 290, 270);
  context.fillStyle = '#1a2a4a';
  context.font = '58px sans-serif';
  WHITEBOARD_LINES.forEach((line, index) => context.fillText(line, 290, 380 + index * 90));
  return storeCanvasImage(canvas);
}
