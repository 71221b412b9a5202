import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { canRecordTime } from '../../domain/orders/orderStatus';
import { spacing } from '../../theme/metrics';
import type { OrderAggregate } from '../../types/order';
import type { Role } from '../../types/profile';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';

interface EntriesHeaderProps {
  aggregate: OrderAggregate;
  role: Role;
  onAddEntry?(): void;
}

/** Includes the empty state, because a section of a `SectionList` has none of its own. */
export function EntriesHeader({ aggregate, role, onAddEntry }: EntriesHeaderProps) {
  const { t } = useTranslation();
  const hintKey = canRecordTime(aggregate.order) ? role : 'closed';

  return (
    <View style={styles.container}>
      <SectionHeader
        title={t('orderDetail.entries.title')}
        action={
          onAddEntry && {
            label: t('orderDetail.actions.addEntry'),
            icon: 'plus',
            onPress: onAddEntry,
          }
        }
      />
      {aggregate.entries.length === 0 && (
        <RowGroup>
          <ListRow
            icon="clock-outline"
            tone="neutral"
            title={t('orderDetail.entries.emptyTitle')}
            subtitle={t(`orderDetail.entries.emptyHints.${hintKey}`)}
          />
        </RowGroup>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
});
