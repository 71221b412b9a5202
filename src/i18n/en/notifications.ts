export const notifications = {
  reminderChannel: 'Reminders',
  timerChannel: 'Running timer',
  pause: 'Pause',
  resume: 'Resume',
  stop: 'Stop',
  pausedTitle: 'Paused at {{elapsed}} · {{operation}}',
  questionTitle: 'Should the timer still run?',
  questionBody: 'It has run for {{hours}} hours: {{operation}}, {{order}}',
  alertTitle: 'The timer was not changed',
  alertBody: 'Tap to check it in Craftslip.',
};
