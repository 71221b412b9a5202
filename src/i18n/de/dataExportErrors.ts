import type { DataExportErrorCode } from '../../types/dataExport';

export const dataExportErrors: Record<DataExportErrorCode, string> = {
  notAnExport: 'Diese Datei ist kein Craftslip-Export',
  transferFileInsteadOfExport:
    'Diese Datei enthält einen Auftrag oder dessen Zeiten, keinen Export. Öffnen Sie sie unter „Scannen“ mit „Datei wählen“',
  exportFromNewerVersion:
    'Dieser Export stammt aus einer neueren Version. Bitte Craftslip aktualisieren',
  exportDamaged:
    'Dieser Export ist beschädigt oder unvollständig. Kopieren Sie ihn erneut oder wählen Sie einen früheren',
  exportFileTooLarge:
    'Diese Datei überschreitet die Grenze von {{maxExportFileMegabytes}} MB für einen Export',
  dataTooLargeForExport:
    'Ihre Daten überschreiten die Grenze von {{maxExportFileMegabytes}} MB für einen Export. Löschen Sie alte Aufträge, die Sie nicht mehr brauchen',
  exportNotSaved:
    'Der Export konnte nicht gespeichert werden. Bitte freien Speicher prüfen und erneut versuchen',
  referenceUnknown: 'Der Datensatz, auf den hier verwiesen wird, fehlt',
  durationMismatch: 'Die Dauer passt nicht zu den Zeiten des Eintrags',
  restoreDiscardsTimer:
    'Der Export enthält keinen offenen Auftrag für die laufende Stoppuhr. Bitte stoppen Sie sie zuerst',
  cachedFilesNotRemoved:
    'Ihre Daten sind gelöscht, aber einige temporäre Dateien sind noch da. Craftslip entfernt sie bei einem Start nach 24 Stunden',
};
