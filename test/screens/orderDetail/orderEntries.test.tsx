import { fireEvent, screen } from '@testing-library/react-native';
import type { EntryFormValues } from '../../../src/domain/entries/entryForm';
import { createOrderAggregate } from '../../../src/domain/orders/orderAggregate';
import { buildOperationInput } from '../../factories/formValues';
import { startOfficeWithLateTimes, startOfficeWithOverlap } from '../../factories/importedTimes';
import { startOfficeWithAdjustment } from '../../factories/partlyInvoicedOrder';
import { startOfficePhone, startPhonesWithOrder } from '../../factories/testPhone';
import { pressControl } from '../../pressControl';
import { advanceTimers, renderApp } from '../../renderApp';
import { getButton, openOrder } from './openOrder';

const ENTRY_LABEL_PATTERN = /^Tiling, /;

async function openOrderWithEntry(values: Partial<EntryFormValues> = {}) {
  const { employee, orderId } = await startPhonesWithOrder();
  await employee.addEntry(orderId, values);
  return { ...(await openOrder(employee)), orderId };
}

async function requestEntryDeletion() {
  fireEvent(getButton(ENTRY_LABEL_PATTERN), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  await advanceTimers();
}

test('says how to record time when there are no entries', async () => {
  await openOrder((await startPhonesWithOrder()).employee);

  expect(
    screen.getByText('Tap the play button of an operation to start the timer.'),
  ).toBeOnTheScreen();
});

test.each<{ name: string; values: Partial<EntryFormValues>; label: string }>([
  {
    name: 'a break',
    values: { breakMin: '30' },
    label: 'Tiling, Yesterday · 08:00–12:00 · break 30, 3:30, Not sent',
  },
  {
    name: 'only a duration',
    values: { manualMinutes: '1:30' },
    label: 'Tiling, Yesterday, 1:30, Not sent',
  },
  {
    name: 'an end on the next day',
    values: { date: '2027-01-11', start: '22:00', end: '02:30', endsNextDay: true },
    label: 'Tiling, Mon 11 Jan · 22:00–02:30 (+1), 4:30, Not sent',
  },
  {
    name: 'a note and materials',
    values: { note: 'Floor done', materials: [{ name: 'Grout', quantity: 2.5, unit: 'kg' }] },
    label: 'Tiling, Yesterday · 08:00–12:00, 4:00, Not sent, Floor done, 2.5 kg Grout',
  },
])('describes an entry with $name', async ({ values, label }) => {
  await openOrderWithEntry(values);

  expect(getButton(label)).toBeOnTheScreen();
});

test('shows the send time of a sent entry', async () => {
  const { employee, orderId } = await startPhonesWithOrder();
  await employee.addEntry(orderId);
  await employee.sendTimes(orderId);

  await openOrder(employee);

  expect(getButton('Tiling, Yesterday · 08:00–12:00, 4:00, Sent: Today, 08:00')).toBeOnTheScreen();
});

test('names the employee, and asks for no sending, on the office’s own order', async () => {
  const { office, orderId } = await startPhonesWithOrder();
  await office.addEntry(orderId);

  await openOrder(office);

  expect(getButton('Tiling, Dana · Yesterday · 08:00–12:00, 4:00')).toBeOnTheScreen();
});

test('lists the newest entry first', async () => {
  await openOrder((await startOfficeWithLateTimes()).office);

  const [first, second] = screen.getAllByRole('button', { name: ENTRY_LABEL_PATTERN });

  expect(first).toHaveAccessibleName(/Yesterday/);
  expect(second).toHaveAccessibleName(/Mon 11 Jan/);
});

test('marks an invoiced entry', async () => {
  await openOrder((await startOfficeWithLateTimes()).office);

  expect(getButton('Tiling, Alex · Mon 11 Jan, 20:00, Invoiced')).toBeOnTheScreen();
});

test('marks an adjustment', async () => {
  await openOrder((await startOfficeWithAdjustment()).office);

  expect(getButton('Tiling, Alex · Yesterday · Adjustment, −2:00')).toBeOnTheScreen();
});

test('flags both entries of an overlap', async () => {
  await openOrder((await startOfficeWithOverlap()).office);

  expect(screen.getAllByText('Overlaps')).toHaveLength(2);
});

test('opens the editor when an entry is pressed', async () => {
  await openOrderWithEntry();

  await pressControl(ENTRY_LABEL_PATTERN);

  expect(screen.getByRole('heading', { name: 'Edit entry' })).toBeOnTheScreen();
});

test('deletes an entry after the user confirms', async () => {
  await openOrderWithEntry();
  await requestEntryDeletion();

  await pressControl('Delete entry');

  expect(screen.getByText('No time recorded')).toBeOnTheScreen();
});

test('keeps an entry when the user cancels its deletion', async () => {
  await openOrderWithEntry();
  await requestEntryDeletion();

  await pressControl('Cancel');

  expect(getButton(ENTRY_LABEL_PATTERN)).toBeOnTheScreen();
});

test('mounts only the first rows of an order with 50 operations and 5,000 entries', async () => {
  const office = await startOfficePhone();
  const orderId = await office.createOrder({
    operations: Array.from({ length: 50 }, () => buildOperationInput()),
  });
  const entry = await office.addEntry(orderId, { manualMinutes: '1' });
  const entries = Array.from({ length: 5_000 }, (_, index) => ({
    ...entry,
    id: crypto.randomUUID(),
    start: `${2007 + Math.floor(index / 250)}${entry.start.slice(4)}`,
  }));
  const orders = [createOrderAggregate({ ...office.getOrder(orderId), entries })];

  await openOrder(await renderApp({ data: { ...office.getData(), orders } }));

  expect(screen.getAllByText('Tiling').length).toBeLessThan(50);
});
