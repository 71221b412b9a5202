import '../../../../test/device/mockDeviceLibraries';
import { captureConsoleErrors } from '../../../../test/device/captureConsoleErrors';
import { documentPickerMock } from '../../../../test/device/documentPickerMock';
import { fileSystemMock } from '../../../../test/device/fileSystemMock';
import { filePicker } from './filePicker';
import { fileStore } from './fileStore';

captureConsoleErrors();

const buildDocument = (name: string) => ({ name, uri: fileSystemMock.addExternalFile(name, '{}') });

describe('pickFiles', () => {
  test.each([
    { allowsMultiple: false, expectedNames: ['a.whorder'] },
    { allowsMultiple: true, expectedNames: ['a.whorder', 'b.whorder'] },
  ])(
    'returns $expectedNames when allowsMultiple is $allowsMultiple',
    async ({ allowsMultiple, expectedNames }) => {
      documentPickerMock.selection = [buildDocument('a.whorder'), buildDocument('b.whorder')];

      const files = await filePicker.pickFiles({ allowsMultiple });

      expect(files.map(({ file }) => file?.name)).toEqual(expectedNames);
    },
  );

  test('returns the other files when one cannot be copied', async () => {
    documentPickerMock.selection = [
      { name: 'gone.whorder', uri: 'content://gone' },
      buildDocument('b.whorder'),
    ];

    expect(await filePicker.pickFiles({ allowsMultiple: true })).toMatchObject([
      { name: 'gone.whorder', file: null },
      { name: 'b.whorder', file: { name: 'b.whorder' } },
    ]);
  });

  test('returns no files when the user cancels', async () => {
    documentPickerMock.errorCode = 'OPERATION_CANCELED';

    expect(await filePicker.pickFiles({ allowsMultiple: true })).toEqual([]);
  });

  test('rejects when the dialog cannot open', async () => {
    documentPickerMock.errorCode = 'NULL_PRESENTER';

    await expect(filePicker.pickFiles({ allowsMultiple: true })).rejects.toThrow('NULL_PRESENTER');
  });
});

describe('saveFile', () => {
  const writeExport = () => fileStore.writeText('export.json', '{}');

  test('saves the content under the name of the file', async () => {
    const outcome = await filePicker.saveFile(await writeExport());

    expect(outcome).toBe('saved');
    expect(documentPickerMock.savedDocuments).toEqual([{ name: 'export.json', text: '{}' }]);
  });

  test('keeps the cached file', async () => {
    const file = await writeExport();

    await filePicker.saveFile(file);

    expect(await fileStore.readText(file)).toBe('{}');
  });

  test('returns cancelled when the user cancels', async () => {
    documentPickerMock.errorCode = 'OPERATION_CANCELED';

    expect(await filePicker.saveFile(await writeExport())).toBe('cancelled');
  });

  test('rejects when the library resolves with an error', async () => {
    documentPickerMock.writeError = 'No data was copied';

    await expect(filePicker.saveFile(await writeExport())).rejects.toThrow('No data was copied');
  });
});
