import { startPhonesWithOrder } from '../factories/testPhone';
import { drawSignature } from './harness/drawSignature';
import { openPhone, type BrowserPhone } from './harness/openPhone';
import { pressButtons } from './harness/pressButtons';

async function recordWork(phone: BrowserPhone) {
  const { page } = phone;
  await page.getByText('Bathroom renovation', { exact: true }).click();
  await pressButtons(phone, 'Add entry');
  await page.getByRole('radio', { name: 'Duration only' }).click();
  await page.getByRole('textbox', { name: 'Duration' }).fill('3:45');
  await pressButtons(phone, 'Add material');
  await page.getByRole('textbox', { name: 'Material' }).fill('Grout');
  await page.getByRole('textbox', { name: 'Quantity' }).fill('2,5');
  await page.getByRole('textbox', { name: 'Unit' }).fill('kg');
  await pressButtons(phone, 'Add', 'Save entry');
}

async function collectSignature(phone: BrowserPhone) {
  const { page } = phone;
  await pressButtons(phone, 'More actions', 'Customer’s signature');
  await page.getByLabel('Name of the person who signs').fill('Kim Miller');
  await pressButtons(phone, 'Continue to sign');
  await drawSignature(page.getByLabel('Signature box'));
  await pressButtons(phone, 'Save signature');
}

async function transferTimes(employee: BrowserPhone, office: BrowserPhone) {
  await pressButtons(employee, 'Send times', 'Send e-mail', 'Yes');
  const file = await employee.evaluate(({ services }) =>
    services.mailer.getLastAttachment('.whorder'),
  );
  await office.evaluate(
    ({ services }, timesFile) => services.incomingFiles.openFile(timesFile),
    file,
  );
  await pressButtons(office, 'Import', 'Done');
}

async function shareJobSheetHtml(phone: BrowserPhone) {
  await pressButtons(phone, 'More actions', 'Job sheet', 'Share');
  return phone.evaluate(({ services }) => services.mailer.sharedFiles[0]?.text);
}

test('gives the office the employee’s signed job sheet when the times are imported', async () => {
  const phones = await startPhonesWithOrder();
  const employee = await openPhone({ data: phones.employee.getData() });
  const office = await openPhone({ data: phones.office.getData() });
  await recordWork(employee);
  await collectSignature(employee);

  await transferTimes(employee, office);

  const officeSheet = await shareJobSheetHtml(office);
  expect(officeSheet).toMatch(/Grout.*2\.5 kg.*3:45 h \(3\.75\).*<path\s+d="M\d.*Kim Miller/s);
  expect(officeSheet).toBe(await shareJobSheetHtml(employee));
});
