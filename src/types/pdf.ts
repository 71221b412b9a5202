export type PdfErrorCode = 'timesheetTooLong' | 'jobSheetTooLong' | 'pdfFailed' | 'shareFailed';
