import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMinutes } from '../../domain/time/durationText';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { selectOwnMinutes, selectUnsentCounts } from '../../store/orderList/orderListSelectors';
import { Icon } from '../ui/Icon';
import { SummaryCard } from '../ui/SummaryCard';
import { Text } from '../ui/Text';
import { ContinueRow } from './ContinueRow';
import { SummaryCardAction } from './SummaryCardAction';

export function EmployeeSummaryCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { formatHours } = useFormatters();
  const { todayMinutes, weekMinutes } = useAppSelector(state => selectOwnMinutes(state, today));
  const { entryCount, changeCount } = useAppSelector(selectUnsentCounts);
  const unsentText =
    entryCount > 0
      ? t('orders.unsentEntries', { count: entryCount })
      : t('orders.unsentChanges', { count: changeCount });

  return (
    <SummaryCard
      caption={t('common.today')}
      value={formatMinutes(todayMinutes)}
      unit={t('common.hourUnit')}
      aside={
        <View accessible>
          <Text variant="caption">{t('orders.thisWeek')}</Text>
          <Text variant="value">{formatHours(weekMinutes)}</Text>
        </View>
      }
    >
      <ContinueRow />
      {changeCount > 0 && (
        <SummaryCardAction label={unsentText} onPress={() => navigation.navigate('SendTimes')}>
          <Icon name="email-fast-outline" color="warning" />
          <Text variant="description" style={styles.unsentText}>
            {unsentText}
          </Text>
          <Icon name="chevron-right" />
        </SummaryCardAction>
      )}
    </SummaryCard>
  );
}

const styles = StyleSheet.create({
  unsentText: { flex: 1 },
});
