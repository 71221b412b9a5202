import * as v from 'valibot';
import { LIMITS } from '../constants/limits';
import type { AppError, Result } from '../types/result';
import type { TransferPayload } from '../types/transfer';
import { fail } from '../utils/result';
import { exceedsByteCount } from '../utils/text';
import { createFixedTimeZone } from './time/timestamps';
import { MAX_TRANSFER_FILE_BYTES } from './transfer/encodePayload';
import { toImportedContent } from './transfer/importedEntry';
import { listPayloadIds } from './transfer/payloadIds';
import { payloadHeaderSchema, payloadSchema } from './transfer/payloadSchema';
import { locateError } from './validation/locateError';
import { parseInput } from './validation/parseInput';
import { parseJson } from './validation/parseJson';

/** The import checks each duration again, with the device's own time zone and rounding. */
const NEUTRAL_ENTRY_DEFAULTS = { timeZone: createFixedTimeZone(0), roundingMin: 0 } as const;

/** A times file has no such limits: it can hold a deletion alone, or operations kept by Update. */
function findOrderFileError({ kind, operations, entries }: TransferPayload): AppError | null {
  if (kind === 'times') {
    return null;
  }
  const record = { type: 'file' } as const;
  if (operations.length === 0) {
    return { code: 'operationsRequired', record, field: 'operations' };
  }
  if (operations.length > LIMITS.maxOperationCount) {
    return { code: 'tooManyOperations', record, field: 'operations' };
  }
  return entries.length > 0 ? { code: 'orderFileHasEntries', record, field: 'entries' } : null;
}

function findDuplicateIdError(payload: TransferPayload): AppError | null {
  const seenIds = new Set<string>();
  for (const { id, record, field } of listPayloadIds(payload)) {
    if (seenIds.has(id)) {
      return { code: 'idDuplicated', record, field };
    }
    seenIds.add(id);
  }
  return null;
}

function findEntryError({ operations, entries }: TransferPayload): AppError | null {
  const operationIds = new Set(operations.map(({ id }) => id));
  for (const [index, entry] of entries.entries()) {
    if (!operationIds.has(entry.operationId)) {
      return { code: 'operationUnknown', record: { type: 'entry', index }, field: 'operationId' };
    }
    const content = toImportedContent(entry, index, NEUTRAL_ENTRY_DEFAULTS);
    if (!content.ok) {
      return content.error;
    }
  }
  return null;
}

/** Validates the text of a `.whorder` file or QR code, without reference to stored data. */
export function parseTransferPayload(text: string): Result<TransferPayload> {
  if (exceedsByteCount(text, MAX_TRANSFER_FILE_BYTES)) {
    return fail('transferFileTooLarge');
  }
  const json = parseJson(text);
  if (!v.is(payloadHeaderSchema, json)) {
    return fail('notAWorkOrder');
  }
  if (text.includes('\uFFFD')) {
    return fail('fileEncodingInvalid');
  }
  const parsed = parseInput(payloadSchema, json);
  if (!parsed.ok) {
    return { ok: false, error: locateError(parsed.error) };
  }
  const payload = parsed.value;
  const error =
    findOrderFileError(payload) ?? findDuplicateIdError(payload) ?? findEntryError(payload);
  return error ? { ok: false, error } : parsed;
}
