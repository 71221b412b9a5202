import type { settings as english } from '../en/settings';

export const settings: typeof english = {
  title: 'Optionen',
  sections: {
    profile: 'Profil',
    timeRecording: 'Zeiterfassung',
    documents: 'Aufträge und Dokumente',
    data: 'Ihre Daten',
    app: 'App',
  },
  role: 'Rolle',
  name: 'Ihr Name',
  notSet: 'Nicht angegeben',
  followsPhone: 'Wie das Handy',
  version: 'Craftslip {{version}}',
  defaultBreak: {
    title: 'Standardpause',
    message:
      'Wird vorbelegt, wenn Sie eine Zeit von Hand eintragen. Die Stoppuhr zählt ihre Pausen selbst.',
    fieldLabel: 'Minuten',
    minutes_one: '{{count}} Minute',
    minutes_other: '{{count}} Minuten',
  },
  rounding: {
    title: 'Rundung',
    message:
      'Gilt für neue Einträge mit Beginn und Ende. Gespeicherte Einträge behalten ihre Stunden.',
    none: 'Keine Rundung',
    step: 'Auf {{minutes}} Minuten aufrunden',
    example: '{{worked}} zählt als {{counted}}',
  },
  reportRecipient: {
    title: 'Berichte senden an',
    message: 'Wird als Empfänger vorbelegt, wenn Sie Zeiten oder einen Bericht per E-Mail senden.',
    fieldLabel: 'E-Mail-Adresse',
    placeholder: 'buero@example.com',
  },
  letterhead: {
    title: 'Briefkopf',
    message: 'Steht auf Ihren PDFs und wird mit jedem ausgegebenen Auftrag weitergegeben.',
    businessName: 'Firmenname',
    businessContact: 'Kontaktzeile',
    contactHint: 'Anschrift, Telefon und E-Mail in einer Zeile',
  },
  orderNumber: {
    title: 'Nummernkreis',
    message:
      'Bestehende Aufträge behalten ihre Nummer. Einmal erhöht, lässt sich die nächste Nummer nicht mehr senken.',
    prefix: 'Präfix',
    nextNumber: 'Nächste Nummer',
    next: 'Weiter mit {{number}}',
    preview: 'Nächster Auftrag: {{number}}',
  },
  csvFormat: {
    title: 'Tabellenformat',
    message: 'Ändern Sie dies, wenn Ihr Tabellenprogramm alles in einer Spalte anzeigt.',
    comma: { label: 'Kommas, Dezimalpunkt', example: 'WO-0012,Fliesen,1.50' },
    semicolon: { label: 'Semikolons, Dezimalkomma', example: 'WO-0012;Fliesen;1,50' },
  },
  language: {
    title: 'Sprache',
    message: 'Für die App sowie ihre E-Mails, PDFs und Mitteilungen.',
  },
};
