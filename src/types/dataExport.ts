export type DataExportErrorCode = 'notAnExport' | 'exportFromNewerVersion';
