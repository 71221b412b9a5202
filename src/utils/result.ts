import type { AppError, ErrorCode, Failure, Result } from '../types/result';

export function succeed<Value>(value: Value): Result<Value> {
  return { ok: true, value };
}

export function fail(code: ErrorCode, details?: Omit<AppError, 'code'>): Failure {
  return { ok: false, error: { code, ...details } };
}
