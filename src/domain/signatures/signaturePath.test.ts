import { encodeStroke, extendStroke, smoothPath, toViewBoxPoint } from './signaturePath';

test.each([
  { name: 'inside the pad', position: { x: 150.2, y: 75 }, expected: { x: 300, y: 150 } },
  { name: 'above and left of the pad', position: { x: -5, y: -40 }, expected: { x: 0, y: 0 } },
  {
    name: 'below and right of the pad',
    position: { x: 900, y: 900 },
    expected: { x: 600, y: 300 },
  },
])('converts a position $name to a point in the view box', ({ position, expected }) => {
  expect(toViewBoxPoint(position, 300)).toEqual(expected);
});

test.each([
  { name: 'skips a point 2 units from the last', x: 12, expectedPath: 'M10 10' },
  { name: 'adds a point 3 units from the last', x: 13, expectedPath: 'M10 10L13 10' },
])('$name', ({ x, expectedPath }) => {
  expect(encodeStroke(extendStroke([{ x: 10, y: 10 }], { x, y: 10 }))).toBe(expectedPath);
});

test('draws a corner as a curve between the midpoints of its lines', () => {
  expect(smoothPath('M0 0L10 0L10 10')).toBe('M0 0Q0 0 5 0Q10 0 10 5L10 10');
});

test('draws each single point as a line of length zero', () => {
  expect(smoothPath('M1 2M3 4')).toBe('M1 2L1 2M3 4L3 4');
});
