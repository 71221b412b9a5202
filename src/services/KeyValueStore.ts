/** Android cannot bind more keys than this in one call. */
export const MAX_KEYS_PER_CALL = 900;

/** Persistent storage. Each call is atomic, and rejects when it fails. */
export interface KeyValueStore {
  getAllKeys(): Promise<string[]>;
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(values: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
}
