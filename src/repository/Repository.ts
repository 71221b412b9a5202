import type { AppData, DataChange } from '../types/appData';
import type { Result } from '../types/result';

/** Receives the completed share of a long operation, from 0 to 1. */
export type ProgressHandler = (fraction: number) => void;

/** Persists `AppData`. Calls must not overlap, and a write requires a successful `load`. */
export interface Repository {
  load(): Promise<Result<AppData>>;
  /** Stores all of `change` or nothing. `data` is what is stored now. */
  save(data: AppData, change: DataChange): Promise<Result>;
  /** Replaces everything with `data`, or nothing. */
  replaceAll(data: AppData, onProgress?: ProgressHandler): Promise<Result>;
}
