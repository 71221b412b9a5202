export const timer = {
  start: 'Start timer for {{operation}}',
  pause: 'Pause timer',
  resume: 'Resume timer',
  stop: 'Stop timer',
  running: 'Timer running',
  paused: 'Paused',
  saved: 'Saved {{duration}} h for {{operation}}',
  addDetails: 'Add note or materials',
  switch: {
    title: 'Stop the running timer?',
    message:
      'The time for {{operation}} on {{orderNumber}} is saved, and the timer starts for {{nextOperation}}.',
    confirm: 'Stop and switch',
  },
  stopFirst: {
    title: 'Stop the timer first?',
    message: 'The timer for {{operation}} is still on. Its time is saved on {{orderNumber}}.',
    confirm: 'Stop and continue',
  },
};
