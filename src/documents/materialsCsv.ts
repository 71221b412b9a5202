import { encodeCsv, toNumberCell, toTextCell } from './csv';
import type { DocumentContext } from './documentContext';
import { ENTRY_COLUMNS, toEntryCells } from './hoursCsv';
import type { ReportRow } from './reportRows';

const MATERIAL_COLUMNS = [...ENTRY_COLUMNS, 'material', 'quantity', 'unit'] as const;

export function hasMaterials(rows: readonly ReportRow[]): boolean {
  return rows.some(({ entry }) => entry.materials.length > 0);
}

export function buildMaterialsCsv(
  rows: readonly ReportRow[],
  { t, csvFormat }: DocumentContext,
): string {
  const dataRows = rows.flatMap(row =>
    row.entry.materials.map(({ name, quantity, unit }) => [
      ...toEntryCells(row),
      toTextCell(name),
      toNumberCell(String(quantity), csvFormat),
      toTextCell(unit),
    ]),
  );
  const headerRow = MATERIAL_COLUMNS.map(column => t(`documents.columns.${column}`));
  return encodeCsv([headerRow, ...dataRows], csvFormat);
}
