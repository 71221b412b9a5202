import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatMinutes } from '../../domain/time/durationText';
import { spacing } from '../../theme/metrics';
import type { OrderAggregate } from '../../types/order';
import { joinDetails } from '../../utils/text';
import { Card } from '../ui/Card';
import { StatusPill } from '../ui/StatusPill';
import { Text } from '../ui/Text';
import { CodeArea } from './CodeArea';

interface HandOutCardProps {
  aggregate: OrderAggregate;
  codeText: string | null;
  onCodeShown(): void;
}

/** The heading is limited to few lines, so that the whole code is in view without scrolling. */
export function HandOutCard({ aggregate, codeText, onCodeShown }: HandOutCardProps) {
  const { t } = useTranslation();
  const { number, title, assigneeName, operations, status } = aggregate.order;
  const { plannedMinutes } = aggregate.summary;
  const figures = [
    t('common.operationCount', { count: operations.length }),
    plannedMinutes && t('common.plannedHours', { duration: formatMinutes(plannedMinutes) }),
  ];

  return (
    <Card style={styles.card}>
      <View style={styles.centered}>
        <Text variant="label" isCentered numberOfLines={1}>
          {assigneeName ? t('handOut.numberForAssignee', { number, name: assigneeName }) : number}
        </Text>
        <Text variant="title" isCentered numberOfLines={2}>
          {title}
        </Text>
        <Text variant="caption" isCentered>
          {joinDetails(figures)}
        </Text>
      </View>
      <CodeArea
        text={codeText}
        label={t('handOut.codeLabel', { number })}
        tooLargeHint={t('handOut.tooLargeHint')}
        onShown={onCodeShown}
      />
      <View style={styles.centered}>
        <StatusPill status={status} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingHorizontal: 0, paddingVertical: 20 },
  centered: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.lg },
});
