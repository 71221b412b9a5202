import { act, screen } from '@testing-library/react-native';
import type { SourceFile } from '../../dev/fakes/createFakeFileStore';
import { startOfficePhone, startEmployeePhone, type TestPhone } from '../factories/testPhone';
import { pressControl } from '../pressControl';
import { advanceTimers, restartApp } from '../renderApp';
import { getButton, openOrder, queryButton } from '../screens/orderDetail/openOrder';

const ENTRY_LABEL = 'Tiling, Alex · Today · 08:00–12:00, 4:00, Invoiced';

async function mailOrder(office: TestPhone): Promise<SourceFile> {
  const { services } = await openOrder(office);
  await pressControl('Hand out');
  await pressControl('E-mail order');
  return services.mailer.getLastAttachment('.whorder');
}

async function importAttachment(phone: TestPhone, attachment: SourceFile) {
  const { services } = await restartApp(phone);
  await act(async () => services.incomingFiles.openFile(attachment));
  await advanceTimers();
  await pressControl('Import');
}

async function finishOrderAndMailTimes(employee: TestPhone): Promise<SourceFile> {
  const { services } = await openOrder(employee);
  await pressControl('Start timer for Tiling');
  services.clock.advanceMinutes(240);
  await pressControl('Stop timer');
  await pressControl('Mark done');
  await pressControl('Tap to confirm instead');
  await pressControl('Send times');
  await pressControl('Send e-mail');
  return services.mailer.getLastAttachment('.whorder');
}

/** Only the two mail attachments pass between the phones. */
async function openDoneOrderInOffice() {
  const office = await startOfficePhone();
  const employee = await startEmployeePhone();
  await office.createOrder({ title: 'Roof repair', customerName: 'Oakfield School' });
  const orderId = await office.createOrder();
  await importAttachment(employee, await mailOrder(office));
  await importAttachment(office, await finishOrderAndMailTimes(employee));
  return { ...(await openOrder(office)), orderId };
}

async function invoiceDoneOrder() {
  const office = await openDoneOrderInOffice();
  await pressControl('Mark invoiced');
  await pressControl('Tap to confirm instead');
  return office;
}

test('is done in the office after the employee marked it done and sent the times', async () => {
  const { getOrder, orderId } = await openDoneOrderInOffice();

  expect(getOrder(orderId).order.status).toBe('done');
});

test('shows only that order under the Invoiced filter after Mark invoiced', async () => {
  await invoiceDoneOrder();

  await pressControl('Back');
  await pressControl('Invoiced 1');

  expect(screen.getByText('Bathroom renovation')).toBeOnTheScreen();
  expect(screen.queryByText('Roof repair')).toBeNull();
});

test('opens its entry read-only after Mark invoiced', async () => {
  await invoiceDoneOrder();

  await pressControl(ENTRY_LABEL);

  expect(screen.getByText('Read-only')).toBeOnTheScreen();
  expect(queryButton(/^Save entry|^Delete/)).toBeNull();
});

test('offers no deletion of its entry after Mark invoiced', async () => {
  await invoiceDoneOrder();

  expect(getButton(ENTRY_LABEL)).not.toHaveProp('accessibilityActions');
});
