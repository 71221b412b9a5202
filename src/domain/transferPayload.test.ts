import { editSample, readSample } from '../../test/factories/samples';
import { parseTransferPayload } from './transferPayload';

const SECOND_ENTRY_ID = 'b4d6f8a0-1c3e-4572-9b9d-2f4a6b8d0c1e';

test.each(['order', 'times'] as const)('returns the %s sample unchanged', kind => {
  const text = readSample(kind);
  expect(parseTransferPayload(text)).toEqual({ ok: true, value: JSON.parse(text) });
});

test.each([
  ['a byte-order mark', `\uFEFF${readSample('times')}`],
  ['CRLF', readSample('times').replace(/\n/g, '\r\n')],
  ['an unknown field', editSample('times', { firstEntry: { invoicedAt: '2027-01-01' } })],
  ['a null note', editSample('times', { firstEntry: { note: null } })],
  ['an absent manualMinutes', editSample('times', { firstEntry: { manualMinutes: undefined } })],
  ['null optional fields', editSample('times', { file: { doneAt: null, deletedEntryIds: null } })],
  ['an upper-case id', readSample('times').replace(SECOND_ENTRY_ID, SECOND_ENTRY_ID.toUpperCase())],
])('reads a file with %s like the clean one', (_name, text) => {
  expect(parseTransferPayload(text)).toEqual(parseTransferPayload(readSample('times')));
});

test.each([
  ['empty text', ''],
  ['a truncated file', readSample('order').slice(0, 200)],
  ['a Wi-Fi code', 'WIFI:S:Workshop;T:WPA;P:secret;;'],
  ['JSON null', 'null'],
  ['a wrong v', editSample('order', { file: { v: 2 } })],
  ['a wrong kind', editSample('order', { file: { kind: 'invoice' } })],
  ['deep nesting', '['.repeat(200_000)],
])('refuses %s as not a work order', (_name, text) => {
  expect(parseTransferPayload(text)).toEqual({ ok: false, error: { code: 'notAWorkOrder' } });
});

test.each([
  { firstEntry: { breakMin: -5 }, code: 'breakInvalid', field: 'breakMin' },
  { firstEntry: { breakMin: 420 }, code: 'breakTooLong', field: 'breakMin' },
  { firstEntry: { manualMinutes: '480' }, code: 'durationInvalid', field: 'manualMinutes' },
  { firstEntry: { manualMinutes: 0 }, code: 'durationInvalid', field: 'manualMinutes' },
  { firstEntry: { manualMinutes: 1441 }, code: 'durationTooLong', field: 'manualMinutes' },
  { firstEntry: { start: '2027-02-30T08:00:00+01:00' }, code: 'dateInvalid', field: 'start' },
  { firstEntry: { end: '2027-01-12T07:00:00+01:00' }, code: 'endNotAfterStart', field: 'end' },
  { firstEntry: { end: null }, code: 'endOrDurationRequired', field: 'end' },
  { firstEntry: { id: '__proto__' }, code: 'idInvalid', field: 'id' },
  { firstEntry: { operationId: SECOND_ENTRY_ID }, code: 'operationUnknown', field: 'operationId' },
  { firstEntry: { note: 'a'.repeat(2001) }, code: 'noteTooLong', field: 'note' },
  { firstEntry: { employeeName: undefined }, code: 'valueInvalid', field: 'employeeName' },
])('names the entry and its $field for $code', ({ firstEntry, code, field }) => {
  expect(parseTransferPayload(editSample('times', { firstEntry }))).toEqual({
    ok: false,
    error: { code, field, record: { type: 'entry', index: 0 } },
  });
});

test('names the second entry when an id occurs twice', () => {
  const text = editSample('times', { firstEntry: { id: SECOND_ENTRY_ID } });
  expect(parseTransferPayload(text)).toMatchObject({
    error: { code: 'idDuplicated', record: { type: 'entry', index: 1 } },
  });
});

test('refuses an order file that has entries', () => {
  expect(parseTransferPayload(editSample('times', { file: { kind: 'order' } }))).toMatchObject({
    error: { code: 'orderFileHasEntries' },
  });
});

test('refuses text over 5 MB', () => {
  expect(parseTransferPayload(readSample('order').padEnd(5_000_001))).toMatchObject({
    error: { code: 'transferFileTooLarge' },
  });
});

test('refuses a file whose accents were lost to another encoding', () => {
  const text = Buffer.from(readSample('order'), 'latin1').toString('utf8');
  expect(parseTransferPayload(text)).toMatchObject({ error: { code: 'fileEncodingInvalid' } });
});

test('replaces a line break in a single-line field with a space', () => {
  const text = editSample('times', { firstEntry: { employeeName: 'Alex\r\nSmith' } });
  expect(parseTransferPayload(text)).toHaveProperty('value.entries.0.employeeName', 'Alex Smith');
});
