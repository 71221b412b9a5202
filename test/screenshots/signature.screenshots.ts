import { LIMITS } from '../../src/constants/limits';
import { startTimer } from '../../src/store/timer/timerThunks';
import type { TimeEntry } from '../../src/types/timeEntry';
import { drawSignature } from '../browser/harness/drawSignature';
import type { BrowserPhone } from '../browser/harness/openPhone';
import { signOrder } from '../factories/signatures';
import { startEmployeePhone, startOfficePhone, type TestPhone } from '../factories/testPhone';
import { defineScenario } from './harness/defineScenario';

const LETTERHEAD = {
  businessName: 'Brook & Sons Plumbing',
  businessContact: '4 Mill Way, Leeds · 0113 496 0000',
};

type Preparation = (phone: TestPhone, orderId: string, entry: TimeEntry) => Promise<unknown>;

/** An employee's order with two entries and materials, after `prepare` has run on it. */
function createOrderData(prepare?: Preparation) {
  return async () => {
    const office = await startOfficePhone(LETTERHEAD);
    const employee = await startEmployeePhone();
    const orderId = await office.createOrder();
    await employee.importText(await office.handOut(orderId));
    const operationId = employee.getOperationId(orderId, 'Strip out');
    await employee.addEntry(orderId, { operationId, date: '2027-01-11' });
    const entry = await employee.addEntry(orderId, {
      breakMin: '30',
      note: 'Shower wall tiled and grouted',
      materials: [{ name: 'Wall tile 30×60', quantity: 12.5, unit: 'm²' }],
    });
    await prepare?.(employee, orderId, entry);
    return employee.getData();
  };
}

async function createEmptyOrderData() {
  const office = await startOfficePhone();
  await office.createOrder();
  return office.getData();
}

const unsigned = { data: createOrderData() };
const signed = { data: createOrderData((phone, orderId) => signOrder(phone, orderId)) };
const timerRunning = {
  data: createOrderData((phone, orderId, { operationId }) =>
    phone.dispatch(startTimer({ orderId, operationId })),
  ),
};
const partlySigned = {
  data: createOrderData(async (phone, orderId) => {
    await signOrder(phone, orderId);
    await phone.sendTimes(orderId);
    await phone.addEntry(orderId, { manualMinutes: '1:30' });
  }),
};
const changed = {
  data: createOrderData(async (phone, orderId, entry) => {
    await signOrder(phone, orderId, { signerName: 'Dr Annegret Miller-Featherstonehaugh' });
    await phone.editEntry(entry, { end: '13:00' });
  }),
};
const limitReached = {
  data: createOrderData((phone, orderId) =>
    Promise.all(Array.from({ length: LIMITS.maxSignatureCount }, () => signOrder(phone, orderId))),
  ),
};

function openOrder({ page }: BrowserPhone) {
  return page.getByText('Bathroom renovation', { exact: true }).click();
}

async function openOrderAction(phone: BrowserPhone, action: 'sign' | 'jobSheet') {
  const { page, t } = phone;
  await openOrder(phone);
  await page.getByRole('button', { name: t('common.moreActions') }).click();
  await page
    .getByRole('dialog')
    .getByRole('button', { name: t(`orderDetail.actions.${action}`) })
    .click();
}

const openSignature = (phone: BrowserPhone) => openOrderAction(phone, 'sign');
const openJobSheet = (phone: BrowserPhone) => openOrderAction(phone, 'jobSheet');

async function openPad(phone: BrowserPhone) {
  const { page, t } = phone;
  await openSignature(phone);
  await page.getByLabel(t('signature.signerName')).fill('Kim Miller');
  await page.getByRole('button', { name: t('signature.continue') }).click();
}

async function showSection(phone: BrowserPhone) {
  await openOrder(phone);
  const drawing = phone.page.getByRole('img', { name: /Miller/ });
  await drawing.evaluate(element => element.scrollIntoView({ block: 'center' }));
}

async function showJobSheetSignature(phone: BrowserPhone) {
  await openJobSheet(phone);
  const drawing = phone.page.getByRole('img', { name: /Miller/ }).last();
  await drawing.evaluate(element => element.scrollIntoView({ block: 'center' }));
}

defineScenario('review', unsigned, openSignature);
defineScenario('review-limit', limitReached, openSignature);
defineScenario('review-timer-and-name-error', timerRunning, async phone => {
  await openSignature(phone);
  await phone.page.getByRole('button', { name: phone.t('signature.continue') }).click();
});
defineScenario('pad-error', unsigned, async phone => {
  await openPad(phone);
  await phone.page.getByRole('button', { name: phone.t('signature.save') }).click();
});
defineScenario('pad-drawn', unsigned, async phone => {
  await openPad(phone);
  await drawSignature(phone.page.getByLabel(phone.t('signature.padLabel')));
});
defineScenario('section-signed', signed, showSection);
defineScenario('section-partial', partlySigned, showSection);
defineScenario('section-changed', changed, showSection);
defineScenario('sheet', signed, openJobSheet);
defineScenario('sheet-signature', signed, showJobSheetSignature);
defineScenario('sheet-parts', partlySigned, showJobSheetSignature);
defineScenario('sheet-changed', changed, openJobSheet);
defineScenario('sheet-no-letterhead', { data: createEmptyOrderData }, openJobSheet);
