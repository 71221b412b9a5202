import type { OrderImport } from '../../domain/transfer/importOrder';
import type { TimesImport } from '../../domain/transfer/importTimes';
import type { Formatters } from '../../i18n/formatters';
import type { Translator } from '../../i18n/translator';
import { joinDetails } from '../../utils/text';
import type { SheetHeadingProps } from '../ui/sheets/SheetHeading';

const NO_BREAK_SPACE = '\u00a0';

function getOverline(accepted: OrderImport | TimesImport, t: Translator): string {
  const { number } = accepted.aggregate.order;
  if (accepted.kind === 'order') {
    return t(accepted.update ? 'scan.order.knownOrder' : 'scan.order.newOrder', { number });
  }
  return accepted.senderName
    ? t('scan.times.headingWithSender', { name: accepted.senderName, number })
    : t('scan.times.heading', { number });
}

export function getImportHeading(
  accepted: OrderImport | TimesImport,
  t: Translator,
  { formatDate }: Formatters,
): Required<SheetHeadingProps> {
  const { title, customerName, siteAddress, dueDate } = accepted.aggregate.order;
  const dueText = dueDate && t('scan.order.due', { date: formatDate(dueDate) });
  const details = [
    customerName,
    siteAddress,
    accepted.kind === 'order' && dueText?.replace(/ /g, NO_BREAK_SPACE),
  ];
  return {
    overline: getOverline(accepted, t),
    title,
    message: joinDetails(details),
  };
}
