import type { startup as english } from '../en/startup';

export const startup: typeof english = {
  storageUnreadable: {
    title: 'Ihre Daten konnten nicht gelesen werden',
    message:
      'Es wurde nichts gelöscht oder überschrieben. Versuchen Sie es erneut, und starten Sie notfalls das Handy neu.',
  },
  storageFromNewerVersion: {
    title: 'Craftslip aktualisieren',
    message:
      'Ihre Daten stammen aus einer neueren Version von Craftslip. Sie sind unverändert und öffnen sich wieder, sobald Sie die App aktualisieren.',
  },
  damagedRecords: {
    title_one: '{{count}} gespeicherter Datensatz ist beschädigt',
    title_other: '{{count}} gespeicherte Datensätze sind beschädigt',
    message:
      'Alles andere ist in Ordnung, aber bitte prüfen Sie die Stunden. Wenn Sie eine Auftrags- oder Zeitendatei erneut importieren, ist ihr Inhalt wieder da. Ein Export bewahrt den beschädigten Text auf.',
    action: 'Stunden sind geprüft',
  },
  unexpectedError: {
    title: 'Etwas ist schiefgelaufen',
    message:
      'Ihre gespeicherten Aufträge und Stunden sind sicher, und eine laufende Stoppuhr läuft weiter.',
  },
};
