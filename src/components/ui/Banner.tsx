import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../../theme/colors';
import { radius, sizes, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { announceText } from './announceText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = {
  neutral: 'information-outline',
  info: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
} as const;

interface BannerProps {
  message: string;
  title?: string;
  tone?: keyof typeof DEFAULT_ICONS;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

export function Banner({ message, title, tone = 'neutral', icon, action }: BannerProps) {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const isError = tone === 'error';

  // iOS has no live regions, and speaks nothing for the role `alert`.
  useEffect(() => {
    if (isError) {
      announceText(title ? `${title}. ${message}` : message);
    }
  }, [isError, title, message]);

  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }]}>
      <Icon name={icon ?? DEFAULT_ICONS[tone]} color={foreground} />
      <View style={styles.content}>
        <View
          accessible
          role={isError ? 'alert' : undefined}
          aria-live={isError ? 'off' : 'polite'}
        >
          {title ? (
            <Text variant="rowTitle" color={foreground}>
              {title}
            </Text>
          ) : null}
          <Text variant="caption" weight="semiBold" color={foreground} style={styles.message}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
            <Text variant="rowTitle" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
            <Icon name="chevron-right" size={20} color={foreground} />
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radius.field },
  content: { flex: 1, justifyContent: 'center' },
  message: { fontSize: 14, lineHeight: 19 },
  action: {
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
  },
  actionLabel: { flexShrink: 1 },
});
