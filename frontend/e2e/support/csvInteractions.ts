import { pressButton } from './interactions';

/** Picks a file on the import screen. `content` is text, which is saved as UTF-8, or bytes. */
export async function chooseCsvFile(page, content) {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Choose a file');
  const file = { name: 'log.csv', mimeType: 'text/csv', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}
