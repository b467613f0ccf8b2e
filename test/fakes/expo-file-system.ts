import { beforeWrite, device, onUninstall } from '../support/device';

/** Every file in the sandbox, by URI. */
export const files = new Map();
const folders = new Set();

onUninstall(() => {
  files.clear();
  folders.clear();
  Paths.availableDiskSpace = Infinity;
});

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
  }

  get name() {
    return this.uri.split('/').at(-1);
  }
}

export class File extends Entry {
  get exists() {
    return files.has(this.uri);
  }

  get size() {
    return files.get(this.uri)?.length ?? 0;
  }

  write(content) {
    beforeWrite();
    if (device.isDiskFull) throw new Error('write failed: ENOSPC (No space left on device)');
    files.set(this.uri, Buffer.from(content));
  }

  async bytes() {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return files.get(this.uri);
  }

  async copy(destination) {
    if (destination.exists) throw new Error(`${destination.uri} already exists`);
    destination.write(await this.bytes());
  }

  async text() {
    return (await this.bytes()).toString();
  }

  open() {
    return { readBytes: (count) => files.get(this.uri).subarray(0, count), close() {} };
  }

  async move(destination) {
    await this.copy(destination);
    this.delete();
  }

  delete() {
    beforeWrite();
    if (!files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}

export class Directory extends Entry {
  get exists() {
    return folders.has(this.uri);
  }

  get size() {
    return this.descendants().reduce((sum, { size }) => sum + size, 0);
  }

  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    folders.add(this.uri);
  }

  list() {
    const names = this.descendants().map(({ uri }) => uri.slice(this.uri.length + 1).split('/')[0]);
    return [...new Set(names)].map((name) =>
      new File(this, name).exists ? new File(this, name) : new Directory(this, name),
    );
  }

  delete() {
    if (!folders.has(this.uri)) throw new Error(`${this.uri} does not exist`);
    this.descendants().forEach((file) => file.delete());
    folders.delete(this.uri);
  }

  private descendants() {
    return [...files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
}

export const Paths = {
  availableDiskSpace: Infinity,
  document: new Directory('file:///sandbox/documents'),
  cache: new Directory('file:///sandbox/cache'),
};
