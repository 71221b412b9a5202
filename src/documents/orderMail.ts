import { formatOrderHeading } from '../domain/orders/orderHeading';
import { formatMinutes } from '../domain/time/durationText';
import { buildOrderPayload } from '../domain/transfer/buildPayload';
import { encodeFileText } from '../domain/transfer/encodePayload';
import type { Operation, WorkOrder } from '../types/order';
import type { Profile } from '../types/profile';
import type { Result } from '../types/result';
import { succeed } from '../utils/result';
import type { DocumentContext, TextFile } from './documentContext';
import { buildFileName } from './fileNames';

const SUMMARY_FIELDS = [
  'customerName',
  'customerPhone',
  'siteAddress',
  'dueDate',
  'assigneeName',
] as const;

export interface OrderMail {
  subject: string;
  body: string;
  attachments: TextFile[];
}

function formatOperationLine({ name, position, plannedHours }: Operation, { t }: DocumentContext) {
  const line = `${position + 1}. ${name}`;
  return plannedHours
    ? `${line}, ${t('common.plannedHours', { duration: formatMinutes(plannedHours * 60) })}`
    : line;
}

/** Omits the operations' descriptions, which together could exceed what a mail app accepts. */
function buildSummary(order: WorkOrder, context: DocumentContext): string {
  const { t } = context;
  const fieldLines = SUMMARY_FIELDS.filter(field => order[field]).map(
    field => `${t(`handOut.fields.${field}`)}: ${order[field]}`,
  );
  const operationLines = order.operations.map(operation => formatOperationLine(operation, context));
  const sections = [
    [formatOrderHeading(order), ...fieldLines],
    [t('handOut.mail.operations'), ...operationLines],
    ...(order.notes ? [[`${t('handOut.fields.notes')}:`, order.notes]] : []),
    [t('handOut.mail.instruction')],
  ];
  return sections.map(lines => lines.join('\n')).join('\n\n');
}

export function buildOrderMail(
  order: WorkOrder,
  profile: Profile,
  context: DocumentContext,
): Result<OrderMail> {
  const fileText = encodeFileText(buildOrderPayload(order, profile));
  if (!fileText.ok) {
    return fileText;
  }
  return succeed({
    subject: context.t('handOut.mail.subject', { number: order.number, title: order.title }),
    body: buildSummary(order, context),
    attachments: [{ name: buildFileName([order.number], 'whorder'), text: fileText.value }],
  });
}
