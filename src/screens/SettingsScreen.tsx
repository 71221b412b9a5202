import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useExportFlow } from '../components/dataExport/useExportFlow';
import { DataRows } from '../components/settings/DataRows';
import { ProfileCard } from '../components/settings/ProfileCard';
import { CsvFormatRow, LanguageRow, RoundingRow } from '../components/settings/SettingOptionRows';
import { Screen } from '../components/ui/layout/Screen';
import { ListRow } from '../components/ui/ListRow';
import { RowGroup } from '../components/ui/RowGroup';
import { SectionHeader } from '../components/ui/SectionHeader';
import { Text } from '../components/ui/Text';
import { APP_VERSION } from '../constants/appVersion';
import { useAppSelector } from '../hooks/useAppStore';
import { selectNextOrderNumber } from '../store/profile/profileSelectors';
import { selectProfile } from '../store/selectors';
import { spacing } from '../theme/metrics';
import type { RootScreenProps } from '../types/navigation';
import { DefaultBreakSheet } from './modals/settings/DefaultBreakSheet';
import { DeleteAllSheet } from './modals/settings/DeleteAllSheet';
import { LetterheadSheet } from './modals/settings/LetterheadSheet';
import { OrderNumberSheet } from './modals/settings/OrderNumberSheet';
import { ReportRecipientSheet } from './modals/settings/ReportRecipientSheet';

type SheetName = 'defaultBreak' | 'reportRecipient' | 'letterhead' | 'orderNumber' | 'deleteAll';

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>) {
  const { t } = useTranslation();
  const profile = useAppSelector(selectProfile);
  const nextNumber = useAppSelector(state => profile && selectNextOrderNumber(state, profile));
  const [openSheet, setOpenSheet] = useState<SheetName | null>(null);
  const { startExport, exportSheet } = useExportFlow();

  if (profile === null) {
    return null;
  }
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen title={t('settings.title')}>
      <SectionHeader title={t('settings.sections.profile')} />
      <ProfileCard profile={profile} />

      <SectionHeader title={t('settings.sections.timeRecording')} />
      <RowGroup>
        <ListRow
          title={t('settings.defaultBreak.title')}
          subtitle={
            profile.defaultBreakMin === 0
              ? t('common.none')
              : t('settings.defaultBreak.minutes', { count: profile.defaultBreakMin })
          }
          icon="coffee-outline"
          tone="warning"
          onPress={() => setOpenSheet('defaultBreak')}
        />
        <RoundingRow value={profile.roundingMin} />
        <ListRow
          title={t('settings.reportRecipient.title')}
          subtitle={profile.reportEmail ?? t('settings.notSet')}
          icon="email-outline"
          tone="tertiary"
          onPress={() => setOpenSheet('reportRecipient')}
        />
      </RowGroup>

      <SectionHeader title={t('settings.sections.documents')} />
      <RowGroup>
        <ListRow
          title={t('settings.letterhead.title')}
          subtitle={profile.businessName || profile.businessContact || t('settings.notSet')}
          icon="domain"
          tone="success"
          onPress={() => setOpenSheet('letterhead')}
        />
        {profile.role === 'office' && (
          <ListRow
            title={t('settings.orderNumber.title')}
            subtitle={t('settings.orderNumber.next', { number: nextNumber })}
            icon="pound"
            tone="warning"
            onPress={() => setOpenSheet('orderNumber')}
          />
        )}
        <CsvFormatRow value={profile.csvFormat} />
      </RowGroup>

      <SectionHeader title={t('settings.sections.data')} />
      <DataRows onExport={startExport} onDeleteAll={() => setOpenSheet('deleteAll')} />

      <SectionHeader title={t('settings.sections.app')} />
      <RowGroup>
        <LanguageRow value={profile.language} />
        <ListRow
          title={t('privacy.title')}
          subtitle={t('privacy.summary')}
          icon="shield-lock-outline"
          tone="neutral"
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
      <Text variant="caption" isCentered style={styles.version}>
        {t('settings.version', { version: APP_VERSION })}
      </Text>

      {openSheet === 'defaultBreak' && <DefaultBreakSheet profile={profile} onClose={closeSheet} />}
      {openSheet === 'reportRecipient' && (
        <ReportRecipientSheet profile={profile} onClose={closeSheet} />
      )}
      {openSheet === 'letterhead' && <LetterheadSheet profile={profile} onClose={closeSheet} />}
      {openSheet === 'orderNumber' && <OrderNumberSheet profile={profile} onClose={closeSheet} />}
      {openSheet === 'deleteAll' && <DeleteAllSheet onExport={startExport} onClose={closeSheet} />}
      {exportSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { paddingVertical: spacing.sm },
});
