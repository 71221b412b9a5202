import { screen } from '@testing-library/react-native';
import { startPhonesWithOrder } from '../factories/testPhone';
import { pickTime } from '../pickers';
import { restartApp } from '../renderApp';

test('refuses 08:30–09:00 as overlapping when the employee has 08:00–09:07 on that day', async () => {
  const { employee, orderId } = await startPhonesWithOrder();
  const entry = await employee.addEntry(orderId, { date: '2027-01-13', end: '09:07' });
  const { user, getOrder } = await restartApp(employee);

  await user.press(screen.getByRole('button', { name: /Miller family/ }));
  await user.press(await screen.findByRole('button', { name: 'Add entry' }));
  await pickTime('Start', '08:30');
  await pickTime('End', '09:00');
  await user.press(screen.getByRole('button', { name: 'Save entry' }));

  expect(screen.getByText('Overlaps Tiling, 08:00–09:07, on WO-0001')).toBeOnTheScreen();
  expect(getOrder(orderId).entries).toEqual([entry]);
});
