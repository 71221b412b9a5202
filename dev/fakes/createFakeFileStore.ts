import type { Clock } from '../../src/services/Clock';
import type { ExternalFile } from '../../src/services/FilePicker';
import type { CachedFile, FileStore } from '../../src/services/FileStore';
import { countUtf8Bytes } from '../../src/utils/text';
import { createFailureSwitch } from './createFailureSwitch';

/** A file outside the app, such as a mail attachment. */
export interface TextFile {
  name: string;
  text: string;
}

/** `text: null` stands for a file that cannot be copied into the cache directory. */
export interface SourceFile {
  name: string;
  text: string | null;
}

export interface FakeFileStore extends FileStore {
  /** The cache directory, by path. */
  files: Map<string, TextFile & { modifiedAtMs: number }>;
  /** Copies a file into the cache directory, as the picker does. */
  copyFile(source: SourceFile): ExternalFile;
  /** Copies a file out of the cache directory, as a mail app does. */
  exportFile(file: CachedFile): TextFile;
  setWritesFailing(isFailing: boolean): void;
  setReadsFailing(isFailing: boolean): void;
}

export function createFakeFileStore(clock: Clock): FakeFileStore {
  const files: FakeFileStore['files'] = new Map();
  const reads = createFailureSwitch('a file read');
  const writes = createFailureSwitch('a file write');
  let directoryCount = 0;

  function addFile(name: string, text: string): CachedFile {
    directoryCount += 1;
    const path = `/cache/${directoryCount}/${name}`;
    files.set(path, { name, text, modifiedAtMs: clock.getEpochMs() });
    return { name, path };
  }

  function getText({ path }: CachedFile): string {
    const file = files.get(path);
    if (!file) {
      throw new Error(`No file exists at path "${path}"`);
    }
    return file.text;
  }

  return {
    files,
    async writeText(name, text) {
      writes.throwIfFailing();
      return addFile(name, text);
    },
    async readText(file) {
      reads.throwIfFailing();
      return getText(file);
    },
    async getByteCount(file) {
      reads.throwIfFailing();
      return countUtf8Bytes(getText(file));
    },
    async removeFilesOlderThan(epochMs) {
      writes.throwIfFailing();
      [...files]
        .filter(([, file]) => file.modifiedAtMs < epochMs)
        .forEach(([path]) => files.delete(path));
    },
    async removeAllFiles() {
      writes.throwIfFailing();
      files.clear();
    },
    copyFile: ({ name, text }) => ({ name, file: text === null ? null : addFile(name, text) }),
    exportFile: file => ({ name: file.name, text: getText(file) }),
    setWritesFailing: writes.setFailing,
    setReadsFailing: reads.setFailing,
  };
}
