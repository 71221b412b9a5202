import { startOfficeWithAdjustment } from '../../../test/factories/partlyInvoicedOrder';
import { startOfficePhone, type TestPhone } from '../../../test/factories/testPhone';
import { requireValue } from '../../../test/factories/unwrap';
import type { HoursFilter } from '../../types/hours';
import { getIsoWeek } from '../time/calendar';
import { getDayDetails } from './dayDetails';
import { ALL_HOURS_FILTER, listOrdersByLastEntry } from './filterEntries';
import { buildHoursBook } from './hoursBook';

const WEEK_2 = { firstDate: '2027-01-11', lastDate: '2027-01-17' };

let office: TestPhone;
let orderId: string;

function buildBook(filter: Partial<HoursFilter> = {}) {
  return buildHoursBook(office.getData().orders, { ...ALL_HOURS_FILTER, ...filter });
}

function listDays(filter: Partial<HoursFilter> = {}) {
  return buildBook(filter).weeks.flatMap(week => week.days);
}

beforeEach(async () => {
  office = await startOfficePhone();
  orderId = await office.createOrder();
});

describe('buildHoursBook', () => {
  test('has no weeks and no range when there are no entries', () => {
    expect(buildBook()).toEqual({
      minutes: 0,
      entryCount: 0,
      entryRange: null,
      weeks: [],
      orders: [],
    });
  });

  test('sums each day across orders, newest day first', async () => {
    await office.addEntry(orderId, { date: '2027-01-11', manualMinutes: '1:00' });
    await office.addEntry(orderId, { date: '2027-01-12', manualMinutes: '2:00' });
    await office.addEntry(await office.createOrder(), {
      date: '2027-01-11',
      manualMinutes: '0:30',
    });

    expect(listDays()).toMatchObject([
      { date: '2027-01-12', minutes: 120 },
      { date: '2027-01-11', minutes: 90 },
    ]);
  });

  test('puts 2026-12-31 and 2027-01-02 into week 53 of 2026', async () => {
    await office.addEntry(orderId, { date: '2026-12-31' });
    await office.addEntry(orderId, { date: '2027-01-02' });

    const weeks = buildBook().weeks.map(week => ({ ...week, ...getIsoWeek(week.range.lastDate) }));

    expect(weeks).toMatchObject([{ year: 2026, week: 53, minutes: 480 }]);
  });

  test('starts a new week between Sunday and Monday', async () => {
    await office.addEntry(orderId, { date: '2027-01-10', manualMinutes: '1:00' });
    await office.addEntry(orderId, { date: '2027-01-11', manualMinutes: '2:00' });

    expect(buildBook().weeks.map(week => week.minutes)).toEqual([120, 60]);
  });

  test('counts a night shift wholly on the day on which it starts', async () => {
    const times = { start: '22:00', end: '02:30', endsNextDay: true, breakMin: '15' };
    await office.addEntry(orderId, { date: '2027-01-11', ...times });

    expect(listDays()).toMatchObject([{ date: '2027-01-11', minutes: 255 }]);
  });

  test.each([
    { name: 'the evening before the first day', date: '2027-01-10', start: '23:59', count: 0 },
    { name: 'the first minute of the first day', date: '2027-01-11', start: '00:00', count: 1 },
    { name: 'the last minute of the last day', date: '2027-01-17', start: '23:59', count: 1 },
    { name: 'the first minute after the last day', date: '2027-01-18', start: '00:00', count: 0 },
  ])('selects $count entries when one starts at $name', async ({ date, start, count }) => {
    await office.addEntry(orderId, { date, start, end: '00:00', endsNextDay: true });

    expect(buildBook({ range: WEEK_2 }).entryCount).toBe(count);
  });

  test('selects only the entries in range of an order that extends beyond it', async () => {
    await office.addEntry(orderId, { date: '2027-01-04' });
    await office.addEntry(orderId, { date: '2027-01-12' });
    await office.addEntry(orderId, { date: '2027-01-19' });

    expect(listDays({ range: WEEK_2 })).toMatchObject([{ date: '2027-01-12' }]);
  });

  test('selects an employee regardless of case and Unicode form', async () => {
    await office.addEntry(orderId, { employeeName: 'Jörg', manualMinutes: '1:00' });
    await office.addEntry(orderId, { employeeName: 'JO\u0308RG', manualMinutes: '2:00' });
    await office.addEntry(orderId, { employeeName: 'Jorg', manualMinutes: '4:00' });

    expect(buildBook({ employeeName: 'jörg' }).minutes).toBe(180);
  });

  test('selects only the entries of orderId', async () => {
    await office.addEntry(orderId, { manualMinutes: '1:00' });
    await office.addEntry(await office.createOrder(), { manualMinutes: '2:00' });

    expect(buildBook({ orderId }).minutes).toBe(60);
  });

  test('counts an adjustment like any entry', async () => {
    ({ office } = await startOfficeWithAdjustment());

    expect(buildBook()).toMatchObject({ minutes: 390, entryCount: 3 });
  });

  test('has a negative total when the uninvoiced entries are mostly an adjustment', async () => {
    ({ office } = await startOfficeWithAdjustment());

    expect(buildBook({ isUninvoicedOnly: true }).minutes).toBe(-90);
  });
});

describe('getDayDetails', () => {
  function getNewestDayDetails(filter: Partial<HoursFilter> = {}) {
    return getDayDetails(office.getData().orders, requireValue(listDays(filter)[0]));
  }

  test('sorts the entries of several orders by start', async () => {
    const early = await office.addEntry(orderId, { start: '07:00', end: '08:00' });
    const late = await office.addEntry(orderId, { start: '13:00', end: '14:00' });
    const middle = await office.addEntry(await office.createOrder());

    expect(getNewestDayDetails().entries).toEqual([early, middle, late]);
  });
});

describe('listOrdersByLastEntry', () => {
  test('lists the order last worked on first, and none without entries', async () => {
    const recentOrderId = await office.createOrder();
    await office.createOrder();
    await office.addEntry(orderId, { date: '2027-01-04' });
    await office.addEntry(recentOrderId, { date: '2027-01-05' });

    const orderIds = listOrdersByLastEntry(office.getData().orders).map(({ order }) => order.id);

    expect(orderIds).toEqual([recentOrderId, orderId]);
  });
});
