import type { ExternalFile } from '../../services/FilePicker';
import type { ErrorCode, Result } from '../../types/result';
import { fail, succeed } from '../../utils/result';
import type { AppThunk } from '../storeTypes';

export interface ReadOptions {
  maxByteCount: number;
  tooLargeCode: ErrorCode;
  /** For a file that is not UTF-8 text, such as a photo, which iOS refuses to read. */
  notTextCode: ErrorCode;
}

/** Checks the size before it reads. */
export function readExternalFile(
  { file }: ExternalFile,
  { maxByteCount, tooLargeCode, notTextCode }: ReadOptions,
): AppThunk<Promise<Result<string>>> {
  return async (_dispatch, _getState, { services: { fileStore } }) => {
    const byteCount = file && (await fileStore.getByteCount(file).catch(() => null));
    if (file === null || byteCount === null) {
      return fail('fileUnreadable');
    }
    if (byteCount > maxByteCount) {
      return fail(tooLargeCode);
    }
    return fileStore.readText(file).then(succeed, () => fail(notTextCode));
  };
}
