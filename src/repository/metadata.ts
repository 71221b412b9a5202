import * as v from 'valibot';
import { parseJson } from '../domain/validation/parseJson';
import type { Result } from '../types/result';
import { fail, succeed } from '../utils/result';

export const METADATA_KEY = 'metadata';
export const INITIAL_PREFIX = 0;

const SCHEMA_VERSION = 1;

const versionSchema = v.object({ schemaVersion: v.number() });

const metadataSchema = v.object({
  schemaVersion: v.literal(SCHEMA_VERSION),
  activePrefix: v.pipe(v.number(), v.safeInteger()),
});

export function encodeMetadata(activePrefix: number): string {
  return JSON.stringify({ schemaVersion: SCHEMA_VERSION, activePrefix });
}

/** `text` is `null` on a fresh install. */
export function decodeActivePrefix(text: string | null): Result<number> {
  if (text === null) {
    return succeed(INITIAL_PREFIX);
  }
  const metadata = parseJson(text);
  if (v.is(metadataSchema, metadata)) {
    return succeed(metadata.activePrefix);
  }
  const isNewer = v.is(versionSchema, metadata) && metadata.schemaVersion > SCHEMA_VERSION;
  return fail(isNewer ? 'storageFromNewerVersion' : 'storageUnreadable');
}
