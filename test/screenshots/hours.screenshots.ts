import { LIMITS } from '../../src/constants/limits';
import { addDays } from '../../src/domain/time/calendar';
import type { BrowserPhone } from '../browser/harness/openPhone';
import { pressButtons } from '../browser/harness/pressButtons';
import { startOfficeWithEntryCount } from '../factories/manyEntries';
import { startOfficeWithAdjustment } from '../factories/partlyInvoicedOrder';
import { startOfficePhone, startPhonesWithOrder } from '../factories/testPhone';
import { defineScenario } from './harness/defineScenario';

const DEMO = { data: 'office' } as const;

const ADJUSTED = { data: async () => (await startOfficeWithAdjustment()).office.getData() };

async function createOverlapData() {
  const { office, employee, orderId } = await startPhonesWithOrder({
    displayName: 'Maximiliane Schwarzenberger-Lindqvist',
  });
  await office.addEntry(orderId, { employeeName: employee.getProfile().displayName });
  await employee.addEntry(orderId, { start: '11:00', end: '01:00', endsNextDay: true });
  await office.importText(await employee.sendTimes(orderId));
  return office.getData();
}

async function createHistoryData(weekCount: number) {
  const office = await startOfficePhone();
  const orderId = await office.createOrder();
  for (let index = 0; index < weekCount; index += 1) {
    const date = addDays('2027-01-12', -7 * index);
    await office.addEntry(orderId, { date, manualMinutes: String(3 + ((index * 5) % 7)) });
  }
  return office.getData();
}

function openTab({ page, t }: BrowserPhone) {
  return page.getByRole('tab', { name: t('common.tabs.hours') }).click();
}

async function openPeriodSheet(phone: BrowserPhone) {
  const { t } = phone;
  await openTab(phone);
  await pressButtons(phone, t('hours.period.chipLabel', { period: t('hours.period.week') }));
}

async function choosePeriod(phone: BrowserPhone, kind: 'month' | 'custom' | 'allTime') {
  await openPeriodSheet(phone);
  await phone.page.getByRole('radio', { name: phone.t(`hours.period.${kind}`) }).click();
}

async function chooseOrder(phone: BrowserPhone, title: string) {
  await openTab(phone);
  await pressButtons(phone, phone.t('hours.allOrders'));
  await phone.page.getByRole('radio', { name: title }).click();
}

async function showTotals({ page, t }: BrowserPhone) {
  await page.getByRole('radio', { name: t('hours.views.totals') }).click();
  await page.mouse.wheel(0, 380);
}

defineScenario('empty', { data: async () => (await startOfficePhone()).getData() }, openTab);

defineScenario('week', DEMO, openTab);

defineScenario('empty-week', DEMO, async phone => {
  await openTab(phone);
  await pressButtons(phone, phone.t('hours.next.week'));
});

defineScenario('period-sheet', DEMO, openPeriodSheet);

defineScenario('month', DEMO, phone => choosePeriod(phone, 'month'));

defineScenario('date-range-picker', DEMO, phone => choosePeriod(phone, 'custom'));

[
  { name: 'weeks', weekCount: 12 },
  { name: 'months', weekCount: 70 },
  { name: 'years', weekCount: 240 },
].forEach(({ name, weekCount }) =>
  defineScenario(`all-time-${name}`, { data: () => createHistoryData(weekCount) }, phone =>
    choosePeriod(phone, 'allTime'),
  ),
);

defineScenario('order-sheet', DEMO, async phone => {
  await openTab(phone);
  await pressButtons(phone, phone.t('hours.allOrders'));
});

defineScenario('totals', DEMO, async phone => {
  await choosePeriod(phone, 'month');
  await showTotals(phone);
});

defineScenario('part-of-order', DEMO, phone => chooseOrder(phone, 'Leak search'));

defineScenario('order-totals', ADJUSTED, async phone => {
  await chooseOrder(phone, 'Bathroom renovation');
  await showTotals(phone);
});

defineScenario('negative-adjustment', ADJUSTED, async phone => {
  await openTab(phone);
  await pressButtons(phone, phone.t('hours.notInvoiced'));
});

defineScenario('overlap', { data: createOverlapData }, async phone => {
  await openTab(phone);
  await phone.page.getByText(phone.t('hours.overlap')).last().scrollIntoViewIfNeeded();
});

defineScenario('report', DEMO, async phone => {
  await openTab(phone);
  await pressButtons(phone, phone.t('hours.sendReport'));
});

defineScenario('report-with-pdf', DEMO, async phone => {
  const { page, t } = phone;
  await openTab(phone);
  await pressButtons(phone, t('hours.sendReport'));
  await page.getByRole('switch', { name: t('report.attachPdf') }).click();
  await page.getByText(t('sendTimes.attachments.timesheet')).scrollIntoViewIfNeeded();
});

defineScenario(
  'report-too-long-for-pdf',
  { data: async () => (await startOfficeWithEntryCount(LIMITS.maxPdfEntryCount + 1)).getData() },
  async phone => {
    await openTab(phone);
    await pressButtons(phone, phone.t('hours.sendReport'));
  },
);

defineScenario('order-report-text', ADJUSTED, async phone => {
  await chooseOrder(phone, 'Bathroom renovation');
  await pressButtons(phone, phone.t('hours.sendReport'));
  await phone.page.getByText(phone.t('hours.totals.operations')).scrollIntoViewIfNeeded();
});
