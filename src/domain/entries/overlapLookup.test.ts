import { startPhonesWithOrder } from '../../../test/factories/testPhone';
import { createOrderAggregate } from '../orders/orderAggregate';
import { addDays } from '../time/calendar';
import { createOverlapLookup } from './overlapLookup';

/** One entry a day, except that the last of one batch and the first of the next share one. */
async function createLookupWithOverlapAcrossBatches() {
  const { office, orderId } = await startPhonesWithOrder();
  const entry = await office.addEntry(orderId);
  const entries = Array.from({ length: 60 }, (_, index) => {
    const date = addDays('2026-11-01', index === 50 ? 49 : index);
    const times = { start: `${date}T08:00:00+01:00`, end: `${date}T12:00:00+01:00` };
    return { ...entry, ...times, id: crypto.randomUUID() };
  });
  const aggregate = createOrderAggregate({ ...office.getOrder(orderId), entries });
  return createOverlapLookup([aggregate], entries);
}

test.each([
  { name: 'before the overlap', index: 48, expected: false },
  { name: 'that ends a batch', index: 49, expected: true },
  { name: 'that starts the next batch', index: 50, expected: true },
  { name: 'after the overlap', index: 51, expected: false },
])('returns $expected for the entry $name', async ({ index, expected }) => {
  const isOverlapping = await createLookupWithOverlapAcrossBatches();
  expect(isOverlapping(index)).toBe(expected);
});
