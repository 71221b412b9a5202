/** Silences `console.error` in each test of the calling scope, and records its calls. */
export function captureConsoleErrors(): jest.Mock {
  const consoleError = jest.fn();
  let spy: jest.SpyInstance;

  beforeEach(() => {
    spy = jest.spyOn(console, 'error').mockImplementation(consoleError.mockClear());
  });
  afterEach(() => spy.mockRestore());

  return consoleError;
}
