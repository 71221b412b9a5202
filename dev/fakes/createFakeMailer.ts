import type { CachedFile } from '../../src/services/FileStore';
import type { MailDraft, Mailer } from '../../src/services/Mailer';
import { createFailureSwitch } from './createFailureSwitch';
import type { FakeFileStore, TextFile } from './createFakeFileStore';

const ATTACHMENT_NAME_PATTERN = /^[\w.-]+$/;

export interface CapturedDraft extends Omit<MailDraft, 'attachments'> {
  attachments: TextFile[];
}

export interface FakeMailer extends Mailer {
  drafts: CapturedDraft[];
  sharedFiles: TextFile[];
  /** Throws when no draft was opened. */
  getLastDraft(): CapturedDraft;
  /** Returns the last draft's attachment whose name ends in `extension`, or throws. */
  getLastAttachment(extension: string): TextFile;
  setFailing(isFailing: boolean): void;
  isFailing(): boolean;
}

export function createFakeMailer(fileStore: FakeFileStore): FakeMailer {
  const drafts: CapturedDraft[] = [];
  const sharedFiles: TextFile[] = [];
  const failure = createFailureSwitch('the mail composer');

  function attachFile(file: CachedFile): TextFile {
    if (!ATTACHMENT_NAME_PATTERN.test(file.name)) {
      throw new Error(`Attachment name "${file.name}" must be ASCII without spaces`);
    }
    return fileStore.exportFile(file);
  }

  function getLastDraft(): CapturedDraft {
    const draft = drafts.at(-1);
    if (!draft) {
      throw new Error('No mail draft was opened');
    }
    return draft;
  }

  return {
    drafts,
    sharedFiles,
    async openDraft(draft) {
      failure.throwIfFailing();
      if (draft.body === '') {
        throw new Error('draft.body is empty, and iOS never settles such a call');
      }
      drafts.push({ ...draft, attachments: draft.attachments.map(attachFile) });
    },
    async shareFile(file) {
      failure.throwIfFailing();
      sharedFiles.push(attachFile(file));
    },
    getLastDraft,
    getLastAttachment(extension) {
      const attachment = getLastDraft().attachments.find(({ name }) => name.endsWith(extension));
      if (!attachment) {
        throw new Error(`The last mail draft has no attachment with extension "${extension}"`);
      }
      return attachment;
    },
    setFailing: failure.setFailing,
    isFailing: failure.isFailing,
  };
}
