import { buildReportRows, ENGLISH_DOCUMENT_CONTEXT } from '../../test/factories/reportRows';
import { buildHoursText } from './hoursText';

test.each([
  {
    name: 'an interval',
    values: { date: '2024-05-06', start: '07:30', breakMin: '30' },
    expectedLine: 'WO-0012 Bathroom renovation – Tiling: 2024-05-06 07:30–12:00, break 30, 4:00 h',
  },
  {
    name: 'an end on the next day',
    values: { date: '2027-01-11', start: '22:00', end: '02:30', endsNextDay: true, breakMin: '15' },
    expectedLine:
      'WO-0012 Bathroom renovation – Tiling: 2027-01-11 22:00–02:30 (+1), break 15, 4:15 h',
  },
  {
    name: 'a duration only',
    values: { manualMinutes: '0:45' },
    expectedLine: 'WO-0012 Bathroom renovation – Tiling: 2027-01-12, 0:45 h',
  },
])('writes the line for $name', async ({ values, expectedLine }) => {
  const text = buildHoursText(await buildReportRows([values]), ENGLISH_DOCUMENT_CONTEXT);
  expect(text.split('\n')).toContain(expectedLine);
});

test('puts the name above the lines, the details beneath them, and the total last', async () => {
  const materials = [{ name: 'Grout', quantity: 2.5, unit: 'kg' }];
  const rows = await buildReportRows([{ manualMinutes: '1', note: 'Wall\nFloor', materials }]);
  expect(buildHoursText(rows, ENGLISH_DOCUMENT_CONTEXT).split('\n')).toEqual([
    'Times of Alex',
    'WO-0012 Bathroom renovation – Tiling: 2027-01-12, 1:00 h',
    '  Wall',
    '  Floor',
    '  + 2.5 kg Grout',
    '',
    'Total 1:00 h',
  ]);
});
