import type { CachedFile } from './FileStore';

export interface MailDraft {
  recipient: string | null;
  subject: string;
  body: string;
  attachments: CachedFile[];
}

/**
 * Neither platform reports whether a mail was sent: a method resolves when the system's dialog
 * opened, and rejects when it could not.
 */
export interface Mailer {
  /** Opens the mail composer, or the share sheet when there is no mail account. */
  openDraft(draft: MailDraft): Promise<void>;
  /** Opens the share sheet. */
  shareFile(file: CachedFile): Promise<void>;
}
