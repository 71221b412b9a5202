import type { ColorScheme } from '../../../dev/phone/PhoneHandle';
import type { Language } from '../../../src/types/profile';
import type { PhoneWidth } from '../../browser/harness/openPhone';

export interface Variant {
  name: string;
  colorScheme: ColorScheme;
  width: PhoneWidth;
  fontScale: number;
}

const VARIANTS: Variant[] = [
  { name: 'light-390', colorScheme: 'light', width: 390, fontScale: 1 },
  { name: 'dark-390', colorScheme: 'dark', width: 390, fontScale: 1 },
  { name: 'dark-320', colorScheme: 'dark', width: 320, fontScale: 1 },
  { name: 'light-320', colorScheme: 'light', width: 320, fontScale: 1 },
  { name: 'large-text', colorScheme: 'light', width: 390, fontScale: 2 },
];

/** `VARIANTS=en-light-390,de-dark` selects the variants whose name contains one of its items. */
export function selectVariants(language: Language): Variant[] {
  const filters = (process.env.VARIANTS ?? '').split(',');
  return VARIANTS.map(variant => ({ ...variant, name: `${language}-${variant.name}` })).filter(
    ({ name }) => filters.some(filter => name.includes(filter)),
  );
}
