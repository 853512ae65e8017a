// The parts of expo-file-system that the app uses, in memory, with the native module's errors.
export const files = new Map();
const directories = new Set();

function joinUri(parts) {
  return parts.map((part) => (part.uri ?? part).replace(/\/$/, '')).join('/');
}

function assertParentExists(uri) {
  const parentUri = uri.slice(0, uri.lastIndexOf('/'));
  if (!directories.has(parentUri)) throw new Error(`No such directory: ${parentUri}`);
}

export class Directory {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get exists() {
    return directories.has(this.uri);
  }

  create({ intermediates, idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`Directory already exists: ${this.uri}`);
    const parent = new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
    if (intermediates && !parent.exists) parent.create({ intermediates });
    assertParentExists(this.uri);
    directories.add(this.uri);
  }

  list() {
    const allFiles = [...files.keys()].map((uri) => new File(uri));
    return allFiles.filter((file) => file.uri === `${this.uri}/${file.name}`);
  }

  delete() {
    if (!this.exists) throw new Error(`No such directory: ${this.uri}`);
    for (const entries of [files, directories]) {
      for (const uri of entries.keys())
        if (`${uri}/`.startsWith(`${this.uri}/`)) entries.delete(uri);
    }
  }
}

export class File {
  constructor(...parts) {
    this.uri = joinUri(parts);
  }

  get name() {
    return this.uri.split('/').at(-1);
  }

  get exists() {
    return files.has(this.uri);
  }

  bytesSync() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    return files.get(this.uri);
  }

  async bytes() {
    return this.bytesSync();
  }

  async base64() {
    return Buffer.from(this.bytesSync()).toString('base64');
  }

  async text() {
    return Buffer.from(this.bytesSync()).toString();
  }

  write(content, { encoding } = {}) {
    assertParentExists(this.uri);
    files.set(this.uri, new Uint8Array(Buffer.from(content, encoding)));
  }

  delete() {
    if (!files.delete(this.uri)) throw new Error(`No such file: ${this.uri}`);
  }

  async copy(destination, { overwrite } = {}) {
    const target = this.resolveTarget(destination);
    if (target.exists && !overwrite) throw new Error(`File already exists: ${target.uri}`);
    target.write(this.bytesSync());
  }

  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
    this.uri = this.resolveTarget(destination).uri;
  }

  resolveTarget(destination) {
    return destination instanceof Directory ? new File(destination, this.name) : destination;
  }
}

export const Paths = {
  document: new Directory('file:///app/documents'),
  cache: new Directory('file:///app/cache'),
};

export function resetFileSystem() {
  files.clear();
  directories.clear();
  directories.add(Paths.document.uri).add(Paths.cache.uri);
}

resetFileSystem();
