import { formatMinutes } from '../domain/time/durationText';
import { formatNumber } from '../i18n/formatNumber';
import type { DocumentContext } from './documentContext';

export function toHundredthsOfHours(minutes: number): number {
  return Math.round((minutes * 100) / 60);
}

/** Returns a report's total in both forms, `1:07 h (1.12)`. */
export function formatReportTotal(
  minutes: number,
  { t, language }: Pick<DocumentContext, 't' | 'language'>,
): string {
  return t('documents.hoursInBothForms', {
    duration: formatMinutes(minutes),
    decimalHours: formatNumber(toHundredthsOfHours(minutes) / 100, language, 2),
  });
}
