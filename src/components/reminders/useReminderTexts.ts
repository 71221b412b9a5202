import { useTranslation } from 'react-i18next';
import { formatOrderHeading } from '../../domain/orders/orderHeading';
import type { ReminderListItem } from '../../domain/reminders/reminderList';
import { addDays } from '../../domain/time/calendar';
import { getLocalDate, getLocalTime } from '../../domain/time/timestamps';
import { useAppSelector } from '../../hooks/useAppStore';
import { useFormatters } from '../../hooks/useFormatters';
import { useToday } from '../../hooks/useToday';
import { selectOrderById } from '../../store/selectors';

/** Returns the lines of a reminder's card. */
export function useReminderTexts({ reminder, state, occurrence }: ReminderListItem) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate, formatTime } = useFormatters();
  const today = useToday();
  const { orderId, repeat } = reminder;
  const order = useAppSelector(root => (orderId ? selectOrderById(root, orderId)?.order : null));
  const date = getLocalDate(occurrence);

  function describeStatus(): string | null {
    if (state !== 'on') {
      return t(`reminders.states.${state}`);
    }
    const dayNames = {
      [today]: t('reminders.days.today'),
      [addDays(today, 1)]: t('reminders.days.tomorrow'),
    };
    return repeat === 'none'
      ? null
      : t('reminders.next', { date: dayNames[date] ?? formatDate(date) });
  }

  return {
    time: formatTime(getLocalTime(occurrence)),
    schedule: repeat === 'none' ? formatRelativeDate(date) : t(`reminders.repeats.${repeat}`),
    order: order ? formatOrderHeading(order) : null,
    status: describeStatus(),
  };
}
