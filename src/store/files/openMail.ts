import type { TextFile } from '../../documents/documentContext';
import type { CachedFile } from '../../services/FileStore';
import type { MailDraft } from '../../services/Mailer';
import type { Result } from '../../types/result';
import { fail, succeed } from '../../utils/result';
import type { AppThunk } from '../storeTypes';

export interface Mail extends Omit<MailDraft, 'attachments'> {
  attachments: readonly (TextFile | CachedFile)[];
}

/** A success means that the composer opened. Only the user knows whether the mail was sent. */
export function openMail({ attachments, ...mail }: Mail): AppThunk<Promise<Result>> {
  return async (_dispatch, _getState, { services: { fileStore, mailer, logger } }) => {
    try {
      const files = await Promise.all(
        attachments.map(file =>
          'text' in file ? fileStore.writeText(file.name, file.text) : file,
        ),
      );
      await mailer.openDraft({ ...mail, attachments: files });
      return succeed(undefined);
    } catch (error) {
      logger.logError('Opening the mail composer failed', error);
      return fail('mailFailed');
    }
  };
}
