import '../../../../test/device/mockDeviceLibraries';
import { captureConsoleErrors } from '../../../../test/device/captureConsoleErrors';
import { describeOnPlatform } from '../../../../test/device/describeOnPlatform';
import { fileSystemMock } from '../../../../test/device/fileSystemMock';
import { linkingMock } from '../../../../test/device/linkingMock';
import { flushPromises } from '../../../../test/flushPromises';
import type { ExternalFile } from '../../FilePicker';
import type { IncomingFiles } from '../../IncomingFiles';
import { createIncomingFiles } from './createIncomingFiles';

captureConsoleErrors();

const addAttachment = () => fileSystemMock.addExternalFile('a.whorder', '{}');
const EXPECTED_FILE = { name: 'a.whorder', file: { name: 'a.whorder' } };

function collectFiles(incomingFiles: IncomingFiles): ExternalFile[] {
  const files: ExternalFile[] = [];
  incomingFiles.onFile(file => files.push(file));
  return files;
}

async function receiveUrl(url: string): Promise<void> {
  linkingMock.receiveUrl(url);
  await flushPromises();
}

test('reports the file that launched the app to a later handler', async () => {
  linkingMock.initialUrl = addAttachment();
  const incomingFiles = createIncomingFiles();
  await flushPromises();

  expect(collectFiles(incomingFiles)).toMatchObject([EXPECTED_FILE]);
});

test('does not report a file again to a second handler', async () => {
  linkingMock.initialUrl = addAttachment();
  const incomingFiles = createIncomingFiles();
  const unsubscribe = incomingFiles.onFile(jest.fn());
  await flushPromises();
  unsubscribe();

  expect(collectFiles(incomingFiles)).toEqual([]);
});

test('reports an attachment each time that it is opened with the running app', async () => {
  const files = collectFiles(createIncomingFiles());

  await receiveUrl(addAttachment());
  await receiveUrl(addAttachment());

  expect(files).toMatchObject([EXPECTED_FILE, EXPECTED_FILE]);
});

test('keeps a file for the next handler when the last one unsubscribed', async () => {
  const incomingFiles = createIncomingFiles();
  const unsubscribe = incomingFiles.onFile(jest.fn());
  unsubscribe();

  await receiveUrl(addAttachment());

  expect(collectFiles(incomingFiles)).toMatchObject([EXPECTED_FILE]);
});

test('reports the name alone when the file cannot be copied', async () => {
  const files = collectFiles(createIncomingFiles());
  fileSystemMock.fillDisk();

  await receiveUrl(addAttachment());

  expect(files).toEqual([{ name: 'a.whorder', file: null }]);
});

test('ignores a URL that names no file', async () => {
  const files = collectFiles(createIncomingFiles());

  await receiveUrl('https://example.com/a.whorder');

  expect(files).toEqual([]);
});

describeOnPlatform('android', () => {
  test('ignores a file URL', async () => {
    const files = collectFiles(createIncomingFiles());

    await receiveUrl(`file://${fileSystemMock.addTemporaryFile('private.db', '')}`);

    expect(files).toEqual([]);
  });
});
