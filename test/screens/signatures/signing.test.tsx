import { act, fireEvent, screen } from '@testing-library/react-native';
import { startTimer } from '../../../src/store/timer/timerThunks';
import { startOfficePhone, type TestPhone } from '../../factories/testPhone';
import { pressControl } from '../../pressControl';
import { openOrderAction, startPhonesWithWork } from './openOrderAction';

/** The pad is 300 points wide, so a stored coordinate is twice the position on it. */
const PAD_LAYOUT = { x: 20, y: 400, width: 300, height: 150 };

function createTouchEvent(x: number, y: number, identifier = 1) {
  const touch = {
    identifier,
    locationX: x,
    locationY: y,
    pageX: PAD_LAYOUT.x + x,
    pageY: PAD_LAYOUT.y + y,
  };
  return { nativeEvent: { ...touch, changedTouches: [touch] } };
}

function drawStroke(moveEvent = createTouchEvent(100, 50)) {
  const pad = screen.getByLabelText('Signature box');
  fireEvent(pad, 'layout', { nativeEvent: { layout: PAD_LAYOUT } });
  fireEvent(pad, 'responderGrant', createTouchEvent(10, 20));
  fireEvent(pad, 'responderMove', moveEvent);
  fireEvent(pad, 'responderRelease');
}

const openSignature = (phone: TestPhone) => openOrderAction(phone, 'Customer’s signature');

async function openPad() {
  const { employee, orderId } = await startPhonesWithWork();
  const app = await openSignature(employee);
  await app.user.paste(screen.getByLabelText('Name of the person who signs'), 'Kim Miller');
  await pressControl('Continue to sign');
  return { ...app, orderId, getSignatures: () => app.getOrder(orderId).signatures };
}

test.each(['Miller family', '2.5 kg', 'Tue 12 Jan · Alex · 08:00–12:00'])(
  'shows the customer "%s"',
  async expectedText => {
    const { employee } = await startPhonesWithWork();

    await openSignature(employee);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('hides the order notes from the customer', async () => {
  const office = await startOfficePhone();
  await office.addEntry(await office.createOrder({ notes: 'Pays late' }));

  await openSignature(office);

  expect(screen.queryByText('Pays late')).not.toBeOnTheScreen();
});

test('says that the time is not included when the order’s timer runs', async () => {
  const { employee, orderId, entry } = await startPhonesWithWork();
  await employee.dispatch(startTimer({ orderId, operationId: entry.operationId }));

  await openSignature(employee);

  expect(screen.getByText(/The running timer is not included.*on Tiling/)).toBeOnTheScreen();
});

test('asks for a name when it is missing', async () => {
  const { employee } = await startPhonesWithWork();
  await openSignature(employee);

  await pressControl('Continue to sign');

  expect(screen.getByRole('alert')).toHaveTextContent(/Enter the name of the person who signs/);
});

test('stores the name and the strokes when the signature is saved', async () => {
  const { getSignatures } = await openPad();
  drawStroke();
  drawStroke(createTouchEvent(50, 100));

  await pressControl('Save signature');

  expect(getSignatures()).toMatchObject([
    { signerName: 'Kim Miller', path: 'M20 40L200 100M20 40L100 200' },
  ]);
});

test('returns to the order and shows the signature when it is saved', async () => {
  await openPad();
  drawStroke();

  await pressControl('Save signature');

  expect(screen.getByText('Covers all 4:00 h.')).toBeOnTheScreen();
});

test('ignores the movement of a second finger', async () => {
  const { getSignatures } = await openPad();
  drawStroke(createTouchEvent(100, 50, 2));

  await pressControl('Save signature');

  expect(getSignatures()).toMatchObject([{ path: 'M20 40' }]);
});

test('asks for a drawing when it was cleared', async () => {
  await openPad();
  drawStroke();
  await pressControl('Clear');

  await pressControl('Save signature');

  expect(screen.getByRole('alert')).toHaveTextContent(/Sign in the box/);
});

test('keeps the drawing for a second attempt when the write fails', async () => {
  const { getSignatures, services } = await openPad();
  drawStroke();
  services.keyValueStore.failNextWrite();
  await pressControl('Save signature');
  await pressControl('OK');

  await pressControl('Save signature');

  expect(getSignatures()).toMatchObject([{ path: 'M20 40L200 100' }]);
});

test('does not cover an entry that is stored while the pad is open', async () => {
  const { getSignatures, addEntry, orderId } = await openPad();
  drawStroke();
  await act(() => addEntry(orderId, { manualMinutes: '1:00' }));

  await pressControl('Save signature');

  expect(getSignatures()).toMatchObject([{ signedEntries: { length: 1 } }]);
});

test('discards the drawing when the pad is reopened with other entries', async () => {
  const { addEntry, orderId } = await openPad();
  drawStroke();
  await pressControl('Close');
  await act(() => addEntry(orderId, { manualMinutes: '1:00' }));

  await pressControl('Continue to sign');

  expect(screen.getByRole('button', { name: 'Clear' })).toBeDisabled();
});

test('asks before leaving when a signature is not saved', async () => {
  await openPad();
  drawStroke();
  await pressControl('Close');

  await pressControl('Close');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});
