import type { Result } from '../../src/types/result';

/** Returns the value of a step that a test expects to succeed. */
export function unwrap<Value>(result: Result<Value>): Value {
  if (!result.ok) {
    throw new Error(`Expected a success, but got the error ${JSON.stringify(result.error)}`);
  }
  return result.value;
}

export function requireValue<Value>(value: Value | null | undefined): Value {
  if (value === null || value === undefined) {
    throw new Error(`Expected a value, but got ${value}`);
  }
  return value;
}
