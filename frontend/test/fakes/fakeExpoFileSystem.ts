// An in-memory expo-file-system. Install it with
// jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/fakeExpoFileSystem'))
// and call resetFakeFileSystem before each test.

const ROOT_URIS = ['file:///documents', 'file:///cache'];

const contentByUri = new Map();
const directoryUris = new Set(ROOT_URIS);

/** The server side of `File.upload` and `File.downloadFileAsync`. */
export const fakeNetwork = {
  /** Takes `{url, content, ...options}` and resolves to `{status, body, headers}`. */
  handleUpload: jest.fn(),
  /** Takes `{url, ...options}` and resolves to `{status, content, isTruncated}`. */
  handleDownload: jest.fn(),
};

export const UploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };

function getParentUri(uri) {
  return uri.slice(0, uri.lastIndexOf('/'));
}

function writeContent(uri, content) {
  if (!directoryUris.has(getParentUri(uri))) throw new Error(`No parent directory: ${uri}`);
  contentByUri.set(uri, Buffer.from(content));
}

function readContent(uri) {
  if (!contentByUri.has(uri)) throw new Error(`No such file: ${uri}`);
  return contentByUri.get(uri);
}

function rejectOnAbort(signal, sendRequest) {
  return new Promise((resolve, reject) => {
    const abortError = Object.assign(new Error('The operation was aborted.'), {
      name: 'AbortError',
    });
    if (signal?.aborted) throw abortError;
    signal?.addEventListener('abort', () => reject(abortError));
    Promise.resolve(sendRequest()).then(resolve, reject);
  });
}

class FileSystemPath {
  constructor(...segments) {
    this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }
}

export class Directory extends FileSystemPath {
  get exists() {
    return directoryUris.has(this.uri);
  }

  create({ idempotent = false } = {}) {
    if (this.exists && !idempotent) throw new Error(`Directory exists: ${this.uri}`);
    directoryUris.add(this.uri);
  }

  list() {
    if (!this.exists) throw new Error(`No such directory: ${this.uri}`);
    return [...contentByUri.keys()]
      .filter((uri) => getParentUri(uri) === this.uri)
      .map((uri) => new File(uri));
  }
}

export class File extends FileSystemPath {
  /** Reports the status only in its message. On Android, a broken response leaves a partial file. */
  static async downloadFileAsync(url, destination, options = {}) {
    const { status, content, isTruncated } = await rejectOnAbort(options.signal, () =>
      fakeNetwork.handleDownload({ url, ...options }),
    );
    if (status >= 300) throw new Error(`Unable to download a file: response has status ${status}`);
    if (destination.exists && !options.idempotent) throw new Error('Destination already exists');
    writeContent(destination.uri, content);
    if (isTruncated) throw new Error('unexpected end of stream');
    return new File(destination.uri);
  }

  get exists() {
    return contentByUri.has(this.uri);
  }

  get size() {
    return contentByUri.get(this.uri)?.length ?? null;
  }

  create({ overwrite = false } = {}) {
    if (this.exists && !overwrite) throw new Error(`File exists: ${this.uri}`);
    writeContent(this.uri, '');
  }

  write(content) {
    writeContent(this.uri, content);
  }

  async bytes() {
    return new Uint8Array(readContent(this.uri));
  }

  async text() {
    return readContent(this.uri).toString();
  }

  delete() {
    if (!contentByUri.delete(this.uri)) throw new Error(`No such file: ${this.uri}`);
  }

  async move(destination, { overwrite = false } = {}) {
    if (destination.exists && !overwrite) throw new Error('Destination already exists');
    writeContent(destination.uri, readContent(this.uri));
    this.delete();
    this.uri = destination.uri;
  }

  /** Resolves for every status code. */
  async upload(url, options = {}) {
    const content = readContent(this.uri);
    return rejectOnAbort(options.signal, () =>
      fakeNetwork.handleUpload({ url, content, ...options }),
    );
  }
}

export const Paths = { document: new Directory(ROOT_URIS[0]), cache: new Directory(ROOT_URIS[1]) };

export function resetFakeFileSystem() {
  contentByUri.clear();
  directoryUris.clear();
  ROOT_URIS.forEach((uri) => directoryUris.add(uri));
  fakeNetwork.handleUpload.mockReset();
  fakeNetwork.handleDownload.mockReset();
}
