import { parseInput } from '../validation/parseInput';
import { materialFormSchema, sumMaterials } from './materials';

function parseQuantity(quantity: string) {
  return parseInput(materialFormSchema, { name: 'Tiles', quantity, unit: 'm²' });
}

test.each([
  ['2,5', 2.5],
  ['2.5', 2.5],
  [' 12 ', 12],
  ['0,125', 0.125],
  ['1.1250', 1.125],
])('parses the quantity "%s" as %d', (text, quantity) => {
  expect(parseQuantity(text)).toMatchObject({ value: { quantity } });
});

test.each(['', '0', '-1', 'some', '1000000', '0.0001'])('refuses the quantity "%s"', text => {
  expect(parseQuantity(text)).toMatchObject({ error: { code: 'quantityInvalid' } });
});

test.each(['1,250', '1.250'])('refuses "%s", whose separator could group thousands', text => {
  expect(parseQuantity(text)).toMatchObject({ error: { code: 'quantityAmbiguous' } });
});

test('sums quantities exactly when names differ only in case', () => {
  const materials = [
    { name: 'Grout', quantity: 0.1, unit: 'kg' },
    { name: 'grout', quantity: 0.2, unit: 'KG' },
  ];
  expect(sumMaterials(materials)).toEqual([{ name: 'Grout', quantity: 0.3, unit: 'kg' }]);
});

test('keeps materials apart when their units differ', () => {
  const materials = [
    { name: 'Grout', quantity: 1, unit: 'kg' },
    { name: 'Grout', quantity: 1, unit: 'bag' },
  ];
  expect(sumMaterials(materials)).toEqual(materials);
});
