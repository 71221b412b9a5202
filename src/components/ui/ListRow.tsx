import type { ReactNode } from 'react';
import { type AccessibilityProps, StyleSheet, View } from 'react-native';
import type { ColorRole, Tone } from '../../theme/colors';
import { sizes, spacing } from '../../theme/metrics';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps extends Pick<
  AccessibilityProps,
  'role' | 'aria-checked' | 'accessibilityActions' | 'onAccessibilityAction'
> {
  title: string;
  titleColor?: ColorRole;
  subtitle?: string;
  icon?: IconName;
  tone?: Tone;
  /** A figure at the right edge. */
  value?: string;
  valueCaption?: string;
  valueCaptionColor?: ColorRole;
  /** Shown at the right edge. A pressable row must not contain another control. */
  trailing?: ReactNode;
  /** Shown beneath the subtitle. */
  children?: ReactNode;
  /** Defaults to `true` for a pressable row with no `value` and no `trailing`. */
  hasChevron?: boolean;
  /** Replaces the row's texts for screen readers. */
  label?: string;
  onPress?(): void;
}

export function ListRow({
  title,
  titleColor,
  subtitle,
  icon,
  tone,
  value,
  valueCaption,
  valueCaptionColor,
  trailing,
  children,
  onPress,
  hasChevron = Boolean(onPress) && !value && !trailing,
  label = [title, subtitle, value, valueCaption].filter(Boolean).join(', '),
  ...accessibilityProps
}: ListRowProps) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text variant="rowTitle" color={titleColor}>
          {title}
        </Text>
        {subtitle ? <Text variant="caption">{subtitle}</Text> : null}
        {children}
      </View>
      {value || valueCaption ? (
        <View style={styles.values}>
          {value ? <Text variant="value">{value}</Text> : null}
          {valueCaption ? (
            <Text variant="caption" color={valueCaptionColor} style={styles.valueCaption}>
              {valueCaption}
            </Text>
          ) : null}
        </View>
      ) : null}
      {trailing}
      {hasChevron && <Icon name="chevron-right" />}
    </>
  );

  return onPress ? (
    <Touchable label={label} onPress={() => onPress()} style={styles.row} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row} {...accessibilityProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  texts: { flex: 1 },
  values: { maxWidth: '45%', alignItems: 'flex-end' },
  valueCaption: { textAlign: 'right' },
});
