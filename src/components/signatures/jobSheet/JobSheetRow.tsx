import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatConfirmation, formatSignedAt } from '../../../documents/pdf/sheetText';
import { useFormatters } from '../../../hooks/useFormatters';
import { spacing } from '../../../theme/metrics';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { GroupedRow } from '../../ui/RowGroup';
import { SectionHeader } from '../../ui/SectionHeader';
import { Text } from '../../ui/Text';
import { SignatureImage } from '../SignatureImage';
import { JobSheetEntryRow } from './JobSheetEntryRow';
import type { JobSheetItem } from './jobSheetItems';

export function JobSheetRow({ item }: { item: JobSheetItem }) {
  const { t } = useTranslation();
  const formatters = useFormatters();

  switch (item.type) {
    case 'partTitle':
      return (
        <Text role="heading" variant="title" style={styles.partTitle}>
          {item.title}
        </Text>
      );
    case 'sectionTitle':
      return <SectionHeader title={item.title} detail={item.detail} style={styles.sectionTitle} />;
    case 'amount':
      return (
        <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
          <ListRow title={item.name} value={item.amount} />
        </GroupedRow>
      );
    case 'entry':
      return (
        <GroupedRow isFirst={item.isFirst} isLast={item.isLast}>
          <JobSheetEntryRow order={item.order} entry={item.entry} />
        </GroupedRow>
      );
    case 'total':
      return (
        <View style={styles.block}>
          <GroupedRow isFirst isLast isHighlighted>
            <ListRow title={item.label} value={formatters.formatHours(item.minutes)} />
          </GroupedRow>
        </View>
      );
    case 'signature':
      return (
        <Card style={[styles.block, styles.signature]}>
          <Text variant="caption">{formatConfirmation(item.part, { t, formatters })}</Text>
          <SignatureImage signature={item.signature} />
          <View>
            <Text variant="rowTitle">{item.signature.signerName}</Text>
            <Text variant="caption">{formatSignedAt(item.signature, formatters)}</Text>
          </View>
        </Card>
      );
  }
}

const styles = StyleSheet.create({
  partTitle: { marginTop: spacing.xl, paddingHorizontal: spacing.xs },
  sectionTitle: { marginTop: spacing.md, marginBottom: spacing.sm },
  block: { marginTop: spacing.md },
  signature: { gap: spacing.md },
});
