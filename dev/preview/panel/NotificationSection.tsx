import { useEffect } from 'react';
import type { FakeServices } from '../../fakes/createFakeServices';
import { Section, Toggle } from './controls';

export function NotificationSection({ services }: { services: FakeServices }) {
  const { notificationPermission, notificationScheduler: scheduler, timerNotifier } = services;
  const timer = timerNotifier.notification;

  // The panel renders twice a second, which makes this the phone's alarm service.
  useEffect(() => {
    scheduler.deliverDueNotifications();
  });

  return (
    <Section title="Notifications">
      <Toggle
        label="Notifications are blocked"
        isOn={notificationPermission.access.permission === 'denied'}
        onChange={isOn =>
          notificationPermission.setAccess({ permission: isOn ? 'denied' : 'granted' })
        }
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
          {timer.actions.map(({ action }) => (
            <button key={action} onClick={() => timerNotifier.pressAction(action)}>
              {action}
            </button>
          ))}
        </div>
      )}
    </Section>
  );
}
