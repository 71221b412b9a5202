import { startOfficeWithAllRecords } from '../../../test/factories/allRecords';
import { exportText } from '../../../test/factories/exportFiles';
import { startOfficePhone } from '../../../test/factories/testPhone';
import { parseDataExport } from './parseDataExport';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const ENTRY = 'orders.0.entries.0';
const ADJUSTMENT = 'orders.0.entries.1';
const DURATION_ENTRY = 'orders.1.entries.0';

let validText = '';

beforeAll(async () => {
  validText = await exportText(await startOfficeWithAllRecords());
});

function getValue(root: unknown, keys: readonly string[]): Record<string, unknown> {
  return keys.reduce((parent, key) => Reflect.get(parent, key), Object(root));
}

function readPath(path: string): unknown {
  return getValue(JSON.parse(validText), path.split('.'));
}

function replaceValues(valuesByPath: Record<string, unknown>): string {
  const json: unknown = JSON.parse(validText);
  Object.entries(valuesByPath).forEach(([path, value]) => {
    const keys = path.split('.');
    getValue(json, keys.slice(0, -1))[keys.slice(-1).join()] = value;
  });
  return JSON.stringify(json);
}

describe('a file that is not a current export', () => {
  const nesting = '['.repeat(100_000) + ']'.repeat(100_000);

  test.each([
    { name: 'an empty file', text: '', code: 'notAnExport' },
    { name: 'plain text', text: 'WIFI:S:Home;;', code: 'notAnExport' },
    { name: 'foreign JSON', text: '{"format":"other","version":1}', code: 'notAnExport' },
    { name: 'deeply nested JSON', text: nesting, code: 'notAnExport' },
    { name: 'a times file', text: '{"v":1,"kind":"times"}', code: 'transferFileInsteadOfExport' },
    {
      name: 'a truncated export',
      text: '{"format":"craftslip-export","ver',
      code: 'exportDamaged',
    },
    {
      name: 'a newer export',
      text: '{"format":"craftslip-export","version":2}',
      code: 'exportFromNewerVersion',
    },
  ])('refuses $name with $code', async ({ text, code }) => {
    expect(await parseDataExport(text)).toEqual({ ok: false, error: { code } });
  });
});

