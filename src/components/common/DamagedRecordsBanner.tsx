import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useAppStore';
import { useRunAction } from '../../hooks/useRunAction';
import { acknowledgeDamage } from '../../store/profile/profileThunks';
import { selectHasProfile, selectUnacknowledgedDamageCount } from '../../store/selectors';
import { Banner } from '../ui/Banner';

/** Renders nothing while all stored records are readable, or the user has dismissed it. */
export function DamagedRecordsBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const count = useAppSelector(selectUnacknowledgedDamageCount);
  const hasProfile = useAppSelector(selectHasProfile);
  if (count === 0) {
    return null;
  }
  const dismissAction = {
    label: t('startup.damagedRecords.action'),
    onPress: () => runAction(dispatch(acknowledgeDamage())),
  };
  return (
    <Banner
      tone="error"
      title={t('startup.damagedRecords.title', { count })}
      message={t('startup.damagedRecords.message')}
      action={hasProfile ? dismissAction : undefined}
    />
  );
}
