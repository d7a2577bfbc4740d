import { existsSync } from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');
export const BACKEND_DIRECTORY = path.join(ROOT_DIRECTORY, 'backend');

const ENV_FILE = path.join(ROOT_DIRECTORY, '.env');
if (existsSync(ENV_FILE)) process.loadEnvFile(ENV_FILE);

const BASE_PORT = Number(process.env.TEST_BASE_PORT ?? 8100);
export const API_PORT = BASE_PORT;
export const PREVIEW_PORT = BASE_PORT + 1;
export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;

export function findChromiumPath() {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser'].map((name) => path.join(directory, name)),
    );
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!chromiumPath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return chromiumPath;
}

/** The `storageState` that points the preview in a browser context at the server at `apiUrl`. */
export function buildStorageState(apiUrl) {
  const localStorage = [{ name: 'previewApiUrl', value: apiUrl }];
  return { cookies: [], origins: [{ origin: PREVIEW_URL, localStorage }] };
}
