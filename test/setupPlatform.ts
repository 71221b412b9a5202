import { format } from 'node:util';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Without what Hermes lacks, libraries take the same fallbacks as on a phone.
['ListFormat', 'PluralRules', 'RelativeTimeFormat'].forEach(name =>
  Reflect.deleteProperty(Intl, name),
);
['structuredClone', 'TextDecoder'].forEach(name => Reflect.deleteProperty(globalThis, name));

const consoleProblems: string[] = [];

function recordConsoleProblem(...values: unknown[]): void {
  consoleProblems.push(format(...values));
}

// A test that expects a message replaces the method with `jest.spyOn(console, 'error')`.
beforeEach(() => {
  console.error = recordConsoleProblem;
  console.warn = recordConsoleProblem;
});

afterEach(() => {
  const problems = consoleProblems.splice(0);
  if (problems.length > 0) {
    throw new Error(`The console has warnings or errors:\n\n${problems.join('\n\n')}`);
  }
});
