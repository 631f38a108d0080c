import { disk } from './disk';

export const files = {
  byUri: new Map<string, Buffer>(),
  documents: '',

  reset(documents = 'file:///first-install/Documents/') {
    Object.assign(files, { byUri: new Map(), documents });
  },

  names: (prefix = '') =>
    [...files.byUri.keys()]
      .filter((uri) => uri.startsWith(files.documents + prefix))
      .map((uri) => uri.slice(files.documents.length))
      .sort(),
  get: (name: string) => files.byUri.get(files.documents + name),
  put: (name: string, content: string | Buffer) => files.byUri.set(files.documents + name, Buffer.from(content)),
};

export class File {
  uri: string;

  constructor(...parts: (string | { uri: string })[]) {
    this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('');
  }

  get name() {
    return this.uri.split('/').pop();
  }

  get exists() {
    return files.byUri.has(this.uri);
  }

  get size() {
    return files.byUri.get(this.uri)?.length ?? 0;
  }

  /** Not atomic: a kill or a full disk leaves half of the new content in place of the old. */
  write(content: string | Uint8Array, { encoding = 'utf8' }: { encoding?: 'utf8' | 'base64' } = {}) {
    if (disk.dead) throw new Error('The process has ended');
    const bytes = typeof content === 'string' ? Buffer.from(content, encoding) : Buffer.from(content);
    const whole = disk.survivesWrite() && !disk.full;
    files.byUri.set(this.uri, whole ? bytes : bytes.subarray(0, bytes.length >> 1));
    if (!whole) throw new Error('No space left on device');
  }

  delete() {
    this.content();
    if (!disk.survivesWrite()) throw new Error('The process has ended');
    files.byUri.delete(this.uri);
  }

  async text() {
    return this.content().toString();
  }

  async bytes() {
    return new Uint8Array(this.content());
  }

  async base64() {
    return this.content().toString('base64');
  }

  private content() {
    const bytes = files.byUri.get(this.uri);
    if (!bytes) throw new Error(`${this.uri} does not exist`);
    return bytes;
  }
}

export const Paths = {
  cache: { uri: 'file:///cache/' },
  get document() {
    return { uri: files.documents, list: () => files.names().map((name) => new File(files.documents, name)) };
  },
};
