import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Letterhead } from '../../../domain/orders/letterhead';
import { formatMinutes } from '../../../domain/time/durationText';
import { spacing } from '../../../theme/metrics';
import { useColors } from '../../../theme/useColors';
import type { WorkOrder } from '../../../types/order';
import { Card } from '../../ui/Card';
import { Figure } from '../../ui/Figure';
import { Text } from '../../ui/Text';

interface JobSheetHeadingProps {
  order: WorkOrder;
  letterhead: Letterhead;
  /** `null` when a signature further down covers only some of the hours. */
  totalMinutes: number | null;
}

export function JobSheetHeading({ order, letterhead, totalMinutes }: JobSheetHeadingProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { businessName, businessContact } = letterhead;
  const facts = [
    { label: t('pdf.customer'), value: order.customerName },
    { label: t('pdf.site'), value: order.siteAddress },
  ].filter(({ value }) => value !== '');

  return (
    <Card style={styles.card}>
      {(businessName !== '' || businessContact !== '') && (
        <View style={[styles.letterhead, { borderColor: colors.accent }]}>
          {businessName !== '' && (
            <Text variant="value" color="primary" isCentered>
              {businessName}
            </Text>
          )}
          {businessContact !== '' && (
            <Text variant="caption" isCentered>
              {businessContact}
            </Text>
          )}
        </View>
      )}
      <View style={styles.subject}>
        <Text variant="label" isCentered>
          {order.number}
        </Text>
        <Text role="heading" variant="title" isCentered>
          {order.title}
        </Text>
        {totalMinutes !== null && (
          <Figure value={formatMinutes(totalMinutes)} unit={t('common.hourUnit')} />
        )}
      </View>
      <View style={styles.facts}>
        {facts.map(({ label, value }) => (
          <View key={label} style={[styles.fact, { borderColor: colors.border }]}>
            <Text variant="caption">{label}</Text>
            <Text variant="rowTitle" style={styles.factValue}>
              {value}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  letterhead: { gap: 2, paddingBottom: spacing.md, borderBottomWidth: 2 },
  subject: { alignItems: 'center', gap: 2 },
  facts: { gap: 10 },
  fact: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.lg,
    paddingTop: 10,
    borderTopWidth: 1,
  },
  factValue: { flex: 1, textAlign: 'right' },
});
