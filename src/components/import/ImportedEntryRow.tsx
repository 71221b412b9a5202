import { useTranslation } from 'react-i18next';
import { formatMaterials } from '../../documents/hoursText';
import { isReadOnlyEntry } from '../../domain/entries/entryState';
import { getOperationName } from '../../domain/orders/operations';
import { formatMinutes } from '../../domain/time/durationText';
import { getLocalDate } from '../../domain/time/timestamps';
import type { Correction } from '../../domain/transfer/corrections';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocale } from '../../hooks/useLocale';
import type { Translator } from '../../i18n/translator';
import type { WorkOrder } from '../../types/order';
import type { TimeEntry } from '../../types/timeEntry';
import { joinDetails } from '../../utils/text';
import { EntryAnnotation } from '../entries/EntryAnnotation';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

function describeAdjustment({ durationMin }: TimeEntry, t: Translator): string {
  return durationMin === 0
    ? t('scan.times.materialAdjustment')
    : t('scan.times.adjustment', { duration: formatMinutes(durationMin) });
}

function CorrectionLines({ previousEntry, previousMinutes, nextMinutes, adjustment }: Correction) {
  const { t } = useTranslation();
  if (nextMinutes === previousMinutes && !adjustment) {
    return isReadOnlyEntry(previousEntry) ? (
      <EntryAnnotation icon="lock-outline" color="info" text={t('scan.times.invoicedUnchanged')} />
    ) : (
      <EntryAnnotation icon="pencil-outline" color="info" text={t('scan.times.detailsChanged')} />
    );
  }
  const nextText = nextMinutes === null ? t('scan.times.deleted') : formatMinutes(nextMinutes);
  return (
    <>
      <Text variant="value">{`${formatMinutes(previousMinutes)} → ${nextText}`}</Text>
      {adjustment && (
        <EntryAnnotation
          icon="lock-outline"
          color="info"
          text={describeAdjustment(adjustment, t)}
        />
      )}
    </>
  );
}

interface ImportedEntryRowProps {
  order: WorkOrder;
  entry: TimeEntry;
  /** Absent for a new entry. */
  correction?: Correction;
  /** The entry's employee is named only when it is someone else. */
  senderName: string;
  isOverlapping: boolean;
}

export function ImportedEntryRow({
  order,
  entry,
  correction,
  senderName,
  isOverlapping,
}: ImportedEntryRowProps) {
  const { t } = useTranslation();
  const { formatRelativeDate, formatInterval } = useFormatters();
  const { language } = useLocale();
  const { start, breakMin, employeeName, note, materials } = entry;
  const details = [
    employeeName !== senderName && employeeName,
    formatRelativeDate(getLocalDate(start)),
    formatInterval(entry),
    breakMin > 0 && t('common.breakMinutes', { minutes: breakMin }),
  ];

  return (
    <ListRow
      title={getOperationName(order, entry.operationId)}
      subtitle={joinDetails(details)}
      value={correction ? undefined : formatMinutes(entry.durationMin)}
    >
      {correction && <CorrectionLines {...correction} />}
      {note ? <EntryAnnotation icon="note-text-outline" text={note} /> : null}
      {materials.length > 0 && (
        <EntryAnnotation
          icon="package-variant-closed"
          text={formatMaterials(materials, language)}
        />
      )}
      {isOverlapping && (
        <EntryAnnotation icon="alert-outline" color="warning" text={t('scan.times.overlaps')} />
      )}
    </ListRow>
  );
}
