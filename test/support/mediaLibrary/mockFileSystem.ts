import {createHash} from 'node:crypto';
import {Platform} from 'react-native';

/** The text content of each file, by decoded URI. */
const contentsByPath = new Map();

export function resetMockFiles() {
  contentsByPath.clear();
}

export function writeMockFile(uri, content) {
  contentsByPath.set(decodeURIComponent(uri), content);
}

export function readMockFile(uri) {
  const content = contentsByPath.get(decodeURIComponent(uri));
  if (content === undefined) {
    throw new Error(`No file has uri=${uri}`);
  }
  return content;
}

/** The paths of the files under `directoryUri`, relative to it. */
export function listMockFiles(directoryUri) {
  const prefix = decodeURIComponent(directoryUri);
  return [...contentsByPath.keys()]
    .filter(path => path.startsWith(prefix))
    .map(path => path.slice(prefix.length));
}

export const FileMode = {ReadOnly: 'r'};

export class File {
  constructor(uri) {
    // java.net.URI rejects these characters.
    if (Platform.OS === 'android' && /[[\] ]/.test(uri)) {
      throw new Error(`Illegal character in uri=${uri}`);
    }
    this.uri = uri.split('#')[0];
  }

  get name() {
    return decodeURIComponent(this.uri).split('/').pop();
  }

  get exists() {
    return contentsByPath.has(decodeURIComponent(this.uri));
  }

  get size() {
    return this.exists ? readMockFile(this.uri).length : 0;
  }

  get parentDirectory() {
    return new Directory(this.uri.slice(0, this.uri.lastIndexOf('/')));
  }

  async digest(algorithm) {
    return createHash(algorithm).update(readMockFile(this.uri)).digest('hex');
  }

  open() {
    const bytes = new TextEncoder().encode(readMockFile(this.uri));
    return {readBytes: async length => bytes.slice(0, length), close: () => {}};
  }

  async copy(file) {
    writeMockFile(file.uri, readMockFile(this.uri));
  }

  async move(directory) {
    const target = new File(directory.uri + encodeURIComponent(this.name));
    await this.copy(target);
    this.delete();
    this.uri = target.uri;
  }

  delete() {
    readMockFile(this.uri);
    contentsByPath.delete(decodeURIComponent(this.uri));
  }
}

/** A directory exists while it holds a file. */
export class Directory {
  static pickDirectoryAsync = jest.fn();

  constructor(...segments) {
    const names = segments.map(segment =>
      (segment.uri ?? segment).replace(/\/$/, ''),
    );
    this.uri = `${names.join('/')}/`;
  }

  get name() {
    return decodeURIComponent(this.uri).split('/').at(-2);
  }

  get exists() {
    return listMockFiles(this.uri).length > 0;
  }

  create() {}

  delete() {
    for (const path of listMockFiles(this.uri)) {
      contentsByPath.delete(decodeURIComponent(this.uri) + path);
    }
  }

  list() {
    const names = new Set(
      listMockFiles(this.uri).map(path => path.split('/')[0]),
    );
    return Array.from(names, name => {
      const file = new File(this.uri + encodeURIComponent(name));
      return file.exists ? file : new Directory(file.uri);
    });
  }
}

export const Paths = {
  cache: new Directory('file:///cache'),
  document: new Directory('file:///Documents'),
};
