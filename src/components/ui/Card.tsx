import { createContext, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { radius, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Touchable } from './Touchable';

/** `true` inside a card or sheet, where a field needs the darker fill to stand out. */
export const IsOnSurfaceContext = createContext(false);

type CardPressProps =
  { onPress?: undefined; label?: undefined } | { onPress(): void; label: string };

type CardProps = CardPressProps & {
  children: ReactNode;
  hasCornerCircle?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Card({ children, hasCornerCircle, style, onPress, label }: CardProps) {
  const colors = useColors();
  const cardStyle = [
    styles.card,
    { backgroundColor: colors.surface, borderColor: colors.border },
    style,
  ];
  const content = (
    <IsOnSurfaceContext value={true}>
      {hasCornerCircle && (
        <View style={[styles.circle, { backgroundColor: colors.successContainer }]} />
      )}
      {children}
    </IsOnSurfaceContext>
  );

  return onPress ? (
    <Touchable label={label} onPress={() => onPress()} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View style={cardStyle}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.lg, borderWidth: 1, borderRadius: radius.card, overflow: 'hidden' },
  circle: {
    position: 'absolute',
    top: -28,
    right: -28,
    width: 104,
    height: 104,
    borderRadius: radius.round,
  },
});
