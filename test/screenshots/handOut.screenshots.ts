import type { OrderFormValues } from '../../src/domain/orders/orderSchemas';
import type { BrowserPhone } from '../browser/harness/openPhone';
import { startOfficePhone } from '../factories/testPhone';
import { defineScenario } from './harness/defineScenario';

function withOrder(values: Partial<OrderFormValues> = {}) {
  return {
    async data() {
      const office = await startOfficePhone();
      await office.createOrder(values);
      return office.getData();
    },
  };
}

const TOO_LARGE = { notes: 'Ж'.repeat(1_300) };

async function openHandOut({ page, t }: BrowserPhone) {
  await page.getByText('Bathroom renovation').first().click();
  await page.getByRole('button', { name: t('orderDetail.actions.handOut') }).click();
}

async function showCode(phone: BrowserPhone) {
  await openHandOut(phone);
  const name = phone.t('handOut.codeLabel', { number: 'WO-0001' });
  await phone.page.getByRole('img', { name }).waitFor();
}

async function mailOrder(phone: BrowserPhone) {
  await openHandOut(phone);
  await phone.page.getByRole('button', { name: phone.t('handOut.mailOrder') }).click();
  await phone.page.getByRole('dialog').waitFor();
}

defineScenario('drawing', withOrder(), async phone => {
  await phone.page.getByText('Bathroom renovation').first().click();
  await phone.page.evaluate(() => Object.assign(window, { setTimeout: () => 0 }));
  await phone.page.getByRole('button', { name: phone.t('orderDetail.actions.handOut') }).click();
  await phone.page.getByRole('progressbar', { name: phone.t('handOut.drawing') }).waitFor();
});

defineScenario('code', withOrder(), showCode);

defineScenario(
  'densest-code',
  withOrder({
    title: 'Bathroom renovation with a walk-in shower and underfloor heating',
    assigneeName: 'Maximilian Hohenberg-Lichtenau',
    notes: 'Key is with the neighbour. '.repeat(45),
  }),
  showCode,
);

defineScenario('too-large', withOrder(TOO_LARGE), openHandOut);

defineScenario('sent-question', withOrder(TOO_LARGE), mailOrder);

defineScenario('mail-failed', withOrder(TOO_LARGE), async phone => {
  await phone.evaluate(({ services }) => services.mailer.setFailing(true));
  await mailOrder(phone);
});
