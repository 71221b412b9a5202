import { weakMapMemoize } from '@reduxjs/toolkit';
import type { AppData, DataChange } from '../../types/appData';
import type { OrderAggregate } from '../../types/order';
import type { AppError, Result } from '../../types/result';
import type { TransferPayload } from '../../types/transfer';
import { succeed } from '../../utils/result';
import { applyDataChange } from '../appData';
import { findOverlappingEntryIds } from '../entries/overlap';
import { planChange, type Plan, type PlanContext } from '../plan';
import { importOrder, type OrderImport } from './importOrder';
import { importTimes, type TimesImport } from './importTimes';
import { findForeignIdError, listOrdersWithPayloadIds } from './payloadIds';

/** A chosen file or, without a name, a scanned code. */
export interface ImportSource {
  fileName: string | null;
  payload: Result<TransferPayload>;
}

export interface ImportItem {
  fileName: string | null;
  result: Result<OrderImport | TimesImport>;
}

/** Serves as the preview before an import and as the result after it. */
export interface ImportReport {
  items: ImportItem[];
  /** The added and corrected entries that overlap another entry of their employee. */
  overlappingEntryIds: Set<string>;
}

/** Returns the reason why storage cannot hold `change`, or `null`. */
export type FindStorageError = (data: AppData, change: DataChange) => AppError | null;

/** Reads every stored id, so it runs once for all sources, and for their preview and import. */
const listOrdersWithSourceIds = weakMapMemoize(
  (orders: readonly OrderAggregate[], sources: readonly ImportSource[]) =>
    listOrdersWithPayloadIds(
      orders,
      sources.flatMap(({ payload }) => (payload.ok ? [payload.value] : [])),
    ),
);

function importSource(
  context: PlanContext,
  { payload }: ImportSource,
  ordersWithSourceIds: readonly OrderAggregate[],
  findStorageError: FindStorageError,
): ImportItem['result'] {
  if (!payload.ok) {
    return payload;
  }
  const idError = findForeignIdError(ordersWithSourceIds, payload.value);
  if (idError) {
    return { ok: false, error: idError };
  }
  const result =
    payload.value.kind === 'order'
      ? succeed(importOrder(context, payload.value))
      : importTimes(context, payload.value);
  const storageError =
    result.ok && findStorageError(context.data, { savedOrders: [result.value.aggregate] });
  return storageError ? { ok: false, error: storageError } : result;
}

function isOrderSource({ payload }: ImportSource): boolean {
  return payload.ok && payload.value.kind === 'order';
}

function listImportedEntries({ result }: ImportItem) {
  if (!result.ok || result.value.kind === 'order') {
    return [];
  }
  const { addedEntries, corrections } = result.value;
  return [...addedEntries, ...corrections.flatMap(({ nextEntry }) => nextEntry ?? [])];
}

/** A refused source changes nothing and does not block the others. Orders precede their times. */
export function planImport(
  context: PlanContext,
  sources: readonly ImportSource[],
  findStorageError: FindStorageError,
): Plan<ImportReport> {
  const savedOrders = new Map<string, OrderAggregate>();
  const items: ImportItem[] = [];
  const storedOrders = listOrdersWithSourceIds(context.data.orders, sources);
  let { data } = context;
  const orderSources = sources.filter(isOrderSource);
  const otherSources = sources.filter(source => !isOrderSource(source));
  for (const source of [...orderSources, ...otherSources]) {
    const ordersWithSourceIds = [...storedOrders, ...savedOrders.values()];
    const result = importSource(
      { ...context, data },
      source,
      ordersWithSourceIds,
      findStorageError,
    );
    items.push({ fileName: source.fileName, result });
    if (result.ok) {
      const { aggregate } = result.value;
      savedOrders.set(aggregate.order.id, aggregate);
      data = applyDataChange(data, { savedOrders: [aggregate] });
    }
  }
  const importedEntries = items.flatMap(listImportedEntries);
  return planChange(
    { savedOrders: [...savedOrders.values()] },
    { items, overlappingEntryIds: findOverlappingEntryIds(data.orders, importedEntries) },
  );
}
