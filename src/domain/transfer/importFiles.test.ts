import { editSample, readSample } from '../../../test/factories/samples';
import { startOfficePhone } from '../../../test/factories/testPhone';
import { importSources, previewImport } from '../../store/transfer/transferThunks';
import { parseTransferPayload } from '../transferPayload';

const ORDER = { fileName: 'order.whorder', payload: parseTransferPayload(readSample('order')) };
const TIMES = { fileName: 'times.whorder', payload: parseTransferPayload(readSample('times')) };
const PHOTO = { fileName: 'photo.jpg', payload: parseTransferPayload('JFIF') };

test.each([
  ['the times precede their order', [TIMES, ORDER]],
  ['a refused file is among them', [ORDER, PHOTO, TIMES]],
  ['a file is chosen twice', [ORDER, TIMES, TIMES]],
])('imports each entry once when %s', async (_name, sources) => {
  const office = await startOfficePhone();
  await office.dispatch(importSources(sources));
  expect(office.getData().orders).toMatchObject([{ summary: { recordedMinutes: 675 } }]);
});

test('names the refused file', async () => {
  const office = await startOfficePhone();
  expect(office.dispatch(previewImport([PHOTO]))).toHaveProperty('value.items', [
    { fileName: 'photo.jpg', result: { ok: false, error: { code: 'notAWorkOrder' } } },
  ]);
});

test('changes nothing in a preview', async () => {
  const office = await startOfficePhone();
  office.dispatch(previewImport([ORDER, TIMES]));
  expect(office.getData().orders).toEqual([]);
});

test('refuses a file that uses an id of another order in the same import', async () => {
  const office = await startOfficePhone();
  const text = editSample('order', { order: { id: crypto.randomUUID() } });
  const otherOrder = { fileName: 'other.whorder', payload: parseTransferPayload(text) };
  expect(office.dispatch(previewImport([ORDER, otherOrder]))).toHaveProperty(
    'value.items.1.result.error.code',
    'idOfOtherOrder',
  );
});
