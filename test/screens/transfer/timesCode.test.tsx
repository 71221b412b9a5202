import { screen } from '@testing-library/react-native';
import type { EntryFormValues } from '../../../src/domain/entries/entryForm';
import { signOrder } from '../../factories/signatures';
import { startPhonesWithOrder, type TestPhone } from '../../factories/testPhone';
import { pressControl } from '../../pressControl';
import { getShownCodeText, openApp, openAppAtScan } from './transferApp';

const TOO_LARGE = { note: 'x'.repeat(2_000) };

async function startWithEntry(values: Partial<EntryFormValues> = {}) {
  const phones = await startPhonesWithOrder();
  return { ...phones, entry: await phones.employee.addEntry(phones.orderId, values) };
}

async function startWithSignature() {
  const started = await startWithEntry();
  await signOrder(started.employee, started.orderId);
  return started;
}

async function showCode({ employee }: { employee: TestPhone }) {
  const app = await openApp(employee);
  await app.openSendTimes();
  await pressControl('Show code');
  return app;
}

test('carries the times to the office', async () => {
  const started = await startWithEntry();
  await showCode(started);
  const codeText = getShownCodeText();
  const office = await openAppAtScan(started.office);

  await office.showCode(codeText);
  await pressControl('Import');

  expect(office.getOrder(started.orderId).summary.recordedMinutes).toBe(240);
});

test('holds the sent entries when nothing is unsent', async () => {
  const started = await startWithEntry();
  await started.employee.sendTimes(started.orderId);

  await showCode(started);

  expect(getShownCodeText()).toContain(started.entry.id);
});

test.each([
  { answer: 'Yes', expectedMinutes: 0 },
  { answer: 'Not yet', expectedMinutes: 240 },
])('leaves $expectedMinutes minutes unsent after $answer', async ({ answer, expectedMinutes }) => {
  const started = await startWithEntry();
  const app = await showCode(started);
  await pressControl('Done');

  await pressControl(answer);

  expect(app.getOrder(started.orderId).summary.unsentMinutes).toBe(expectedMinutes);
});

describe('with an unsent signature', () => {
  test('says that a code cannot carry it', async () => {
    await showCode(await startWithSignature());

    expect(screen.getByText(/A code cannot carry the customer’s signature/)).toBeOnTheScreen();
  });

  test('leaves it unsent after Yes', async () => {
    const started = await startWithSignature();
    const app = await showCode(started);
    await pressControl('Done');

    await pressControl('Yes');

    expect(app.getOrder(started.orderId).signatures).toMatchObject([{ sentAt: null }]);
  });
});

describe('when the times are too large', () => {
  test('says so', async () => {
    await showCode(await startWithEntry(TOO_LARGE));

    expect(screen.getByText('Too large for QR, use e-mail')).toBeOnTheScreen();
  });

  test('asks no question on Close', async () => {
    await showCode(await startWithEntry(TOO_LARGE));

    await pressControl('Close');

    expect(screen.queryByText('Did you send it?')).toBeNull();
  });

  test('opens the mail from the sheet', async () => {
    const app = await showCode(await startWithEntry(TOO_LARGE));

    await pressControl('Send e-mail');

    expect(app.services.mailer.drafts).toHaveLength(1);
  });
});
