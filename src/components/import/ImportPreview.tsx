import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ImportItem, ImportReport } from '../../domain/transfer/importFiles';
import { useFormatters } from '../../hooks/useFormatters';
import { spacing } from '../../theme/metrics';
import { useColors } from '../../theme/useColors';
import { Banner } from '../ui/Banner';
import { Text } from '../ui/Text';
import { getImportHeading } from './getImportHeading';
import { NewOrderPreview } from './NewOrderPreview';
import { OrderUpdatePreview } from './OrderUpdatePreview';
import { InitialRowCountContext } from './PagedRows';
import { RefusalBanner } from './RefusalBanner';
import { TimesPreview } from './TimesPreview';

const ROW_COUNT_PER_FILE = 3;

interface ItemProps {
  item: ImportItem;
  overlappingEntryIds: ReadonlySet<string>;
}

function ItemPreview({ item: { fileName, result }, overlappingEntryIds }: ItemProps) {
  if (!result.ok) {
    return <RefusalBanner fileName={fileName} error={result.error} />;
  }
  const accepted = result.value;
  if (accepted.kind === 'times') {
    return <TimesPreview timesImport={accepted} overlappingEntryIds={overlappingEntryIds} />;
  }
  return accepted.update ? (
    <OrderUpdatePreview order={accepted.aggregate.order} update={accepted.update} />
  ) : (
    <NewOrderPreview aggregate={accepted.aggregate} />
  );
}

function FileSection(props: ItemProps) {
  const { t } = useTranslation();
  const colors = useColors();
  const formatters = useFormatters();
  const { result } = props.item;
  if (!result.ok) {
    return <ItemPreview {...props} />;
  }
  const { overline, title } = getImportHeading(result.value, t, formatters);
  return (
    <View style={[styles.section, { borderColor: colors.border }]}>
      <View accessible role="heading" style={styles.heading}>
        <Text variant="label">{overline}</Text>
        <Text variant="cardTitle">{title}</Text>
      </View>
      <ItemPreview {...props} />
    </View>
  );
}

/** Lists what an import would do. Among several files, the refused ones come first. */
export function ImportPreview({
  report: { items, overlappingEntryIds },
}: {
  report: ImportReport;
}) {
  const { t } = useTranslation();
  const [firstItem] = items;
  const sortedItems = [...items].sort((a, b) => Number(a.result.ok) - Number(b.result.ok));

  return (
    <>
      {overlappingEntryIds.size > 0 && (
        <Banner
          tone="warning"
          message={t('scan.times.overlapCount', { count: overlappingEntryIds.size })}
        />
      )}
      {firstItem && items.length === 1 ? (
        <ItemPreview item={firstItem} overlappingEntryIds={overlappingEntryIds} />
      ) : (
        <InitialRowCountContext value={ROW_COUNT_PER_FILE}>
          {sortedItems.map((item, index) => (
            <FileSection key={index} item={item} overlappingEntryIds={overlappingEntryIds} />
          ))}
        </InitialRowCountContext>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.xs, paddingTop: spacing.lg, borderTopWidth: 1 },
  heading: { gap: 2 },
});
