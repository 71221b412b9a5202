import { formatOperationsTitle, formatPartTitle } from '../../../documents/pdf/sheetText';
import type { PdfContext } from '../../../documents/pdf/pdfContext';
import { formatQuantity } from '../../../documents/hoursText';
import type { JobSheet, JobSheetPart } from '../../../domain/signatures/jobSheet';
import type { WorkOrder } from '../../../types/order';
import type { Signature } from '../../../types/signature';
import type { Material, TimeEntry } from '../../../types/timeEntry';

type ItemContext = Pick<PdfContext, 't' | 'language' | 'formatters'>;

interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** The sheet as a flat list, so that only the rows in view are mounted. */
export type JobSheetItem =
  | { type: 'partTitle'; title: string }
  | { type: 'sectionTitle'; title: string; detail?: string }
  | ({ type: 'amount'; name: string; amount: string } & RowPosition)
  | ({ type: 'entry'; order: WorkOrder; entry: TimeEntry } & RowPosition)
  | { type: 'total'; label: string; minutes: number }
  | { type: 'signature'; signature: Signature; part: JobSheetPart };

function getRowPosition(index: number, rowCount: number): RowPosition {
  return { isFirst: index === 0, isLast: index === rowCount - 1 };
}

function listAmountItems(
  title: string,
  rows: readonly { name: string; amount: string }[],
): JobSheetItem[] {
  const items = rows.map((row, index): JobSheetItem => ({
    type: 'amount',
    ...row,
    ...getRowPosition(index, rows.length),
  }));
  return items.length > 0 ? [{ type: 'sectionTitle', title }, ...items] : [];
}

function listMaterialItems(title: string, materials: readonly Material[], context: ItemContext) {
  const rows = materials.map(material => ({
    name: material.name,
    amount: formatQuantity(material, context.language),
  }));
  return listAmountItems(title, rows);
}

function listEntryItems({ order, entries }: JobSheetPart, { t }: ItemContext): JobSheetItem[] {
  const detail = t('common.entryCount', { count: entries.length });
  const items = entries.map((entry, index): JobSheetItem => ({
    type: 'entry',
    order,
    entry,
    ...getRowPosition(index, entries.length),
  }));
  return items.length > 0
    ? [{ type: 'sectionTitle', title: t('pdf.entries'), detail }, ...items]
    : [];
}

export function listPartItems(
  part: JobSheetPart,
  totalLabel: string,
  context: ItemContext,
): JobSheetItem[] {
  const operationRows = part.operations.map(({ name, minutes }) => ({
    name,
    amount: context.formatters.formatHours(minutes),
  }));
  return [
    ...listAmountItems(formatOperationsTitle(part, context), operationRows),
    ...listMaterialItems(context.t('pdf.materials'), part.materials, context),
    ...listEntryItems(part, context),
    { type: 'total', label: totalLabel, minutes: part.minutes },
    ...part.signatures.map((signature): JobSheetItem => ({ type: 'signature', signature, part })),
  ];
}

export function listJobSheetItems(sheet: JobSheet, context: ItemContext): JobSheetItem[] {
  if (sheet.parts.length === 1) {
    return sheet.parts.flatMap(part => listPartItems(part, context.t('pdf.totalHours'), context));
  }
  return [
    ...sheet.parts.flatMap((part, index): JobSheetItem[] => [
      { type: 'partTitle', title: formatPartTitle(part, index, context) },
      ...listPartItems(part, context.t('pdf.partHours'), context),
    ]),
    { type: 'partTitle', title: context.t('pdf.orderTotal') },
    ...listMaterialItems(context.t('pdf.allMaterials'), sheet.materials, context),
    { type: 'total', label: context.t('pdf.totalHours'), minutes: sheet.minutes },
  ];
}
