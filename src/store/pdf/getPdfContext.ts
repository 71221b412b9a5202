import { getPaperSize, type PdfContext } from '../../documents/pdf/pdfContext';
import { toLocalDate } from '../../domain/time/timestamps';
import { createFormatters } from '../../i18n/formatters';
import type { Services } from '../../services/Services';
import type { Profile } from '../../types/profile';
import { getDocumentContext } from '../files/getDocumentContext';

export function getPdfContext(profile: Profile, { clock, deviceLocale }: Services): PdfContext {
  const locale = deviceLocale.getSettings();
  const { t, language } = getDocumentContext(profile, locale);
  const today = toLocalDate(clock.getEpochMs(), clock);
  const { uses24HourClock, countryCode } = locale;
  return {
    t,
    language,
    today,
    formatters: createFormatters({ language, today, uses24HourClock, timeZone: clock }),
    paperSize: getPaperSize(countryCode),
  };
}
