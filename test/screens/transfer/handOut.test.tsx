import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import type { OrderFormValues } from '../../../src/domain/orders/orderSchemas';
import { startOfficePhone } from '../../factories/testPhone';
import { pressControl } from '../../pressControl';
import { getShownCodeText, openApp } from './transferApp';

const TOO_LARGE = { notes: 'Ж'.repeat(1_300) };

async function openHandOut(values: Partial<OrderFormValues> = {}) {
  const office = await startOfficePhone({ reportEmail: 'accounts@example.com' });
  const orderId = await office.createOrder(values);
  const app = await openApp(office);
  await app.openHandOut();
  return { ...app, getStatus: () => app.getOrder(orderId).order.status };
}

describe('the code', () => {
  test('is black on white at error correction level L', async () => {
    await openHandOut();

    expect(screen.UNSAFE_getByType(QRCode).props).toMatchObject({
      ecl: 'L',
      color: '#000000',
      backgroundColor: '#FFFFFF',
    });
  });

  test('holds non-ASCII text as escapes', async () => {
    await openHandOut({ notes: 'Tür' });

    expect(getShownCodeText()).toContain('T\\u00fcr');
  });

  test('gives way to a message when the order is too large', async () => {
    await openHandOut(TOO_LARGE);

    expect(screen.getByText('Too large for QR, use e-mail')).toBeOnTheScreen();
  });

  test('leaves the order a draft when it is too large', async () => {
    const app = await openHandOut(TOO_LARGE);

    expect(app.getStatus()).toBe('draft');
  });
});

describe('E-mail order', () => {
  test('opens a draft with the order file and no recipient', async () => {
    const app = await openHandOut();

    await pressControl('E-mail order');

    expect(app.services.mailer.getLastDraft()).toMatchObject({
      recipient: null,
      subject: 'Work order WO-0001: Bathroom renovation',
      attachments: [{ name: 'WO-0001.whorder' }],
    });
  });

  test.each([
    { answer: 'Yes', expectedStatus: 'handed_out' },
    { answer: 'Not yet', expectedStatus: 'draft' },
  ])('leaves the status $expectedStatus after $answer', async ({ answer, expectedStatus }) => {
    const app = await openHandOut(TOO_LARGE);
    await pressControl('E-mail order');

    await pressControl(answer);

    expect(app.getStatus()).toBe(expectedStatus);
  });

  test('shows an error when the composer fails', async () => {
    const app = await openHandOut();
    app.services.mailer.setFailing(true);

    await pressControl('E-mail order');

    expect(screen.getByRole('alert')).toHaveTextContent(/The e-mail could not be opened/);
  });

  test('asks no question when the composer fails', async () => {
    const app = await openHandOut();
    app.services.mailer.setFailing(true);
    await pressControl('E-mail order');

    await pressControl('OK');

    expect(screen.queryByText('Did you send it?')).toBeNull();
  });
});
