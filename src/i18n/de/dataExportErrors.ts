import type { DataExportErrorCode } from '../../types/dataExport';

export const dataExportErrors: Record<DataExportErrorCode, string> = {
  notAnExport: 'Diese Datei ist kein Craftslip-Export',
  exportFromNewerVersion:
    'Dieser Export stammt aus einer neueren Version. Bitte Craftslip aktualisieren',
};
