import { useTranslation } from 'react-i18next';
import type { ReportRow } from '../../documents/reportRows';
import { isAdjustment } from '../../domain/entries/entryState';
import { getOperationName } from '../../domain/orders/operations';
import { formatOrderHeading } from '../../domain/orders/orderHeading';
import { formatMinutes } from '../../domain/time/durationText';
import { getLocalDate } from '../../domain/time/timestamps';
import { useFormatters } from '../../hooks/useFormatters';
import { MaterialRow } from '../entries/MaterialRow';
import { Banner } from '../ui/Banner';
import { Screen } from '../ui/layout/Screen';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionHeader } from '../ui/SectionHeader';
import { SummaryCard } from '../ui/SummaryCard';

/** The screen for an invoiced entry or an adjustment. */
export function ReadOnlyEntry({ order, entry }: ReportRow) {
  const { t } = useTranslation();
  const { formatDayHeading, formatInterval, formatTimestamp } = useFormatters();
  const { start, end, invoicedAt, materials } = entry;

  const explanations = [
    isAdjustment(entry) && t('entryEditor.readOnly.adjustment'),
    invoicedAt && t('entryEditor.readOnly.invoiced', { time: formatTimestamp(invoicedAt) }),
    entry.hasAdjustments && t('entryEditor.readOnly.adjusted'),
  ];
  const timesText =
    end === null
      ? t('entryEditor.modes.duration')
      : `${formatInterval(entry)} · ${t('common.breakMinutes', { minutes: entry.breakMin })}`;

  return (
    <Screen title={t('entryEditor.viewTitle')}>
      <Banner
        tone="info"
        icon="lock-outline"
        title={t('entryEditor.readOnly.title')}
        message={explanations.filter(Boolean).join(' ')}
      />
      <SummaryCard
        caption={t('entryEditor.recordedTime')}
        value={formatMinutes(entry.durationMin)}
        unit={t('common.hourUnit')}
      />
      <RowGroup>
        <ListRow
          icon="hammer-wrench"
          tone="success"
          title={getOperationName(order, entry.operationId)}
          subtitle={formatOrderHeading(order)}
        />
        <ListRow
          icon="clock-outline"
          tone="info"
          title={formatDayHeading(getLocalDate(start))}
          subtitle={timesText}
        />
        <ListRow
          icon="account-hard-hat-outline"
          tone="warning"
          title={entry.employeeName}
          subtitle={t('entryEditor.employee')}
        />
        {entry.note !== '' && (
          <ListRow
            icon="note-text-outline"
            tone="tertiary"
            title={t('entryEditor.note')}
            subtitle={entry.note}
          />
        )}
      </RowGroup>
      {materials.length > 0 && <SectionHeader title={t('materials.title')} />}
      <RowGroup>
        {materials.map((material, index) => (
          <MaterialRow key={index} material={material} />
        ))}
      </RowGroup>
    </Screen>
  );
}
