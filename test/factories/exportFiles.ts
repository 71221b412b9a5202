import { exportAllData } from '../../src/store/dataExport/exportAllData';
import {
  readExportFile,
  recoverExportFile,
  restoreExport,
  type RestoreOptions,
} from '../../src/store/dataExport/restoreThunks';
import type { TestPhone } from './testPhone';
import { requireValue, unwrap } from './unwrap';

/** Exports all data, and returns the text of the saved file. */
export async function exportText(phone: TestPhone): Promise<string> {
  unwrap(await phone.dispatch(exportAllData()));
  return requireValue(phone.services.filePicker.savedFiles.at(-1)).text;
}

/** Reads `text` as an export file and restores it. Returns the refusal of either step. */
export async function tryRestoreText(phone: TestPhone, text: string, options?: RestoreOptions) {
  const file = phone.services.fileStore.copyFile({ name: 'export.json', text });
  const read = await phone.dispatch(readExportFile(file));
  return read.ok ? phone.dispatch(restoreExport(read.value, options)) : read;
}

/** Restores the intact records of `text`. Returns the refusal of either step. */
export async function tryRecoverText(phone: TestPhone, text: string) {
  const file = phone.services.fileStore.copyFile({ name: 'export.json', text });
  const read = await phone.dispatch(recoverExportFile(file));
  return read.ok ? phone.dispatch(restoreExport(read.value)) : read;
}
