import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import type { Profile } from '../../types/profile';
import { Text } from '../ui/Text';

export function ProfileHeader({ profile: { displayName, role } }: { profile: Profile }) {
  const { t } = useTranslation();
  const colors = useColors();
  const [initial = ''] = displayName;

  return (
    <View style={styles.header}>
      <View
        aria-hidden
        style={[
          styles.avatar,
          { backgroundColor: colors.successContainer, borderColor: colors.accent },
        ]}
      >
        <Text variant="value" color="success" maxFontSizeMultiplier={1}>
          {initial.toUpperCase()}
        </Text>
      </View>
      <View style={styles.texts}>
        <Text variant="caption" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {`${displayName} · ${t(`common.roles.${role}`)}`}
        </Text>
        <Text variant="title" role="heading" maxFontSizeMultiplier={1.4}>
          {t('orders.title')}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  avatar: {
    width: 44,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.round,
  },
  texts: { flex: 1 },
});
