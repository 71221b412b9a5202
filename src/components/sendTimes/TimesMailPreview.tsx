import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DocumentContext } from '../../documents/documentContext';
import { formatEntryLine, formatTotalLine, listEntryDetails } from '../../documents/hoursText';
import type { ReportRow } from '../../documents/reportRows';
import type { TimesFormat } from '../../documents/timesMail';
import type { TimesReport } from '../../documents/timesReport';
import { getOperationName } from '../../domain/orders/operations';
import { formatMinutes } from '../../domain/time/durationText';
import { getLocalDate } from '../../domain/time/timestamps';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

const MAX_PREVIEW_ROW_COUNT = 12;

interface RowProps {
  row: ReportRow;
  context: DocumentContext;
}

function TextLine({ row, context }: RowProps) {
  const details = listEntryDetails(row, context);
  return (
    <View>
      <Text style={styles.line}>{formatEntryLine(row, context)}</Text>
      {details.length > 0 && (
        <Text variant="caption" numberOfLines={6} style={styles.details}>
          {details.join('\n')}
        </Text>
      )}
    </View>
  );
}

function TableRow({ row: { order, entry } }: RowProps) {
  return (
    <View accessible style={styles.tableRow}>
      <Text variant="caption">{getLocalDate(entry.start)}</Text>
      <Text style={[styles.line, styles.operationCell]}>
        {`${order.number} ${getOperationName(order, entry.operationId)}`}
      </Text>
      <Text variant="captionStrong" isTabular>
        {formatMinutes(entry.durationMin)}
      </Text>
    </View>
  );
}

interface TimesMailPreviewProps {
  report: TimesReport;
  format: TimesFormat;
  context: DocumentContext;
}

/** Shows the first entries of the mail. The total covers all of them. */
export function TimesMailPreview({ report, format, context }: TimesMailPreviewProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const { rows, remarks } = report;
  const hiddenCount = rows.length - MAX_PREVIEW_ROW_COUNT;
  const Row = format === 'table' ? TableRow : TextLine;

  return (
    <Card style={styles.card}>
      {remarks.map((remark, index) => (
        <Text key={index} variant="captionStrong">
          {remark}
        </Text>
      ))}
      {rows.slice(0, MAX_PREVIEW_ROW_COUNT).map(row => (
        <Row key={row.entry.id} row={row} context={context} />
      ))}
      {hiddenCount > 0 && (
        <Text variant="caption">{t('sendTimes.moreEntryCount', { count: hiddenCount })}</Text>
      )}
      {rows.length === 0 ? (
        <Text variant="caption">{t('sendTimes.mail.noEntries')}</Text>
      ) : (
        <View style={[styles.total, { borderColor: colors.border }]}>
          <Text variant="rowTitle">{formatTotalLine(rows, context)}</Text>
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  line: { fontSize: 14, lineHeight: 20 },
  details: { paddingLeft: spacing.md },
  tableRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
  },
  operationCell: { flex: 1, minWidth: '35%' },
  total: { marginTop: spacing.xs, paddingTop: spacing.md, borderTopWidth: 1 },
});
