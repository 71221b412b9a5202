import { BYTES_PER_MEGABYTE, LIMITS } from '../../constants/limits';
import type { Result } from '../../types/result';
import type { TransferPayload } from '../../types/transfer';
import { fail, succeed } from '../../utils/result';
import { exceedsByteCount } from '../../utils/text';

export const MAX_TRANSFER_FILE_BYTES = LIMITS.maxTransferFileMegabytes * BYTES_PER_MEGABYTE;

function escapeCodeUnit(codeUnit: string): string {
  return `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** Returns ASCII, because scanners guess the character set, or `null` when it is too long. */
export function encodeQrText(payload: TransferPayload): string | null {
  const text = JSON.stringify(payload).replace(/[^ -~]/g, escapeCodeUnit);
  return text.length <= LIMITS.maxQrPayloadLength ? text : null;
}

/** Refuses a file that the importing device would refuse for its size. */
export function encodeFileText(payload: TransferPayload): Result<string> {
  // On import, an unescaped U+FFFD means that the file was saved in another encoding.
  const text = JSON.stringify(payload).replace(/\uFFFD/g, escapeCodeUnit);
  return exceedsByteCount(text, MAX_TRANSFER_FILE_BYTES)
    ? fail('transferFileTooLarge')
    : succeed(text);
}
