import { startOfficeWithAdjustment } from '../../../test/factories/partlyInvoicedOrder';
import { startOfficePhone } from '../../../test/factories/testPhone';
import { ALL_HOURS_FILTER } from './filterEntries';
import { buildHoursBook } from './hoursBook';
import { buildHoursChart } from './hoursChart';

const EMPTY_BOOK = buildHoursBook([], ALL_HOURS_FILTER);

test.each([
  { name: '31 days', lastDate: '2027-01-31', unit: 'day', barCount: 31 },
  { name: '32 days', lastDate: '2027-02-01', unit: 'week', barCount: 6 },
  { name: '92 days', lastDate: '2027-04-02', unit: 'week', barCount: 14 },
  { name: '93 days', lastDate: '2027-04-03', unit: 'month', barCount: 4 },
  { name: 'two years', lastDate: '2028-12-31', unit: 'month', barCount: 24 },
  { name: 'two years and a day', lastDate: '2029-01-01', unit: 'year', barCount: 3 },
])('has one bar per $unit when the range is $name', ({ lastDate, unit, barCount }) => {
  const chart = buildHoursChart(EMPTY_BOOK, { firstDate: '2027-01-01', lastDate });

  expect([chart.unit, chart.bars.length]).toEqual([unit, barCount]);
});

test('sums the days of each bar, and clamps the first and last bar to the range', async () => {
  const office = await startOfficePhone();
  const orderId = await office.createOrder();
  await office.addEntry(orderId, { date: '2026-10-30' });
  await office.addEntry(orderId, { date: '2026-10-31' });
  await office.addEntry(orderId, { date: '2027-01-01' });
  const range = { firstDate: '2026-10-02', lastDate: '2027-01-13' };
  const book = buildHoursBook(office.getData().orders, { ...ALL_HOURS_FILTER, range });

  expect(buildHoursChart(book, range).bars).toEqual([
    { range: { firstDate: '2026-10-02', lastDate: '2026-10-31' }, minutes: 480 },
    { range: { firstDate: '2026-11-01', lastDate: '2026-11-30' }, minutes: 0 },
    { range: { firstDate: '2026-12-01', lastDate: '2026-12-31' }, minutes: 0 },
    { range: { firstDate: '2027-01-01', lastDate: '2027-01-13' }, minutes: 240 },
  ]);
});

test('has a negative bar when a day holds only an adjustment', async () => {
  const { office } = await startOfficeWithAdjustment();
  const range = { firstDate: '2027-01-11', lastDate: '2027-01-12' };
  const filter = { ...ALL_HOURS_FILTER, range, isUninvoicedOnly: true };

  const chart = buildHoursChart(buildHoursBook(office.getData().orders, filter), range);

  expect(chart.bars.map(({ minutes }) => minutes)).toEqual([30, -120]);
});
