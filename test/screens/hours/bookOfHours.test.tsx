import { act, screen } from '@testing-library/react-native';
import { deleteOrder, markInvoiced } from '../../../src/store/orders/orderThunks';
import { startOfficeWithAdjustment } from '../../factories/partlyInvoicedOrder';
import {
  startEmployeePhone,
  startOfficePhone,
  startPhonesWithOrder,
} from '../../factories/testPhone';
import { confirmDateRange } from '../../pickers';
import { chooseFromMenu, pressControl } from '../../pressControl';
import { openHours, startOfficeWithHours } from './openHours';

async function openBook() {
  const { office, ...orderIds } = await startOfficeWithHours();
  return { app: await openHours(office), ...orderIds };
}

async function chooseOption(chipName: string | RegExp, optionName: RegExp) {
  await pressControl(chipName);
  await pressControl(optionName, 'radio');
}

describe('periods', () => {
  test('opens on the current week', async () => {
    await openBook();

    expect(screen.getByLabelText('Week 2 · 11–17 Jan, Total 3:27 h')).toBeOnTheScreen();
  });

  test('describes the chart as text', async () => {
    await openBook();

    expect(
      screen.getByRole('img', { name: 'Hours per day, 11 Jan: 1:07 h, 12 Jan: 2:20 h' }),
    ).toBeOnTheScreen();
  });

  test('shows the week before when Previous week is pressed', async () => {
    await openBook();

    await pressControl('Previous week');

    expect(screen.getByLabelText('Week 1 · 4–10 Jan, Total 4:00 h')).toBeOnTheScreen();
  });

  test('heads each week with its total when Month is chosen', async () => {
    await openBook();

    await chooseOption('Period: Week', /^Month/);

    expect(screen.getByRole('heading', { name: 'Week 1 · 4–10 Jan' })).toHaveTextContent(/4:00 h$/);
  });

  test('includes the last day of a chosen date range', async () => {
    await openBook();
    await chooseOption('Period: Week', /^Date range/);

    confirmDateRange({ firstDate: '2027-01-05', lastDate: '2027-01-11' });

    expect(screen.getByLabelText('5–11 Jan, Total 5:07 h')).toBeOnTheScreen();
  });

  test('shows 2026-12-31 and 2027-01-02 together in week 53', async () => {
    const office = await startOfficePhone();
    const orderId = await office.createOrder();
    await office.addEntry(orderId, { date: '2026-12-31' });
    await office.addEntry(orderId, { date: '2027-01-02' });
    await openHours(office);

    await pressControl('Previous week');
    await pressControl('Previous week');

    expect(
      screen.getByLabelText('Week 53 · 28 Dec 2026 – 3 Jan 2027, Total 8:00 h'),
    ).toBeOnTheScreen();
  });
});

describe('filters', () => {
  test('totals one employee when that employee is chosen', async () => {
    await openBook();

    await chooseOption('Everyone', /^Alex/);

    expect(screen.getByLabelText(/Total 1:27 h/)).toBeOnTheScreen();
  });

  test('totals everyone again when the employee filter is removed', async () => {
    await openBook();
    await chooseOption('Everyone', /^Alex/);

    await pressControl('Remove filter Alex');

    expect(screen.getByLabelText(/Total 3:27 h/)).toBeOnTheScreen();
  });

  test('omits invoiced entries when Not invoiced is on', async () => {
    const { office, bathroomId } = await startOfficeWithHours();
    await office.dispatch(markInvoiced(bathroomId));
    await openHours(office);

    await pressControl('Not invoiced');

    expect(screen.getByLabelText(/Total 0:20 h/)).toBeOnTheScreen();
  });

  test('warns when the period hides entries of the chosen order', async () => {
    await openBook();

    await chooseOption('All orders', /^Bathroom renovation/);

    expect(screen.getByText(/The whole order has 7:07 h/)).toBeOnTheScreen();
  });

  test('totals all entries of the order when Show the whole order is pressed', async () => {
    await openBook();
    await chooseOption('All orders', /^Bathroom renovation/);

    await pressControl('Show the whole order');

    expect(screen.getByLabelText('5–12 Jan, Total 7:07 h')).toBeOnTheScreen();
  });

  test('removes the order filter when that order is deleted', async () => {
    const { app, roofId } = await openBook();
    await chooseOption('All orders', /^Roof repair/);

    await act(() => app.store.dispatch(deleteOrder(roofId)));

    expect(screen.getByRole('button', { name: 'All orders' })).toBeOnTheScreen();
  });
});

