import { Platform } from 'react-native';
import Share, { Social } from 'react-native-share';
import type { MailDraft, Mailer } from '../Mailer';
import { toFileUrl } from './files/fileCache';

const NO_MAIL_ACCOUNT_CODE = 'com.rnshare';

function toShareOptions({ recipient, subject, body, attachments }: MailDraft) {
  return {
    email: recipient ?? undefined,
    subject,
    message: body,
    // Android fails on an empty list.
    urls: attachments.length > 0 ? attachments.map(toFileUrl) : undefined,
  };
}

function isNoMailAccountError(error: unknown): boolean {
  return error instanceof Object && 'code' in error && error.code === NO_MAIL_ACCOUNT_CODE;
}

async function openShareSheet(draft: MailDraft): Promise<void> {
  await Share.open({ ...toShareOptions(draft), failOnCancel: false });
}

async function openMailComposer(draft: MailDraft): Promise<void> {
  try {
    await Share.shareSingle({ ...toShareOptions(draft), social: Social.Email });
  } catch (error) {
    if (!isNoMailAccountError(error)) {
      throw error;
    }
    await openShareSheet(draft);
  }
}

export const mailer: Mailer = {
  // On Android, the library's e-mail target is Gmail only.
  openDraft: Platform.OS === 'ios' ? openMailComposer : openShareSheet,

  async shareFile(file) {
    await Share.open({ url: toFileUrl(file), failOnCancel: false });
  },
};
