import type { pdf as english } from '../en/pdf';

export const pdf: typeof english = {
  jobSheet: 'Arbeitsnachweis',
  timesheet: 'Stundenzettel',
  customer: 'Kunde',
  site: 'Baustelle',
  selection: 'Auswahl',
  createdOn: 'Erstellt am {{date}}',
  operations: 'Ausgeführte Arbeiten',
  plannedOperations: 'Geplante Arbeiten',
  entries: 'Zeiteinträge',
  materials: 'Material',
  allMaterials: 'Material insgesamt',
  hoursByEmployee: 'Stunden je Mitarbeiter',
  totalHours: 'Stunden gesamt',
  partHours: 'Stunden dieses Teils',
  orderTotal: 'Gesamter Auftrag',
  orderSubtotal: 'Summe {{number}}',
  signedPart: 'Teil {{position}}: unterschrieben',
  unsignedPart: 'Teil {{position}}: nicht unterschrieben',
  confirmation: 'Arbeiten, Stunden und Material zu {{number}} bestätigt: {{entries}}, {{hours}}',
  signatureLine: 'Datum, Name und Unterschrift des Kunden',
  changedSignature:
    'Nach Unterschrift geändert: {{name}} hat am {{time}} andere Angaben unterschrieben. Diese Unterschrift wird nicht gedruckt.',
  overlappingSignature:
    '{{name}} hat am {{time}} für {{hours}} dieses Auftrags unterschrieben. Diese Unterschrift wird nicht gedruckt, damit kein Eintrag doppelt erscheint.',
  columns: {
    date: 'Datum',
    operation: 'Arbeitsgang',
    employee: 'Mitarbeiter',
    time: 'Zeit',
    break: 'Pause',
    hours: 'Stunden',
    material: 'Material',
    quantity: 'Menge',
  },
  share: 'Teilen',
  email: 'E-Mail',
  mailSubject: 'Arbeitsnachweis {{number}}: {{title}}',
  mailBody:
    'Guten Tag,\n\nim Anhang finden Sie den Arbeitsnachweis für „{{title}}“.\n\nMit freundlichen Grüßen\n{{sender}}',
  noLetterheadTitle: 'Noch kein Briefkopf',
  addLetterhead: 'Optionen öffnen',
  noLetterheadMessage:
    'Tragen Sie Firmenname und Kontaktzeile ein. Sie stehen dann auf jedem Arbeitsnachweis.',
};
