import type { Logger } from '../Logger';

export const logger: Logger = {
  logError: (message, cause) => console.error(message, cause),
};
