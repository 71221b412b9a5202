import { sumBy } from '../../utils/collections';
import type { ImportReport } from './importFiles';

/** The totals of an import, over all its sources. */
export interface ImportSummary {
  /** The orders that an accepted source refers to, each once. */
  orderIds: string[];
  newOrderCount: number;
  updatedOrderCount: number;
  timesSourceCount: number;
  addedEntryCount: number;
  presentEntryCount: number;
  correctedEntryCount: number;
  deletedEntryCount: number;
  addedSignatureCount: number;
}

export function listAcceptedImports({ items }: ImportReport) {
  return items.flatMap(({ result }) => (result.ok ? [result.value] : []));
}

export function summarizeImport(report: ImportReport): ImportSummary {
  const imports = listAcceptedImports(report);
  const orderImports = imports.filter(item => item.kind === 'order');
  const timesImports = imports.filter(item => item.kind === 'times');
  const corrections = timesImports.flatMap(item => item.corrections);
  const newOrderCount = orderImports.filter(({ update }) => update === null).length;
  const deletedEntryCount = corrections.filter(({ nextMinutes }) => nextMinutes === null).length;
  return {
    orderIds: [...new Set(imports.map(({ aggregate }) => aggregate.order.id))],
    newOrderCount,
    updatedOrderCount: orderImports.length - newOrderCount,
    timesSourceCount: timesImports.length,
    addedEntryCount: sumBy(timesImports, item => item.addedEntries.length),
    presentEntryCount: sumBy(timesImports, item => item.presentEntryCount),
    correctedEntryCount: corrections.length - deletedEntryCount,
    deletedEntryCount,
    addedSignatureCount: sumBy(timesImports, item => item.addedSignatures.length),
  };
}
