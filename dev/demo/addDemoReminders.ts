import { addDays } from '../../src/domain/time/calendar';
import { saveReminder, setReminderEnabled } from '../../src/store/reminders/reminderThunks';
import type { DemoPhone } from './createDemoPhone';
import type { DemoTimeline } from './createDemoTimeline';

const LINKED_ORDER_NUMBER = 'WO-0012';

export async function addDemoReminders(phone: DemoPhone, timeline: DemoTimeline): Promise<void> {
  const linked = phone.getData().orders.find(({ order }) => order.number === LINKED_ORDER_NUMBER);
  const defaults = { body: '', date: timeline.getWorkday(5), orderId: null };

  await phone.runAction(
    saveReminder({ ...defaults, title: 'Send today’s times', time: '16:30', repeat: 'weekdays' }),
  );
  await phone.runAction(
    saveReminder({
      title: 'Pick up tile adhesive',
      body: 'Four bags, ordered at the trade counter.',
      date: addDays(timeline.today, 1),
      time: '07:00',
      repeat: 'none',
      orderId: linked?.order.id ?? null,
    }),
  );
  const breakReminder = await phone.runAction(
    saveReminder({ ...defaults, title: 'Take a break', time: '12:00', repeat: 'daily' }),
  );
  await phone.runAction(setReminderEnabled(breakReminder.id, false));
}
