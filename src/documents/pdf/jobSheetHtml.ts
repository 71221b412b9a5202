import type { Letterhead } from '../../domain/orders/letterhead';
import { createJobSheet, type JobSheet, type JobSheetPart } from '../../domain/signatures/jobSheet';
import { SIGNATURE_STROKE_WIDTH, smoothPath } from '../../domain/signatures/signaturePath';
import { SIGNATURE_VIEW_BOX } from '../../domain/signatures/signatureSchema';
import { printColors } from '../../theme/colors';
import type { OrderRecords } from '../../types/order';
import type { Signature } from '../../types/signature';
import { formatReportTotal } from '../decimalHours';
import { html, type Html } from './html';
import { renderPage } from './page';
import type { PdfContext } from './pdfContext';
import {
  describeOmittedSignature,
  formatConfirmation,
  formatOperationsTitle,
  formatPartTitle,
  formatSignedAt,
} from './sheetText';
import { renderAmountTable, renderEntryTable, renderMaterialTable, renderTotal } from './tables';

function renderSignature(signature: Signature, part: JobSheetPart, context: PdfContext): Html {
  return html`<div class="signature">
    <p class="secondary">${formatConfirmation(part, context)}</p>
    <svg viewBox="0 0 ${SIGNATURE_VIEW_BOX.width} ${SIGNATURE_VIEW_BOX.height}">
      <path
        d="${smoothPath(signature.path)}"
        fill="none"
        stroke="${printColors.ink}"
        stroke-width="${SIGNATURE_STROKE_WIDTH}"
        stroke-linecap="round"
        stroke-linejoin="round"
      />
    </svg>
    <p class="signer">
      <strong>${signature.signerName}</strong> · ${formatSignedAt(signature, context.formatters)}
    </p>
  </div>`;
}

/** A part that is not signed has a line for signing on paper. */
function renderSignatures(part: JobSheetPart, context: PdfContext): Html {
  return part.signatures.length > 0
    ? html`${part.signatures.map(signature => renderSignature(signature, part, context))}`
    : html`<div class="signature">
        <div class="blank"></div>
        <p class="signer secondary">${context.t('pdf.signatureLine')}</p>
      </div>`;
}

function renderPart(part: JobSheetPart, totalLabel: string, context: PdfContext): Html {
  const { t, formatters } = context;
  const operationTable = renderAmountTable(
    formatOperationsTitle(part, context),
    { name: t('pdf.columns.operation'), amount: t('pdf.columns.hours') },
    part.operations.map(({ name, minutes }) => ({ name, amount: formatters.formatHours(minutes) })),
  );
  const entryTable =
    part.entries.length > 0 &&
    html`<h3>${t('pdf.entries')}</h3>
      ${renderEntryTable(part, { includesNotes: true }, context)}`;
  return html`${operationTable} ${renderMaterialTable(t('pdf.materials'), part.materials, context)}
    ${entryTable}
    <div class="unbroken">
      ${renderTotal(totalLabel, formatReportTotal(part.minutes, context))}
      ${renderSignatures(part, context)}
    </div>`;
}

/** The order's totals follow the last part, so that no signature stands beneath them. */
function renderParts(sheet: JobSheet, context: PdfContext): Html {
  const { t } = context;
  if (sheet.parts.length === 1) {
    return html`${sheet.parts.map(part => renderPart(part, t('pdf.totalHours'), context))}`;
  }
  const parts = sheet.parts.map(
    (part, index) =>
      html`<h2>${formatPartTitle(part, index, context)}</h2>
        ${renderPart(part, t('pdf.partHours'), context)}`,
  );
  return html`${parts}
    <h2>${t('pdf.orderTotal')}</h2>
    ${renderMaterialTable(t('pdf.allMaterials'), sheet.materials, context)}
    ${renderTotal(t('pdf.totalHours'), formatReportTotal(sheet.minutes, context))}`;
}

/** The customer reads this sheet, so it has no order notes, descriptions or planned hours. */
export function buildJobSheetHtml(
  records: OrderRecords,
  letterhead: Letterhead,
  context: PdfContext,
): string {
  const { t } = context;
  const { order } = records;
  const sheet = createJobSheet(records);
  const notices = sheet.omittedSignatures.map(
    coverage => html`<p class="notice">${describeOmittedSignature(coverage, context)}</p>`,
  );
  const page = {
    letterhead,
    name: `${t('pdf.jobSheet')} ${order.number}`,
    title: order.title,
    facts: [
      { label: t('pdf.customer'), value: order.customerName },
      { label: t('pdf.site'), value: order.siteAddress },
    ],
    content: html`${renderParts(sheet, context)} ${notices}`,
  };
  return renderPage(page, context);
}
