import { useTranslation } from 'react-i18next';
import { sumDurationMinutes } from '../../domain/entries/entryState';
import { getLocalDate, getLocalTime } from '../../domain/time/timestamps';
import type { Correction } from '../../domain/transfer/corrections';
import type { TimesImport } from '../../domain/transfer/importTimes';
import { useFormatters } from '../../hooks/useFormatters';
import type { Signature } from '../../types/signature';
import type { TimeEntry } from '../../types/timeEntry';
import { Banner } from '../ui/Banner';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { Text } from '../ui/Text';
import { ImportedEntryRow } from './ImportedEntryRow';
import { PagedRows } from './PagedRows';
import { TimesNotices } from './TimesNotices';

interface TimesPreviewProps {
  timesImport: TimesImport;
  overlappingEntryIds: ReadonlySet<string>;
}

export function TimesPreview({ timesImport, overlappingEntryIds }: TimesPreviewProps) {
  const { t } = useTranslation();
  const { formatHours, formatRelativeDate, formatTime } = useFormatters();
  const { aggregate, senderName, addedEntries, corrections, addedSignatures } = timesImport;
  const unchangedCount =
    timesImport.presentEntryCount -
    corrections.filter(({ nextMinutes }) => nextMinutes !== null).length;

  function renderEntry(entry: TimeEntry, correction?: Correction) {
    return (
      <ImportedEntryRow
        key={entry.id}
        order={aggregate.order}
        entry={entry}
        senderName={senderName}
        correction={correction}
        isOverlapping={overlappingEntryIds.has(entry.id)}
      />
    );
  }

  const renderCorrection = (correction: Correction) =>
    renderEntry(correction.nextEntry ?? correction.previousEntry, correction);

  function renderSignature({ id, signerName, signedAt }: Signature) {
    const date = formatRelativeDate(getLocalDate(signedAt));
    return (
      <ListRow
        key={id}
        icon="draw-pen"
        title={t('scan.times.signedBy', { name: signerName })}
        subtitle={`${date} · ${formatTime(getLocalTime(signedAt))}`}
      />
    );
  }

  return (
    <>
      <TimesNotices timesImport={timesImport} stage="preview" />
      {corrections.length > 0 && (
        <>
          <SectionHeader title={t('scan.times.correctionCount', { count: corrections.length })} />
          <PagedRows items={corrections} renderRow={renderCorrection} />
        </>
      )}
      {addedEntries.length > 0 && (
        <>
          <SectionHeader
            title={t('scan.times.newEntryCount', { count: addedEntries.length })}
            detail={formatHours(sumDurationMinutes(addedEntries))}
          />
          <PagedRows items={addedEntries} renderRow={entry => renderEntry(entry)} />
        </>
      )}
      {addedEntries.length === 0 && corrections.length === 0 && (
        <Banner message={t('scan.times.nothingNew')} />
      )}
      {addedSignatures.length > 0 && (
        <PagedRows items={addedSignatures} renderRow={renderSignature} />
      )}
      {unchangedCount > 0 && (
        <Text variant="caption">
          {t('scan.times.presentEntryCount', { count: unchangedCount })}
        </Text>
      )}
    </>
  );
}
