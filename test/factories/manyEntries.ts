import { compareEntries, createOrderAggregate } from '../../src/domain/orders/orderAggregate';
import { replaceAllData } from '../../src/store/writePath';
import { splitIntoBatches } from '../../src/utils/collections';
import { startOfficePhone, type TestPhone } from './testPhone';
import { unwrap } from './unwrap';

/** Keeps an order's month under the size limit of a stored value. */
const ENTRIES_PER_ORDER = 1_000;

/** An office with `entryCount` entries of 15 minutes in the current week, stored in one write. */
export async function startOfficeWithEntryCount(entryCount: number): Promise<TestPhone> {
  const office = await startOfficePhone();
  const { createId } = office.services;
  const templateId = await office.createOrder();
  const entry = await office.addEntry(templateId, { manualMinutes: '0:15' });
  const template = office.getOrder(templateId);
  const entryIds = Array.from({ length: entryCount }, () => createId());
  const orders = splitIntoBatches(entryIds, ENTRIES_PER_ORDER).map(ids => {
    const order = { ...template.order, id: createId() };
    const entries = ids.map(id => ({ ...entry, id, orderId: order.id })).sort(compareEntries);
    return createOrderAggregate({ order, entries, signatures: [] });
  });
  unwrap(await office.dispatch(replaceAllData(data => ({ ...data, orders }))));
  return office;
}
