import type { AppError } from '../../types/result';

/** Prefixes the error's field with the path of the record that holds it. */
export function nestError(path: string, error: AppError): AppError {
  return { ...error, field: error.field ? `${path}.${error.field}` : path };
}

/** Returns the first error of the list at `path`, with the item's index in its field. */
export function findListError<Item>(
  path: string,
  items: readonly Item[],
  findError: (item: Item, index: number) => AppError | null,
): AppError | null {
  const errors = items.map(findError);
  const index = errors.findIndex(Boolean);
  const error = errors[index];
  return error ? nestError(`${path}.${index}`, error) : null;
}

export type DuplicateIdCheck = (record: { id: string }) => AppError | null;

/** Returns a check that refuses each id that it has seen before. */
export function createDuplicateIdCheck(): DuplicateIdCheck {
  const seenIds = new Set<string>();
  return ({ id }) => {
    if (seenIds.has(id)) {
      return { code: 'idDuplicated', field: 'id' };
    }
    seenIds.add(id);
    return null;
  };
}
