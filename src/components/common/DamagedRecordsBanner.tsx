import { useTranslation } from 'react-i18next';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectDamagedRecords } from '../../store/selectors';
import { Banner } from '../ui/Banner';

/** Renders nothing while all stored records are readable. */
export function DamagedRecordsBanner() {
  const { t } = useTranslation();
  const count = useAppSelector(selectDamagedRecords).length;
  if (count === 0) {
    return null;
  }
  return (
    <Banner
      tone="error"
      title={t('orders.damaged.title', { count })}
      message={t('orders.damaged.message')}
    />
  );
}
