import { MAX_EXPORT_FILE_BYTES } from '../../../src/domain/dataExport/exportFormat';
import { MAX_TRANSFER_FILE_BYTES } from '../../../src/domain/transfer/encodePayload';
import { readExportFile } from '../../../src/store/dataExport/restoreThunks';
import { readImportSource } from '../../../src/store/transfer/fileThunks';
import { exportText, tryRestoreText } from '../../factories/exportFiles';
import { editSample } from '../../factories/samples';
import { startOfficePhone } from '../../factories/testPhone';

const DEPTH = 200_000;
const NESTED_ARRAYS = `${'['.repeat(DEPTH)}${']'.repeat(DEPTH)}`;
const NESTED_OBJECTS = `${'{"v":'.repeat(DEPTH)}1${'}'.repeat(DEPTH)}`;

/** Reading the file would give another error, because its text is empty. */
async function startPhoneWithFile(byteCount: number) {
  const phone = await startOfficePhone();
  phone.services.fileStore.getByteCount = async () => byteCount;
  return { phone, file: phone.services.fileStore.copyFile({ name: 'large', text: '' }) };
}

test('refuses an oversized transfer file by its size alone', async () => {
  const { phone, file } = await startPhoneWithFile(MAX_TRANSFER_FILE_BYTES + 1);

  const { payload } = await phone.dispatch(readImportSource(file));

  expect(payload).toMatchObject({ error: { code: 'transferFileTooLarge' } });
});

test('refuses an oversized export by its size alone', async () => {
  const { phone, file } = await startPhoneWithFile(MAX_EXPORT_FILE_BYTES + 1);

  const result = await phone.dispatch(readExportFile(file));

  expect(result).toMatchObject({ error: { code: 'exportFileTooLarge' } });
});

describe.each([
  { name: 'nested arrays', json: NESTED_ARRAYS },
  { name: 'nested objects', json: NESTED_OBJECTS },
  { name: 'unclosed arrays', json: '['.repeat(DEPTH) },
])('with 200,000 $name', ({ json }) => {
  test('refuses a transfer file that consists of them', async () => {
    const phone = await startOfficePhone();

    expect(await phone.tryImportText(json)).toMatchObject({ error: { code: 'notAWorkOrder' } });
  });

  test('refuses a transfer file that has them in a field', async () => {
    const phone = await startOfficePhone();
    const text = editSample('order', { order: { notes: 'NESTED' } }).replace('"NESTED"', json);

    expect(await phone.tryImportText(text)).toMatchObject({ ok: false });
  });

  test('refuses an export that has them in a field', async () => {
    const phone = await startOfficePhone();
    const text = (await exportText(phone)).replace('"reminders":[]', `"reminders":[${json}]`);

    expect(await tryRestoreText(phone, text)).toMatchObject({ ok: false });
  });
});
