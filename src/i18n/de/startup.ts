import type { startup as english } from '../en/startup';

export const startup: typeof english = {
  storageUnreadable: {
    title: 'Ihre Daten konnten nicht gelesen werden',
    message:
      'Es wurde nichts gelöscht oder überschrieben. Versuchen Sie es erneut, und starten Sie notfalls das Telefon neu.',
  },
  storageFromNewerVersion: {
    title: 'Craftslip aktualisieren',
    message:
      'Ihre Daten stammen aus einer neueren Version von Craftslip. Sie sind unverändert und öffnen sich wieder, sobald Sie die App aktualisieren.',
  },
  unexpectedError: {
    title: 'Etwas ist schiefgelaufen',
    message: 'Ihre gespeicherten Aufträge und Stunden sind sicher, und ein Timer läuft weiter.',
  },
};
