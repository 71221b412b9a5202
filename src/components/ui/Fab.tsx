import { StyleSheet } from 'react-native';
import { radius, shadows, sizes, spacing } from '../../theme/metrics';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

/** The bottom padding that lets a list's last row scroll clear of the button. */
export const FAB_CLEARANCE = sizes.fab + 2 * spacing.lg;

interface FabProps {
  label: string;
  onPress(): void;
}

/** Goes in the `fab` slot of `Screen`. */
export function Fab({ label, onPress }: FabProps) {
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.button}>
      <IconTile icon="plus" tone="primary" size={sizes.fab} isRound />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignSelf: 'flex-end',
    margin: spacing.lg,
    marginTop: 0,
    borderRadius: radius.round,
    boxShadow: shadows.floating,
  },
});
