import '../../../../test/device/mockDeviceLibraries';
import { captureConsoleErrors } from '../../../../test/device/captureConsoleErrors';
import { describeOnPlatform } from '../../../../test/device/describeOnPlatform';
import { fileSystemMock, fileSystemModule } from '../../../../test/device/fileSystemMock';
import { cacheExternalFile } from './cacheExternalFile';
import { fileStore } from './fileStore';

captureConsoleErrors();

test('caches the content of a file whose URI is percent-encoded', async () => {
  const uri = fileSystemMock.addExternalFile('Tür 100%.whorder', 'json');

  const { file } = await cacheExternalFile(uri);

  expect(await fileSystemModule.readFile(file?.path ?? '')).toBe('json');
});

test.each([
  { uri: 'file:///Inbox/T%C3%BCr%201.whorder', expectedName: 'Tür 1.whorder' },
  { uri: 'content://documents/primary%3ADownload%2Fa.whorder', expectedName: 'a.whorder' },
  { uri: 'content://mail/attachments/7?type=application/json', expectedName: '7' },
  { uri: 'content://mail/100%.whorder', expectedName: '100%.whorder' },
])('names $uri $expectedName when no name is given', async ({ uri, expectedName }) => {
  expect(await cacheExternalFile(uri, null)).toMatchObject({ name: expectedName });
});

test('keeps the given name out of the path', async () => {
  const uri = fileSystemMock.addExternalFile('a.whorder', 'json');

  const { file } = await cacheExternalFile(uri, '../../a.whorder');

  expect(file?.path).not.toContain('..');
});

test('returns no file when copying fails', async () => {
  const uri = fileSystemMock.addExternalFile('a.whorder', 'json');
  fileSystemMock.fillDisk();

  expect(await cacheExternalFile(uri)).toEqual({ name: 'a.whorder', file: null });
});

describeOnPlatform('ios', () => {
  test('leaves no copy in the inbox that removeAllFiles would miss', async () => {
    await cacheExternalFile(fileSystemMock.addExternalFile('a.whorder', 'json'));

    await fileStore.removeAllFiles();

    expect(fileSystemMock.getPaths()).toEqual([]);
  });
});

describeOnPlatform('android', () => {
  test('leaves the file of the other app in place', async () => {
    const uri = fileSystemMock.addExternalFile('a.whorder', 'json');
    await cacheExternalFile(uri);

    await fileStore.removeAllFiles();

    expect(fileSystemMock.getPaths()).toEqual([uri]);
  });
});
