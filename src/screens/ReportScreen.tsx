import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AttachmentList } from '../components/mail/AttachmentList';
import { RecipientField } from '../components/mail/RecipientField';
import { useRecipientForm } from '../components/mail/useRecipientForm';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Screen } from '../components/ui/layout/Screen';
import { ListRow } from '../components/ui/ListRow';
import { RowGroup } from '../components/ui/RowGroup';
import { SectionHeader } from '../components/ui/SectionHeader';
import { SummaryCard } from '../components/ui/SummaryCard';
import { SwitchRow } from '../components/ui/Switch';
import { Text } from '../components/ui/Text';
import { LIMITS } from '../constants/limits';
import { toHundredthsOfHours } from '../documents/decimalHours';
import { buildReportMail } from '../documents/reportMail';
import { buildReportFileName, describeFilters } from '../documents/reportSelection';
import { formatMinutes } from '../domain/time/durationText';
import { useAppDispatch, useAppSelector } from '../hooks/useAppStore';
import { useFormatters } from '../hooks/useFormatters';
import { useLocale } from '../hooks/useLocale';
import { useRunAction } from '../hooks/useRunAction';
import { selectHoursBook } from '../store/hours/hoursSelectors';
import { sendReport } from '../store/hours/sendReport';
import { selectOrderById } from '../store/selectors';
import type { RootScreenProps } from '../types/navigation';
import { joinDetails } from '../utils/text';

export function ReportScreen({ route }: RootScreenProps<'Report'>) {
  const { filter } = route.params;
  const { t } = useTranslation();
  const { formatDateRange, formatNumber } = useFormatters();
  const dispatch = useAppDispatch();
  const runAction = useRunAction();
  const { language } = useLocale();
  const book = useAppSelector(state => selectHoursBook(state, filter));
  const aggregate = useAppSelector(state =>
    filter.orderId === null ? undefined : selectOrderById(state, filter.orderId),
  );
  const report = useMemo(
    () => buildReportMail({ filter, book, aggregate }, { t, language }),
    [filter, book, aggregate, t, language],
  );
  const { control, handleSubmit } = useRecipientForm();
  const [includesNotes, setIncludesNotes] = useState(true);
  const [includesPdf, setIncludesPdf] = useState(false);
  const { selection } = report;
  const fitsPdf = book.entryCount <= LIMITS.maxPdfEntryCount;
  const attachmentKinds = includesPdf ? [...report.tables, 'timesheet' as const] : report.tables;
  const decimalHours = formatNumber(toHundredthsOfHours(book.minutes) / 100, 2);
  const entryCountText = t('common.entryCount', { count: book.entryCount });

  return (
    <Screen
      title={t('report.title')}
      footer={
        <Button
          label={t('sendTimes.sendMail')}
          icon="send"
          onPress={handleSubmit(({ recipient }) =>
            runAction(dispatch(sendReport(report, { recipient, includesNotes, includesPdf }))),
          )}
        />
      }
    >
      <SummaryCard
        caption={joinDetails([selection.range && formatDateRange(selection.range), entryCountText])}
        value={formatMinutes(book.minutes)}
        unit={`${t('common.hourUnit')} (${decimalHours})`}
        detail={describeFilters(selection, t)}
      />
      <RecipientField control={control} placeholder={t('report.recipientPlaceholder')} />
      <RowGroup>
        <SwitchRow
          label={t('report.includeNotes')}
          subtitle={t('report.includeNotesDetail')}
          value={includesNotes}
          onChange={setIncludesNotes}
        />
        {fitsPdf ? (
          <SwitchRow
            label={t('report.attachPdf')}
            subtitle={t('report.attachPdfDetail')}
            value={includesPdf}
            onChange={setIncludesPdf}
          />
        ) : (
          <ListRow title={t('report.pdfUnavailable')} subtitle={t('errors.timesheetTooLong')} />
        )}
      </RowGroup>
      <SectionHeader title={t('report.attachments')} />
      <AttachmentList
        attachments={attachmentKinds.map(kind => ({
          kind,
          name: buildReportFileName(kind, selection, t),
        }))}
      />
      <SectionHeader title={t('sendTimes.preview')} />
      <Card>
        <Text>{report.body}</Text>
      </Card>
    </Screen>
  );
}
