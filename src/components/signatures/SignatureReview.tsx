import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { getLetterhead } from '../../domain/orders/letterhead';
import { createJobSheetPart } from '../../domain/signatures/jobSheet';
import { useFormatters } from '../../hooks/useFormatters';
import { useLocale } from '../../hooks/useLocale';
import type { OrderRecords } from '../../types/order';
import type { Profile } from '../../types/profile';
import { RunningTimerBanner } from '../transfer/RunningTimerBanner';
import { JobSheetHeading } from './jobSheet/JobSheetHeading';
import { listPartItems } from './jobSheet/jobSheetItems';
import { JobSheetList } from './jobSheet/JobSheetList';

/** What the customer signs: all of the order's entries, as the job sheet will print them. */
export function SignatureReview({ records, profile }: { records: OrderRecords; profile: Profile }) {
  const { t } = useTranslation();
  const { language } = useLocale();
  const formatters = useFormatters();
  const { order, entries } = records;
  const part = useMemo(() => createJobSheetPart(order, entries), [order, entries]);
  const items = useMemo(
    () => listPartItems(part, t('pdf.totalHours'), { t, language, formatters }),
    [part, t, language, formatters],
  );

  return (
    <JobSheetList items={items}>
      <RunningTimerBanner orders={[order]} />
      <JobSheetHeading
        order={order}
        letterhead={getLetterhead(order, profile)}
        totalMinutes={part.minutes}
      />
    </JobSheetList>
  );
}
