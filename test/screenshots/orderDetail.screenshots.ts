import { applyStoredChange } from '../../src/store/dataReducer';
import type { BrowserPhone } from '../browser/harness/openPhone';
import { pressButtons } from '../browser/harness/pressButtons';
import { swipeElement } from '../browser/harness/touch';
import { waitUntilIdle } from '../browser/harness/waitUntilIdle';
import { buildOperationInput } from '../factories/formValues';
import { startOfficeWithLateTimes, startOfficeWithOverlap } from '../factories/importedTimes';
import { startOfficeWithAdjustment } from '../factories/partlyInvoicedOrder';
import { startOfficePhone } from '../factories/testPhone';
import { defineScenario, type ScenarioOptions } from './harness/defineScenario';

const BATHROOM = 'Bathroom renovation';
const LONG_TITLE = 'Complete refurbishment of the staff washrooms on the second and third floors';

const office: ScenarioOptions = { data: 'office' };
const employee: ScenarioOptions = { data: 'employee' };
const lateTimes = { data: async () => (await startOfficeWithLateTimes()).office.getData() };
const adjustment = { data: async () => (await startOfficeWithAdjustment()).office.getData() };
const overlap = { data: async () => (await startOfficeWithOverlap()).office.getData() };

async function createLongTextData() {
  const phone = await startOfficePhone();
  await phone.createOrder({
    title: LONG_TITLE,
    customerName: 'Northgate and Riverside Property Management Cooperative',
    customerPhone: '+44 (0) 20 7946 0958',
    siteAddress: 'Building C, rear entrance, 112–118 Northgate Industrial Estate, Kingsbridge',
    notes: 'Sign in at the gate and ask for the caretaker. '.repeat(8),
    operations: [
      buildOperationInput({
        name: 'Remove partitions, tiles, screed and all sanitary fittings',
        description: 'Keep the radiators and label each one with its room. '.repeat(6),
        plannedHours: 120.5,
      }),
    ],
  });
  return phone.getData();
}

function chooseFromMenu(phone: BrowserPhone, name: string) {
  return pressButtons(phone, phone.t('common.moreActions'), name);
}

async function startTiling(phone: BrowserPhone) {
  await pressButtons(phone, phone.t('timer.operation.stopped', { operation: 'Tiling' }));
  await phone.evaluate(({ services }) => services.clock.advanceMinutes(67.7));
  await phone.page.getByRole('timer').getByText('1:07:42').waitFor();
}

async function scrollToEntries({ page, t }: BrowserPhone) {
  await page
    .getByRole('heading', { name: t('orderDetail.entries.title'), exact: true })
    .evaluate(heading => heading.scrollIntoView());
}

function defineOrderScenario(
  name: string,
  options: ScenarioOptions,
  title: string,
  driveOrder?: (phone: BrowserPhone) => Promise<unknown>,
) {
  defineScenario(name, options, async phone => {
    await phone.page.getByText(title, { exact: true }).click();
    await waitUntilIdle(phone.page);
    await driveOrder?.(phone);
  });
}

defineOrderScenario('employee-received', employee, 'Kitchen tap');
defineOrderScenario('employee-in-progress', employee, BATHROOM);
defineOrderScenario('employee-entries', employee, BATHROOM, scrollToEntries);
defineOrderScenario('employee-no-plan', employee, 'Leak search');
defineOrderScenario('employee-done', employee, 'Roof repair', scrollToEntries);
defineOrderScenario('office-draft', office, 'Practice lighting');
defineOrderScenario('office-handed-out', office, 'Garden wall');
defineOrderScenario('office-overdue', office, 'Boiler replacement');
defineOrderScenario('office-done', office, 'Roof repair');
defineOrderScenario('partly-invoiced', lateTimes, BATHROOM);
defineOrderScenario('adjustment', adjustment, BATHROOM, scrollToEntries);
defineOrderScenario('overlap', overlap, BATHROOM, scrollToEntries);
defineOrderScenario('long-texts', { data: createLongTextData }, LONG_TITLE);
defineOrderScenario('timer-running', employee, BATHROOM, startTiling);

defineOrderScenario('timer-paused', employee, BATHROOM, async phone => {
  await startTiling(phone);
  await pressButtons(phone, phone.t('timer.pause'));
});

defineOrderScenario('timer-on-tab', employee, BATHROOM, async phone => {
  await startTiling(phone);
  await pressButtons(phone, phone.t('common.back'));
});

defineOrderScenario('timer-switching', employee, BATHROOM, async phone => {
  await startTiling(phone);
  await pressButtons(phone, phone.t('timer.operation.stopped', { operation: 'Fit fixtures' }));
});

defineOrderScenario('timer-saved', employee, BATHROOM, async phone => {
  await startTiling(phone);
  await pressButtons(phone, phone.t('timer.stop'));
});

defineOrderScenario('timer-stop-first', employee, BATHROOM, async phone => {
  await startTiling(phone);
  await pressButtons(phone, phone.t('orderDetail.actions.markDone'));
});

defineOrderScenario('menu', office, 'Boiler replacement', phone =>
  pressButtons(phone, phone.t('common.moreActions')),
);

defineOrderScenario('mark-done', employee, BATHROOM, phone =>
  pressButtons(phone, phone.t('orderDetail.actions.markDone')),
);

defineOrderScenario('mark-invoiced', office, 'Roof repair', phone =>
  pressButtons(phone, phone.t('orderDetail.actions.markInvoiced')),
);

defineOrderScenario('mark-invoiced-overlap', overlap, BATHROOM, phone =>
  pressButtons(phone, phone.t('orderDetail.actions.markInvoiced')),
);

defineOrderScenario('invoiced', office, 'Roof repair', async phone => {
  await pressButtons(phone, phone.t('orderDetail.actions.markInvoiced'));
  await pressButtons(phone, phone.t('common.confirmByTap'));
});

defineOrderScenario('undo-invoicing', office, 'Shop fitting', phone =>
  chooseFromMenu(phone, phone.t('orderDetail.actions.undoInvoicing')),
);

defineOrderScenario('archive', employee, BATHROOM, phone =>
  chooseFromMenu(phone, phone.t('orderDetail.actions.archive')),
);

defineOrderScenario('archived', office, 'Garden wall', async phone => {
  await chooseFromMenu(phone, phone.t('orderDetail.actions.archive'));
  await pressButtons(phone, phone.t('orderDetail.actions.archive'));
});

defineOrderScenario('employee-archived', employee, 'Roof repair', async phone => {
  await chooseFromMenu(phone, phone.t('orderDetail.actions.archive'));
  await pressButtons(phone, phone.t('orderDetail.actions.archive'));
});

defineOrderScenario('delete', office, 'Roof repair', phone =>
  chooseFromMenu(phone, phone.t('orderDetail.actions.delete')),
);

defineOrderScenario('entry-swiped', employee, 'Leak search', ({ page }) =>
  swipeElement(page.getByRole('button', { name: /^Find the leak, / }).first(), 'left', 120),
);

defineOrderScenario('not-found', lateTimes, BATHROOM, ({ evaluate }) =>
  evaluate(({ store }, type) => {
    const deletedOrderIds = store.getState().data.orders.map(({ order }) => order.id);
    store.dispatch({ type, payload: { deletedOrderIds } });
  }, applyStoredChange.type),
);
