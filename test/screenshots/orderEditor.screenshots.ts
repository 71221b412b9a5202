import { startTimer } from '../../src/store/timer/timerThunks';
import type { BrowserPhone } from '../browser/harness/openPhone';
import { buildOperationInput } from '../factories/formValues';
import { startOfficePhone } from '../factories/testPhone';
import { defineScenario } from './harness/defineScenario';

async function openNewOrder({ page, t }: BrowserPhone) {
  await page.getByRole('button', { name: t('orders.menu.title') }).click();
  await page.getByRole('button', { name: t('orders.create') }).click();
}

async function editOrder({ page, t }: BrowserPhone, title: string) {
  await page.getByRole('button', { name: title }).last().click();
  await page.getByRole('button', { name: t('orderDetail.actions.edit') }).click();
  await page.getByText(t('orderEditor.addOperation')).scrollIntoViewIfNeeded();
}

async function createDataWith50Operations() {
  const office = await startOfficePhone();
  const operations = Array.from({ length: 50 }, (_, index) =>
    buildOperationInput({ name: `Radiator in flat ${index + 1}`, plannedHours: 1.5 }),
  );
  const orderId = await office.createOrder({ title: 'Radiators', operations });
  await office.dispatch(startTimer({ orderId, operationId: office.getOperationId(orderId) }));
  return office.getData();
}

defineScenario('new', { data: 'office' }, async phone => {
  await openNewOrder(phone);
  await phone.page.getByLabel(phone.t('orderEditor.title'), { exact: true }).fill('Guest bathroom');
  await phone.page.getByLabel(phone.t('orderEditor.customer'), { exact: true }).fill('Mi');
});

defineScenario('errors', { data: 'office' }, async phone => {
  await openNewOrder(phone);
  await phone.page.getByRole('button', { name: phone.t('orderEditor.save') }).click();
});

defineScenario('invalid-values', { data: 'office' }, async phone => {
  const { page, t } = phone;
  await openNewOrder(phone);
  await page.getByLabel(t('orderEditor.title'), { exact: true }).fill('Guest bathroom '.repeat(6));
  await page.getByLabel(t('orderEditor.customer'), { exact: true }).fill('Kim Larsen');
  await page.getByLabel(t('orderEditor.customerPhone')).fill('ask Kim');
  await page.getByRole('button', { name: t('orderEditor.save') }).click();
});

defineScenario('due-date', { data: 'office' }, async phone => {
  await openNewOrder(phone);
  await phone.page.getByRole('button', { name: `${phone.t('orderEditor.dueDate')},` }).click();
});

defineScenario('operation-sheet', { data: 'office' }, async phone => {
  const { page, t } = phone;
  await openNewOrder(phone);
  await page.getByRole('button', { name: t('orderEditor.addOperation') }).click();
  await page.getByLabel(t('orderEditor.operation.plannedHours')).fill('2.1');
  await page.getByRole('button', { name: t('common.done'), exact: true }).click();
});

defineScenario('unsaved-changes', { data: 'office' }, async phone => {
  await openNewOrder(phone);
  await phone.page.getByLabel(phone.t('orderEditor.title'), { exact: true }).fill('Guest bathroom');
  await phone.page.getByRole('button', { name: phone.t('common.close') }).click();
});

defineScenario('operations', { data: 'office' }, phone => editOrder(phone, 'Bathroom renovation'));

defineScenario('hand-out-again', { data: 'office' }, async phone => {
  const { page, t } = phone;
  await editOrder(phone, 'Garden wall');
  await page.getByLabel(t('orderEditor.title'), { exact: true }).fill('Garden wall and gate');
  await page.getByRole('button', { name: t('orderEditor.save') }).click();
});

defineScenario('50-operations', { data: createDataWith50Operations }, phone =>
  editOrder(phone, 'Miller family'),
);

defineScenario('deletion-blocked', { data: createDataWith50Operations }, async phone => {
  await editOrder(phone, 'Miller family');
  await phone.page.getByRole('button', { name: /^Radiator in flat 1, 1:30/ }).click();
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: phone.t('common.delete') })
    .click();
});
