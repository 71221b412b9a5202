import type { DataExport } from '../../types/dataExport';
import type { Result } from '../../types/result';
import { mapInSlices } from '../../utils/mapInSlices';
import { fail, succeed } from '../../utils/result';
import { exceedsByteCount } from '../../utils/text';
import { EXPORT_FORMAT, EXPORT_VERSION, MAX_EXPORT_FILE_BYTES } from './exportFormat';

const RECORDS_PER_SLICE = 5_000;

/** Returns JSON with one order per line. Refuses data that a restore would refuse for its size. */
export async function encodeDataExport(
  { exportedAt, profile, reminders, damagedRecords, orders }: DataExport,
  onProgress?: (fraction: number) => void,
): Promise<Result<string>> {
  const orderLines = await mapInSlices(
    orders,
    ({ order, entries, signatures }) => succeed(JSON.stringify({ order, entries, signatures })),
    { getWeight: ({ entries }) => 1 + entries.length, sliceWeight: RECORDS_PER_SLICE, onProgress },
  );
  if (!orderLines.ok) {
    return orderLines;
  }
  const otherFields = JSON.stringify({
    format: EXPORT_FORMAT,
    version: EXPORT_VERSION,
    exportedAt,
    profile,
    reminders,
    damagedRecords,
  }).slice(1, -1);
  const text = `{${otherFields},"orders":[\n${orderLines.value.join(',\n')}\n]}\n`;
  return exceedsByteCount(text, MAX_EXPORT_FILE_BYTES)
    ? fail('dataTooLargeForExport')
    : succeed(text);
}
