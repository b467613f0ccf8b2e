import { device, onUninstall } from '../support/device';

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

  write(content) {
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

  delete() {
    if (!files.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
  }
}

export class Directory extends Entry {
  get exists() {
    return folders.has(this.uri);
  }

  get size() {
    return this.list().reduce((sum, { uri }) => sum + files.get(uri).length, 0);
  }

  create({ idempotent } = {}) {
    if (this.exists && !idempotent) throw new Error(`${this.uri} already exists`);
    folders.add(this.uri);
  }

  list() {
    return [...files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }

  delete() {
    if (!folders.delete(this.uri)) throw new Error(`${this.uri} does not exist`);
    this.list().forEach((file) => file.delete());
  }
}

export const Paths = {
  availableDiskSpace: Infinity,
  document: new Directory('file:///sandbox/documents'),
  cache: new Directory('file:///sandbox/cache'),
};
