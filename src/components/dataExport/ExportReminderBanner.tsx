import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { selectIsExportDue } from '../../store/dataExport/dataExportSelectors';
import { Banner } from '../ui/Banner';
import { useExportFlow } from './useExportFlow';
import { useLastExportText } from './useLastExportText';

/** Renders nothing until an export is due. */
export function ExportReminderBanner() {
  const { t } = useTranslation();
  const { clock } = useServices();
  const lastExportText = useLastExportText();
  const isDue = useAppSelector(state => selectIsExportDue(state, clock.getEpochMs()));
  const { startExport, exportSheet } = useExportFlow();

  if (!isDue) {
    return null;
  }
  return (
    <>
      <Banner
        tone="warning"
        icon="export-variant"
        title={lastExportText}
        message={t('dataExport.reminder.message')}
        action={{ label: t('dataExport.reminder.action'), onPress: startExport }}
      />
      {exportSheet}
    </>
  );
}
