import { type TextProps as NativeTextProps, StyleSheet } from 'react-native';
import { Text as PaperText } from 'react-native-paper';
import type { ColorRole } from '../../theme/colors';
import {
  fontFamilies,
  type FontWeight,
  type TextVariant,
  textVariants,
} from '../../theme/typography';
import { useColors } from '../../theme/useColors';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  weight?: FontWeight;
  isCentered?: boolean;
  /** Gives all digits one width, for a running time. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color,
  weight,
  isCentered,
  isTabular,
  style,
  children,
  ...textProps
}: TextProps) {
  const colors = useColors();
  const spec = textVariants[variant];
  return (
    <PaperText
      maxFontSizeMultiplier={spec.maxScale}
      {...textProps}
      style={[
        styles.text,
        spec.style,
        { color: colors[color ?? spec.color] },
        weight && { fontFamily: fontFamilies[weight] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
    >
      {children}
    </PaperText>
  );
}

const styles = StyleSheet.create({
  text: { letterSpacing: 0 },
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
