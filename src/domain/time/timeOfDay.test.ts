import { parseTimeOfDay, toTimeOfDay } from './timeOfDay';

test.each([
  ['7:30', null, '07:30'],
  ['730', null, '07:30'],
  ['1605', null, '16:05'],
  [' 16.05 ', null, '16:05'],
  ['16', null, '16:00'],
  ['12:15', 'AM', '00:15'],
  ['12:15', 'PM', '12:15'],
  ['430', 'PM', '16:30'],
  ['1630', 'AM', '16:30'],
] as const)('parses "%s" with the meridiem %s as %s', (text, meridiem, expectedTime) => {
  expect(parseTimeOfDay(text, meridiem)).toBe(expectedTime);
});

test.each(['', '27', '7:60', '7:5', '2400', 'noon'])('refuses "%s"', text => {
  expect(parseTimeOfDay(text, null)).toBeNull();
});

test('writes hour 24 as midnight', () => {
  expect(toTimeOfDay(24, 30)).toBe('00:30');
});
