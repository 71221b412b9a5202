import type { DataExportErrorCode } from '../../types/dataExport';

export const dataExportErrors: Record<DataExportErrorCode, string> = {
  notAnExport: 'This file is not a Craftslip export',
  transferFileInsteadOfExport:
    'This file holds one work order or its times, not an export. Open it under Scan, with “Choose file”',
  exportFromNewerVersion: 'This export is from a newer version. Update Craftslip first',
  exportDamaged: 'This export is damaged or incomplete. Copy it again, or choose an earlier one',
  exportFileTooLarge: 'This file is over the limit of {{maxExportFileMegabytes}} MB for an export',
  dataTooLargeForExport:
    'Your data is over the limit of {{maxExportFileMegabytes}} MB for an export. Delete old orders that you no longer need',
  exportNotSaved: 'The export could not be saved. Check the free space and try again',
  referenceUnknown: 'The record that this refers to is missing',
  durationMismatch: 'The duration does not match the entry’s times',
  restoreDiscardsTimer: 'The export has no open order for the running timer. Stop the timer first',
  cachedFilesNotRemoved:
    'Your data is deleted, but some temporary files remain. Craftslip removes them at a start after 24 hours',
};
