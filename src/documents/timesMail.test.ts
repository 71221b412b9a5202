import { startPhonesWithOrder, type TestPhone } from '../../test/factories/testPhone';
import { unwrap } from '../../test/factories/unwrap';
import { getTranslator } from '../i18n/translator';
import { markDone } from '../store/orders/orderThunks';
import type { OrderRecords } from '../types/order';
import type { DocumentContext } from './documentContext';
import { buildTimesMail, MAX_BODY_TEXT_LENGTH, type TimesFormat } from './timesMail';
import { buildTimesReport } from './timesReport';

const context: DocumentContext = { t: getTranslator('en'), language: 'en', csvFormat: 'comma' };
const MORNING_LINE =
  'WO-0001 Bathroom renovation – Tiling: 2027-01-12 08:00–12:00, break 0, 4:00 h';
const AFTERNOON = { start: '13:00', end: '15:00' };

interface MailOptions {
  format?: TimesFormat;
  includesSent?: boolean;
  orders?: readonly OrderRecords[];
}

function buildMail(
  phone: TestPhone,
  { format = 'both', includesSent = false, orders = phone.getData().orders }: MailOptions = {},
) {
  const report = buildTimesReport(orders, { includesSent }, context);
  const content = { orders, profile: phone.getProfile(), report, format };
  const mail = unwrap(buildTimesMail(content, context));
  return { ...mail, fileNames: mail.attachments.map(({ name }) => name) };
}

async function startWithEntry() {
  const { employee, orderId } = await startPhonesWithOrder();
  return { employee, orderId, entry: await employee.addEntry(orderId) };
}

test.each<{ format: TimesFormat; expectedNames: string[] }>([
  { format: 'text', expectedNames: ['WO-0001-times-Alex.whorder'] },
  { format: 'table', expectedNames: ['WO-0001-times-Alex.csv', 'WO-0001-times-Alex.whorder'] },
  { format: 'both', expectedNames: ['WO-0001-times-Alex.csv', 'WO-0001-times-Alex.whorder'] },
])('attaches $expectedNames when format is $format', async ({ format, expectedNames }) => {
  const { employee } = await startWithEntry();

  expect(buildMail(employee, { format }).fileNames).toEqual(expectedNames);
});

test('ends the body with the entry lines and the total when format is text', async () => {
  const { employee } = await startWithEntry();

  expect(buildMail(employee, { format: 'text' }).body.split('\n').slice(-4)).toEqual([
    'Times of Alex',
    MORNING_LINE,
    '',
    'Total 4:00 h',
  ]);
});

test('omits the entry lines when format is table', async () => {
  const { employee } = await startWithEntry();

  expect(buildMail(employee, { format: 'table' }).body).not.toContain(MORNING_LINE);
});

test('adds a second table when an entry has materials', async () => {
  const { employee, orderId } = await startPhonesWithOrder();
  await employee.addEntry(orderId, { materials: [{ name: 'Grout', quantity: 2, unit: 'kg' }] });

  expect(buildMail(employee).fileNames).toContain('WO-0001-materials-Alex.csv');
});

describe('after an earlier mail', () => {
  async function startWithSentEntry() {
    const started = await startWithEntry();
    await started.employee.sendTimes(started.orderId);
    return started;
  }

  test('totals only the unsent entries', async () => {
    const { employee, orderId } = await startWithSentEntry();
    await employee.addEntry(orderId, AFTERNOON);

    expect(buildMail(employee).body).toMatch(/Total 2:00 h$/);
  });

  test('keeps the sent entries in the times file', async () => {
    const { employee, orderId } = await startWithSentEntry();
    await employee.addEntry(orderId, AFTERNOON);

    expect(buildMail(employee).payloads[0]?.entries).toHaveLength(2);
  });

  test('says that it replaces earlier mails when an entry was corrected', async () => {
    const { employee, entry } = await startWithSentEntry();
    await employee.editEntry(entry, { end: '11:00' });

    expect(buildMail(employee).body).toContain('Replaces earlier mails for WO-0001');
  });

  test('says that it replaces earlier mails when the only entry was deleted', async () => {
    const { employee, entry } = await startWithSentEntry();
    await employee.deleteEntry(entry);

    expect(buildMail(employee).body).toContain('Replaces earlier mails for WO-0001');
  });

  test('says that it replaces earlier mails when includesSent repeats an entry', async () => {
    const { employee } = await startWithSentEntry();

    expect(buildMail(employee, { includesSent: true }).body).toContain('Replaces earlier mails');
  });

  test('attaches no empty table when nothing is unsent', async () => {
    const { employee } = await startWithSentEntry();

    expect(buildMail(employee).fileNames).toEqual(['WO-0001-times-Alex.whorder']);
  });

  test('reports an unsent Mark done', async () => {
    const { employee, orderId } = await startWithSentEntry();
    await employee.dispatch(markDone(orderId));

    expect(buildMail(employee).body).toContain('WO-0001 is done');
  });
});

test('gives distinct file names to orders whose numbers differ only in case or symbols', async () => {
  const { employee, orderId } = await startWithEntry();
  const records = employee.getOrder(orderId);
  const orders = ['WO-7', 'WO-7', 'wo/7'].map(number => ({
    ...records,
    order: { ...records.order, number },
  }));

  expect(buildMail(employee, { orders, format: 'text' }).fileNames).toEqual([
    'WO-7-times-Alex.whorder',
    'WO-7-times-Alex-2.whorder',
    'wo-7-times-Alex-3.whorder',
  ]);
});

describe('with 5,000 entries', () => {
  async function buildLargeMail() {
    const { employee, orderId, entry } = await startWithEntry();
    const entries = Array.from({ length: 5_000 }, () => ({ ...entry, id: crypto.randomUUID() }));
    return buildMail(employee, { orders: [{ ...employee.getOrder(orderId), entries }] });
  }

  test('keeps the body under the limit', async () => {
    expect((await buildLargeMail()).body.length).toBeLessThan(MAX_BODY_TEXT_LENGTH);
  });

  test('ends the body with the total of all entries', async () => {
    expect((await buildLargeMail()).body).toMatch(/Total 20000:00 h$/);
  });

  test('attaches every text line as a file', async () => {
    const [textFile] = (await buildLargeMail()).attachments;

    expect(textFile?.text.split('\n').filter(line => line === MORNING_LINE)).toHaveLength(5_000);
  });
});
