import type { AppError, RecordLocation } from '../../types/result';

const RECORD_TYPES = new Map<string, RecordLocation['type']>([
  ['entries', 'entry'],
  ['operations', 'operation'],
  ['order', 'order'],
  ['profile', 'profile'],
  ['reminders', 'reminder'],
  ['signatures', 'signature'],
]);

/** Splits a path in a file, such as `entries.2.note`, into the record and its field. */
export function locateError(error: AppError): AppError {
  const [, key = '', index, field] = /^(\w+)(?:\.(\d+))?(?:\.(.+))?$/.exec(error.field ?? '') ?? [];
  const type = RECORD_TYPES.get(key);
  if (!type || (index === undefined && field === undefined)) {
    return { ...error, record: { type: 'file' } };
  }
  return { ...error, field, record: index ? { type, index: Number(index) } : { type } };
}
