import type { AppData } from '../../src/types/appData';
import { createFakeClock } from '../fakes/createFakeClock';
import { createDemoData } from './createDemoData';

const listStatuses = ({ orders }: AppData) =>
  Object.fromEntries(orders.map(({ order }) => [order.number, order.status]));

const listEntries = ({ orders }: AppData) => orders.flatMap(({ entries }) => entries);

test('gives the office an order in every status that an office can have', async () => {
  const { office } = await createDemoData(createFakeClock());

  expect(new Set(Object.values(listStatuses(office)))).toEqual(
    new Set(['draft', 'handed_out', 'in_progress', 'done', 'invoiced', 'archived']),
  );
});

test('gives the office exactly those entries of Alex that Alex has sent', async () => {
  const { office, employee } = await createDemoData(createFakeClock());

  const received = listEntries(office).filter(({ employeeName }) => employeeName === 'Alex');
  const sent = listEntries(employee).filter(({ sentAt }) => sentAt !== null);
  expect(new Set(received.map(({ id }) => id))).toEqual(new Set(sent.map(({ id }) => id)));
});

test.each([
  { name: 'just after midnight on a Monday', now: '2027-01-11T00:05:00+01:00' },
  { name: 'during a shift', now: '2027-01-13T08:00:00+01:00' },
  { name: 'on the Sunday of a daylight-saving change', now: '2027-03-28T13:00:00+02:00' },
])('records no time in the future when it is created $name', async ({ now }) => {
  const { employee } = await createDemoData(createFakeClock({ now }));

  const endTimes = listEntries(employee).map(({ start, end }) => Date.parse(end ?? start));
  expect(Math.max(...endTimes)).toBeLessThanOrEqual(Date.parse(now));
});
