import type { ComponentProps } from 'react';
import { Animated, StyleSheet, View, type ViewProps } from 'react-native';
import { radius } from '../../../theme/metrics';
import { useColors } from '../../../theme/useColors';

export function SheetScrim({ opacity }: { opacity: Animated.Value }) {
  const colors = useColors();
  return (
    <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim, opacity }]} />
  );
}

interface SheetSurfaceProps extends Omit<ViewProps, 'style'> {
  style: ComponentProps<typeof Animated.View>['style'];
  dragHandlers?: ViewProps;
}

/** The rounded panel with its handle. */
export function SheetSurface({ style, dragHandlers, children, ...viewProps }: SheetSurfaceProps) {
  const colors = useColors();
  return (
    <Animated.View
      {...viewProps}
      style={[styles.surface, { backgroundColor: colors.surface }, style]}
    >
      <View style={styles.handleArea} {...dragHandlers}>
        <View style={[styles.handle, { backgroundColor: colors.border }]} />
      </View>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  surface: { flexShrink: 1, borderTopLeftRadius: radius.sheet, borderTopRightRadius: radius.sheet },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: 14 },
  handle: { width: 40, height: 5, borderRadius: radius.round },
});
