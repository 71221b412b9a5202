import { act, screen } from '@testing-library/react-native';
import { startOfficeWithAdjustment } from '../../factories/partlyInvoicedOrder';
import { startEmployeePhone, startPhonesWithOrder } from '../../factories/testPhone';
import { pressControl } from '../../pressControl';
import { chooseOption, openBook, openHours } from './openHours';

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
