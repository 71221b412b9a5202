import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radius, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import type { Role } from '../../types/profile';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const ROLE_ICONS = {
  office: { icon: 'briefcase-outline', tone: 'success' },
  employee: { icon: 'hammer-wrench', tone: 'warning' },
} as const;

interface RoleCardProps {
  value: Role;
  isSelected: boolean;
  onSelect(role: Role): void;
}

export function RoleCard({ value: role, isSelected, onSelect }: RoleCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { icon, tone } = ROLE_ICONS[role];
  const fill = isSelected
    ? { backgroundColor: colors.successContainer, borderColor: colors.accent }
    : { backgroundColor: colors.surface, borderColor: colors.border };

  return (
    <Touchable
      role="radio"
      label={t(`common.roles.${role}`)}
      accessibilityHint={t(`welcome.roles.${role}`)}
      aria-checked={isSelected}
      onPress={() => onSelect(role)}
      style={[styles.card, fill]}
    >
      <View style={styles.icons}>
        <IconTile icon={icon} tone={isSelected ? 'primary' : tone} isRound />
        {isSelected && <Icon name="check-circle" color="primary" />}
      </View>
      <Text variant="cardTitle">{t(`common.roles.${role}`)}</Text>
      <Text variant="caption">{t(`welcome.roles.${role}`)}</Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, gap: 2, padding: 14, borderWidth: 2, borderRadius: radius.card },
  icons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginBottom: spacing.md,
  },
});
