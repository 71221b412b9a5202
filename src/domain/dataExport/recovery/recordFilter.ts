import type * as v from 'valibot';
import type { DamagedRecord } from '../../../types/appData';
import type { AppError } from '../../../types/result';
import { parseInput } from '../../validation/parseInput';
import { createDuplicateIdCheck } from '../listErrors';

/** Returns the valid records of a list, and collects the text of the others under `key`. */
export function createRecordFilter() {
  const damagedRecords: DamagedRecord[] = [];

  function markDamaged(key: string, input: unknown): void {
    damagedRecords.push({ key, text: JSON.stringify(input ?? null) });
  }

  function keepConsistent<Item>(
    key: string,
    items: readonly Item[],
    findError: (item: Item) => AppError | null,
  ): Item[] {
    return items.filter(item => {
      const isConsistent = findError(item) === null;
      if (!isConsistent) {
        markDamaged(key, item);
      }
      return isConsistent;
    });
  }

  /** Of several records with one id, it keeps the first. */
  function keepValid<Item extends { id: string }>(
    key: string,
    inputs: readonly unknown[],
    schema: v.GenericSchema<unknown, Item>,
    findDuplicateId = createDuplicateIdCheck(),
  ): Item[] {
    const items = inputs.flatMap(input => {
      const parsed = parseInput(schema, input);
      if (!parsed.ok) {
        markDamaged(key, input);
      }
      return parsed.ok ? [parsed.value] : [];
    });
    return keepConsistent(key, items, findDuplicateId);
  }

  return { damagedRecords, markDamaged, keepConsistent, keepValid };
}

export type RecordFilter = ReturnType<typeof createRecordFilter>;
