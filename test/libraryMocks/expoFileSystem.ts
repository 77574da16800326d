/** expo-file-system in memory. As on a phone, transfers are asynchronous and deletion is strict. */

const PLENTY_OF_BYTES = 10_000_000_000;

class MockDisk {
  readonly sizesByUri = new Map<string, number>();
  readonly textsByUri = new Map<string, string>();
  readonly directoryUris = new Set<string>();
  availableBytes = PLENTY_OF_BYTES;
  containerUri = 'file:///container/';

  reset(): void {
    this.sizesByUri.clear();
    this.textsByUri.clear();
    this.directoryUris.clear();
    this.availableBytes = PLENTY_OF_BYTES;
    this.containerUri = 'file:///container/';
  }

  /** Creates the parent directories too, as the libraries do. Returns the file's URI. */
  writeFile(uri: string, size = 1_000): string {
    if (size > this.availableBytes) {
      throw new Error('write failed: ENOSPC (No space left on device)');
    }
    this.directoryUris.add(getParentUri(uri));
    this.sizesByUri.set(uri, size);
    return uri;
  }

  writeCacheFile(path: string, size?: number): string {
    return this.writeFile(`${Paths.cache.uri}${path}`, size);
  }

  listFiles(directoryUri = ''): string[] {
    return [...this.sizesByUri.keys()].filter((uri) => uri.startsWith(directoryUri));
  }

  /** iOS moves the app's container on an update. */
  moveContainer(containerUri: string): void {
    for (const [uri, size] of [...this.sizesByUri]) {
      this.sizesByUri.delete(uri);
      this.writeFile(uri.replace(this.containerUri, containerUri), size);
    }
    this.containerUri = containerUri;
  }
}

export const disk = new MockDisk();

function getParentUri(uri: string): string {
  return uri.replace(/[^/]+\/?$/, '');
}

function joinUri(parts: (string | Directory)[]): string {
  return parts
    .map((part) => (typeof part === 'string' ? part : part.uri).replace(/\/$/, ''))
    .join('/');
}

export class File {
  readonly uri: string;

  constructor(...parts: (string | Directory)[]) {
    this.uri = joinUri(parts);
  }

  get exists(): boolean {
    return disk.sizesByUri.has(this.uri);
  }

  get name(): string {
    return this.uri.split('/').at(-1)!;
  }

  get size(): number {
    return disk.sizesByUri.get(this.uri) ?? 0;
  }

  delete(): void {
    if (!disk.sizesByUri.delete(this.uri)) {
      throw new Error('Unable to delete file or directory: path does not exist');
    }
  }

  write(content: string): void {
    if (!disk.directoryUris.has(getParentUri(this.uri))) {
      throw new Error(`The directory of ${this.uri} does not exist`);
    }
    disk.writeFile(this.uri, content.length);
    disk.textsByUri.set(this.uri, content);
  }

  async text(): Promise<string> {
    if (!this.exists) {
      throw new Error(`The file ${this.uri} does not exist`);
    }
    return disk.textsByUri.get(this.uri) ?? '';
  }

  async copy(destination: File, { overwrite = false } = {}): Promise<void> {
    await Promise.resolve();
    const hasDirectory = disk.directoryUris.has(getParentUri(destination.uri));
    if (!this.exists || !hasDirectory || (destination.exists && !overwrite)) {
      throw new Error(`Unable to copy ${this.uri} to ${destination.uri}`);
    }
    disk.writeFile(destination.uri, this.size);
  }

  async move(destination: File, options?: { overwrite: boolean }): Promise<void> {
    await this.copy(destination, options);
    this.delete();
  }
}

export class Directory {
  readonly uri: string;

  constructor(...parts: (string | Directory)[]) {
    this.uri = `${joinUri(parts)}/`;
  }

  get name(): string {
    return this.uri.split('/').at(-2)!;
  }

  get exists(): boolean {
    return disk.directoryUris.has(this.uri);
  }

  create({ idempotent = false } = {}): void {
    if (this.exists && !idempotent) {
      throw new Error('Unable to create file or directory: it already exists');
    }
    disk.directoryUris.add(this.uri);
  }

  delete(): void {
    this.list().forEach((entry) => entry.delete());
    disk.directoryUris.delete(this.uri);
  }

  list(): (Directory | File)[] {
    if (!this.exists) {
      throw new Error(`The directory ${this.uri} does not exist`);
    }
    const isChild = (uri: string) => getParentUri(uri) === this.uri;
    return [
      ...[...disk.directoryUris].filter(isChild).map((uri) => new Directory(uri)),
      ...disk
        .listFiles()
        .filter(isChild)
        .map((uri) => new File(uri)),
    ];
  }
}

export const Paths = {
  get cache() {
    return new Directory(disk.containerUri, 'Caches');
  },
  get document() {
    return new Directory(disk.containerUri, 'Documents');
  },
  get availableDiskSpace() {
    return disk.availableBytes;
  },
};
