import type { Result } from '../src/types/result';

export function unwrapResult<Value>(result: Result<Value>): Value {
  if (!result.ok) {
    throw new Error(`Expected a successful result, got ${JSON.stringify(result.error)}`);
  }
  return result.value;
}
