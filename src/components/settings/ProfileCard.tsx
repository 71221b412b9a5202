import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../theme/metrics';
import type { Profile, Role } from '../../types/profile';
import { Card } from '../ui/Card';
import { SegmentedControl } from '../ui/SegmentedControl';
import { NameField } from './NameField';
import { useUpdateSettings } from './useUpdateSettings';

const ROLES: readonly Role[] = ['office', 'employee'];

export function ProfileCard({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t('settings.role')}
        options={ROLES.map(role => ({ value: role, label: t(`common.roles.${role}`) }))}
        value={profile.role}
        onChange={role => updateSettings({ role })}
      />
      <NameField storedName={profile.displayName} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
});
