import type { DocumentContext } from '../../src/documents/documentContext';
import { listReportRows, type ReportRow } from '../../src/documents/reportRows';
import type { EntryFormValues } from '../../src/domain/entries/entryForm';
import type { OrderFormValues } from '../../src/domain/orders/orderSchemas';
import { getTranslator } from '../../src/i18n/translator';
import { startOfficePhone } from './testPhone';

export const ENGLISH_DOCUMENT_CONTEXT: DocumentContext = {
  t: getTranslator('en'),
  language: 'en',
  csvFormat: 'comma',
};

/** Records `entries` for Alex on the order WO-0012. */
export async function buildReportRows(
  entries: Partial<EntryFormValues>[],
  order: Partial<OrderFormValues> = {},
): Promise<ReportRow[]> {
  const office = await startOfficePhone({ displayName: 'Alex', nextOrderNumber: 12 });
  const orderId = await office.createOrder(order);
  for (const values of entries) {
    await office.addEntry(orderId, values);
  }
  return listReportRows([office.getOrder(orderId)]);
}
