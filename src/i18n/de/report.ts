import type { report as english } from '../en/report';

export const report: typeof english = {
  title: 'Bericht senden',
  recipientPlaceholder: 'E-Mail-Adresse',
  includeNotes: 'Notizen mitsenden',
  includeNotesDetail: 'In der Tabelle und im PDF',
  attachPdf: 'Stundenzettel als PDF',
  attachPdfDetail: 'Zum Drucken oder Ablegen',
  pdfUnavailable: 'Zu viele Einträge für ein PDF',
  attachments: 'Anhänge',
  fileNames: { hours: 'Stunden', materials: 'Material', timesheet: 'Stundenzettel' },
  mail: {
    heading: 'Stundenbericht {{dates}}',
    customer: 'Kunde: {{name}}',
    site: 'Baustelle: {{address}}',
    invoiced: 'abgerechnet',
    byDay: 'Nach Tag',
    moreLines: '… und {{omittedCount}} weitere in der Tabelle im Anhang',
    partOfOrder: 'Dies ist ein Teil des Auftrags, der insgesamt {{hours}} hat.',
  },
};
