import { matchSuggestions, rankSuggestions } from './suggestions';

const suggestions = rankSuggestions(['Sam', 'jörg', 'Jörg', '', 'Jörg', 'Jörn'], name => name);

test('suggests each name once, in its most frequent spelling, the most frequent first', () => {
  expect(matchSuggestions(suggestions, '')).toEqual(['Jörg', 'Sam', 'Jörn']);
});

test('ignores case and accents in the typed text', () => {
  expect(matchSuggestions(suggestions, 'JOR')).toEqual(['Jörg', 'Jörn']);
});

test('omits a name that is typed in full', () => {
  expect(matchSuggestions(suggestions, 'Sam')).toEqual([]);
});
