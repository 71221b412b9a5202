import type { reminders as english } from '../en/reminders';

export const reminders: typeof english = {
  add: 'Erinnerung anlegen',
  emptyTitle: 'Noch keine Erinnerungen',
  emptyMessage:
    'Lassen Sie sich daran erinnern, Zeiten zu senden, Material zu holen oder Kunden zurückzurufen.',
  repeats: { none: 'Einmal', daily: 'Täglich', weekdays: 'Mo–Fr' },
  states: {
    off: 'Aus',
    past: 'Zeitpunkt ist vorbei',
    blocked: 'Aus – Mitteilungen blockiert',
    limitReached: 'Aus – Höchstzahl erreicht',
  },
  next: 'Nächstes Mal: {{date}}',
  days: { today: 'heute', tomorrow: 'morgen' },
  deleteNamed: '{{title}} löschen',
  deleted: 'Erinnerung gelöscht',
  scheduled: 'Erinnerung gestellt: {{when}}',
  savedButOff: {
    blocked: 'Gespeichert, aber Mitteilungen sind blockiert',
    limitReached: 'Gespeichert, aber aus: zu viele Erinnerungen',
  },
  allow: 'Erlauben',
  blocked: {
    title: 'Mitteilungen sind blockiert',
    message:
      'Ihre Erinnerungen sind gespeichert. Sie sind wieder an, sobald Sie Mitteilungen erlauben.',
  },
  limitReached: {
    title: 'Zu viele Erinnerungen',
    message:
      'Mehr kann dieses Handy nicht vormerken. Schalten Sie eine aus. Eine Erinnerung für Mo–Fr zählt fünffach.',
  },
  inexact: {
    title: 'Erinnerungen können später kommen',
    message: 'Ohne Erlaubnis für Wecker zeigt dieses Handy sie bis zu eine Stunde später an.',
    action: 'Wecker erlauben',
  },
  editor: {
    newTitle: 'Neue Erinnerung',
    editTitle: 'Erinnerung ändern',
    title: 'Titel',
    titlePlaceholder: 'Material abholen',
    body: 'Nachricht',
    repeat: 'Wiederholung',
    date: 'Datum',
    firstDate: 'Beginnt am',
    time: 'Uhrzeit',
    order: 'Auftrag',
    orderHint: 'Ein Tippen auf die Mitteilung öffnet diesen Auftrag.',
    noOrder: 'Kein Auftrag',
    delete: 'Erinnerung löschen',
  },
};
