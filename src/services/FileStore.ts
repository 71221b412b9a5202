/** A file in the app's cache directory. */
export interface CachedFile {
  name: string;
  path: string;
}

/** Temporary files for sharing and importing. Each method rejects when it fails. */
export interface FileStore {
  /** Writes UTF-8 to a new path, so a mail app that reads an earlier file late gets that file. */
  writeText(name: string, text: string): Promise<CachedFile>;
  /** Reads UTF-8, and keeps a byte-order mark. */
  readText(file: CachedFile): Promise<string>;
  getByteCount(file: CachedFile): Promise<number>;
  removeFilesOlderThan(epochMs: number): Promise<void>;
  removeAllFiles(): Promise<void>;
}
