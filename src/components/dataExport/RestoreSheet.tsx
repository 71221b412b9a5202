import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { isTimerDiscarded } from '../../domain/dataExport/restoreData';
import { summarizeData } from '../../domain/dataExport/summarizeData';
import { countUnacknowledgedDamage } from '../../domain/profile/damageNotice';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { selectDataSummary, selectHasData } from '../../store/dataExport/dataExportSelectors';
import { selectTimer } from '../../store/selectors';
import type { DataExport } from '../../types/dataExport';
import { Banner } from '../ui/Banner';
import { ConfirmSheet } from '../ui/sheets/ConfirmSheet';
import { Text } from '../ui/Text';
import { FigureTiles } from './FigureTiles';

interface RestoreSheetProps {
  dataExport: DataExport;
  /** `mayDiscardTimer` is true when the sheet said that the running timer would be lost. */
  onConfirm(mayDiscardTimer: boolean): unknown;
  onClose(): void;
}

export function RestoreSheet({ dataExport, onConfirm, onClose }: RestoreSheetProps) {
  const { t } = useTranslation();
  const { formatHours, formatNumber, formatTimestamp } = useFormatters();
  const hasData = useAppSelector(selectHasData);
  const stored = useAppSelector(selectDataSummary);
  const timer = useAppSelector(selectTimer);
  const exported = useMemo(() => summarizeData(dataExport.orders), [dataExport]);
  const discardsTimer = isTimerDiscarded(timer, dataExport);
  const { exportedAt, profile, reminders } = dataExport;
  const damageCount = countUnacknowledgedDamage(dataExport);

  function toCountFigure(name: 'orders' | 'entries' | 'reminders', count: number) {
    return { label: t(`dataExport.figures.${name}`, { count }), value: formatNumber(count) };
  }

  return (
    <ConfirmSheet
      isVisible
      title={t('dataExport.restore.question')}
      message={[
        profile.displayName,
        t(`common.roles.${profile.role}`),
        formatTimestamp(exportedAt),
      ].join(' · ')}
      confirmLabel={t(hasData ? 'dataExport.restore.replace' : 'dataExport.restore.confirm')}
      isDestructive={hasData}
      onConfirm={() => onConfirm(discardsTimer)}
      onClose={onClose}
    >
      {hasData && (
        <Banner
          tone="warning"
          title={t('dataExport.restore.replacesTitle')}
          message={t('dataExport.restore.replacesMessage', {
            orders: t('common.orderCount', { count: stored.orderCount }),
            entries: t('common.entryCount', { count: stored.entryCount }),
            unsent: formatHours(stored.unsentMinutes),
            uninvoiced: formatHours(stored.uninvoicedMinutes),
          })}
        />
      )}
      {discardsTimer && <Banner tone="error" message={t('dataExport.restore.timerDiscarded')} />}
      {damageCount > 0 && (
        <Banner
          tone="error"
          message={t('dataExport.restore.damagedRecords', { count: damageCount })}
        />
      )}
      <Text variant="label">{t('dataExport.restore.content')}</Text>
      <FigureTiles
        figures={[
          toCountFigure('orders', exported.orderCount),
          toCountFigure('entries', exported.entryCount),
          { label: t('dataExport.figures.recorded'), value: formatHours(exported.recordedMinutes) },
          toCountFigure('reminders', reminders.length),
        ]}
      />
      {timer && !discardsTimer && (
        <Banner tone="info" icon="timer-outline" message={t('dataExport.restore.timerKept')} />
      )}
      <Text variant="description">{t('dataExport.restore.invoicingNote')}</Text>
    </ConfirmSheet>
  );
}
