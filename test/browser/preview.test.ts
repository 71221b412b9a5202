import { openPage } from './harness/browser';
import { openPhone } from './harness/openPhone';

async function openPreview() {
  const page = await openPage({ viewport: { width: 1440, height: 940 } });
  await page.goto('/');
  const office = page.frameLocator('[title="Office phone"]');
  const employee = page.frameLocator('[title="Employee phone"]');
  return { page, office, employee };
}

test('starts a phone with demo data on the Orders tab', async () => {
  const { page, t } = await openPhone({ data: 'office' });

  const ordersTab = page.getByRole('tab', { name: t('common.tabs.orders') });

  expect(await ordersTab.getAttribute('aria-selected')).toBe('true');
});

test('previews the office’s order when the employee’s camera is pointed at its code', async () => {
  const { page, office, employee } = await openPreview();
  await office.getByText('Practice lighting').click();
  await office.getByRole('button', { name: 'Hand out' }).click();
  await office.getByLabel('QR code of WO-0015').waitFor();
  await employee.getByRole('button', { name: 'Scan' }).click();
  await employee.getByText('Point the camera').waitFor();

  await page.getByRole('button', { name: 'Point at the Office phone' }).click();

  expect(await employee.getByText(/^New work order/).textContent()).toContain('WO-0015');
});

test('previews the employee’s times when the attachment is opened on the office phone', async () => {
  const { page, office, employee } = await openPreview();
  await employee.getByText('Leak search', { exact: true }).click();
  await employee.getByRole('button', { name: 'Send times' }).click();
  await employee.getByRole('button', { name: 'Send e-mail' }).click();

  await page.getByRole('button', { name: 'Open on Office' }).click();

  expect(await office.getByText(/^Times from Alex/).textContent()).toContain('WO-0011');
});

test("keeps a phone's data when the preview is reloaded", async () => {
  const { page, employee } = await openPreview();
  const ordersTab = employee.getByRole('tab', { name: 'Orders' });
  await ordersTab.waitFor();

  await page.reload();

  expect(await ordersTab.getAttribute('aria-selected')).toBe('true');
});
