import type { TextStyle } from 'react-native';
import type { ColorRole } from './colors';

/** One family per weight. Adding `fontWeight` makes Android fall back to the system font. */
export const fontFamilies = {
  regular: 'Inter-Regular',
  medium: 'Inter-Medium',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

export type FontWeight = keyof typeof fontFamilies;

interface TextVariantSpec {
  style: TextStyle;
  color: ColorRole;
  /** Large type grows less than body text, so that single words still fit a narrow screen. */
  maxScale: number;
}

function defineVariant(
  weight: FontWeight,
  fontSize: number,
  lineHeight: number,
  color: ColorRole,
  extraStyle?: TextStyle,
): TextVariantSpec {
  return {
    style: { fontFamily: fontFamilies[weight], fontSize, lineHeight, ...extraStyle },
    color,
    maxScale: fontSize >= 20 ? 1.4 : 2,
  };
}

export const textVariants = {
  figure: defineVariant('extraBold', 34, 40, 'heading', { letterSpacing: -1 }),
  screenTitle: defineVariant('extraBold', 26, 32, 'heading', { letterSpacing: -0.6 }),
  title: defineVariant('extraBold', 20, 26, 'heading', { letterSpacing: -0.4 }),
  header: defineVariant('bold', 20, 26, 'heading', { letterSpacing: -0.3 }),
  cardTitle: defineVariant('bold', 17, 22, 'heading', { letterSpacing: -0.2 }),
  value: defineVariant('extraBold', 17, 22, 'heading'),
  button: defineVariant('bold', 16, 20, 'heading'),
  input: defineVariant('medium', 16, 22, 'text'),
  rowTitle: defineVariant('bold', 15, 20, 'heading'),
  body: defineVariant('regular', 15, 21, 'text'),
  description: defineVariant('medium', 15, 21, 'secondaryText'),
  captionStrong: defineVariant('bold', 13, 18, 'heading'),
  caption: defineVariant('medium', 13, 18, 'secondaryText'),
  small: defineVariant('semiBold', 11, 14, 'secondaryText'),
  label: defineVariant('extraBold', 11, 14, 'secondaryText', {
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  }),
};

export type TextVariant = keyof typeof textVariants;
