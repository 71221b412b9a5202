import * as v from 'valibot';
import type { ErrorCode, Result } from '../../types/result';
import { fail, succeed } from '../../utils/result';

const PARSE_CONFIG = { abortEarly: true, message: 'valueInvalid' satisfies ErrorCode };

/** Returns the first issue as an error whose `field` is the path of the value, such as `entries.2.note`. */
export function parseInput<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): Result<v.InferOutput<Schema>> {
  const result = v.safeParse(schema, input, PARSE_CONFIG);
  if (result.success) {
    return succeed(result.output);
  }
  const [issue] = result.issues;
  return fail(issue.message as ErrorCode, { field: v.getDotPath(issue) ?? undefined });
}
