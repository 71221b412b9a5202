import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';

interface ChipRowProps {
  children: ReactNode;
  /** Scrolls sideways across the screen's margins, instead of wrapping. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
}

export function ChipRow({ children, isScrollable, scrollRef }: ChipRowProps) {
  if (!isScrollable) {
    return <View style={[styles.row, styles.wrapping]}>{children}</View>;
  }
  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[styles.row, styles.scrolling]}
      contentContainerStyle={styles.scrollContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // Gaps to neighbours count from the chips' shapes, not from their larger touch targets.
  row: { marginVertical: (sizes.chip - sizes.touchTarget) / 2 },
  wrapping: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrolling: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.lg },
  scrollContent: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
