import { useTranslation } from 'react-i18next';
import { formatMinutes } from '../../domain/time/durationText';
import { useFormatters } from '../../hooks/useFormatters';
import type { OrderAggregate } from '../../types/order';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { PagedRows } from './PagedRows';

export function NewOrderPreview({ aggregate: { order, summary } }: { aggregate: OrderAggregate }) {
  const { t } = useTranslation();
  const { formatHours } = useFormatters();
  const plannedText =
    summary.plannedMinutes === null
      ? undefined
      : t('common.plannedHours', { duration: formatMinutes(summary.plannedMinutes) });

  return (
    <>
      <SectionHeader
        title={t('common.operationCount', { count: order.operations.length })}
        detail={plannedText}
      />
      <PagedRows
        items={order.operations}
        renderRow={({ id, name, plannedHours }) => (
          <ListRow
            key={id}
            title={name}
            trailing={
              plannedHours ? <Text variant="caption">{formatHours(plannedHours * 60)}</Text> : null
            }
          />
        )}
      />
    </>
  );
}
