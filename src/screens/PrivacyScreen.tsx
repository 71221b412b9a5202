import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../components/ui/Card';
import { Icon } from '../components/ui/Icon';
import { IconTile } from '../components/ui/IconTile';
import { Screen } from '../components/ui/layout/Screen';
import { ListRow } from '../components/ui/ListRow';
import { RowGroup } from '../components/ui/RowGroup';
import { SectionHeader } from '../components/ui/SectionHeader';
import { Text } from '../components/ui/Text';
import { LICENSES, type License } from '../constants/licenses';
import { spacing } from '../theme/metrics';
import { LicenseSheet } from './modals/settings/LicenseSheet';

const TOPICS = [
  { name: 'storage', icon: 'cellphone' },
  { name: 'sharing', icon: 'send-outline' },
  { name: 'camera', icon: 'camera-outline' },
  { name: 'notifications', icon: 'bell-outline' },
  { name: 'deletion', icon: 'trash-can-outline' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation();
  const [openLicense, setOpenLicense] = useState<License | null>(null);

  return (
    <Screen title={t('privacy.title')}>
      <Card hasCornerCircle style={styles.headline}>
        <IconTile icon="shield-lock-outline" tone="success" />
        <View>
          <Text variant="title" role="heading">
            {t('privacy.headline')}
          </Text>
          <Text variant="description">{t('privacy.summary')}</Text>
        </View>
      </Card>
      <RowGroup>
        {TOPICS.map(({ name, icon }) => (
          <View key={name} accessible style={styles.topic}>
            <Icon name={icon} color="primary" />
            <View style={styles.topicTexts}>
              <Text variant="rowTitle">{t(`privacy.topics.${name}.title`)}</Text>
              <Text variant="description">{t(`privacy.topics.${name}.text`)}</Text>
            </View>
          </View>
        ))}
      </RowGroup>

      <SectionHeader title={t('privacy.licenses.title')} />
      <RowGroup>
        {LICENSES.map(license => (
          <ListRow
            key={license.id}
            title={license.name}
            subtitle={t('privacy.licenses.componentCount', {
              count: Object.keys(license.copyrightsByComponent).length,
            })}
            onPress={() => setOpenLicense(license)}
          />
        ))}
      </RowGroup>
      {openLicense && <LicenseSheet license={openLicense} onClose={() => setOpenLicense(null)} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.md },
  topic: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg },
  topicTexts: { flex: 1, gap: 2 },
});
