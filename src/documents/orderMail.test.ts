import { startOfficePhone } from '../../test/factories/testPhone';
import { unwrap } from '../../test/factories/unwrap';
import type { OrderFormValues } from '../domain/orders/orderSchemas';
import { parseTransferPayload } from '../domain/transferPayload';
import { getTranslator } from '../i18n/translator';
import type { DocumentContext } from './documentContext';
import { buildOrderMail } from './orderMail';

const context: DocumentContext = { t: getTranslator('en'), language: 'en', csvFormat: 'comma' };

async function buildMail(values: Partial<OrderFormValues> = {}) {
  const office = await startOfficePhone();
  const { order } = office.getOrder(await office.createOrder(values));
  return unwrap(buildOrderMail(order, office.getProfile(), context));
}

test('summarises the order and its operations in the body', async () => {
  const { body } = await buildMail({ notes: 'Key is with the neighbour' });

  expect(body.split('\n')).toEqual([
    'WO-0001 Bathroom renovation',
    'Customer: Miller family',
    'Site: 14 Linden Road',
    'Due: 2027-01-15',
    'Assigned to: Alex',
    '',
    'Operations:',
    '1. Strip out, 6:00 h planned',
    '2. Tiling, 12:00 h planned',
    '3. Fit fixtures, 4:00 h planned',
    '',
    'Notes:',
    'Key is with the neighbour',
    '',
    'To load this order, open the attached file with Craftslip.',
  ]);
});

test('omits the lines of empty fields', async () => {
  const { body } = await buildMail({ siteAddress: '', dueDate: null, assigneeName: '' });

  expect(body).not.toMatch(/Site|Due|Assigned|Notes/);
});

test('attaches an order file that passes the import validation', async () => {
  const { attachments } = await buildMail();

  expect(attachments.map(({ name, text }) => [name, parseTransferPayload(text).ok])).toEqual([
    ['WO-0001.whorder', true],
  ]);
});
