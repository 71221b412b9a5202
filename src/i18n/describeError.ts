import type { AppError } from '../types/result';
import type { Translator } from './translator';

/** Returns the user's message for `error`, preceded by its location in an imported file. */
export function describeError(t: Translator, { code, params, record, field }: AppError): string {
  const cause = t(`errors.${code}`, { replace: params });
  if (!record) {
    return cause;
  }
  const recordName = t(`errors.location.${record.type}`, { position: (record.index ?? 0) + 1 });
  return field
    ? t('errors.location.messageWithField', { record: recordName, field, cause })
    : t('errors.location.message', { record: recordName, cause });
}
