import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import type { StatusFilter } from '../../domain/orderList/filterOrders';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectListedOrders, selectStatusCounts } from '../../store/orderList/orderListSelectors';
import { spacing } from '../../theme/metrics';
import type { OrderAggregate } from '../../types/order';
import { DamagedRecordsBanner } from '../common/DamagedRecordsBanner';
import { EmptyState } from '../common/EmptyState';
import { ExportReminderBanner } from '../dataExport/ExportReminderBanner';
import { FAB_CLEARANCE } from '../ui/Fab';
import { SearchField } from '../ui/fields/SearchField';
import { EmployeeSummaryCard } from './EmployeeSummaryCard';
import { OfficeSummaryCard } from './OfficeSummaryCard';
import { OrderCard } from './OrderCard';
import { StatusChips } from './StatusChips';

/** Below this width, the long placeholder of the search field would be cut off. */
const MIN_LONG_SEARCH_WIDTH = 340;

/** Not a `gap`: when the end of its window falls between two rows, the list mounts all rows. */
function CardSeparator() {
  return <View style={styles.separator} />;
}

export function OrderList({ isOffice }: { isOffice: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const searchLabel = t(
    width / fontScale < MIN_LONG_SEARCH_WIDTH ? 'orders.shortSearch' : 'orders.search',
  );
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<StatusFilter>('all');
  const orders = useAppSelector(state => selectListedOrders(state, query, filter));
  const counts = useAppSelector(state => selectStatusCounts(state, query));
  const listRef = useRef<FlatList<OrderAggregate>>(null);
  useScrollToTop(listRef);
  const openOrder = useCallback(
    (orderId: string) => navigation.navigate('OrderDetail', { orderId }),
    [navigation],
  );

  function showAllOrders() {
    setQuery('');
    setFilter('all');
  }

  const summaryCard = isOffice ? (
    <OfficeSummaryCard onPress={() => setFilter('done')} />
  ) : (
    <EmployeeSummaryCard />
  );
  const isOnlyArchived = filter === 'all' && counts.archived > 0;
  const emptyAction = isOnlyArchived
    ? { label: t('orders.noMatch.showArchived'), onPress: () => setFilter('archived') }
    : { label: t('orders.noMatch.showAll'), onPress: showAllOrders };

  return (
    <FlatList
      ref={listRef}
      data={orders}
      keyExtractor={({ order }) => order.id}
      renderItem={({ item }) => (
        <OrderCard aggregate={item} isAssigneeShown={isOffice} onPress={openOrder} />
      )}
      ItemSeparatorComponent={CardSeparator}
      ListHeaderComponent={
        <View style={styles.header}>
          <DamagedRecordsBanner />
          <ExportReminderBanner />
          {/* A search needs the room for its results above the keyboard. */}
          {query === '' && summaryCard}
          <SearchField label={searchLabel} value={query} onChangeText={setQuery} />
          <StatusChips counts={counts} value={filter} onChange={setFilter} />
        </View>
      }
      ListEmptyComponent={
        <EmptyState
          icon="clipboard-text-search-outline"
          tone="neutral"
          title={t('orders.noMatch.title')}
          message={t(isOnlyArchived ? 'orders.noMatch.archivedMessage' : 'orders.noMatch.message')}
          action={{ ...emptyAction, variant: 'outline' }}
        />
      }
      initialNumToRender={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: FAB_CLEARANCE },
  header: { gap: spacing.md, paddingBottom: spacing.md },
  separator: { height: spacing.md },
});
