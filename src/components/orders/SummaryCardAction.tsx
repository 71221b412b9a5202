import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Touchable } from '../ui/Touchable';

interface SummaryCardActionProps {
  label: string;
  onPress(): void;
  children: ReactNode;
}

/** A pressable row beneath the figure of a summary card. */
export function SummaryCardAction({ label, onPress, children }: SummaryCardActionProps) {
  const colors = useColors();
  return (
    <View style={[styles.container, { borderColor: colors.border }]}>
      <Touchable label={label} onPress={() => onPress()} style={styles.row}>
        {children}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: spacing.md, marginBottom: -spacing.md, borderTopWidth: 1 },
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
});
