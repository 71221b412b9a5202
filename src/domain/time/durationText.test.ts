import { formatMinutes, formatSeconds, parseMinutes } from './durationText';

test.each(['1:30', '1,5', '1.5', ' 1,5 h ', '1h30', '1 h 30 min', '90 min', '1:30 Std.'])(
  'parses "%s" as 90 minutes',
  text => {
    expect(parseMinutes(text)).toBe(90);
  },
);

test.each(['', 'abc', '-1', '1:60', '1:5', '1 30', '1,500', '1e2'])('refuses "%s"', text => {
  expect(parseMinutes(text)).toBeNull();
});

test.each([
  [0, '0:00'],
  [75, '1:15'],
  [6005, '100:05'],
  [-30, '−0:30'],
])('formats %d minutes as %s', (minutes, expectedText) => {
  expect(formatMinutes(minutes)).toBe(expectedText);
});

test('formats 4062 seconds as 1:07:42', () => {
  expect(formatSeconds(4062)).toBe('1:07:42');
});
