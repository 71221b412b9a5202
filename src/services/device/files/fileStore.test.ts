import '../../../../test/device/mockDeviceLibraries';
import { fileSystemMock } from '../../../../test/device/fileSystemMock';
import { fileStore } from './fileStore';

afterEach(() => jest.useRealTimers());

test('reads back a written text with its byte-order mark', async () => {
  const file = await fileStore.writeText('hours.csv', '\uFEFFTür ölen');

  expect(await fileStore.readText(file)).toBe('\uFEFFTür ölen');
});

test('ends the path in the name, which mail apps show', async () => {
  const file = await fileStore.writeText('hours.csv', '');

  expect(file).toEqual({ name: 'hours.csv', path: expect.stringMatching(/\/hours\.csv$/) });
});

test('keeps an earlier file when its name is used again', async () => {
  const earlierFile = await fileStore.writeText('hours.csv', 'earlier');

  await fileStore.writeText('hours.csv', 'later');

  expect(await fileStore.readText(earlierFile)).toBe('earlier');
});

test('counts bytes, not characters', async () => {
  expect(await fileStore.getByteCount(await fileStore.writeText('hours.csv', 'Öl'))).toBe(3);
});

test('rejects a write when the disk is full', async () => {
  fileSystemMock.fillDisk();

  await expect(fileStore.writeText('hours.csv', '')).rejects.toThrow('ENOSPC');
});

test('rejects a read when the file was removed', async () => {
  const file = await fileStore.writeText('hours.csv', '');
  await fileStore.removeAllFiles();

  await expect(fileStore.readText(file)).rejects.toThrow('no such file');
});

test('removes only the files written before epochMs', async () => {
  jest.useFakeTimers({ now: 1_000 });
  await fileStore.writeText('old.csv', '');
  jest.setSystemTime(2_000);
  const newFile = await fileStore.writeText('new.csv', '');

  await fileStore.removeFilesOlderThan(2_000);

  expect(fileSystemMock.getPaths()).toEqual([newFile.path]);
});

test('resolves removeAllFiles when no file was ever written', async () => {
  await expect(fileStore.removeAllFiles()).resolves.toBeUndefined();
});
