import fc from 'fast-check';
import { createFakeKeyValueStore } from '../../../dev/fakes/createFakeKeyValueStore';
import { createFakeServices } from '../../../dev/fakes/createFakeServices';
import { calculateDurationMinutes } from '../../../src/domain/duration';
import { parseTransferPayload } from '../../../src/domain/transferPayload';
import { describeError } from '../../../src/i18n/describeError';
import { getTranslator } from '../../../src/i18n/translator';
import { markDone, markInvoiced } from '../../../src/store/orders/orderThunks';
import type { AppData } from '../../../src/types/appData';
import type { Result } from '../../../src/types/result';
import { startOfficeWithAllRecords } from '../../factories/allRecords';
import { exportText, tryRecoverText, tryRestoreText } from '../../factories/exportFiles';
import { signOrder } from '../../factories/signatures';
import { startPhone, startPhonesWithOrder, type TestPhone } from '../../factories/testPhone';
import { unwrap } from '../../factories/unwrap';
import { getRunParameters, PROPERTY_TIMEOUT_MS } from '../runParameters';
import { createByteMutations, createStructuralMutations } from './mutations';

/** The times file adds, corrects and deletes entries, some of them invoiced. */
async function createTransferFiles() {
  const { office, employee, orderId } = await startPhonesWithOrder({ roundingMin: 15 });
  const materials = [{ name: 'Grout', quantity: 2.5, unit: 'kg' }];
  const corrected = await employee.addEntry(orderId, { note: 'Öl', materials });
  const deleted = await employee.addEntry(orderId, { manualMinutes: '1:00' });
  await office.importText(await employee.sendTimes(orderId));
  unwrap(await office.dispatch(markInvoiced(orderId)));
  await employee.editEntry(corrected, { end: '11:00' });
  await employee.deleteEntry(deleted);
  await employee.addEntry(orderId, { start: '13:00', end: '17:07', breakMin: '30', materials });
  await employee.addEntry(orderId, { manualMinutes: '0:45' });
  await signOrder(employee, orderId, { path: 'M10 20L300 150' });
  unwrap(await employee.dispatch(markDone(orderId)));
  const otherOrderId = await office.createOrder({ customerPhone: '+49 30 123456' });
  const timesFile = await employee.sendTimes(orderId);
  return { phone: office, texts: [timesFile, timesFile, await office.handOut(otherOrderId)] };
}

async function createExportFiles() {
  const phone = await startOfficeWithAllRecords();
  return { phone, texts: [await exportText(phone)] };
}

async function importTransferFile(phone: TestPhone, text: string): Promise<Result<unknown>> {
  const result = await phone.tryImportText(text);
  if (result.ok) {
    const payload = unwrap(parseTransferPayload(text));
    const { order, entries } = phone.getOrder(payload.order.id);
    const knownIds = [...entries.map(({ id }) => id), ...order.entryDeletions.map(d => d.entryId)];
    expect(knownIds).toEqual(expect.arrayContaining(payload.entries.map(({ id }) => id)));
  }
  return result;
}

function expectConsistentEntries({ orders }: AppData) {
  const entries = orders.flatMap(aggregate => aggregate.entries);
  const inconsistentEntries = orders.flatMap(({ order, entries: orderEntries }) =>
    orderEntries.filter(
      entry =>
        entry.durationMin !== calculateDurationMinutes(entry) ||
        !order.operations.some(({ id }) => id === entry.operationId),
    ),
  );
  expect(inconsistentEntries).toEqual([]);
  expect(new Set(entries.map(({ id }) => id)).size).toBe(entries.length);
}

async function expectDurableData(phone: TestPhone) {
  const data = phone.getData();
  expectConsistentEntries(data);
  expect((await startPhone(phone.services)).getData()).toEqual(data);
  unwrap(await tryRestoreText(phone, await exportText(phone)));
  expect(phone.getData().orders).toEqual(data.orders);
}

async function expectImportOrRefusal(
  source: TestPhone,
  importFile: (phone: TestPhone) => Promise<Result<unknown>>,
) {
  const { values } = source.services.keyValueStore;
  const keyValueStore = createFakeKeyValueStore(values);
  const phone = await startPhone(createFakeServices({ keyValueStore }));
  const dataBefore = phone.getData();
  const valuesBefore = [...keyValueStore.values].join();

  const result = await importFile(phone);

  // An exception that the app catches and logs would otherwise pass for a refusal.
  expect(phone.services.logger.errors).toEqual([]);
  if (result.ok) {
    await expectDurableData(phone);
    return;
  }
  expect(describeError(getTranslator('en'), result.error)).not.toMatch(/errors\.|\{\{/);
  expect(phone.getData()).toEqual(dataBefore);
  expect([...keyValueStore.values].join()).toBe(valuesBefore);
}

describe.each([
  {
    file: 'a transfer file',
    createFiles: createTransferFiles,
    importFile: importTransferFile,
    runCount: 2_500,
  },
  {
    file: 'an export',
    createFiles: createExportFiles,
    importFile: tryRestoreText,
    runCount: 2_500,
  },
  {
    file: 'a recovered export',
    createFiles: createExportFiles,
    importFile: tryRecoverText,
    runCount: 300,
  },
])('$file', ({ createFiles, importFile, runCount }) => {
  test.each([
    { part: 'bytes', createMutations: createByteMutations },
    { part: 'values', createMutations: createStructuralMutations },
  ])(
    'is stored durably, or refused with a cause and without a write, when its $part are mutated',
    async ({ createMutations }) => {
      const { phone, texts } = await createFiles();
      const property = fc.asyncProperty(fc.oneof(...texts.map(createMutations)), text =>
        expectImportOrRefusal(phone, copy => importFile(copy, text)),
      );
      await fc.assert(property, getRunParameters(runCount));
    },
    PROPERTY_TIMEOUT_MS,
  );
});