describe('a damaged value', () => {
  test.each([
    { field: 'version', value: 0, code: 'valueInvalid' },
    { field: 'unknownField', value: [[[]]], code: 'valueInvalid' },
    { field: 'profile', value: null, code: 'valueInvalid' },
    { field: 'profile.nextOrderNumber', value: 0, code: 'nextOrderNumberInvalid' },
    { field: 'reminders.0.orderId', value: UNKNOWN_ID, code: 'referenceUnknown' },
    { field: 'orders.0.order.id', value: '../x', code: 'idInvalid' },
    { field: 'orders.0.order.status', value: 'paid', code: 'valueInvalid' },
    { field: 'orders.0.order.createdAt', value: '2027-01-13', code: 'dateInvalid' },
    { field: `${ENTRY}.start`, value: '9999-12-31T08:00:00+01:00', code: 'dateInvalid' },
    { field: 'orders.0.order.operations.1.position', value: 0, code: 'valueInvalid' },
    { field: 'orders.0.signatures.0.path', value: '<script>', code: 'valueInvalid' },
    { field: `${ENTRY}.start`, value: '2027-02-30T08:00:00+01:00', code: 'dateInvalid' },
    { field: `${ENTRY}.end`, value: '2027-01-12T07:00:00+01:00', code: 'endNotAfterStart' },
    { field: `${ENTRY}.breakMin`, value: -1, code: 'breakInvalid' },
    { field: `${ENTRY}.durationMin`, value: 481, code: 'durationMismatch' },
    { field: `${ENTRY}.employeeName`, value: '', code: 'nameRequired' },
    { field: `${ENTRY}.invoicedAt`, value: undefined, code: 'valueInvalid' },
    { field: `${ENTRY}.orderId`, value: UNKNOWN_ID, code: 'referenceUnknown' },
    { field: `${ENTRY}.operationId`, value: UNKNOWN_ID, code: 'operationUnknown' },
    { field: `${ENTRY}.materials.0.quantity`, value: -1, code: 'quantityInvalid' },
    { field: `${ADJUSTMENT}.adjustedEntryId`, value: UNKNOWN_ID, code: 'referenceUnknown' },
    { field: `${ADJUSTMENT}.durationMin`, value: 120, code: 'durationMismatch' },
    { field: `${DURATION_ENTRY}.manualMinutes`, value: 0, code: 'durationInvalid' },
  ])('refuses $value in $field with $code', async ({ field, value, code }) => {
    const result = await parseDataExport(replaceValues({ [field]: value }));

    expect(result).toEqual({ ok: false, error: { code, field, record: { type: 'file' } } });
  });

  test.each([
    { name: 'an entry in two orders', source: `${ENTRY}.id`, target: `${DURATION_ENTRY}.id` },
    {
      name: 'an operation',
      source: 'orders.0.order.operations.0',
      target: 'orders.0.order.operations.3',
    },
    { name: 'a signature', source: 'orders.0.signatures.0', target: 'orders.0.signatures.1' },
    { name: 'a reminder', source: 'reminders.0', target: 'reminders.1' },
  ])('refuses the repeated id of $name', async ({ source, target }) => {
    const result = await parseDataExport(replaceValues({ [target]: readPath(source) }));

    expect(result).toMatchObject({ error: { code: 'idDuplicated' } });
  });

  test('refuses the repeated id of an order without entries', async () => {
    const order = { order: readPath('orders.0.order'), entries: [], signatures: [] };

    const result = await parseDataExport(replaceValues({ 'orders.2': order }));

    expect(result).toMatchObject({ error: { code: 'idDuplicated', field: 'orders.2.id' } });
  });

  test('refuses a damaged record that one stored value cannot hold', async () => {
    const damagedRecords = [{ key: 'profile', text: 'x'.repeat(1_000_001) }];

    const result = await parseDataExport(replaceValues({ damagedRecords }));

    expect(result).toMatchObject({ error: { code: 'storedValueTooLarge' } });
  });
});

describe('unusual data that the app can store', () => {
  const operations = Array.from({ length: 51 }, (_, position) => ({
    id: crypto.randomUUID(),
    position,
    name: 'Tiling',
    description: '',
    plannedHours: null,
  }));

  test.each([
    {
      name: 'an adjustment of 0 minutes',
      values: { [`${ADJUSTMENT}.manualMinutes`]: 0, [`${ADJUSTMENT}.durationMin`]: 0 },
    },
    {
      name: 'an adjustment beyond the limit of one quantity',
      values: { [`${ADJUSTMENT}.materials.0.quantity`]: -1_999_998 },
    },
    {
      name: 'an order without operations',
      values: { 'orders.1.order.operations': [], 'orders.1.entries': [] },
    },
    {
      name: 'an order with 51 operations',
      values: { 'orders.1.order.operations': operations, 'orders.1.entries': [] },
    },
    {
      name: 'a reminder whose order is damaged',
      values: {
        'reminders.0.orderId': UNKNOWN_ID,
        damagedRecords: [{ key: `order/${UNKNOWN_ID}`, text: '{' }],
      },
    },
    {
      name: 'an entry that a time zone moved to 1899',
      values: { [`${DURATION_ENTRY}.start`]: '1899-12-31T12:00:00-05:00' },
    },
  ])('accepts $name', async ({ values }) => {
    expect(await parseDataExport(replaceValues(values))).toMatchObject({ ok: true });
  });

  test('accepts an export without orders', async () => {
    const text = await exportText(await startOfficePhone());

    expect(await parseDataExport(text)).toMatchObject({ value: { orders: [] } });
  });

  test('accepts a byte-order mark, indentation and CRLF', async () => {
    const text = `\uFEFF${JSON.stringify(JSON.parse(validText), null, 2).replace(/\n/g, '\r\n')}`;

    expect(await parseDataExport(text)).toEqual(await parseDataExport(validText));
  });
});
