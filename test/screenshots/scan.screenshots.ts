import { ANIMATION_DURATION_MS } from '../../src/theme/metrics';
import type { FakeCamera } from '../../dev/fakes/createFakeQrScanner';
import { markInvoiced } from '../../src/store/orders/orderThunks';
import type { TransferPayload } from '../../src/types/transfer';
import type { BrowserPhone } from '../browser/harness/openPhone';
import { editSample, readSample, SAMPLE_ORDER_ID } from '../factories/samples';
import { startOfficePhone } from '../factories/testPhone';
import { defineScenario } from './harness/defineScenario';

const { operations, entries }: TransferPayload = JSON.parse(readSample('times'));
const [stripOutEntry, tilingEntry, fixturesEntry] = entries;

const UPDATED_ORDER = editSample('order', {
  order: { dueDate: '2027-01-22', notes: 'Key is in the box.', updatedAt: '2027-01-01T08:00:00Z' },
  file: {
    operations: [
      { ...operations[1], plannedHours: 16 },
      { id: crypto.randomUUID(), position: 3, name: 'Seal joints', plannedHours: 1.5 },
    ],
  },
});

const CORRECTED_TIMES = editSample('times', {
  file: {
    entries: [
      { ...stripOutEntry, end: '2027-01-12T13:00:00+01:00', revision: 1 },
      { ...tilingEntry, note: 'North and east wall', revision: 1 },
      {
        ...tilingEntry,
        id: crypto.randomUUID(),
        end: '2027-01-13T09:00:00Z',
        materials: [{ name: 'Grout', quantity: 2.5, unit: 'kg' }],
      },
    ],
    deletedEntryIds: [fixturesEntry?.id],
    doneAt: '2027-01-13T12:00:00Z',
  },
});

async function createDataWithOrder() {
  const office = await startOfficePhone();
  await office.importText(readSample('order'));
  return office.getData();
}

async function createDataWithInvoicedTimes() {
  const office = await startOfficePhone();
  await office.importText(readSample('order'));
  await office.importText(readSample('times'));
  await office.dispatch(markInvoiced(SAMPLE_ORDER_ID));
  return office.getData();
}

async function openScan({ page, t, evaluate }: BrowserPhone, camera: Partial<FakeCamera> = {}) {
  await evaluate(({ services }, changes) => services.qrScanner.configureCamera(changes), camera);
  await page.getByRole('button', { name: t('common.tabs.scan'), exact: true }).click();
  await page.getByRole('button', { name: t('scan.chooseFile') }).waitFor();
}

async function chooseFiles(phone: BrowserPhone, textsByName: Record<string, string>) {
  const files = Object.entries(textsByName).map(([name, text]) => ({ name, text }));
  await openScan(phone);
  await phone.evaluate(({ services }, queued) => services.filePicker.queueFiles(...queued), files);
  await phone.page.getByRole('button', { name: phone.t('scan.chooseFile') }).click();
  await phone.page.getByRole('dialog').waitFor();
}

defineScenario('camera', { data: 'employee' }, openScan);

defineScenario('torch', { data: 'employee' }, async phone => {
  await openScan(phone);
  await phone.page.getByRole('button', { name: phone.t('scan.turnTorchOn') }).click();
});

defineScenario('asking', { data: 'employee' }, async phone => {
  await phone.evaluate(({ services }) => {
    services.qrScanner.requestPermission = () => new Promise(() => {});
  });
  await openScan(phone, { permission: 'undetermined' });
});

defineScenario('denied', { data: 'employee' }, phone => openScan(phone, { permission: 'denied' }));

defineScenario('no-camera', { data: 'employee' }, phone => openScan(phone, { isAvailable: false }));

defineScenario('file-only', { data: 'office' }, async ({ page, t, evaluate }) => {
  await evaluate(({ services }) => services.filePicker.cancelNextDialog());
  await page.getByRole('button', { name: t('orders.menu.title') }).click();
  await page.getByRole('button', { name: t('scan.chooseFile') }).click();
  await page.getByText(t('scan.camera.off.title')).waitFor();
});

defineScenario('incoming-file', { data: 'employee' }, async ({ page, evaluate }) => {
  const file = { name: 'WO-0012.whorder', text: readSample('order') };
  await evaluate(({ services }, attachment) => services.incomingFiles.openFile(attachment), file);
  await page.getByRole('dialog').waitFor();
});

defineScenario('order-preview', { data: 'employee' }, phone =>
  chooseFiles(phone, { 'WO-0012.whorder': readSample('order') }),
);

defineScenario('update-preview', { data: createDataWithInvoicedTimes }, phone =>
  chooseFiles(phone, { 'WO-0012.whorder': UPDATED_ORDER }),
);

defineScenario('times-preview', { data: createDataWithOrder }, phone =>
  chooseFiles(phone, { 'WO-0012-times-Alex.whorder': readSample('times') }),
);

defineScenario('corrections-preview', { data: createDataWithInvoicedTimes }, phone =>
  chooseFiles(phone, { 'WO-0012-times-Alex.whorder': CORRECTED_TIMES }),
);

defineScenario('result', { data: createDataWithInvoicedTimes }, async phone => {
  await chooseFiles(phone, { 'WO-0012-times-Alex.whorder': CORRECTED_TIMES });
  await phone.page.getByRole('button', { name: phone.t('scan.import'), exact: true }).click();
  await phone.page.getByText(phone.t('scan.result.heading')).waitFor();
});

defineScenario('several-files', { data: 'office' }, phone =>
  chooseFiles(phone, {
    'WO-0012.whorder': readSample('order'),
    'WO-0012-times-Alex.whorder': readSample('times'),
    'IMG_0412.jpg': 'JFIF',
  }),
);

defineScenario('not-a-work-order', { data: 'office' }, phone =>
  chooseFiles(phone, { 'IMG_0412.jpg': 'JFIF' }),
);

defineScenario('unknown-order', { data: 'office' }, phone =>
  chooseFiles(phone, { 'WO-0012-times-Alex.whorder': readSample('times') }),
);

defineScenario('damaged-file', { data: 'office' }, phone =>
  chooseFiles(phone, { 'times.whorder': editSample('times', { firstEntry: { breakMin: -5 } }) }),
);

defineScenario('file-too-large', { data: 'office' }, phone =>
  chooseFiles(phone, { 'video.whorder': ' '.repeat(5_000_001) }),
);

defineScenario('checking', { data: 'office' }, async phone => {
  // Holds back the timeout that starts the preview.
  await phone.page.evaluate(heldDelayMs => {
    const startTimeout = window.setTimeout.bind(window);
    Object.assign(window, {
      setTimeout: (callback: () => void, delayMs: number) =>
        delayMs === heldDelayMs ? 0 : startTimeout(callback, delayMs),
    });
  }, 2 * ANIMATION_DURATION_MS);
  const names = Array.from({ length: 20 }, (_, index) => `${index}.whorder`);
  await chooseFiles(phone, Object.fromEntries(names.map(name => [name, readSample('order')])));
});
