import { screen } from '@testing-library/react-native';
import { startPhonesWithOrder, type TestPhone } from '../../factories/testPhone';
import { advanceTimers, restartApp } from '../../renderApp';

export function getButton(name: string | RegExp) {
  return screen.getByRole('button', { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

/** Starts the app on the data of `phone`, and opens the order of the Miller family. */
export async function openOrder(phone: Pick<TestPhone, 'services'>) {
  const app = await restartApp(phone);

  async function pressButton(name: string | RegExp) {
    await app.user.press(getButton(name));
    await advanceTimers();
  }

  async function chooseFromMenu(name: string) {
    await pressButton('More actions');
    await pressButton(name);
  }

  await pressButton(/Miller family/);
  return { ...app, pressButton, chooseFromMenu };
}

/** The employee starts the timer for Tiling at 08:00, and it runs for `minutes`. */
export async function openOrderWithTimer(minutes = 60) {
  const { employee, orderId } = await startPhonesWithOrder();
  const app = await openOrder(employee);
  await app.pressButton('Start timer for Tiling');
  app.services.clock.advanceMinutes(minutes);
  await advanceTimers(1_000);
  return { ...app, orderId };
}
