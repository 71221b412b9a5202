import { type ReactNode, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, sizes } from '../../../theme/metrics';
import { useColors } from '../../../theme/useColors';
import { IsOnSurfaceContext } from '../Card';

interface FieldBoxProps {
  children: ReactNode;
  isFocused?: boolean;
  isInvalid?: boolean;
}

/** The fill and outline of a field. */
export function FieldBox({ children, isFocused, isInvalid }: FieldBoxProps) {
  const colors = useColors();
  const fillColor = useContext(IsOnSurfaceContext) ? colors.background : colors.surface;
  const validBorderColor = isFocused ? colors.accent : colors.border;

  return (
    <View style={[styles.box, { backgroundColor: isInvalid ? colors.errorContainer : fillColor }]}>
      {children}
      {/* An overlay, so that the thicker focus ring does not move the content. */}
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.outline,
          isFocused && styles.focusRing,
          { borderColor: isInvalid ? colors.error : validBorderColor },
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.field,
  },
  outline: { borderWidth: 1, borderRadius: radius.field, pointerEvents: 'none' },
  focusRing: { borderWidth: 2 },
});
