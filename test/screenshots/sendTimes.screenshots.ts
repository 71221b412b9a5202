import { startTimer } from '../../src/store/timer/timerThunks';
import type { TimeEntry } from '../../src/types/timeEntry';
import type { BrowserPhone } from '../browser/harness/openPhone';
import { signOrder } from '../factories/signatures';
import { startPhonesWithOrder, type TestPhone } from '../factories/testPhone';
import { defineScenario } from './harness/defineScenario';

type ChangeData = (employee: TestPhone, entry: TimeEntry) => Promise<unknown>;

/** The employee has two unsent entries of today, before `changeData` runs. */
function withEntries(changeData?: ChangeData) {
  return {
    async data() {
      const { employee, orderId } = await startPhonesWithOrder({
        reportEmail: 'office@example.com',
      });
      const date = '2027-01-13';
      await employee.addEntry(orderId, { date, start: '07:30', end: '12:00', breakMin: '30' });
      const entry = await employee.addEntry(orderId, { date, start: '12:30', end: '16:00' });
      await changeData?.(employee, entry);
      return employee.getData();
    },
  };
}

const markAllSent: ChangeData = (employee, { orderId }) => employee.sendTimes(orderId);

const correctSentEntry: ChangeData = async (employee, entry) => {
  await employee.sendTimes(entry.orderId);
  const materials = [{ name: 'Grout', quantity: 2.5, unit: 'kg' }];
  await employee.editEntry(entry, { end: '15:00', note: 'North wall', materials });
};

const runTimer: ChangeData = (employee, { orderId, operationId }) => {
  employee.services.clock.setTime('2027-01-13T16:00:00+01:00');
  return employee.dispatch(startTimer({ orderId, operationId }));
};

const addSignature: ChangeData = (employee, entry) => signOrder(employee, entry.orderId);

const addLongNote: ChangeData = (employee, entry) =>
  employee.editEntry(entry, { note: 'Levelled the floor. '.repeat(90) });

async function openSendTimes({ page, t }: BrowserPhone) {
  await page.getByText('Miller family').first().click();
  await page.getByRole('button', { name: t('orderDetail.actions.sendTimes'), exact: true }).click();
  await page.getByRole('button', { name: t('sendTimes.sendMail') }).waitFor();
}

async function chooseFormat(phone: BrowserPhone, format: 'text' | 'table') {
  await openSendTimes(phone);
  await phone.page.getByRole('radio', { name: phone.t(`sendTimes.formats.${format}`) }).click();
}

async function openSheet(phone: BrowserPhone, button: 'showCode' | 'sendMail') {
  await openSendTimes(phone);
  await phone.page.getByRole('button', { name: phone.t(`sendTimes.${button}`) }).click();
  await phone.page.getByRole('dialog').waitFor();
}

async function showCode(phone: BrowserPhone) {
  await openSheet(phone, 'showCode');
  const name = phone.t('sendTimes.code.label', { number: 'WO-0001' });
  await phone.page.getByRole('img', { name }).waitFor();
}

defineScenario('both', withEntries(), openSendTimes);

defineScenario('text', withEntries(), phone => chooseFormat(phone, 'text'));

defineScenario('table', withEntries(), phone => chooseFormat(phone, 'table'));

defineScenario('correction', withEntries(correctSentEntry), openSendTimes);

defineScenario('nothing-unsent', withEntries(markAllSent), openSendTimes);

defineScenario(
  'timer-running',
  { ...withEntries(runTimer), now: '2027-01-13T16:45:00+01:00' },
  openSendTimes,
);

defineScenario('invalid-recipient', withEntries(), async phone => {
  const { page, t } = phone;
  await openSendTimes(phone);
  await page.getByRole('textbox', { name: t('sendTimes.recipient'), exact: true }).fill('office');
  await page.getByRole('button', { name: t('sendTimes.sendMail') }).click();
});

defineScenario('all-orders', { data: 'employee' }, async ({ page, t }) => {
  const unsentText = t('orders.unsentEntries', { count: 2 }).replace('2', '');
  await page.getByRole('button', { name: unsentText }).click();
  await page.getByRole('button', { name: t('sendTimes.sendMail') }).waitFor();
});

defineScenario('code', withEntries(), showCode);

defineScenario('code-without-signature', withEntries(addSignature), showCode);

defineScenario('code-too-large', withEntries(addLongNote), phone => openSheet(phone, 'showCode'));

defineScenario('sent-question', withEntries(), phone => openSheet(phone, 'sendMail'));

defineScenario('everything-sent', { data: 'employee' }, async ({ page, t, evaluate }) => {
  await page.getByRole('button', { name: t('orders.unsentEntries', { count: 3 }) }).click();
  await evaluate(({ store }) => {
    const deletedOrderIds = store.getState().data.orders.map(({ order }) => order.id);
    store.dispatch({ type: 'data/applyChange', payload: { deletedOrderIds } });
  });
  await page.getByText(t('sendTimes.allSentTitle')).waitFor();
});
