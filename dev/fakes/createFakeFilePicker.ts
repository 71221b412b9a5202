import type { FilePicker } from '../../src/services/FilePicker';
import { createFailureSwitch } from './createFailureSwitch';
import type { FakeFileStore, SourceFile, TextFile } from './createFakeFileStore';

/** What answers a dialog for which nothing is queued. */
export interface FileDialogs {
  chooseFiles(options: { allowsMultiple: boolean }): Promise<SourceFile[]>;
  receiveFile(file: TextFile): void;
}

export interface FakeFilePicker extends FilePicker {
  savedFiles: TextFile[];
  /** Sets what the user chooses in the next `pickFiles`. */
  queueFiles(...files: SourceFile[]): void;
  /** Makes the user cancel the next `pickFiles` or `saveFile`. */
  cancelNextDialog(): void;
  setFailing(isFailing: boolean): void;
}

const UNATTENDED_DIALOGS: FileDialogs = { chooseFiles: async () => [], receiveFile: () => {} };

export function createFakeFilePicker(
  fileStore: FakeFileStore,
  dialogs: FileDialogs = UNATTENDED_DIALOGS,
): FakeFilePicker {
  const savedFiles: TextFile[] = [];
  const queuedChoices: SourceFile[][] = [];
  const failure = createFailureSwitch('a document dialog');
  let cancelsNextDialog = false;

  function openDialog(): { isCancelled: boolean } {
    failure.throwIfFailing();
    const isCancelled = cancelsNextDialog;
    cancelsNextDialog = false;
    return { isCancelled };
  }

  return {
    savedFiles,
    async pickFiles(options) {
      if (openDialog().isCancelled) {
        return [];
      }
      const files = queuedChoices.shift() ?? (await dialogs.chooseFiles(options));
      return (options.allowsMultiple ? files : files.slice(0, 1)).map(fileStore.copyFile);
    },
    async saveFile(file) {
      if (openDialog().isCancelled) {
        return 'cancelled';
      }
      const savedFile = fileStore.exportFile(file);
      savedFiles.push(savedFile);
      dialogs.receiveFile(savedFile);
      return 'saved';
    },
    queueFiles(...files) {
      queuedChoices.push(files);
    },
    cancelNextDialog() {
      cancelsNextDialog = true;
    },
    setFailing: failure.setFailing,
  };
}
