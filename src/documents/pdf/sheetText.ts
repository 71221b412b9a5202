import { sumDurationMinutes } from '../../domain/entries/entryState';
import type { JobSheetPart } from '../../domain/signatures/jobSheet';
import type { SignatureCoverage } from '../../domain/signatures/signatureCoverage';
import { getLocalDate, getLocalTime } from '../../domain/time/timestamps';
import type { Formatters } from '../../i18n/formatters';
import type { Signature } from '../../types/signature';
import type { PdfContext } from './pdfContext';

// The PDF and its preview share these texts.

type TextContext = Pick<PdfContext, 't' | 'formatters'>;

/** Returns `13 Jan 2027, 16:30`, in the local time of where it was signed. */
export function formatSignedAt({ signedAt }: Signature, formatters: Formatters): string {
  const date = formatters.formatFullDate(getLocalDate(signedAt));
  return `${date}, ${formatters.formatTime(getLocalTime(signedAt))}`;
}

export function formatPartTitle(part: JobSheetPart, index: number, { t }: TextContext): string {
  const key = part.signatures.length > 0 ? 'pdf.signedPart' : 'pdf.unsignedPart';
  return t(key, { position: index + 1 });
}

export function formatOperationsTitle({ entries }: JobSheetPart, { t }: TextContext): string {
  return t(entries.length > 0 ? 'pdf.operations' : 'pdf.plannedOperations');
}

/** Names the order, because a page break can separate a signature from the sheet's heading. */
export function formatConfirmation(part: JobSheetPart, { t, formatters }: TextContext): string {
  return t('pdf.confirmation', {
    number: part.order.number,
    entries: t('common.entryCount', { count: part.entries.length }),
    hours: formatters.formatHours(part.minutes),
  });
}

export function describeOmittedSignature(
  { signature, state, coveredEntries }: SignatureCoverage,
  { t, formatters }: TextContext,
): string {
  const values = { name: signature.signerName, time: formatSignedAt(signature, formatters) };
  const hours = formatters.formatHours(sumDurationMinutes(coveredEntries));
  return state === 'changed'
    ? t('pdf.changedSignature', values)
    : t('pdf.overlappingSignature', { ...values, hours });
}
