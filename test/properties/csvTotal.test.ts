import fc from 'fast-check';
import Papa from 'papaparse';
import { formatReportTotal } from '../../src/documents/decimalHours';
import { buildHoursCsv } from '../../src/documents/hoursCsv';
import { sumRowMinutes, type ReportRow } from '../../src/documents/reportRows';
import { calculateDurationMinutes } from '../../src/domain/duration';
import { MS_PER_MINUTE } from '../../src/domain/time/calendar';
import type { CsvFormat } from '../../src/types/profile';
import { buildReportRows, ENGLISH_DOCUMENT_CONTEXT } from '../factories/reportRows';
import { requireValue } from '../factories/unwrap';

const START = '2027-01-12T00:00:00Z';
const HOURS_COLUMN_INDEX = 7;

const roundedMinutes = fc
  .tuple(fc.integer({ min: 1, max: 1440 }), fc.constantFrom(0, 5, 15))
  .map(([minutes, roundingMin]) => {
    const end = new Date(Date.parse(START) + minutes * MS_PER_MINUTE).toISOString();
    return calculateDurationMinutes({ start: START, end, breakMin: 0, roundingMin });
  });
const adjustmentMinutes = fc.integer({ min: -1440, max: 1440 });
const entryFields = fc.record({
  durationMin: fc.oneof(roundedMinutes, adjustmentMinutes),
  note: fc.string({ unit: fc.constantFrom('a', '1', ',', ';', '"', '\n', '-', '=') }),
});

function sumHoursColumn(rows: ReportRow[], csvFormat: CsvFormat): string {
  const context = { ...ENGLISH_DOCUMENT_CONTEXT, csvFormat };
  const { data } = Papa.parse<string[]>(buildHoursCsv(rows, context, { includesNotes: true }), {
    delimiter: csvFormat === 'comma' ? ',' : ';',
    newline: '\r\n',
    skipEmptyLines: true,
  });
  const hundredths = data
    .slice(1)
    .reduce((sum, cells) => sum + Number(cells[HOURS_COLUMN_INDEX]?.replace(/[.,]/, '')), 0);
  return (hundredths / 100).toFixed(2);
}

test.each(['comma', 'semicolon'] as const)(
  'sums the hours column to the shown total for any entries in the %s format',
  async csvFormat => {
    const { order, entry } = requireValue((await buildReportRows([{}]))[0]);
    const property = fc.property(fc.array(entryFields, { maxLength: 200, size: 'max' }), fields => {
      const rows = fields.map(values => ({ order, entry: { ...entry, ...values } }));
      const shownTotal = formatReportTotal(sumRowMinutes(rows), ENGLISH_DOCUMENT_CONTEXT);
      // Text has a typographic minus, where the table has the hyphen that spreadsheets read.
      const columnSum = sumHoursColumn(rows, csvFormat).replace('-', '−');
      expect(shownTotal).toContain(`(${columnSum})`);
    });
    fc.assert(property, { seed: 1, numRuns: 200 });
  },
);
