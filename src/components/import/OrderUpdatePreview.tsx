import { useTranslation } from 'react-i18next';
import type { OrderUpdate } from '../../domain/transfer/importOrder';
import { useFormatters } from '../../hooks/useFormatters';
import type { WorkOrder } from '../../types/order';
import { Banner } from '../ui/Banner';
import { ListRow } from '../ui/ListRow';
import { Pill } from '../ui/Pill';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { listOrderChanges } from './listOrderChanges';
import { PagedRows } from './PagedRows';

const MAX_DETAIL_LINE_COUNT = 6;
const CHANGE_TONES = {
  added: 'success',
  changed: 'info',
  removed: 'error',
  kept: 'neutral',
} as const;

export function OrderUpdatePreview({ order, update }: { order: WorkOrder; update: OrderUpdate }) {
  const { t } = useTranslation();
  const changes = listOrderChanges(order, update, t, useFormatters());

  if (changes.length === 0) {
    return <Banner message={t('scan.order.noChanges')} />;
  }
  return (
    <>
      {update.isOlderThanStored && (
        <Banner
          tone="warning"
          title={t('scan.order.olderTitle')}
          message={t('scan.order.olderMessage')}
        />
      )}
      <SectionHeader title={t('scan.order.changes')} />
      <PagedRows
        items={changes}
        renderRow={({ key, title, detail, operationChange }) => (
          <ListRow
            key={key}
            title={title}
            trailing={
              operationChange && (
                <Pill
                  label={t(`scan.order.${operationChange}`)}
                  tone={CHANGE_TONES[operationChange]}
                />
              )
            }
          >
            {detail ? (
              <Text variant="caption" numberOfLines={MAX_DETAIL_LINE_COUNT}>
                {detail}
              </Text>
            ) : null}
          </ListRow>
        )}
      />
      <Text variant="caption">{t('scan.order.keepsEntries')}</Text>
    </>
  );
}
