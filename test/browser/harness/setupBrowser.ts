import { closeBrowser, closePages, takeConsoleProblems } from './browser';

afterEach(async () => {
  await closePages();
  const problems = takeConsoleProblems();
  if (problems.length > 0) {
    throw new Error(`The browser console has warnings or errors:\n\n${problems.join('\n\n')}`);
  }
});

afterAll(closeBrowser);
