import { markInvoiced } from '../../src/store/orders/orderThunks';
import { startTimer } from '../../src/store/timer/timerThunks';
import type { BrowserPhone } from '../browser/harness/openPhone';
import { pressButtons } from '../browser/harness/pressButtons';
import { startPhonesWithOrder } from '../factories/testPhone';
import { defineScenario } from './harness/defineScenario';

const MATERIALS = [
  { name: 'Wall tiles 30 × 60', quantity: 6.5, unit: 'm²' },
  { name: 'Flexible adhesive', quantity: 2, unit: 'bag' },
];

async function createEmployeeData() {
  const { employee, orderId } = await startPhonesWithOrder({ roundingMin: 15 });
  const night = { date: '2027-01-11', start: '22:00', end: '02:30', endsNextDay: true };
  await employee.addEntry(orderId, { ...night, breakMin: '20' });
  await employee.addEntry(orderId, { end: '13:07', breakMin: '30', materials: MATERIALS });
  return employee.getData();
}

async function createInvoicedData() {
  const { office, orderId } = await startPhonesWithOrder();
  await office.addEntry(orderId, { breakMin: '30', note: 'North wall', materials: MATERIALS });
  await office.dispatch(markInvoiced(orderId));
  return office.getData();
}

async function createForgottenTimerData() {
  const { employee, orderId } = await startPhonesWithOrder();
  employee.services.clock.setTime('2027-01-12T15:30:00+01:00');
  await employee.dispatch(startTimer({ orderId, operationId: employee.getOperationId(orderId) }));
  return employee.getData();
}

async function openEditor({ page }: BrowserPhone, rowName: string) {
  await page.getByRole('button', { name: 'Miller family' }).click();
  await page.getByRole('button', { name: rowName }).first().click();
}

defineScenario('interval', { data: createEmployeeData }, phone => openEditor(phone, '08:00'));

defineScenario('next-day', { data: createEmployeeData }, phone => openEditor(phone, '22:00'));

defineScenario('error', { data: createEmployeeData }, async phone => {
  await openEditor(phone, '22:00');
  await phone.page.getByRole('switch').click();
  await phone.page.getByRole('button', { name: phone.t('entryEditor.save') }).click();
});

defineScenario(
  '12-hour-clock',
  { data: createEmployeeData, locale: { uses24HourClock: false } },
  phone => openEditor(phone, '10:00 PM'),
);

defineScenario('new-for-office', { data: 'office' }, phone =>
  openEditor(phone, phone.t('orderDetail.actions.addEntry')),
);

defineScenario('duration-for-office', { data: 'office' }, async phone => {
  const { page, t } = phone;
  await openEditor(phone, t('orderDetail.actions.addEntry'));
  await page.getByRole('radio', { name: t('entryEditor.modes.duration') }).click();
  await page.getByRole('textbox', { name: t('entryEditor.duration') }).fill('1,5');
});

defineScenario('time-picker', { data: createEmployeeData }, async phone => {
  await openEditor(phone, '08:00');
  await phone.page.getByRole('button', { name: `${phone.t('entryEditor.end')},` }).click();
});

defineScenario('materials', { data: createEmployeeData }, async phone => {
  await openEditor(phone, '08:00');
  await phone.page.getByText(phone.t('materials.add')).scrollIntoViewIfNeeded();
});

defineScenario('material-sheet', { data: createEmployeeData }, async phone => {
  await openEditor(phone, '08:00');
  await phone.page.getByText(phone.t('materials.add')).click();
});

defineScenario('delete', { data: createEmployeeData }, async phone => {
  await openEditor(phone, '08:00');
  await phone.page.getByRole('button', { name: phone.t('common.delete'), exact: true }).click();
});

defineScenario('after-stop', { data: 'employee' }, async phone => {
  const { t, evaluate } = phone;
  await pressButtons(phone, new RegExp(t('orders.continue', { operation: 'Tiling' })));
  await evaluate(({ services }) => services.clock.advanceMinutes(67));
  await pressButtons(phone, t('timer.stop'), t('timer.addDetails'));
});

defineScenario('read-only', { data: createInvoicedData }, phone => openEditor(phone, '08:00'));

defineScenario(
  'forgotten-timer',
  { data: createForgottenTimerData, now: '2027-01-13T07:00:00+01:00' },
  ({ page, t }) => page.getByRole('button', { name: t('timer.stop') }).click(),
);

defineScenario('time-missing', { data: 'employee' }, async phone => {
  await openEditor(phone, phone.t('orderDetail.actions.addEntry'));
  await pressButtons(phone, phone.t('entryEditor.save'));
});

defineScenario('break-too-long', { data: createEmployeeData }, async phone => {
  await openEditor(phone, '22:00');
  await phone.page.getByLabel(phone.t('entryEditor.customBreak')).fill('300');
  await pressButtons(phone, phone.t('entryEditor.save'));
});

defineScenario('duration-too-long', { data: createEmployeeData }, async phone => {
  const { page, t } = phone;
  await openEditor(phone, '08:00');
  await page.getByRole('radio', { name: t('entryEditor.modes.duration') }).click();
  await page.getByRole('textbox', { name: t('entryEditor.duration') }).fill('25:00');
  await pressButtons(phone, t('entryEditor.save'));
});

defineScenario(
  'timer-overlap',
  { data: 'employee', now: '2027-01-13T13:00:00+01:00' },
  async phone => {
    const { t, evaluate } = phone;
    await evaluate(({ services }) => services.clock.advanceMinutes(-90));
    await pressButtons(phone, new RegExp(t('orders.continue', { operation: 'Tiling' })));
    await evaluate(({ services }) => services.clock.advanceMinutes(90));
    await pressButtons(phone, t('timer.stop'), t('entryEditor.save'));
  },
);

defineScenario('material-errors', { data: createEmployeeData }, async phone => {
  const { page, t } = phone;
  await openEditor(phone, '08:00');
  await pressButtons(phone, t('materials.add'));
  await page.getByLabel(t('materials.quantity')).fill('1,250');
  await pressButtons(phone, t('common.add'));
});

defineScenario('write-failed', { data: createEmployeeData }, async phone => {
  await openEditor(phone, '08:00');
  await phone.page.getByLabel(phone.t('entryEditor.note')).fill('North wall');
  await phone.evaluate(({ services }) => services.keyValueStore.failNextWrite());
  await pressButtons(phone, phone.t('entryEditor.save'));
});

defineScenario(
  'time-picker-typing',
  { data: createEmployeeData, locale: { uses24HourClock: false } },
  async phone => {
    await openEditor(phone, '8:00 AM');
    await phone.page.getByRole('button', { name: `${phone.t('entryEditor.end')},` }).click();
    await phone.page.getByRole('button', { name: phone.t('common.typeTime') }).click();
  },
);
