import { PROFILE_KEY } from '../../src/repository/recordKeys';
import { buildOperationInput } from '../factories/formValues';
import { startEmployeePhone, startOfficePhone } from '../factories/testPhone';
import { defineScenario } from './harness/defineScenario';

async function createDataWithLongNames() {
  const office = await startOfficePhone({ displayName: 'Maximiliane von Hohenberg-Schwarzenau' });
  await office.createOrder({
    title: 'Complete refurbishment of the central heating and hot water system, all floors',
    customerName: 'Wohnungsbaugenossenschaft Rheinisch-Bergischer Kreis eG',
    assigneeName: 'Bartholomew Featherstonehaugh',
    dueDate: null,
    operations: [buildOperationInput()],
  });
  return office.getData();
}

defineScenario('welcome', { data: 'fresh' }, async ({ page, t }) => {
  await page.getByRole('radio', { name: t('common.roles.office') }).click();
  await page.getByLabel(t('welcome.name')).fill('Dana');
});

defineScenario('welcome-errors', { data: 'fresh' }, async ({ page, t }) => {
  await page.getByRole('button', { name: t('welcome.start') }).click();
});

defineScenario('welcome-name-too-long', { data: 'fresh' }, async ({ page, t }) => {
  await page.getByRole('radio', { name: t('common.roles.employee') }).click();
  await page.getByLabel(t('welcome.name')).fill('Maximiliane Theresa von Hohenberg-Schwarzenau');
  await page.getByRole('button', { name: t('welcome.start') }).click();
});

defineScenario('office', { data: 'office' }, async () => {});

defineScenario('employee', { data: 'employee' }, async () => {});

defineScenario('long-names', { data: createDataWithLongNames }, async () => {});

defineScenario(
  'empty-office',
  { data: async () => (await startOfficePhone()).getData() },
  async () => {},
);

defineScenario(
  'empty-employee',
  { data: async () => (await startEmployeePhone()).getData() },
  async () => {},
);

defineScenario('ready-to-invoice', { data: 'office' }, async ({ page, t }) => {
  await page.getByRole('button', { name: t('orders.readyToInvoice') }).click();
});

defineScenario('search', { data: 'employee' }, async ({ page }) => {
  await page.getByRole('searchbox').fill('leak');
});

defineScenario('no-match', { data: 'office' }, async ({ page }) => {
  await page.getByRole('searchbox').fill('chimney');
});

(['office', 'employee'] as const).forEach(data =>
  defineScenario(`menu-${data}`, { data }, async ({ page, t }) => {
    await page.getByRole('button', { name: t('orders.menu.title') }).click();
  }),
);

defineScenario('damaged-record', { data: 'office' }, async ({ evaluate }) => {
  await evaluate(({ services: { keyValueStore }, startApp }, profileKey) => {
    const key = [...keyValueStore.values.keys()].find(name => name.endsWith(profileKey)) ?? '';
    keyValueStore.values.set(key.replace(profileKey, 'timer'), '{"orderId":');
    return startApp();
  }, PROFILE_KEY);
});
