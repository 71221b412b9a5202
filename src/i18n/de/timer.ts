import type { timer as english } from '../en/timer';

export const timer: typeof english = {
  operation: {
    stopped: 'Stoppuhr für {{operation}} starten',
    running: 'Stoppuhr läuft für {{operation}}',
    paused: '{{operation}} fortsetzen',
  },
  openOrder: 'Auftrag {{orderNumber}} der Stoppuhr anzeigen',
  pause: 'Stoppuhr pausieren',
  resume: 'Stoppuhr fortsetzen',
  stop: 'Stoppuhr stoppen',
  paused: 'Pausiert',
  saved: '{{duration}} h für {{operation}} erfasst',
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
