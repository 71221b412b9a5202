export const timer = {
  operation: {
    stopped: 'Start timer for {{operation}}',
    running: 'Timer running for {{operation}}',
    paused: 'Continue {{operation}}',
  },
  openOrder: 'Show the timer’s order {{orderNumber}}',
  pause: 'Pause timer',
  resume: 'Resume timer',
  stop: 'Stop timer',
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
