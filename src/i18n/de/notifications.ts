import type { notifications as english } from '../en/notifications';

export const notifications: typeof english = {
  reminderChannel: 'Erinnerungen',
  timerChannel: 'Laufende Stoppuhr',
  pause: 'Pause',
  resume: 'Fortsetzen',
  stop: 'Stopp',
  pausedTitle: 'Pausiert bei {{elapsed}} · {{operation}}',
  questionTitle: 'Soll die Stoppuhr noch laufen?',
  questionBody: 'Sie läuft seit {{hours}} Stunden: {{operation}}, {{order}}',
  alertTitle: 'Die Stoppuhr wurde nicht geändert',
  alertBody: 'Tippen Sie, um sie in Craftslip zu prüfen.',
};
