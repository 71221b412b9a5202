import type { DataExportErrorCode } from '../../types/dataExport';

export const dataExportErrors: Record<DataExportErrorCode, string> = {
  notAnExport: 'This file is not a Craftslip export',
  exportFromNewerVersion: 'This export is from a newer version. Update Craftslip first',
};
