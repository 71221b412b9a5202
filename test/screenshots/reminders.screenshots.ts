import { createFakeClock } from '../../dev/fakes/createFakeClock';
import { createFakeServices } from '../../dev/fakes/createFakeServices';
import type { BrowserPhone } from '../browser/harness/openPhone';
import { addReminder, addReminders } from '../factories/reminders';
import { startOfficePhone } from '../factories/testPhone';
import { defineScenario } from './harness/defineScenario';

function openReminders({ page, t }: BrowserPhone) {
  return page.getByRole('tab', { name: t('common.tabs.reminders') }).click();
}

async function openNewReminder(phone: BrowserPhone) {
  await openReminders(phone);
  await phone.page.getByRole('button', { name: phone.t('reminders.add') }).click();
}

async function createLongAndPastData() {
  const clock = createFakeClock({ now: '2027-01-11T08:00:00+01:00' });
  const phone = await startOfficePhone({}, createFakeServices({ clock }));
  const orderId = await phone.createOrder({
    title: 'Replace the heating circuit distributor in the basement of the old town hall',
  });
  await addReminder(phone, { title: 'Call Mrs Miller back', date: '2027-01-12' });
  await addReminder(phone, {
    title: 'Ask the caretaker for the key to the boiler room before the delivery arrives',
    repeat: 'weekdays',
    orderId,
  });
  return phone.getData();
}

async function createOverLimitData() {
  const phone = await startOfficePhone();
  await addReminders(phone, 9, { repeat: 'weekdays' });
  await addReminder(phone, { title: 'Load the van', time: '06:30', repeat: 'weekdays' });
  return phone.getData();
}

defineScenario('empty', { data: 'office' }, openReminders);

defineScenario('list', { data: 'employee' }, openReminders);

defineScenario('long-and-past', { data: createLongAndPastData }, openReminders);

defineScenario('limit-reached', { data: createOverLimitData }, openReminders);

defineScenario('blocked', { data: 'employee' }, async phone => {
  await phone.evaluate(({ services, startApp }) => {
    services.notificationPermission.setAccess({ permission: 'denied' });
    return startApp();
  });
  await openReminders(phone);
});

defineScenario('inexact', { data: 'employee' }, async phone => {
  await phone.evaluate(({ services, startApp }) => {
    services.notificationPermission.setAccess({ hasExactAlarms: false });
    return startApp();
  });
  await openReminders(phone);
});

defineScenario('editor-new', { data: 'office' }, openNewReminder);

defineScenario('editor-existing', { data: 'employee' }, async phone => {
  await openReminders(phone);
  await phone.page.getByText('Pick up tile adhesive').click();
});

defineScenario('editor-past', { data: 'office' }, async phone => {
  const { page, t, evaluate } = phone;
  await openNewReminder(phone);
  await page.getByLabel(t('reminders.editor.title')).fill('Call Mrs Miller back');
  await evaluate(({ services }) => services.clock.advanceMinutes(60));
  await page.getByRole('button', { name: t('common.save') }).click();
  await page.getByText(t('errors.reminderInPast')).waitFor();
});

defineScenario('saved-while-blocked', { data: 'office' }, async phone => {
  const { page, t, evaluate } = phone;
  await evaluate(({ services }) =>
    services.notificationPermission.setAccess({ permission: 'denied' }),
  );
  await openNewReminder(phone);
  await page.getByLabel(t('reminders.editor.title')).fill('Call Mrs Miller back');
  await page.getByRole('button', { name: t('common.save') }).click();
  await page.getByText(t('reminders.savedButOff.blocked')).waitFor();
});
