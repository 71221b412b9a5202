import { screen } from '@testing-library/react-native';
import { markInvoiced } from '../../../src/store/orders/orderThunks';
import { startOfficeWithLateTimes, startOfficeWithOverlap } from '../../factories/importedTimes';
import { addReminder } from '../../factories/reminders';
import { startPhonesWithOrder } from '../../factories/testPhone';
import { chooseFromMenu, pressControl } from '../../pressControl';
import { getButton, openOrder, openOrderWithTimer, queryButton } from './openOrder';

const CONFIRM_LABEL = 'Tap to confirm instead';

async function openOrderWithEntry(role: 'office' | 'employee') {
  const { [role]: phone, orderId } = await startPhonesWithOrder();
  await phone.addEntry(orderId);
  const app = await openOrder(phone);
  return { ...app, orderId, getStatus: () => app.getOrder(orderId).order.status };
}

test.each([
  { action: 'Edit', heading: 'Edit order' },
  { action: 'Hand out', heading: 'Hand out' },
  { action: 'Add entry', heading: 'Add entry' },
  { action: 'Send times', heading: 'Send times' },
  { action: 'Customer’s signature', heading: 'Customer’s signature' },
  { action: 'Job sheet', heading: 'Job sheet' },
  { action: 'Show in book of hours', heading: 'Book of hours' },
  { action: 'Remind me', heading: /reminder/i },
  { action: 'Duplicate', heading: 'New order' },
])('opens its screen when the office chooses $action', async ({ action, heading }) => {
  await openOrderWithEntry('office');

  await chooseFromMenu(action);

  expect(screen.getByRole('heading', { name: heading })).toBeOnTheScreen();
});

describe('Mark done', () => {
  test('finishes the office’s own order without offering Send times', async () => {
    const { getStatus } = await openOrderWithEntry('office');

    await pressControl('Mark done');
    await pressControl(CONFIRM_LABEL);

    expect(getStatus()).toBe('done');
    expect(screen.queryByText('Send the times now?')).toBeNull();
  });

  test('leads an employee to Send times', async () => {
    await openOrderWithEntry('employee');
    await pressControl('Mark done');
    await pressControl(CONFIRM_LABEL);

    await pressControl('Send times');

    expect(screen.getByRole('heading', { name: 'Send times' })).toBeOnTheScreen();
  });

  test('warns when no time is recorded', async () => {
    await openOrder((await startPhonesWithOrder()).employee);

    await pressControl('Mark done');

    expect(screen.getByText('No time is recorded on this order.')).toBeOnTheScreen();
  });

  test('keeps the status and shows an error when the write fails', async () => {
    const { services, getStatus } = await openOrderWithEntry('employee');
    await pressControl('Mark done');
    services.keyValueStore.failNextWrite();

    await pressControl(CONFIRM_LABEL);

    expect(screen.getByText('That did not work')).toBeOnTheScreen();
    expect(getStatus()).toBe('in_progress');
  });
});

describe('Mark invoiced', () => {
  test('totals only the hours that are not yet invoiced', async () => {
    await openOrder((await startOfficeWithLateTimes()).office);

    await pressControl('Mark invoiced');

    expect(screen.getByText('2:30 h')).toBeOnTheScreen();
    expect(screen.getByText('Not included: 20:00 h invoiced earlier.')).toBeOnTheScreen();
  });

  test('names overlapping entries', async () => {
    await openOrder((await startOfficeWithOverlap()).office);

    await pressControl('Mark invoiced');

    expect(screen.getByText('2 entries overlap others')).toBeOnTheScreen();
    expect(screen.getByText(/Alex · Tue 12 Jan · 11:00–13:00/)).toBeOnTheScreen();
  });

  test('removes the timer buttons and Add entry', async () => {
    await openOrderWithEntry('office');

    await pressControl('Mark invoiced');
    await pressControl(CONFIRM_LABEL);

    expect(queryButton(/^Start timer|^Add entry/)).toBeNull();
  });

  test('names only the hours of the last invoicing before it is undone', async () => {
    const { office, orderId } = await startOfficeWithLateTimes();
    await office.dispatch(markInvoiced(orderId));
    await openOrder(office);

    await chooseFromMenu('Undo Mark invoiced');

    expect(screen.getByText(/^The 2:30 h that were last marked/)).toBeOnTheScreen();
  });

  test('is undone after the user confirms', async () => {
    const { office, orderId } = await startPhonesWithOrder();
    await office.addEntry(orderId);
    await office.dispatch(markInvoiced(orderId));
    const { getOrder } = await openOrder(office);

    await chooseFromMenu('Undo Mark invoiced');
    await pressControl('Undo');

    expect(getOrder(orderId).entries).toMatchObject([{ invoicedAt: null }]);
  });
});

