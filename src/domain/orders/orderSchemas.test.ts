import { buildOperationInput, buildOrderFormValues } from '../../../test/factories/formValues';
import { parseInput } from '../validation/parseInput';
import { operationFormSchema, orderFormSchema } from './orderSchemas';

function parseOperation(plannedHours: string) {
  return parseInput(operationFormSchema, { ...buildOperationInput(), plannedHours });
}

test.each([
  ['2,25', 2.25],
  ['2.25', 2.25],
  ['2:15', 2.25],
  ['0', 0],
  ['999.75', 999.75],
  [' ', null],
])('parses planned hours "%s" as %s', (text, plannedHours) => {
  expect(parseOperation(text)).toMatchObject({ value: { plannedHours } });
});

test.each(['2.1', '1000', '-1', 'two'])('refuses planned hours "%s"', text => {
  expect(parseOperation(text)).toMatchObject({ error: { code: 'plannedHoursInvalid' } });
});

test.each([
  { name: 'a blank title', values: { title: '  ' }, code: 'titleRequired' },
  { name: 'a title of 81 characters', values: { title: 'a'.repeat(81) }, code: 'titleTooLong' },
  { name: 'no customer', values: { customerName: '' }, code: 'customerRequired' },
  { name: 'letters as a phone number', values: { customerPhone: 'ask' }, code: 'phoneInvalid' },
  { name: 'no operations', values: { operations: [] }, code: 'operationsRequired' },
  {
    name: '51 operations',
    values: { operations: Array.from({ length: 51 }, () => buildOperationInput()) },
    code: 'tooManyOperations',
  },
])('refuses an order with $name', ({ values, code }) => {
  expect(parseInput(orderFormSchema, buildOrderFormValues(values))).toMatchObject({
    error: { code },
  });
});

test('counts a title in code points', () => {
  const values = buildOrderFormValues({ title: '🔧'.repeat(80) });
  expect(parseInput(orderFormSchema, values).ok).toBe(true);
});

test('trims a phone number that has a space after a direction mark', () => {
  const values = buildOrderFormValues({ customerPhone: '\u200e +49 30 1' });
  expect(parseInput(orderFormSchema, values)).toMatchObject({
    value: { customerPhone: '+49 30 1' },
  });
});
