import type { Logger } from '../../src/services/Logger';

export interface FakeLogger extends Logger {
  errors: { message: string; cause: unknown }[];
}

export function createFakeLogger(): FakeLogger {
  const errors: FakeLogger['errors'] = [];

  return {
    errors,
    logError(message, cause) {
      errors.push({ message, cause });
    },
  };
}
