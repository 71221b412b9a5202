export const report = {
  title: 'Send report',
  includeNotes: 'Include notes',
  includeNotesDetail: 'In the table and the PDF',
  attachPdf: 'Attach PDF timesheet',
  attachPdfDetail: 'For printing or filing',
  pdfUnavailable: 'Too many entries for a PDF',
  preview: 'Preview',
  attachments: 'Attachments',
  attachmentKinds: {
    hours: 'Table of all entries, for spreadsheets',
    materials: 'Table of all materials',
  },
  send: 'Send e-mail',
  fileNames: { hours: 'hours', materials: 'materials' },
  mail: {
    heading: 'Hours report {{dates}}',
    customer: 'Customer: {{name}}',
    site: 'Site: {{address}}',
    byDay: 'By day',
    moreLines: '… and {{omittedCount}} more in the attached table',
    partOfOrder: 'This is part of the order, which has {{hours}} in all.',
  },
};
