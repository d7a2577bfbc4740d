// An in-memory expo-file-system. Install it with
// jest.mock('expo-file-system', () => jest.requireActual('@test/fakes/fakeExpoFileSystem'))
// and call resetFakeFileSystem before each test.

const ROOT_URIS = ['file:///documents', 'file:///cache'];

const contentByUri = new Map();
const directoryUris = new Set(ROOT_URIS);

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

  write(content, { encoding = 'utf8' } = {}) {
    writeContent(this.uri, Buffer.from(content, encoding));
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
}

export const Paths = { document: new Directory(ROOT_URIS[0]), cache: new Directory(ROOT_URIS[1]) };

export function resetFakeFileSystem() {
  contentByUri.clear();
  directoryUris.clear();
  ROOT_URIS.forEach((uri) => directoryUris.add(uri));
}
