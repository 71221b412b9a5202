import { openPage } from './harness/browser';
import { openPhone } from './harness/openPhone';

const DESKTOP = { viewport: { width: 1440, height: 940 } };

test('starts a phone with demo data on the Orders tab', async () => {
  const { page, t } = await openPhone({ data: 'office' });

  const ordersTab = page.getByRole('tab', { name: t('common.tabs.orders') });

  expect(await ordersTab.getAttribute('aria-selected')).toBe('true');
});

test("keeps a phone's data when the preview is reloaded", async () => {
  const page = await openPage(DESKTOP);
  const ordersTab = page
    .frameLocator('[title="Employee phone"]')
    .getByRole('tab', { name: 'Orders' });
  await page.goto('/');
  await ordersTab.waitFor();

  await page.reload();

  expect(await ordersTab.getAttribute('aria-selected')).toBe('true');
});
