import { screen } from '@testing-library/react-native';
import { startPhonesWithOrder } from '../factories/testPhone';
import { pressControl } from '../pressControl';
import { openApp } from '../screens/transfer/transferApp';

async function sendBothForms() {
  const { employee: phone, orderId } = await startPhonesWithOrder();
  await phone.addEntry(orderId, { start: '07:30', end: '12:00', breakMin: '30' });
  await phone.addEntry(orderId, { start: '12:30', end: '16:00' });
  const employee = await openApp(phone);
  await employee.openSendTimes();
  await employee.user.press(screen.getByRole('radio', { name: 'Both' }));
  await pressControl('Send e-mail');
  return { employee, orderId, draft: employee.services.mailer.getLastDraft() };
}

test('opens a draft with the text lines when both forms are chosen', async () => {
  const { draft } = await sendBothForms();

  expect(draft.body).toContain(
    'WO-0001 Bathroom renovation – Tiling: 2027-01-12 07:30–12:00, break 30, 4:00 h\n' +
      'WO-0001 Bathroom renovation – Tiling: 2027-01-12 12:30–16:00, break 0, 3:30 h',
  );
});

test('attaches a CSV and a .whorder file when both forms are chosen', async () => {
  const { draft } = await sendBothForms();

  expect(draft.attachments).toEqual([
    {
      name: 'WO-0001-times-Alex.csv',
      text: expect.stringContaining('WO-0001,Tiling,Alex,2027-01-12,07:30,12:00,30,4.00,'),
    },
    { name: 'WO-0001-times-Alex.whorder', text: expect.stringContaining('"kind":"times"') },
  ]);
});

test('sets sentAt on the entries when the user confirms sending', async () => {
  const { employee, orderId } = await sendBothForms();
  const sentAt = new Date(employee.services.clock.getEpochMs()).toISOString();

  await pressControl('Yes');

  expect(employee.getOrder(orderId).entries).toMatchObject([{ sentAt }, { sentAt }]);
});
