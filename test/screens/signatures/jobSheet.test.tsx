import { screen } from '@testing-library/react-native';
import { createOrderAggregate } from '../../../src/domain/orders/orderAggregate';
import { replaceAllData } from '../../../src/store/writePath';
import { signOrder } from '../../factories/signatures';
import type { TestPhone } from '../../factories/testPhone';
import { unwrap } from '../../factories/unwrap';
import { pressControl } from '../../pressControl';
import { openOrderAction, startPhonesWithWork } from './openOrderAction';

const openJobSheet = (phone: TestPhone) => openOrderAction(phone, 'Job sheet');

test('opens the share sheet with the PDF when Share is pressed', async () => {
  const { employee } = await startPhonesWithWork();
  const { services } = await openJobSheet(employee);

  await pressControl('Share');

  expect(services.mailer.sharedFiles).toMatchObject([{ name: 'WO-0001-Job-sheet.pdf' }]);
});

test('opens a draft with the PDF when E-mail is pressed', async () => {
  const { employee } = await startPhonesWithWork();
  const { services } = await openJobSheet(employee);

  await pressControl('E-mail');

  expect(services.mailer.getLastDraft()).toMatchObject({
    subject: 'Job sheet WO-0001: Bathroom renovation',
    attachments: [{ name: 'WO-0001-Job-sheet.pdf' }],
  });
});

test('names the cause when the PDF cannot be rendered', async () => {
  const { employee } = await startPhonesWithWork();
  const { services } = await openJobSheet(employee);
  services.pdfRenderer.setFailing(true);

  await pressControl('Share');

  expect(screen.getByText(/The PDF could not be made/)).toBeOnTheScreen();
});

test('points to Settings when there is no letterhead', async () => {
  const { employee } = await startPhonesWithWork();
  await openJobSheet(employee);

  await pressControl('Open Settings');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
});

test('shows the signature when nothing changed', async () => {
  const { employee, orderId } = await startPhonesWithWork();
  await signOrder(employee, orderId);

  await openJobSheet(employee);

  expect(screen.getByRole('img', { name: 'Signature of Kim Miller' })).toBeOnTheScreen();
});

test('shows a note in place of the signature when a signed entry changed', async () => {
  const { employee, orderId, entry } = await startPhonesWithWork();
  await signOrder(employee, orderId);
  await employee.editEntry(entry, { end: '13:00' });

  await openJobSheet(employee);

  expect(screen.getByText(/Changed since signing: Kim Miller/)).toBeOnTheScreen();
  expect(screen.queryByRole('img', { name: 'Signature of Kim Miller' })).not.toBeOnTheScreen();
});

test('mounts only some rows when the order has 1,000 entries', async () => {
  const { employee, orderId, entry } = await startPhonesWithWork();
  const entries = Array.from({ length: 1_000 }, () => ({ ...entry, id: crypto.randomUUID() }));
  const orders = [createOrderAggregate({ ...employee.getOrder(orderId), entries })];
  unwrap(await employee.dispatch(replaceAllData(data => ({ ...data, orders }))));

  await openJobSheet(employee);

  expect(screen.getAllByText(/08:00–12:00/).length).toBeLessThan(100);
});
