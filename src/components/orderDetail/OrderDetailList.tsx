import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, type SectionListRenderItemInfo, StyleSheet, View } from 'react-native';
import { createOverlapLookup } from '../../domain/entries/overlapLookup';
import { sumOrderMaterials } from '../../domain/hours/subtotals';
import {
  listOperationProgress,
  type OperationProgress,
} from '../../domain/orders/operationProgress';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectOrders } from '../../store/selectors';
import { spacing } from '../../theme/metrics';
import type { OrderAggregate } from '../../types/order';
import type { Profile } from '../../types/profile';
import type { Material, TimeEntry } from '../../types/timeEntry';
import { MaterialRow } from '../entries/MaterialRow';
import { formatRecordedHours } from '../orders/RecordedHours';
import { SignatureSection } from '../signatures/SignatureSection';
import { GroupedRow } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { EntriesHeader } from './EntriesHeader';
import { OperationProgressRow } from './OperationProgressRow';
import { OrderBanners } from './OrderBanners';
import { OrderEntryRow } from './OrderEntryRow';
import { OrderHeaderCard } from './OrderHeaderCard';

const COLLAPSED_MATERIAL_COUNT = 5;

type Row = OperationProgress | Material | TimeEntry;

interface Section {
  key: string;
  data: readonly Row[];
  header: ReactNode;
}

interface OrderDetailListProps {
  aggregate: OrderAggregate;
  profile: Profile;
  /** Offers Add entry above the entries. */
  onAddEntry?(): void;
}

function getRowKey(row: Row, index: number): string {
  return 'id' in row ? row.id : String(index);
}

export function OrderDetailList({ aggregate, profile, onAddEntry }: OrderDetailListProps) {
  const { t } = useTranslation();
  const orders = useAppSelector(selectOrders);
  const [areMaterialsExpanded, setAreMaterialsExpanded] = useState(false);
  const operations = useMemo(() => listOperationProgress(aggregate), [aggregate]);
  const materials = useMemo(() => sumOrderMaterials([aggregate]), [aggregate]);
  const entries = useMemo(() => aggregate.entries.slice().reverse(), [aggregate.entries]);
  const isOverlapping = useMemo(() => createOverlapLookup(orders, entries), [orders, entries]);
  const { order } = aggregate;

  const shownMaterials = materials.slice(
    0,
    areMaterialsExpanded ? undefined : COLLAPSED_MATERIAL_COUNT,
  );
  const materialsToggle = {
    label: areMaterialsExpanded
      ? t('orderDetail.showLess')
      : t('orderDetail.showAll', { count: materials.length }),
    onPress: () => setAreMaterialsExpanded(!areMaterialsExpanded),
  };
  const sections: Section[] = [
    {
      key: 'operations',
      data: operations,
      header: (
        <SectionHeader
          title={t('orderDetail.operations.title')}
          detail={formatRecordedHours(t, aggregate.summary)}
        />
      ),
    },
    {
      key: 'materials',
      data: shownMaterials,
      header: materials.length > 0 && (
        <SectionHeader
          title={t('materials.title')}
          action={materials.length > COLLAPSED_MATERIAL_COUNT ? materialsToggle : undefined}
        />
      ),
    },
    {
      key: 'signatures',
      data: [],
      header: aggregate.signatures.length > 0 && <SignatureSection orderId={order.id} />,
    },
    {
      key: 'entries',
      data: entries,
      header: <EntriesHeader aggregate={aggregate} role={profile.role} onAddEntry={onAddEntry} />,
    },
  ];

  function renderRowContent(row: Row, index: number) {
    if ('operation' in row) {
      return <OperationProgressRow order={order} progress={row} />;
    }
    if ('quantity' in row) {
      return <MaterialRow material={row} />;
    }
    return (
      <OrderEntryRow
        order={order}
        entry={row}
        profile={profile}
        isOverlapping={isOverlapping(index)}
      />
    );
  }

  function renderRow({ item, index, section }: SectionListRenderItemInfo<Row, Section>) {
    return (
      <GroupedRow isFirst={index === 0} isLast={index === section.data.length - 1}>
        {renderRowContent(item, index)}
      </GroupedRow>
    );
  }

  return (
    <SectionList<Row, Section>
      sections={sections.filter(section => section.header)}
      keyExtractor={getRowKey}
      renderItem={renderRow}
      renderSectionHeader={({ section }) => (
        <View style={section.data.length > 0 ? styles.headerAboveRows : styles.header}>
          {section.header}
        </View>
      )}
      ListHeaderComponent={
        <View style={styles.top}>
          <OrderHeaderCard order={order} />
          <OrderBanners aggregate={aggregate} />
        </View>
      }
      stickySectionHeadersEnabled={false}
      initialNumToRender={20}
      windowSize={5}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  top: { gap: spacing.md },
  header: { paddingTop: spacing.md },
  headerAboveRows: { paddingVertical: spacing.md },
});