describe('Archive', () => {
  test('warns of unsent hours', async () => {
    await openOrderWithEntry('employee');

    await chooseFromMenu('Archive');

    expect(screen.getByText('4:00 h not sent yet')).toBeOnTheScreen();
  });

  test('is reversed by Restore', async () => {
    const { getStatus } = await openOrderWithEntry('office');
    await chooseFromMenu('Archive');
    await pressControl('Archive');

    await pressControl('Restore');

    expect(getStatus()).toBe('in_progress');
  });
});

describe('Delete order', () => {
  test.each([
    { role: 'office', warning: '4:00 h not invoiced yet' },
    { role: 'employee', warning: '4:00 h not sent yet' },
  ] as const)('tells the $role "$warning"', async ({ role, warning }) => {
    await openOrderWithEntry(role);

    await chooseFromMenu('Delete order');

    expect(screen.getByText(warning)).toBeOnTheScreen();
  });

  test('names what else is lost', async () => {
    const { office, orderId } = await startOfficeWithLateTimes();
    await addReminder(office, { orderId });
    await openOrder(office);

    await chooseFromMenu('Delete order');

    expect(screen.getByText(/3 operations, 2 entries, 1 reminder/)).toBeOnTheScreen();
    expect(screen.getByText(/late can no longer be imported.*what was invoiced/)).toBeOnTheScreen();
  });

  test('returns to the empty list after the user confirms', async () => {
    await openOrderWithEntry('office');
    await chooseFromMenu('Delete order');

    await pressControl('Delete order');

    expect(screen.getByText('No work orders yet')).toBeOnTheScreen();
    expect(screen.getByText('WO-0001 deleted')).toBeOnTheScreen();
  });

  test('archives the order when the user chooses that instead', async () => {
    const { getStatus } = await openOrderWithEntry('office');
    await chooseFromMenu('Delete order');

    await pressControl('Archive instead');

    expect(getStatus()).toBe('archived');
  });
});

describe('with the order’s timer running', () => {
  test.each(['Archive', 'Delete order'])('%s asks to stop it first', async action => {
    await openOrderWithTimer();

    await chooseFromMenu(action);

    expect(screen.getByText('Stop the timer first?')).toBeOnTheScreen();
  });

  test('Mark invoiced includes its time after the user stops it', async () => {
    const { services } = await openOrderWithEntry('office');
    await pressControl('Start timer for Tiling');
    services.clock.advanceMinutes(30);

    await pressControl('Mark invoiced');
    await pressControl('Stop and continue');

    expect(screen.getByText('4:30 h')).toBeOnTheScreen();
  });

  test('Mark done changes nothing when the user cancels', async () => {
    await openOrderWithTimer();

    await pressControl('Mark done');
    await pressControl('Cancel');

    expect(getButton('Stop timer')).toBeOnTheScreen();
  });

  test('Mark done gives way to the review when the time needs one', async () => {
    await openOrderWithTimer(17 * 60);

    await pressControl('Mark done');
    await pressControl('Stop and continue');

    expect(screen.getByRole('heading', { name: 'Check the times' })).toBeOnTheScreen();
  });
});
