import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getIsoWeek } from '../../domain/time/calendar';
import { useFormatters } from '../../hooks/useFormatters';
import { radius, spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import type { DateRange } from '../../types/time';
import { Text } from '../ui/Text';

interface WeekHeaderProps {
  /** The days of the week that `minutes` covers. */
  range: DateRange;
  minutes: number;
}

export function WeekHeader({ range, minutes }: WeekHeaderProps) {
  const { t } = useTranslation();
  const { formatDateRange, formatHours } = useFormatters();
  const colors = useColors();
  const { week } = getIsoWeek(range.firstDate);

  return (
    <View
      accessible
      role="heading"
      style={[styles.row, { backgroundColor: colors.successContainer }]}
    >
      <Text variant="rowTitle" color="success" style={styles.title}>
        {t('hours.weekWithDates', { week, dates: formatDateRange(range) })}
      </Text>
      <Text variant="rowTitle" color="success" weight="extraBold">
        {formatHours(minutes)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginTop: spacing.xs,
    marginBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radius.field,
  },
  title: { flex: 1 },
});
