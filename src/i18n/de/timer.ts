import type { timer as english } from '../en/timer';

export const timer: typeof english = {
  start: 'Stoppuhr für {{operation}} starten',
  pause: 'Stoppuhr pausieren',
  resume: 'Stoppuhr fortsetzen',
  stop: 'Stoppuhr stoppen',
  running: 'Stoppuhr läuft',
  paused: 'Pausiert',
  saved: '{{duration}} h für {{operation}} gespeichert',
  addDetails: 'Notiz oder Material',
  switch: {
    title: 'Laufende Stoppuhr stoppen?',
    message:
      'Die Zeit für {{operation}} auf {{orderNumber}} wird gespeichert, und die Stoppuhr startet für {{nextOperation}}.',
    confirm: 'Stoppen und wechseln',
  },
  stopFirst: {
    title: 'Zuerst die Stoppuhr stoppen?',
    message:
      'Die Stoppuhr für {{operation}} ist noch aktiv. Die Zeit wird auf {{orderNumber}} gespeichert.',
    confirm: 'Stoppen und weiter',
  },
};
