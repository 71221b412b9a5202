import { screen } from '@testing-library/react-native';
import { startPhonesWithOrder, type TestPhone } from '../../factories/testPhone';
import { pressControl } from '../../pressControl';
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
  await pressControl(/Miller family/);
  return app;
}

/** The employee starts the timer for Tiling at 08:00, and it runs for `minutes`. */
export async function openOrderWithTimer(minutes = 60) {
  const { employee, orderId } = await startPhonesWithOrder();
  const app = await openOrder(employee);
  await pressControl('Start timer for Tiling');
  app.services.clock.advanceMinutes(minutes);
  await advanceTimers(1_000);
  return { ...app, orderId };
}
