import type { CachedFile } from './FileStore';

/** A file from outside the app. `file` is its cached copy, or `null` when copying failed. */
export interface ExternalFile {
  name: string;
  file: CachedFile | null;
}

/** The system's document dialogs. Each method rejects when it fails. */
export interface FilePicker {
  /** Resolves with no files when the user cancels. */
  pickFiles(options: { allowsMultiple: boolean }): Promise<ExternalFile[]>;
  saveFile(file: CachedFile): Promise<'saved' | 'cancelled'>;
}
