import { act, fireEvent, screen } from '@testing-library/react-native';
import type { FakeServices } from '../../../dev/fakes/createFakeServices';
import { startPhonesWithOrder } from '../../factories/testPhone';
import { pressControl } from '../../pressControl';
import { advanceTimers, restartApp } from '../../renderApp';
import { setAppState } from '../../setAppState';
import { countRenderedElements } from './countRenderedElements';
import { getButton, openOrder, openOrderWithTimer, queryButton } from './openOrder';

async function advanceOneSecond({ clock }: FakeServices) {
  clock.advanceMinutes(1 / 60);
  await advanceTimers(1_000);
}

async function pressTwiceAtOnce(name: string) {
  const button = getButton(name);
  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTimers();
}

test('shows the operation, the order and the elapsed time while the timer runs', async () => {
  await openOrderWithTimer(67.7);

  expect(screen.getByText('Tiling · WO-0001 Bathroom renovation')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('1:07:42');
});

test('marks the operation whose timer runs', async () => {
  await openOrderWithTimer();

  expect(screen.getByRole('img', { name: 'Timer running for Tiling' })).toBeOnTheScreen();
});

test('renders only the elapsed time when a second passes on a tab', async () => {
  const { services } = await openOrderWithTimer();
  await pressControl('Back');

  const renderCount = await countRenderedElements(() => advanceOneSecond(services));

  expect(screen.getByRole('timer')).toHaveTextContent('1:00:01');
  expect(renderCount).toBe(1);
});

test('renders only the elapsed time of its bar and of the tab’s beneath on Order detail', async () => {
  const { services } = await openOrderWithTimer();

  const renderCount = await countRenderedElements(() => advanceOneSecond(services));

  expect(screen.getByRole('timer')).toHaveTextContent('1:00:01');
  expect(renderCount).toBe(2);
});

test('shows the right time at once after a night in the background', async () => {
  const { services } = await openOrderWithTimer();
  services.clock.setTime('2027-01-14T06:30:00+01:00');

  await setAppState('active');

  expect(screen.getByRole('timer')).toHaveTextContent('22:30:00');
});

test('keeps counting after the app was killed', async () => {
  const app = await openOrderWithTimer();
  app.services.clock.advanceMinutes(30);

  await restartApp(app);

  expect(screen.getByRole('timer')).toHaveTextContent('1:30:00');
});

test('shows 0:00:00 when the clock was set back to before the start', async () => {
  await openOrderWithTimer(-41);

  expect(screen.getByRole('timer')).toHaveTextContent('0:00:00');
});

test('stands still and says Paused during a pause', async () => {
  const { services } = await openOrderWithTimer();

  await pressControl('Pause timer');
  services.clock.advanceMinutes(20);
  await advanceTimers(1_000);

  expect(screen.getByText('Paused')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('1:00:00');
});

test.each([
  { name: 'the bar', label: 'Resume timer' },
  { name: 'the operation', label: 'Continue Tiling' },
])('saves the pause as the break when resumed from $name', async ({ label }) => {
  const { services, getOrder, orderId } = await openOrderWithTimer();
  await pressControl('Pause timer');
  services.clock.advanceMinutes(20);

  await pressControl(label);
  services.clock.advanceMinutes(40);
  await pressControl('Stop timer');

  expect(getOrder(orderId).entries).toMatchObject([{ breakMin: 20, durationMin: 100 }]);
});

test('says what was saved when Resume ends a pause of more than 4 hours', async () => {
  const { services } = await openOrderWithTimer();
  await pressControl('Pause timer');
  services.clock.advanceMinutes(241);

  await pressControl('Resume timer');

  expect(screen.getByText('Saved 1:00 h for Tiling')).toBeOnTheScreen();
  expect(screen.getByRole('timer')).toHaveTextContent('0:00:00');
});

test('says what was saved, and disappears, after Stop', async () => {
  await openOrderWithTimer();

  await pressControl('Stop timer');

  expect(screen.getByText('Saved 1:00 h for Tiling')).toBeOnTheScreen();
  expect(queryButton('Stop timer')).toBeNull();
});

test('opens the saved entry from the snackbar', async () => {
  await openOrderWithTimer();
  await pressControl('Stop timer');

  await pressControl('Add note or materials');

  expect(getButton('End, 09:00')).toBeOnTheScreen();
});

test('opens the saved entry from the snackbar while another form is open', async () => {
  await openOrderWithTimer();
  await pressControl('Stop timer');
  await pressControl('Add entry');

  await pressControl('Add note or materials');

  expect(getButton('End, 09:00')).toBeOnTheScreen();
});

test('opens the review when Stop comes after less than a minute', async () => {
  await openOrderWithTimer(0.5);

  await pressControl('Stop timer');

  expect(screen.getByRole('heading', { name: 'Check the times' })).toBeOnTheScreen();
});

test('keeps the timer and shows an error when Stop cannot be written', async () => {
  const { services, getData } = await openOrderWithTimer();
  services.keyValueStore.failNextWrite();

  await pressControl('Stop timer');

  expect(screen.getByText('That did not work')).toBeOnTheScreen();
  expect(getData().timer).not.toBeNull();
});

test('opens its order when it is pressed on a tab', async () => {
  await openOrderWithTimer();
  await pressControl('Back');

  await pressControl('Show the timer’s order WO-0001');

  expect(screen.getByRole('heading', { name: 'WO-0001' })).toBeOnTheScreen();
});

describe('a second timer', () => {
  test('saves the first and starts after the user confirms', async () => {
    const { getOrder, orderId } = await openOrderWithTimer();

    await pressControl('Start timer for Fit fixtures');
    await pressControl('Stop and switch');

    expect(getOrder(orderId).entries).toMatchObject([{ durationMin: 60 }]);
    expect(screen.getByRole('img', { name: 'Timer running for Fit fixtures' })).toBeOnTheScreen();
  });

  test('leaves the first running when the user cancels', async () => {
    await openOrderWithTimer();

    await pressControl('Start timer for Fit fixtures');
    await pressControl('Cancel');

    expect(screen.getByRole('img', { name: 'Timer running for Tiling' })).toBeOnTheScreen();
  });

  test('starts after the first was discarded in the review', async () => {
    await openOrderWithTimer(0.5);
    await pressControl('Start timer for Fit fixtures');
    await pressControl('Stop and switch');

    await pressControl('Discard');
    await pressControl('Discard time');

    expect(screen.getByRole('img', { name: 'Timer running for Fit fixtures' })).toBeOnTheScreen();
  });
});

describe('a double tap', () => {
  test('on play starts one timer without an error', async () => {
    await openOrder((await startPhonesWithOrder()).employee);

    await pressTwiceAtOnce('Start timer for Tiling');

    expect(screen.getByRole('img', { name: 'Timer running for Tiling' })).toBeOnTheScreen();
  });

  test('on Stop saves one entry without an error', async () => {
    await openOrderWithTimer();

    await pressTwiceAtOnce('Stop timer');

    expect(getButton(/^Tiling, Today · 08:00–09:00/)).toBeOnTheScreen();
  });

  test('on Pause does not resume', async () => {
    const { services } = await openOrderWithTimer();
    await pressControl('Pause timer');
    services.clock.advanceMinutes(0.2 / 60);

    await pressControl('Resume timer');

    expect(screen.getByText('Paused')).toBeOnTheScreen();
  });
});
