import { captureConsoleErrors } from '../../../test/device/captureConsoleErrors';
import { logger } from './logger';

const consoleError = captureConsoleErrors();

test('writes the message and its cause to the console', () => {
  const cause = new Error('disk I/O error');

  logger.logError('setMany failed', cause);

  expect(consoleError).toHaveBeenCalledWith('setMany failed', cause);
});
