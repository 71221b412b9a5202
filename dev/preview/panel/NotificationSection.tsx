import { useEffect } from 'react';
import type { NotificationAccess } from '../../../src/types/notification';
import type { PreviewPhone } from '../environment';
import { Section, Toggle } from './controls';

export function NotificationSection({ phone }: { phone: PreviewPhone }) {
  const { services } = phone.handle;
  const { notificationPermission, notificationScheduler: scheduler, timerNotifier } = services;
  const timer = timerNotifier.notification;

  // The panel renders twice a second, which makes this the phone's alarm service.
  useEffect(() => {
    scheduler.deliverDueNotifications();
  });

  function changeAccess(changes: Partial<NotificationAccess>) {
    notificationPermission.setAccess(changes);
    phone.handle.returnToForeground();
  }

  return (
    <Section title="Notifications">
      <Toggle
        label="Notifications are blocked"
        isOn={notificationPermission.access.permission === 'denied'}
        onChange={isOn => changeAccess({ permission: isOn ? 'denied' : 'granted' })}
      />
      <Toggle
        label="Exact alarms are off"
        isOn={!notificationPermission.access.hasExactAlarms}
        onChange={isOn => changeAccess({ hasExactAlarms: !isOn })}
      />
      {[...scheduler.scheduledReminders].map(([id, { title }]) => (
        <button key={id} onClick={() => scheduler.deliverNotification(id)}>
          Fire “{title}” now
        </button>
      ))}
      {[...scheduler.displayedReminders].map(([id, { title }]) => (
        <button key={id} onClick={() => scheduler.openNotification(id)}>
          Tap “{title}”
        </button>
      ))}
      {timer && (
        <div className="row">
          <button onClick={timerNotifier.openNotification}>Tap the timer</button>
          {timer.actions.map(({ action, label }) => (
            <button key={action} onClick={() => timerNotifier.pressAction(action)}>
              {label}
            </button>
          ))}
        </div>
      )}
      {timerNotifier.alert && <p>{timerNotifier.alert.title}</p>}
    </Section>
  );
}
