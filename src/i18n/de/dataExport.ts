import type { dataExport as english } from '../en/dataExport';

export const dataExport: typeof english = {
  percent: '{{percent}} %',
  figures: {
    orders_one: 'Auftrag',
    orders_other: 'Aufträge',
    entries_one: 'Zeiteintrag',
    entries_other: 'Zeiteinträge',
    recorded: 'Erfasst',
    reminders_one: 'Erinnerung',
    reminders_other: 'Erinnerungen',
    unsent: 'Nicht gesendet',
    uninvoiced: 'Nicht abgerechnet',
  },
  lastExport: {
    never: 'Noch nicht exportiert',
    today: 'Heute exportiert',
    onDate: 'Zuletzt exportiert: {{date}}',
  },
  reminder: {
    message:
      'Ihre Aufträge und Stunden liegen nur auf diesem Handy. Sichern Sie eine Kopie an einem anderen Ort.',
    action: 'Jetzt exportieren',
  },
  export: {
    title: 'Alle Daten exportieren',
    progressTitle: 'Daten werden exportiert',
    progressMessage:
      'Wählen Sie einen Ort außerhalb dieses Handys, etwa einen Cloud-Speicher, und halten Sie die Datei vertraulich.',
    saved: 'Export gespeichert',
    savedWithoutTimer: 'Export gespeichert. Die laufende Stoppuhr ist nicht enthalten',
  },
  restore: {
    title: 'Export einspielen',
    subtitle: 'Auf ein neues Handy umziehen',
    checking: { title: 'Export wird geprüft', message: 'Erst Ihre Bestätigung ändert etwas.' },
    writing: {
      title: 'Daten werden eingespielt',
      message: 'Lassen Sie Craftslip bis zum Ende geöffnet.',
    },
    refusal: {
      title: 'Diese Datei lässt sich nicht einspielen',
      message: 'Auf diesem Handy wurde nichts geändert.',
      damagedValue: 'Der Export enthält einen beschädigten Wert',
      recoveryMessage:
        'Wenn Sie keine andere Kopie haben, können Sie die beschädigten Datensätze auslassen.',
      recover: 'Mit dem intakten Rest fortfahren',
      retry: 'Andere Datei',
    },
    question: 'Diesen Export einspielen?',
    confirm: 'Einspielen',
    replace: 'Ersetzen',
    content: 'In diesem Export',
    replacesTitle: 'Ersetzt alles auf diesem Handy',
    replacesMessage:
      'Einstellungen, Erinnerungen, {{orders}} und {{entries}}, davon {{unsent}} nicht gesendet und {{uninvoiced}} nicht abgerechnet.',
    damagedRecords_one:
      '{{count}} beschädigter Datensatz zählt nicht mit. Prüfen Sie danach Ihre Stunden.',
    damagedRecords_other:
      '{{count}} beschädigte Datensätze zählen nicht mit. Prüfen Sie danach Ihre Stunden.',
    invoicingNote:
      'Stunden, die seit dem Export abgerechnet wurden, erscheinen wieder als nicht abgerechnet.',
    timerKept: 'Die Stoppuhr läuft weiter.',
    timerDiscarded:
      'Die laufende Stoppuhr und ihre Zeit werden verworfen, weil dieser Export keinen offenen Auftrag dafür enthält.',
    finished_one: '{{count}} Auftrag eingespielt',
    finished_other: '{{count}} Aufträge eingespielt',
  },
  deletion: {
    title: 'Alle Daten löschen',
    subtitle: 'Lässt sich nicht rückgängig machen',
    question: 'Alle Daten löschen?',
    message:
      'Entfernt {{orders}}, {{entries}} sowie alle Erinnerungen und Einstellungen von diesem Handy. Das lässt sich nicht rückgängig machen.',
    timerDiscarded: 'Auch die laufende Stoppuhr und ihre Zeit werden gelöscht.',
    exportFirst: 'Vorher exportieren',
    fieldLabel: 'Zum Bestätigen „{{word}}“ eingeben',
    confirm: 'Löschen',
    finished: 'Alle Daten gelöscht',
  },
};
