import { useTranslation } from 'react-i18next';
import type { OrderEntries } from '../../domain/hours/filterEntries';
import { sumByOperation } from '../../domain/hours/subtotals';
import { sumDurationMinutes } from '../../domain/entries/entryState';
import { formatMinutes } from '../../domain/time/durationText';
import { useFormatters } from '../../hooks/useFormatters';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';

/** The hours of `entries` by operation, with their total. */
export function OperationTotals({ order, entries }: OrderEntries) {
  const { t } = useTranslation();
  const { formatHours } = useFormatters();

  return (
    <RowGroup hasTotalRow>
      {sumByOperation({ order, entries }).map(({ name, entryCount, minutes }, index) => (
        <ListRow
          key={index}
          title={name}
          subtitle={t('common.entryCount', { count: entryCount })}
          value={formatMinutes(minutes)}
        />
      ))}
      <ListRow title={t('common.total')} value={formatHours(sumDurationMinutes(entries))} />
    </RowGroup>
  );
}