describe('opened from an order', () => {
  async function showBathroomInBook() {
    await pressControl('Orders', 'tab');
    await pressControl(/Bathroom renovation/);
    await chooseFromMenu('Show in book of hours');
  }

  test('totals all entries of the order, whatever filter was set before', async () => {
    await openBook();
    await chooseOption('Everyone', /^Sam/);

    await showBathroomInBook();

    expect(screen.getByLabelText('5–12 Jan, Total 7:07 h')).toBeOnTheScreen();
  });

  test('filters by the order again after its filter was removed', async () => {
    await openBook();
    await showBathroomInBook();
    await pressControl('Remove filter WO-0001');

    await showBathroomInBook();

    expect(screen.getByRole('button', { name: 'Remove filter WO-0001' })).toBeOnTheScreen();
  });
});

describe('entries', () => {
  test('shows the stored entry when its row is pressed', async () => {
    await openBook();

    await pressControl('Tiling, WO-0001 · Alex · 08:00–09:07, 1:07');

    expect(screen.getByDisplayValue('Key under the mat')).toBeOnTheScreen();
  });

  test('shows an entry that was saved while another tab was open', async () => {
    const { app, roofId } = await openBook();
    await pressControl('Orders', 'tab');
    await act(() => app.addEntry(roofId, { manualMinutes: '1:00' }));

    await pressControl('Hours', 'tab');

    expect(screen.getByLabelText(/Total 4:27 h/)).toBeOnTheScreen();
  });

  test('keeps its old total while another tab is open', async () => {
    const { app, roofId } = await openBook();
    await pressControl('Orders', 'tab');

    await act(() => app.addEntry(roofId, { manualMinutes: '1:00' }));

    expect(screen.getByLabelText(/Total 3:27 h/, { includeHiddenElements: true })).toBeTruthy();
  });

  test('flags an entry that overlaps one which the filter hides', async () => {
    const { office, employee, orderId } = await startPhonesWithOrder();
    await office.addEntry(await office.createOrder({ title: 'Roof' }), { employeeName: 'alex' });
    await employee.addEntry(orderId, { start: '11:00', end: '13:00' });
    await office.importText(await employee.sendTimes(orderId));
    await openHours(office);

    await chooseOption('All orders', /^Roof/);

    expect(screen.getByRole('button', { name: /Overlaps another entry/ })).toBeOnTheScreen();
  });

  test('labels an adjustment and shows its negative hours', async () => {
    await openHours((await startOfficeWithAdjustment()).office);

    expect(
      screen.getByRole('button', { name: 'Tiling, WO-0001 · Alex · Adjustment, −2:00' }),
    ).toBeOnTheScreen();
  });
});

describe('totals', () => {
  test('shows the subtotal of each employee', async () => {
    await openBook();

    await pressControl('Totals', 'radio');

    expect(screen.getByRole('button', { name: 'Alex, 2 entries, 1:27' })).toBeOnTheScreen();
  });

  test('shows the operations of an order when its subtotal is pressed', async () => {
    await openBook();
    await pressControl('Totals', 'radio');

    await pressControl('Roof repair, WO-0002 · Harbour Café, 0:20');

    expect(screen.getByRole('heading', { name: 'By operation' })).toBeOnTheScreen();
  });

  test('shows the sum of each material', async () => {
    await openHours((await startOfficeWithAdjustment()).office);

    await pressControl('Totals', 'radio');

    expect(screen.getByText('7 kg')).toBeOnTheScreen();
  });
});

describe('empty states', () => {
  test('tells an employee how to record hours when there are none', async () => {
    await openHours(await startEmployeePhone());

    expect(screen.getByText(/^Start the timer on an order/)).toBeOnTheScreen();
  });

  test('disables Send report when the period has no entries', async () => {
    await openBook();

    await pressControl('Next week');

    expect(screen.getByRole('button', { name: 'Send report' })).toBeDisabled();
  });

  test('totals all entries when Show all time is pressed in an empty period', async () => {
    await openBook();
    await pressControl('Next week');

    await pressControl('Show all time');

    expect(screen.getByLabelText('5–12 Jan, Total 7:27 h')).toBeOnTheScreen();
  });

  test('keeps the period when Clear filters is pressed', async () => {
    await openBook();
    await pressControl('Previous week');
    await chooseOption('Everyone', /^Sam/);

    await pressControl('Clear filters');

    expect(screen.getByLabelText('Week 1 · 4–10 Jan, Total 4:00 h')).toBeOnTheScreen();
  });
});
