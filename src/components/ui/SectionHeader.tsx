import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { sizes, spacing } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SectionHeaderProps {
  title: string;
  /** A total at the right edge. */
  detail?: string;
  action?: { label: string; icon?: IconName; onPress(): void };
  style?: StyleProp<ViewStyle>;
}

export function SectionHeader({ title, detail, action, style }: SectionHeaderProps) {
  return (
    <View style={[styles.row, style]}>
      <Text variant="label" role="heading" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="captionStrong" color="secondaryText">
          {detail}
        </Text>
      ) : null}
      {action && (
        <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
          {action.icon && <Icon name={action.icon} size={16} color="primary" />}
          <Text variant="captionStrong" color="primary">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: spacing.xl,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  // The target reaches into the gaps above and below the header.
  action: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    marginVertical: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
});
