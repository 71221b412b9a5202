import { createContext, useContext } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { SnackbarAction } from '../../hooks/useFeedback';
import { radius, shadows, sizes, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With less room beside the action, words would break, so the action moves beneath. */
const MIN_MESSAGE_WIDTH = 150;

export interface SnackbarContent {
  message: string;
  action?: SnackbarAction;
}

export const SnackbarContext = createContext<SnackbarContent | null>(null);

/** Shows the current message. The focused screen or the topmost sheet renders it. */
export function Snackbar() {
  const colors = useColors();
  const { fontScale } = useWindowDimensions();
  const content = useContext(SnackbarContext);
  if (!content) {
    return null;
  }
  const { message, action } = content;

  return (
    <View
      style={[
        styles.bar,
        !action && styles.passive,
        { backgroundColor: colors.inverseSurface, borderColor: colors.inverseSurfaceVariant },
      ]}
    >
      <Text
        role="status"
        variant="description"
        color="inverseHeading"
        style={[styles.message, { flexBasis: MIN_MESSAGE_WIDTH * fontScale }]}
      >
        {message}
      </Text>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="rowTitle" color="inverseAccent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    marginHorizontal: spacing.lg,
    marginBottom: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.button,
    boxShadow: shadows.floating,
  },
  passive: { pointerEvents: 'none' },
  message: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  action: {
    minHeight: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
  },
});
