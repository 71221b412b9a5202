import type { ExternalFile } from '../../src/services/FilePicker';
import type { IncomingFiles } from '../../src/services/IncomingFiles';
import { createEmitter } from './createEmitter';
import type { FakeFileStore, SourceFile } from './createFakeFileStore';

export interface FakeIncomingFiles extends IncomingFiles {
  /** Opens a file with the app, as a tap on a mail attachment does. */
  openFile(source: SourceFile): void;
}

export function createFakeIncomingFiles(fileStore: FakeFileStore): FakeIncomingFiles {
  const emitter = createEmitter<ExternalFile>();
  const pendingFiles: ExternalFile[] = [];

  return {
    onFile(handler) {
      const unsubscribe = emitter.subscribe(handler);
      pendingFiles.splice(0).forEach(file => handler(file));
      return unsubscribe;
    },
    openFile(source) {
      const file = fileStore.copyFile(source);
      if (emitter.hasListeners()) {
        emitter.emit(file);
      } else {
        pendingFiles.push(file);
      }
    },
  };
}
