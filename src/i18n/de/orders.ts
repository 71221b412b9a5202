import type { orders as english } from '../en/orders';

export const orders: typeof english = {
  title: 'Aufträge',
  search: 'Auftrag, Kunde, Baustelle',
  shortSearch: 'Auftrag suchen',
  create: 'Auftrag anlegen',
  scanOrImport: 'Auftrag importieren',
  noDueDate: 'Kein Termin',
  ofPlanned: 'von {{duration}} h',
  readyToInvoice: 'Abzurechnen',
  thisWeek: 'Diese Woche',
  continue: 'Weiter mit {{operation}}',
  unsentEntries_one: '{{count}} Eintrag nicht gesendet',
  unsentEntries_other: '{{count}} Einträge nicht gesendet',
  unsentChanges_one: '{{count}} Änderung nicht gesendet',
  unsentChanges_other: '{{count}} Änderungen nicht gesendet',
  empty: {
    title: 'Noch keine Aufträge',
    office: 'Legen Sie einen Auftrag an und geben Sie ihn per QR-Code oder E-Mail aus.',
    employee: 'Scannen Sie den Code auf dem Büro-Handy oder öffnen Sie die Datei aus der E-Mail.',
  },
  noMatch: {
    title: 'Keine passenden Aufträge',
    message: 'Versuchen Sie ein anderes Wort oder einen anderen Status.',
    archivedMessage: 'Archivierte Aufträge stehen in einer eigenen Liste.',
    showAll: 'Alle Aufträge anzeigen',
    showArchived: 'Archiv anzeigen',
  },
  menu: {
    title: 'Anlegen oder importieren',
    createDescription: 'Kunde, Baustelle und Arbeitsgänge',
    scan: 'Code scannen',
    scanDescriptions: {
      office: 'Zeiten vom Handy eines Mitarbeiters',
      employee: 'Einen Auftrag vom Büro-Handy',
    },
    chooseFileDescription: 'Eine .whorder-Datei aus einer E-Mail',
  },
};
