import { startOfficeWithAdjustment } from '../../test/factories/partlyInvoicedOrder';
import { startOfficePhone, type TestPhone } from '../../test/factories/testPhone';
import { ALL_HOURS_FILTER } from '../domain/hours/filterEntries';
import { buildHoursBook } from '../domain/hours/hoursBook';
import { addDays } from '../domain/time/calendar';
import { getTranslator } from '../i18n/translator';
import { markInvoiced } from '../store/orders/orderThunks';
import type { HoursFilter } from '../types/hours';
import type { Language } from '../types/profile';
import { buildReportMail, MAX_SECTION_LINE_COUNT } from './reportMail';

const WEEK_2 = { firstDate: '2027-01-11', lastDate: '2027-01-17' };

let office: TestPhone;
let orderId: string;

function buildMail(choices: Partial<HoursFilter> = {}, language: Language = 'en') {
  const filter = { ...ALL_HOURS_FILTER, ...choices };
  const book = buildHoursBook(office.getData().orders, filter);
  const aggregate = filter.orderId === null ? undefined : office.getOrder(filter.orderId);
  return buildReportMail({ filter, book, aggregate }, { t: getTranslator(language), language });
}

/** Adds one order per day, each with an entry. */
function addDailyOrders(dayCount: number) {
  const dates = Array.from({ length: dayCount }, (_, index) => addDays('2026-10-01', index));
  return Promise.all(
    dates.map(async date => office.addEntry(await office.createOrder(), { date })),
  );
}

beforeEach(async () => {
  office = await startOfficePhone();
  orderId = await office.createOrder();
});

test('summarises a week by employee, order and day', async () => {
  await office.addEntry(orderId, { employeeName: 'Alex', date: '2027-01-11', end: '09:07' });
  await office.addEntry(orderId, { employeeName: 'Sam', date: '2027-01-12', end: '10:00' });

  expect(buildMail({ range: WEEK_2 }).body.split('\n')).toEqual([
    'Hours report 2027-01-11 – 2027-01-17',
    '',
    'Total: 3:07 h (3.12)',
    '',
    'By employee',
    'Alex: 1:07 h (1.12)',
    'Sam: 2:00 h (2.00)',
    '',
    'By order',
    'WO-0001 Bathroom renovation (Miller family): 3:07 h (3.12)',
    '',
    'By day',
    '2027-01-11: 1:07 h (1.12)',
    '2027-01-12: 2:00 h (2.00)',
  ]);
});

test('says "invoiced" of a subtotal that has nothing left to invoice', async () => {
  await office.addEntry(orderId, { employeeName: 'Alex' });
  await office.dispatch(markInvoiced(orderId));

  expect(buildMail().body).toContain('Alex: 4:00 h (4.00), invoiced');
});

test('names the customer, the operations and what is invoiced when one order is selected', async () => {
  ({ office, orderId } = await startOfficeWithAdjustment());

  expect(buildMail({ orderId }).body).toContain(
    [
      'WO-0001 Bathroom renovation',
      'Customer: Miller family',
      'Site: 14 Linden Road',
      '',
      'Total: 6:30 h (6.50)',
      'Invoiced: 8:00 h (8.00)',
      'Not invoiced: −1:30 h (−1.50)',
      '',
      'By operation',
      'Tiling: 6:00 h (6.00), −2:00 h not invoiced',
      'Fit fixtures: 0:30 h (0.50)',
    ].join('\n'),
  );
});

test('says that it covers part of the order when the range omits entries', async () => {
  await office.addEntry(orderId, { date: '2027-01-04' });
  await office.addEntry(orderId, { date: '2027-01-12' });

  expect(buildMail({ orderId, range: WEEK_2 }).body).toContain(
    'This is part of the order, which has 8:00 h (8.00) in all.',
  );
});

test('lists the materials that are not invoiced when the order is partly invoiced', async () => {
  ({ office, orderId } = await startOfficeWithAdjustment());

  expect(buildMail({ orderId }).body).toContain(
    'Materials\nGrout: 7 kg\n\nMaterials not invoiced\nGrout: 2 kg',
  );
});

test('names every filter in the subject', async () => {
  await office.addEntry(orderId);

  const mail = buildMail({ range: WEEK_2, orderId, employeeName: 'Dana', isUninvoicedOnly: true });

  expect(mail.subject).toBe(
    'Hours report 2027-01-11 – 2027-01-17 · WO-0001 Bathroom renovation · Dana · Not invoiced',
  );
});

test('keeps notes out of the body', async () => {
  await office.addEntry(orderId, { note: 'Key under the mat' });

  expect(buildMail({ orderId }).body).not.toContain('Key under the mat');
});

test('counts the orders that exceed the line limit instead of listing them', async () => {
  await addDailyOrders(MAX_SECTION_LINE_COUNT + 2);

  expect(buildMail().body).toContain('… and 2 more in the attached table');
});

test.each([
  { outcome: 'lists', dayCount: 31, hasDays: true },
  { outcome: 'omits', dayCount: 32, hasDays: false },
])('$outcome daily totals when $dayCount days have entries', async ({ dayCount, hasDays }) => {
  await addDailyOrders(dayCount);

  expect(buildMail().body.includes('By day')).toBe(hasDays);
});

test('writes a decimal comma when the language is German', async () => {
  await office.addEntry(orderId, { end: '09:07' });

  expect(buildMail({}, 'de').body).toContain('Summe: 1:07 h (1,12)');
});
