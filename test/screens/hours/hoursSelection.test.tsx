import { act, screen } from '@testing-library/react-native';
import { deleteOrder, markInvoiced } from '../../../src/store/orders/orderThunks';
import { startOfficePhone } from '../../factories/testPhone';
import { confirmDateRange } from '../../pickers';
import { chooseFromMenu, pressControl } from '../../pressControl';
import { chooseOption, openBook, openHours, startOfficeWithHours } from './openHours';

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
