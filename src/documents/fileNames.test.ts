import { buildFileName } from './fileNames';

test.each([
  [['WO-0012', 'times', 'Jörg Weiß'], 'WO-0012-times-Jorg-Weiss.csv'],
  [['../../x', 'times'], 'x-times.csv'],
  [['Иван'], 'Craftslip.csv'],
])('builds a safe name from %j', (parts, expectedName) => {
  expect(buildFileName(parts, 'csv')).toBe(expectedName);
});
