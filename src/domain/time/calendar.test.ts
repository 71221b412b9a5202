import { getIsoWeek, getMonthRange, getWeekRange, isValidDate } from './calendar';

test.each([
  ['2026-12-31', { year: 2026, week: 53 }],
  ['2027-01-02', { year: 2026, week: 53 }],
  ['2027-01-04', { year: 2027, week: 1 }],
  ['2024-12-30', { year: 2025, week: 1 }],
])('puts %s in ISO week %j', (date, expectedWeek) => {
  expect(getIsoWeek(date)).toEqual(expectedWeek);
});

test('ends the week on Sunday when a daylight-saving change falls in it', () => {
  expect(getWeekRange('2027-03-28')).toEqual({ firstDate: '2027-03-22', lastDate: '2027-03-28' });
});

test('ends February on the 29th in a leap year', () => {
  expect(getMonthRange('2028-02-10')).toEqual({ firstDate: '2028-02-01', lastDate: '2028-02-29' });
});

test.each(['2027-02-30', '2027-13-01', '0000-01-01', '15.01.2027', ''])(
  'refuses the date "%s"',
  text => {
    expect(isValidDate(text)).toBe(false);
  },
);
