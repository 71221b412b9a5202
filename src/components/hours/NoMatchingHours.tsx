import { useTranslation } from 'react-i18next';
import { ALL_TIME } from '../../domain/hours/period';
import { EmptyState } from '../common/EmptyState';
import type { HoursSelection } from './useHoursSelection';

export function NoMatchingHours({ selection }: { selection: HoursSelection }) {
  const { t } = useTranslation();
  const { hasFilters, clearFilters, changeSelection } = selection;
  const textKey = hasFilters ? 'noMatch' : 'emptyPeriod';

  return (
    <EmptyState
      icon={hasFilters ? 'filter-off-outline' : 'calendar-blank-outline'}
      title={t(`hours.${textKey}.title`)}
      message={t(`hours.${textKey}.message`)}
      action={{
        label: t(`hours.${textKey}.action`),
        variant: 'outline',
        onPress: hasFilters ? clearFilters : () => changeSelection({ period: ALL_TIME }),
      }}
    />
  );
}
