import type { Language } from '../types/profile';

const SEPARATORS = {
  en: { group: ',', decimal: '.' },
  de: { group: '.', decimal: ',' },
};

/** Four-digit numbers are not grouped, so that a year stays a year. */
const MIN_GROUPED_VALUE = 10_000;

/** Without `fractionDigits`, writes the digits that `value` has. */
export function formatNumber(value: number, language: Language, fractionDigits?: number): string {
  const { group, decimal } = SEPARATORS[language];
  const text = fractionDigits === undefined ? String(value) : value.toFixed(fractionDigits);
  const [integerPart = '', fractionPart] = text.replace('-', '−').split('.');
  const groupedPart =
    Math.abs(value) < MIN_GROUPED_VALUE
      ? integerPart
      : integerPart.replace(/\B(?=(\d{3})+$)/g, group);
  return fractionPart === undefined ? groupedPart : `${groupedPart}${decimal}${fractionPart}`;
}
