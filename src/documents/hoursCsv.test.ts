import Papa from 'papaparse';
import { buildOperationInput } from '../../test/factories/formValues';
import { buildReportRows, ENGLISH_DOCUMENT_CONTEXT } from '../../test/factories/reportRows';
import { formatReportTotal } from './decimalHours';
import { buildHoursCsv } from './hoursCsv';
import { buildMaterialsCsv } from './materialsCsv';
import type { ReportRow } from './reportRows';

const SEMICOLON_CONTEXT = { ...ENGLISH_DOCUMENT_CONTEXT, csvFormat: 'semicolon' } as const;

function readColumn(rows: ReportRow[], column: string, includesNotes = true) {
  const csv = buildHoursCsv(rows, ENGLISH_DOCUMENT_CONTEXT, { includesNotes });
  const { data } = Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true });
  return data.map(row => row[column]);
}

test('writes a byte-order mark, nine columns and CRLF', async () => {
  const rows = await buildReportRows([{ start: '07:30', breakMin: '30' }]);
  expect(buildHoursCsv(rows, ENGLISH_DOCUMENT_CONTEXT, { includesNotes: true })).toBe(
    '\uFEFForder number,operation,employee,date,start,end,break,hours,note\r\n' +
      'WO-0012,Tiling,Alex,2027-01-12,07:30,12:00,30,4.00,\r\n',
  );
});

test('writes semicolons and decimal commas in the semicolon format', async () => {
  const rows = await buildReportRows(
    [{ employeeName: 'Jörg Weiß', start: '07:30', end: '09:00', note: 'Öl; 2 Dosen' }],
    { operations: [buildOperationInput({ name: 'Tür ölen' })] },
  );
  expect(buildHoursCsv(rows, SEMICOLON_CONTEXT, { includesNotes: true })).toContain(
    '\r\nWO-0012;Tür ölen;Jörg Weiß;2027-01-12;07:30;09:00;0;1,50;"Öl; 2 Dosen"\r\n',
  );
});

test('writes 0.33, 0.34 and 0.33 for three entries of 20 minutes', async () => {
  const rows = await buildReportRows(Array(3).fill({ manualMinutes: '0:20' }));
  expect(readColumn(rows, 'hours')).toEqual(['0.33', '0.34', '0.33']);
});

test.each(['-2 tiles', '=SUM(A1)\nsecond line', '+49 221', '@home'])(
  'puts an apostrophe before the note %j',
  async note => {
    expect(readColumn(await buildReportRows([{ note }]), 'note')).toEqual([`'${note}`]);
  },
);

test('leaves the start empty for a duration-only entry', async () => {
  expect(readColumn(await buildReportRows([{ manualMinutes: '1' }]), 'start')).toEqual(['']);
});

test('leaves notes out when includesNotes is false', async () => {
  expect(readColumn(await buildReportRows([{ note: 'Private' }]), 'note', false)).toEqual(['']);
});

test('formats a total of 67 minutes in both forms', () => {
  expect(formatReportTotal(67, ENGLISH_DOCUMENT_CONTEXT)).toBe('1:07 h (1.12)');
});

test('writes a row for each material in the materials table', async () => {
  const rows = await buildReportRows([
    { materials: [{ name: '=Tiles', quantity: 2.5, unit: 'm²' }] },
  ]);
  expect(buildMaterialsCsv(rows, SEMICOLON_CONTEXT)).toContain(
    "\r\nWO-0012;Tiling;Alex;2027-01-12;'=Tiles;2,5;m²\r\n",
  );
});
