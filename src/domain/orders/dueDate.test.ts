import { startPhonesWithOrder } from '../../../test/factories/testPhone';
import type { WorkOrder } from '../../types/order';
import { countOverdueDays } from './dueDate';

test.each<{ name: string; fields: Partial<WorkOrder>; expected: number }>([
  { name: 'was due yesterday', fields: { dueDate: '2027-01-12' }, expected: 1 },
  { name: 'is due today', fields: { dueDate: '2027-01-13' }, expected: 0 },
  { name: 'is due tomorrow', fields: { dueDate: '2027-01-14' }, expected: 0 },
  { name: 'has no due date', fields: { dueDate: null }, expected: 0 },
  { name: 'is done', fields: { dueDate: '2027-01-12', status: 'done' }, expected: 0 },
])('counts $expected overdue days when the order $name', async ({ fields, expected }) => {
  const { office, orderId } = await startPhonesWithOrder();
  const order = { ...office.getOrder(orderId).order, ...fields };
  expect(countOverdueDays(order, '2027-01-13')).toBe(expected);
});
