import { formatOrderHeading } from '../domain/orders/orderHeading';
import { buildTimesFilePayload } from '../domain/transfer/buildPayload';
import { encodeFileText } from '../domain/transfer/encodePayload';
import type { OrderRecords } from '../types/order';
import type { Profile } from '../types/profile';
import type { Result } from '../types/result';
import type { TransferPayload } from '../types/transfer';
import { succeed } from '../utils/result';
import type { DocumentContext, TextFile } from './documentContext';
import { buildFileName } from './fileNames';
import { buildHoursCsv } from './hoursCsv';
import { buildHoursText, formatTotalLine } from './hoursText';
import { buildMaterialsCsv, hasMaterials } from './materialsCsv';
import type { TimesReport } from './timesReport';

/** Android passes the body in an intent, which fails at about 500 kB of UTF-16. */
export const MAX_BODY_TEXT_LENGTH = 40_000;

export type TimesFormat = 'text' | 'table' | 'both';

export interface TimesAttachment extends TextFile {
  kind: 'text' | 'hours' | 'materials' | 'transfer';
}

export interface TimesMail {
  subject: string;
  body: string;
  attachments: TimesAttachment[];
  /** The content of the `.whorder` files, to be marked as sent. */
  payloads: TransferPayload[];
}

export interface TimesMailContent {
  orders: readonly OrderRecords[];
  profile: Profile;
  report: TimesReport;
  format: TimesFormat;
}

function getSingleOrder({ orders }: TimesMailContent) {
  return orders.length === 1 ? orders[0]?.order : undefined;
}

/** Two businesses can use one order number, so a repeated name gets a counter. */
function buildTransferFiles(
  payloads: readonly TransferPayload[],
  { displayName }: Profile,
  { t }: DocumentContext,
): Result<TimesAttachment[]> {
  const nameCounts = new Map<string, number>();
  const files: TimesAttachment[] = [];
  for (const payload of payloads) {
    const text = encodeFileText(payload);
    if (!text.ok) {
      return text;
    }
    const nameParts = [payload.order.number, t('sendTimes.fileNames.times'), displayName];
    const nameKey = buildFileName(nameParts, 'whorder').toLowerCase();
    const nameCount = (nameCounts.get(nameKey) ?? 0) + 1;
    nameCounts.set(nameKey, nameCount);
    const name = buildFileName([...nameParts, nameCount > 1 ? `${nameCount}` : ''], 'whorder');
    files.push({ kind: 'transfer', name, text: text.value });
  }
  return succeed(files);
}

function buildAttachmentName(
  content: TimesMailContent,
  subject: 'times' | 'materials',
  extension: string,
  { t }: DocumentContext,
): string {
  const orderNumber = getSingleOrder(content)?.number ?? '';
  const parts = [orderNumber, t(`sendTimes.fileNames.${subject}`), content.profile.displayName];
  return buildFileName(parts, extension);
}

function buildTables(content: TimesMailContent, context: DocumentContext): TimesAttachment[] {
  const { rows } = content.report;
  if (content.format === 'text' || rows.length === 0) {
    return [];
  }
  const hoursTable: TimesAttachment = {
    kind: 'hours',
    name: buildAttachmentName(content, 'times', 'csv', context),
    text: buildHoursCsv(rows, context, { includesNotes: true }),
  };
  if (!hasMaterials(rows)) {
    return [hoursTable];
  }
  const name = buildAttachmentName(content, 'materials', 'csv', context);
  return [hoursTable, { kind: 'materials', name, text: buildMaterialsCsv(rows, context) }];
}

/** Returns the part of the body that reports the entries. A text too long for it becomes a file. */
function buildEntryText(
  content: TimesMailContent,
  context: DocumentContext,
): { text: string; files: TimesAttachment[] } {
  const { t } = context;
  const { rows } = content.report;
  if (rows.length === 0) {
    return { text: t('sendTimes.mail.noEntries'), files: [] };
  }
  const totalLine = formatTotalLine(rows, context);
  if (content.format === 'table') {
    return { text: `${t('sendTimes.mail.seeTable')}\n${totalLine}`, files: [] };
  }
  const text = buildHoursText(rows, context);
  if (text.length <= MAX_BODY_TEXT_LENGTH) {
    return { text, files: [] };
  }
  const name = buildAttachmentName(content, 'times', 'txt', context);
  return {
    text: `${t('sendTimes.mail.seeTextFile', { name })}\n${totalLine}`,
    files: [{ kind: 'text', name, text }],
  };
}

function buildSubject(content: TimesMailContent, { t }: DocumentContext): string {
  const order = getSingleOrder(content);
  const orders = order
    ? formatOrderHeading(order)
    : t('common.orderCount', { count: content.orders.length });
  return t('sendTimes.mail.subject', { name: content.profile.displayName, orders });
}

export function buildTimesMail(
  content: TimesMailContent,
  context: DocumentContext,
): Result<TimesMail> {
  const { orders, profile, report } = content;
  const payloads = orders.map(records => buildTimesFilePayload(records, profile));
  const transferFiles = buildTransferFiles(payloads, profile, context);
  if (!transferFiles.ok) {
    return transferFiles;
  }
  const entryText = buildEntryText(content, context);
  const instruction = context.t('sendTimes.mail.instruction', { count: payloads.length });
  return succeed({
    subject: buildSubject(content, context),
    body: [instruction, report.remarks.join('\n'), entryText.text].filter(Boolean).join('\n\n'),
    attachments: [...entryText.files, ...buildTables(content, context), ...transferFiles.value],
    payloads,
  });
}
