import type { handOut as english } from '../en/handOut';

export const handOut: typeof english = {
  title: 'Ausgeben',
  numberForAssignee: '{{number}} · für {{name}}',
  codeLabel: 'QR-Code von {{number}}',
  drawing: 'Code wird erstellt',
  tooLarge: 'Zu groß für QR, bitte mailen',
  tooLargeHint:
    'Der Auftrag enthält mehr Text, als in einen Code passt. Per E-Mail kommt alles an.',
  scanHint: 'Auf dem Handy des Mitarbeiters Craftslip öffnen und auf die Scan-Taste tippen.',
  scanHintForAssignee: 'Auf dem Handy von {{name}} Craftslip öffnen und auf die Scan-Taste tippen.',
  mailOrder: 'Auftrag mailen',
  sentQuestion: {
    title: 'Haben Sie es gesendet?',
    no: 'Noch nicht',
  },
  sentMessage: 'Craftslip sieht nicht in Ihre Mail-App. Mit Ja gilt der Auftrag als ausgegeben.',
  handedOut: '{{number}} ausgegeben',
  fields: {
    number: 'Nummer',
    title: 'Titel',
    customerName: 'Kunde',
    customerPhone: 'Telefon',
    siteAddress: 'Baustelle',
    dueDate: 'Fällig',
    notes: 'Hinweise',
    assigneeName: 'Zugewiesen an',
  },
  mail: {
    subject: 'Auftrag {{number}}: {{title}}',
    operations: 'Arbeitsgänge:',
    instruction: 'Öffnen Sie die angehängte Datei mit Craftslip, um den Auftrag zu laden.',
  },
};
