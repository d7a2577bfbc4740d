import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { resetFakeFileSystem } from '@test/fakes/fakeExpoFileSystem';

import { documentAccess } from './documentAccess';

jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/fakeExpoFileSystem'));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CANCELED_RESULT = { canceled: true, assets: null };

/** The picker offers only files of the requested type, and copies one under a generated name. */
function mockPickerSelection({ name = 'log.csv', content = 'Date', mimeType = 'text/csv' } = {}) {
  const userFile = new File(Paths.document, name);
  userFile.write(content);
  getDocumentAsync.mockImplementation(
    async ({ type = '*/*', copyToCacheDirectory = true } = {}) => {
      if (type !== '*/*' && !type.includes(mimeType)) return CANCELED_RESULT;
      const file = copyToCacheDirectory ? new File(Paths.cache, '6f1c02ab.csv') : userFile;
      file.write(content);
      return { canceled: false, assets: [{ uri: file.uri, name, mimeType }] };
    },
  );
  return userFile;
}

/** Returns what the share sheet receives. Sharing rejects unless the URL is a readable file. */
function mockShareSheet() {
  const sharedFiles = [];
  shareAsync.mockImplementation(async (url, options) => {
    const file = new File(url);
    sharedFiles.push({ name: file.name, text: await file.text(), ...options });
  });
  return sharedFiles;
}

beforeEach(resetFakeFileSystem);

describe('pickDocument', () => {
  it('returns the original name, the size and the bytes', async () => {
    mockPickerSelection({ name: 'Mat time.csv', content: 'João' });

    const document = await documentAccess.pickDocument();

    expect(document).toMatchObject({ name: 'Mat time.csv', byteCount: 5 });
    expect(Buffer.from(await document.readBytes()).toString()).toBe('João');
  });

  it('offers a CSV file that its provider reports under another type', async () => {
    mockPickerSelection({ mimeType: 'application/octet-stream' });

    expect(await documentAccess.pickDocument()).toMatchObject({ name: 'log.csv' });
  });

  it('returns null when the user cancels', async () => {
    getDocumentAsync.mockResolvedValue(CANCELED_RESULT);

    expect(await documentAccess.pickDocument()).toBeNull();
  });

  it('deletes the copy and keeps the user’s file', async () => {
    const userFile = mockPickerSelection();

    (await documentAccess.pickDocument()).deleteCopy();

    expect(Paths.cache.list()).toEqual([]);
    expect(userFile.exists).toBe(true);
  });
});

describe('shareCsvFile', () => {
  it('shares the text as a file with the CSV type of both platforms', async () => {
    const sharedFiles = mockShareSheet();

    await documentAccess.shareCsvFile('journal.csv', '\ufeffJoão');

    expect(sharedFiles).toEqual([
      {
        name: 'journal.csv',
        text: '\ufeffJoão',
        mimeType: 'text/csv',
        UTI: 'public.comma-separated-values-text',
      },
    ]);
  });

  it('replaces an earlier export of the same name', async () => {
    const sharedFiles = mockShareSheet();
    await documentAccess.shareCsvFile('journal.csv', 'a longer first export');

    await documentAccess.shareCsvFile('journal.csv', 'second');

    expect(sharedFiles[1].text).toBe('second');
  });
});

it('shares text as a message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

  await documentAccess.shareText('Knee cut');

  expect(share).toHaveBeenCalledWith({ message: 'Knee cut' });
});
