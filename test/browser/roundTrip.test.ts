import { requireValue } from '../factories/unwrap';
import { decodeQrScreenshot } from './harness/decodeQrScreenshot';
import { openPhone, type BrowserPhone } from './harness/openPhone';
import { pressButtons } from './harness/pressButtons';

async function openFreshPhone(role: string, name: string) {
  const phone = await openPhone({ data: 'fresh' });
  await phone.page.getByRole('radio', { name: role }).click();
  await phone.page.getByLabel('Your name').fill(name);
  await pressButtons(phone, 'Get started');
  return phone;
}

async function createOrder(office: BrowserPhone) {
  const fillField = (name: string, text: string) =>
    office.page.getByRole('textbox', { name, exact: true }).fill(text);
  await pressButtons(office, 'Create order');
  await fillField('Title', 'Tür ölen');
  await fillField('Customer', 'Familie Müller');
  await pressButtons(office, 'Add operation');
  await fillField('Name', 'Schleifen');
  await fillField('Planned hours', '2,25');
  await pressButtons(office, 'Add another');
  await fillField('Name', 'Ölen');
  await pressButtons(office, 'Done', 'Save order');
}

async function handOutByCode(office: BrowserPhone, employee: BrowserPhone) {
  await pressButtons(office, 'Hand out');
  await office.page.getByLabel('QR code of WO-0001').waitFor();
  const codeText = requireValue(await decodeQrScreenshot(office.page));
  await pressButtons(office, 'Back', 'Back');
  await pressButtons(employee, 'Scan or import order');
  await employee.evaluate(({ services }, text) => services.qrScanner.showCode(text), codeText);
  await pressButtons(employee, 'Import');
}

async function recordTime(employee: BrowserPhone) {
  await pressButtons(employee, 'Start timer for Ölen');
  await employee.evaluate(({ services }) => services.clock.advanceMinutes(135));
  await pressButtons(employee, 'Stop timer', 'Mark done', 'Tap to confirm instead');
}

async function returnTimesByMail(employee: BrowserPhone, office: BrowserPhone) {
  await pressButtons(employee, 'Send times', 'Send e-mail', 'Yes');
  const attachment = await employee.evaluate(({ services }) =>
    services.mailer.getLastAttachment('.whorder'),
  );
  await office.evaluate(({ services }, file) => services.filePicker.queueFiles(file), attachment);
  await pressButtons(office, 'Add or import', /^Choose file,/, 'Import', 'Done', 'Back');
}

test('makes the employee’s hours ready to invoice, starting from two fresh installs', async () => {
  const office = await openFreshPhone('Office', 'Dana');
  const employee = await openFreshPhone('Employee', 'Alex');

  await createOrder(office);
  await handOutByCode(office, employee);
  await recordTime(employee);
  await returnTimesByMail(employee, office);

  const summary = office.page.getByRole('button', { name: /^Ready to invoice/ });
  expect(await summary.getAttribute('aria-label')).toBe('Ready to invoice · 1 order, 2:15 h');
});
