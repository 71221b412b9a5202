import { startTimer } from '../../src/store/timer/timerThunks';
import type { BrowserPhone } from '../browser/harness/openPhone';
import { pressButtons } from '../browser/harness/pressButtons';
import { exportText } from '../factories/exportFiles';
import { startOfficePhone } from '../factories/testPhone';
import { defineScenario } from './harness/defineScenario';

async function openSettings({ page, t }: BrowserPhone, rowTitle?: string) {
  await page.getByRole('button', { name: t('common.tabs.settings') }).click();
  if (rowTitle) {
    await page.getByRole('button', { name: rowTitle }).click();
  }
}

async function startPhoneWithEntry() {
  const phone = await startOfficePhone();
  const orderId = await phone.createOrder();
  await phone.addEntry(orderId);
  return { phone, orderId };
}

async function createDataWithTimer() {
  const { phone, orderId } = await startPhoneWithEntry();
  await phone.dispatch(startTimer({ orderId, operationId: phone.getOperationId(orderId) }));
  return phone.getData();
}

async function queueExportFile({ evaluate }: BrowserPhone, editText = (text: string) => text) {
  const { phone } = await startPhoneWithEntry();
  const file = { name: 'export.json', text: editText(await exportText(phone)) };
  await evaluate(({ services }, queuedFile) => services.filePicker.queueFiles(queuedFile), file);
}

defineScenario('office', { data: 'office' }, phone => openSettings(phone));

defineScenario('employee-end', { data: 'employee' }, async phone => {
  await openSettings(phone);
  await phone.page.getByText(/^Craftslip \d/).scrollIntoViewIfNeeded();
});

defineScenario('name-missing', { data: 'office' }, async phone => {
  await openSettings(phone);
  await phone.page.getByLabel(phone.t('settings.name')).fill('');
});

const SHEET_NAMES = [
  'defaultBreak',
  'rounding',
  'reportRecipient',
  'letterhead',
  'orderNumber',
  'csvFormat',
  'language',
] as const;

SHEET_NAMES.forEach(name =>
  defineScenario(name, { data: 'office' }, phone =>
    openSettings(phone, phone.t(`settings.${name}.title`)),
  ),
);

defineScenario('order-number-too-low', { data: 'office' }, async phone => {
  const { page, t } = phone;
  await openSettings(phone, t('settings.orderNumber.title'));
  await page.getByLabel(t('settings.orderNumber.nextNumber')).fill('3');
  await page.getByRole('button', { name: t('common.save') }).click();
});

defineScenario('export-progress', { data: 'office' }, async phone => {
  await phone.evaluate(({ services }) => {
    services.filePicker.saveFile = () => new Promise(() => {});
  });
  await openSettings(phone, phone.t('dataExport.export.title'));
});

defineScenario('restore', { data: 'office' }, async phone => {
  await queueExportFile(phone);
  await openSettings(phone, phone.t('dataExport.restore.title'));
});

defineScenario('restore-with-timer', { data: createDataWithTimer }, async phone => {
  await queueExportFile(phone);
  await openSettings(phone, phone.t('dataExport.restore.title'));
});

defineScenario('restore-progress', { data: 'office' }, async phone => {
  const { t, evaluate } = phone;
  await queueExportFile(phone);
  await openSettings(phone, t('dataExport.restore.title'));
  await evaluate(({ services }) => {
    services.keyValueStore.setMany = () => new Promise(() => {});
  });
  await pressButtons(phone, t('dataExport.restore.replace'));
});

defineScenario('restore-refused', { data: 'office' }, async phone => {
  await queueExportFile(phone, text => text.replace('"durationMin":240', '"durationMin":241'));
  await openSettings(phone, phone.t('dataExport.restore.title'));
});

defineScenario('restore-intact-records', { data: 'fresh' }, async phone => {
  const { t } = phone;
  await queueExportFile(phone, text => text.replace('"durationMin":240', '"durationMin":241'));
  await pressButtons(phone, t('dataExport.restore.title'), t('dataExport.restore.refusal.recover'));
});

defineScenario('delete-all', { data: 'office' }, phone =>
  openSettings(phone, phone.t('dataExport.deletion.title')),
);

defineScenario('delete-all-typed', { data: createDataWithTimer }, async phone => {
  const { page, t } = phone;
  await openSettings(phone, t('dataExport.deletion.title'));
  await page.getByLabel(t('dataExport.deletion.fieldLabel', { word: 'DELETE' })).fill('DELETE');
});

defineScenario('privacy', { data: 'office' }, phone =>
  openSettings(phone, phone.t('privacy.title')),
);

defineScenario('license', { data: 'office' }, async phone => {
  await openSettings(phone, phone.t('privacy.title'));
  await phone.page.getByRole('button', { name: 'Apache License' }).click();
});

async function createUnexportedData() {
  return (await startPhoneWithEntry()).phone.getData();
}

defineScenario(
  'export-due',
  { data: createUnexportedData, now: '2027-02-15T09:00:00+01:00' },
  ({ page, t }) => page.getByRole('button', { name: t('dataExport.reminder.action') }).waitFor(),
);

defineScenario('restore-on-welcome', { data: 'fresh' }, async phone => {
  await queueExportFile(phone);
  await phone.page.getByRole('button', { name: phone.t('dataExport.restore.title') }).click();
});
