import { useTranslation } from 'react-i18next';
import { toLocalDate } from '../../domain/time/timestamps';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import { selectProfile } from '../../store/selectors';

/** Returns `Not exported yet`, `Last exported today` or `Last exported Fri 15 Jan`. */
export function useLastExportText(): string {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { formatDate } = useFormatters();
  const today = useToday();
  const lastExportAt = useAppSelector(state => selectProfile(state)?.lastExportAt);

  if (!lastExportAt) {
    return t('dataExport.lastExport.never');
  }
  const date = toLocalDate(Date.parse(lastExportAt), clock);
  return date === today
    ? t('dataExport.lastExport.today')
    : t('dataExport.lastExport.onDate', { date: formatDate(date) });
}
