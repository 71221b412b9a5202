import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMinutes } from '../../domain/time/durationText';
import { useAppSelector } from '../../hooks/useAppStore';
import { selectReadyToInvoice } from '../../store/orderList/orderListSelectors';
import { Card } from '../ui/Card';
import { Figure } from '../ui/Figure';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { ContinueRow } from './ContinueRow';

/** Only the figure is pressable, because a pressable card could not hold the Continue button. */
export function OfficeSummaryCard({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const { orderCount, minutes } = useAppSelector(selectReadyToInvoice);
  const caption = `${t('orders.readyToInvoice')} · ${t('common.orderCount', { count: orderCount })}`;
  const duration = formatMinutes(minutes);

  return (
    <Card hasCornerCircle>
      <Touchable
        label={`${caption}, ${t('common.hours', { duration })}`}
        onPress={() => onPress()}
        style={styles.row}
      >
        <View style={styles.texts}>
          <Text variant="caption">{caption}</Text>
          <Figure value={duration} unit={t('common.hourUnit')} />
        </View>
        <Icon name="chevron-right" />
      </Touchable>
      <ContinueRow />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  texts: { flex: 1 },
});
