import { isUnsentSignature, listReportedEntries } from '../domain/transfer/unsentChanges';
import type { OrderRecords } from '../types/order';
import type { DocumentContext } from './documentContext';
import { listReportRows, type ReportRow } from './reportRows';

/** What the text and the table of a times mail hold. */
export interface TimesReport {
  rows: ReportRow[];
  /** Lines that precede the entries, such as `Replaces earlier mails for WO-0012`. */
  remarks: string[];
  /** True when `includesSent` makes a difference. After a correction, it makes none. */
  hasOptionalEntries: boolean;
}

function buildOrderReport(records: OrderRecords, includesSent: boolean, { t }: DocumentContext) {
  const { order, signatures } = records;
  const { number } = order;
  const { entries, replacesEarlierMails } = listReportedEntries(records, { includesSent });
  // Without the remark, an office that reads only the text would count repeated entries twice.
  const repeatsEntries = replacesEarlierMails || entries.some(entry => entry.wasSent);
  const remarks = [
    ...(repeatsEntries ? [t('sendTimes.mail.replacesEarlierMails', { number })] : []),
    ...(order.completion?.sentAt === null ? [t('sendTimes.mail.done', { number })] : []),
    ...signatures
      .filter(isUnsentSignature)
      .map(({ signerName }) => t('sendTimes.mail.signed', { number, name: signerName })),
  ];
  const hasOptionalEntries =
    !replacesEarlierMails && records.entries.some(entry => entry.sentAt !== null);
  return { order, entries, remarks, hasOptionalEntries };
}

export function buildTimesReport(
  orders: readonly OrderRecords[],
  { includesSent }: { includesSent: boolean },
  context: DocumentContext,
): TimesReport {
  const reports = orders.map(records => buildOrderReport(records, includesSent, context));
  return {
    rows: listReportRows(reports),
    remarks: reports.flatMap(({ remarks }) => remarks),
    hasOptionalEntries: reports.some(({ hasOptionalEntries }) => hasOptionalEntries),
  };
}
