import { useMemo } from 'react';
import { buildTimesMail, type TimesFormat } from '../../documents/timesMail';
import { buildTimesReport } from '../../documents/timesReport';
import { useLocale } from '../../hooks/useLocale';
import { getDocumentContext } from '../../store/files/getDocumentContext';
import type { OrderRecords } from '../../types/order';
import type { Profile } from '../../types/profile';

/** Builds the mail once for the preview and for sending, so that the two cannot differ. */
export function useTimesMail(
  orders: readonly OrderRecords[],
  profile: Profile,
  { format, includesSent }: { format: TimesFormat; includesSent: boolean },
) {
  const locale = useLocale();
  return useMemo(() => {
    const context = getDocumentContext(profile, locale);
    const report = buildTimesReport(orders, { includesSent }, context);
    return { context, report, mail: buildTimesMail({ orders, profile, report, format }, context) };
  }, [orders, profile, locale, format, includesSent]);
}
