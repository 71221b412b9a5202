import { screen } from '@testing-library/react-native';
import { startPhonesWithOrder } from '../factories/testPhone';
import { pickTime } from '../pickers';
import { pressControl } from '../pressControl';
import { openOrder } from '../screens/orderDetail/openOrder';

test('refuses 08:30–09:00 as overlapping when the employee has 08:00–09:07 on that day', async () => {
  const { employee, orderId } = await startPhonesWithOrder();
  const entry = await employee.addEntry(orderId, { date: '2027-01-13', end: '09:07' });
  const { getOrder } = await openOrder(employee);

  await pressControl('Add entry');
  await pickTime('Start', '08:30');
  await pickTime('End', '09:00');
  await pressControl('Save entry');

  expect(screen.getByText('Overlaps Tiling, 08:00–09:07, on WO-0001')).toBeOnTheScreen();
  expect(getOrder(orderId).entries).toEqual([entry]);
});
