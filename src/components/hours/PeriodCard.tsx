import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { describeFilters } from '../../documents/reportSelection';
import type { HoursBook } from '../../domain/hours/hoursBook';
import { shiftPeriod } from '../../domain/hours/period';
import { getIsoWeek } from '../../domain/time/calendar';
import { formatMinutes } from '../../domain/time/durationText';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/metrics';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { PeriodChart } from './PeriodChart';
import type { HoursSelection } from './useHoursSelection';

interface PeriodCardProps {
  book: HoursBook;
  selection: HoursSelection;
}

export function PeriodCard({ book, selection }: PeriodCardProps) {
  const { t } = useTranslation();
  const { formatDateRange, formatHours, formatMonth } = useFormatters();
  const { period, filter, selectedOrder, changeSelection } = selection;
  const chartRange = period.range ?? book.entryRange;

  function formatCaption(): string {
    switch (period.kind) {
      case 'week':
        return t('hours.weekWithDates', {
          week: getIsoWeek(period.range.firstDate).week,
          dates: formatDateRange(period.range),
        });
      case 'month':
        return formatMonth(period.range.firstDate);
      default:
        return chartRange ? formatDateRange(chartRange) : t('hours.period.allTime');
    }
  }

  const caption = formatCaption();
  // An active filter's chip can be scrolled out of sight, so the total names what it covers.
  const filterText = describeFilters({ filter, order: selectedOrder?.order }, t);

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        {period.range && (
          <IconButton
            label={t(`hours.previous.${period.kind}`)}
            icon="chevron-left"
            onPress={() => changeSelection({ period: shiftPeriod(period, -1) })}
          />
        )}
        <View
          accessible
          aria-label={`${caption}, ${t('common.total')} ${formatHours(book.minutes)}`}
          aria-live="polite"
          style={styles.total}
        >
          <Text variant="caption" isCentered>
            {caption}
          </Text>
          <Figure value={formatMinutes(book.minutes)} unit={t('common.hourUnit')} isCentered />
        </View>
        {period.range && (
          <IconButton
            label={t(`hours.next.${period.kind}`)}
            icon="chevron-right"
            onPress={() => changeSelection({ period: shiftPeriod(period, 1) })}
          />
        )}
      </View>
      {filterText !== '' && (
        <Text variant="caption" isCentered style={styles.filters}>
          {filterText}
        </Text>
      )}
      {chartRange && book.entryCount > 0 && <PeriodChart book={book} range={chartRange} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingVertical: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center' },
  total: { flex: 1 },
  filters: { paddingHorizontal: spacing.md },
});
