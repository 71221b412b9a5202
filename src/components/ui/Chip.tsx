import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, sizes, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress(): void;
  /** `dropdown` opens a picker. `removable` is an active filter that a press removes. */
  kind?: 'plain' | 'dropdown' | 'removable';
  isSelected?: boolean;
  count?: number;
  accessibilityLabel?: string;
}

const TRAILING_ICONS = { plain: undefined, dropdown: 'chevron-down', removable: 'close' } as const;

export function Chip({
  label,
  onPress,
  kind = 'plain',
  isSelected,
  count,
  accessibilityLabel,
}: ChipProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const textColor = isSelected ? 'onPrimary' : 'heading';
  const trailingIcon = TRAILING_ICONS[kind];
  const text = count === undefined ? label : `${label} ${count}`;
  const defaultLabel = kind === 'removable' ? t('common.removeFilter', { label }) : text;

  return (
    <Touchable
      label={accessibilityLabel ?? defaultLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={styles.target}
    >
      <View
        style={[
          styles.chip,
          { backgroundColor: isSelected ? colors.primary : colors.surfaceVariant },
        ]}
      >
        <Text variant="captionStrong" color={textColor} numberOfLines={1} style={styles.label}>
          {label}
        </Text>
        {count !== undefined && (
          <Text
            variant="caption"
            weight="semiBold"
            color={isSelected ? 'onPrimary' : 'secondaryText'}
          >
            {count}
          </Text>
        )}
        {trailingIcon && <Icon name={trailingIcon} size={18} color={textColor} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: sizes.touchTarget, maxWidth: 256, justifyContent: 'center' },
  chip: {
    minHeight: sizes.chip,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.round,
  },
  label: { flexShrink: 1 },
});
