import '../../../test/device/mockDeviceLibraries';
import { describeOnPlatform } from '../../../test/device/describeOnPlatform';
import { shareMock } from '../../../test/device/shareMock';
import type { MailDraft } from '../Mailer';
import { fileStore } from './files/fileStore';
import { mailer } from './mailer';

const EXPECTED_CONTENT = {
  email: 'office@example.com',
  subject: 'Times for WO-0012',
  message: 'Total 4:00 h',
  attachmentTexts: ['csv', 'json'],
};

async function buildDraft(overrides?: Partial<MailDraft>): Promise<MailDraft> {
  return {
    recipient: 'office@example.com',
    subject: 'Times for WO-0012',
    body: 'Total 4:00 h',
    attachments: [
      await fileStore.writeText('WO-0012.csv', 'csv'),
      await fileStore.writeText('WO-0012.whorder', 'json'),
    ],
    ...overrides,
  };
}

describe('openDraft', () => {
  test('passes no address when recipient is null', async () => {
    await mailer.openDraft(await buildDraft({ recipient: null }));

    expect(shareMock.openedDialogs).toMatchObject([{ email: undefined }]);
  });

  test('opens a draft without attachments', async () => {
    await mailer.openDraft(await buildDraft({ attachments: [] }));

    expect(shareMock.openedDialogs).toMatchObject([{ attachmentTexts: [] }]);
  });

  test('resolves when the user cancels the share sheet', async () => {
    Object.assign(shareMock, { hasMailAccount: false, isCancelled: true });

    await expect(mailer.openDraft(await buildDraft())).resolves.toBeUndefined();
  });

  test('rejects when the dialog fails', async () => {
    shareMock.isFailing = true;

    await expect(mailer.openDraft(await buildDraft())).rejects.toThrow('error');
  });

  test('rejects when an attachment no longer exists', async () => {
    const draft = await buildDraft();
    await fileStore.removeAllFiles();

    await expect(mailer.openDraft(draft)).rejects.toThrow('no such file');
  });

  describeOnPlatform('ios', () => {
    test('opens the composer with the whole draft', async () => {
      await mailer.openDraft(await buildDraft());

      expect(shareMock.openedDialogs).toEqual([{ kind: 'composer', ...EXPECTED_CONTENT }]);
    });

    test('opens the share sheet with the whole draft when there is no mail account', async () => {
      shareMock.hasMailAccount = false;

      await mailer.openDraft(await buildDraft());

      expect(shareMock.openedDialogs).toEqual([{ kind: 'shareSheet', ...EXPECTED_CONTENT }]);
    });
  });

  describeOnPlatform('android', () => {
    test('offers the whole draft to every app in the share sheet', async () => {
      await mailer.openDraft(await buildDraft());

      expect(shareMock.openedDialogs).toEqual([{ kind: 'shareSheet', ...EXPECTED_CONTENT }]);
    });
  });
});

describe('shareFile', () => {
  test('opens the share sheet with the file', async () => {
    await mailer.shareFile(await fileStore.writeText('WO-0012.pdf', 'pdf'));

    expect(shareMock.openedDialogs).toEqual([{ kind: 'shareSheet', attachmentTexts: ['pdf'] }]);
  });

  test('resolves when the user cancels', async () => {
    const file = await fileStore.writeText('WO-0012.pdf', 'pdf');
    shareMock.isCancelled = true;

    await expect(mailer.shareFile(file)).resolves.toBeUndefined();
  });

  test('rejects when the share sheet fails', async () => {
    const file = await fileStore.writeText('WO-0012.pdf', 'pdf');
    shareMock.isFailing = true;

    await expect(mailer.shareFile(file)).rejects.toThrow('error');
  });
});
