import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ScrollView } from 'react-native';
import { ORDER_STATUSES } from '../../constants/orderStatuses';
import type { StatusCounts, StatusFilter } from '../../domain/orderList/filterOrders';
import { spacing } from '../../theme/metrics';
import { Chip } from '../ui/Chip';
import { ChipRow } from '../ui/ChipRow';

const FILTERS: readonly StatusFilter[] = ['all', ...ORDER_STATUSES];

const SELECTED_CHIP_INSET = 4 * spacing.xxl;

interface StatusChipsProps {
  counts: StatusCounts;
  value: StatusFilter;
  onChange(filter: StatusFilter): void;
}

export function StatusChips({ counts, value, onChange }: StatusChipsProps) {
  const { t } = useTranslation();
  const filters = FILTERS.filter(
    filter => filter === 'all' || filter === value || counts[filter] > 0,
  );
  const rowRef = useRef<ScrollView>(null);
  const [offsets, setOffsets] = useState<Partial<Record<StatusFilter, number>>>({});
  const selectedOffset = offsets[value] ?? 0;

  // The summary card can select a chip that is scrolled out of view.
  useEffect(() => {
    rowRef.current?.scrollTo({ x: Math.max(0, selectedOffset - SELECTED_CHIP_INSET) });
  }, [selectedOffset]);

  return (
    <ChipRow isScrollable scrollRef={rowRef}>
      {filters.map(filter => (
        <View
          key={filter}
          onLayout={({ nativeEvent: { layout } }) =>
            setOffsets(current => ({ ...current, [filter]: layout.x }))
          }
        >
          <Chip
            label={filter === 'all' ? t('common.all') : t(`common.statuses.${filter}`)}
            count={counts[filter]}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        </View>
      ))}
    </ChipRow>
  );
}
