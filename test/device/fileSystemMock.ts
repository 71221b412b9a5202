import { posix } from 'node:path';
import { Platform } from 'react-native';
import { createNativeError } from './createNativeError';

const CACHES_DIRECTORY = '/app/cache';
const TEMPORARY_DIRECTORY = '/app/tmp';

/** Text by path, or by content URI for the files of other Android apps. */
const files = new Map<string, string>();
const directoryMtimes = new Map<string, Date>();
let isFull = false;

/** The library removes the scheme, and does not decode the rest. */
const toPath = (pathOrUrl: string) => pathOrUrl.replace(/^file:\/\//, '');

function readExistingFile(path: string): string {
  const text = files.get(toPath(path));
  if (text === undefined) {
    throw createNativeError('ENOENT', `no such file: ${path}`);
  }
  return text;
}

function createFile(path: string, text: string): void {
  if (isFull) {
    throw createNativeError('ENOSPC');
  }
  if (!directoryMtimes.has(posix.dirname(path))) {
    throw createNativeError('ENOENT', `no such directory: ${posix.dirname(path)}`);
  }
  files.set(path, text);
}

function transferFile(source: string, destination: string): void {
  if (Platform.OS === 'ios' && files.has(destination)) {
    throw createNativeError('EEXIST');
  }
  createFile(destination, readExistingFile(source));
}

function createDirectories(path: string): void {
  if (!directoryMtimes.has(path)) {
    directoryMtimes.set(path, new Date(Date.now()));
    createDirectories(posix.dirname(path));
  }
}

function assertExists(path: string): void {
  if (!files.has(path) && !directoryMtimes.has(path)) {
    throw createNativeError('ENOENT', `no such path: ${path}`);
  }
}

/** Replaces `@dr.pogodin/react-native-fs`. */
export const fileSystemModule = {
  CachesDirectoryPath: CACHES_DIRECTORY,
  exists: async (path: string) => files.has(path) || directoryMtimes.has(path),
  mkdir: async (path: string) => createDirectories(path),
  writeFile: async (path: string, text: string) => createFile(path, text),
  readFile: async (path: string) => readExistingFile(path),
  stat: async (path: string) => ({ size: Buffer.byteLength(readExistingFile(path)) }),
  copyFile: async (source: string, destination: string) => transferFile(source, destination),

  async moveFile(source: string, destination: string) {
    transferFile(source, destination);
    files.delete(toPath(source));
  },

  async readDir(directory: string) {
    assertExists(directory);
    return [...directoryMtimes]
      .filter(([path]) => posix.dirname(path) === directory)
      .map(([path, mtime]) => ({ path, mtime }));
  },

  async unlink(removedPath: string) {
    assertExists(removedPath);
    [files, directoryMtimes].forEach(entries =>
      [...entries.keys()]
        .filter(path => `${path}/`.startsWith(`${removedPath}/`))
        .forEach(path => entries.delete(path)),
    );
  },
};

export const fileSystemMock = {
  reset() {
    files.clear();
    directoryMtimes.clear();
    isFull = false;
    createDirectories(CACHES_DIRECTORY);
  },

  fillDisk() {
    isFull = true;
  },

  getPaths: () => [...files.keys()],

  /** Reads as native code does, which decodes a `file:` URL. */
  readFileUrl(url: string): string {
    if (!url.startsWith('file://')) {
      throw new Error(`url ${url} is not a file URL`);
    }
    return readExistingFile(decodeURIComponent(url));
  },

  addTemporaryFile(name: string, text: string): string {
    const path = `${TEMPORARY_DIRECTORY}/${name}`;
    files.set(path, text);
    return path;
  },

  /** Returns the URI under which the platform hands another app's file to this app. */
  addExternalFile(name: string, text: string): string {
    if (Platform.OS === 'ios') {
      return `file://${encodeURI(this.addTemporaryFile(`Inbox/${name}`, text))}`;
    }
    const uri = `content://documents/${encodeURIComponent(`primary:Download/${name}`)}`;
    files.set(uri, text);
    return uri;
  },
};

fileSystemMock.reset();
