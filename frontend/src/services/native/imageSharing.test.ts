import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { resetFakeFileSystem } from '@test/fakes/fakeExpoFileSystem';

import { imageSharing } from './imageSharing';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/fakeExpoFileSystem'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

let sharedFiles;

/** The fake view's image is its `format` followed by `content`. */
async function shareView(content) {
  const base64 = await imageSharing.capturePng({ current: { content } });
  await imageSharing.sharePng('recap.png', base64);
}

beforeEach(() => {
  resetFakeFileSystem();
  sharedFiles = [];
  captureRef.mockImplementation(async ({ current }, { format = 'png', result = 'tmpfile' }) => {
    const base64 = Buffer.from(`${format}:${current.content}`).toString('base64');
    return {
      base64,
      'data-uri': `data:image/${format};base64,${base64}`,
      tmpfile: `/tmp/ReactNative/6F1C02AB.${format}`,
    }[result];
  });
  shareAsync.mockImplementation(async (url, options) => {
    const file = new File(url);
    sharedFiles.push({ name: file.name, text: await file.text(), ...options });
  });
});

it('shares the decoded capture as a file with the PNG type of both platforms', async () => {
  await shareView('December');

  expect(sharedFiles).toEqual([
    { name: 'recap.png', text: 'png:December', mimeType: 'image/png', UTI: 'public.png' },
  ]);
});

it('replaces an earlier image of the same name', async () => {
  await shareView('first capture');

  await shareView('second');

  expect(sharedFiles[1].text).toBe('png:second');
});
