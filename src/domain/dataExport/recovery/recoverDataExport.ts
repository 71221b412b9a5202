import * as v from 'valibot';
import type { DataExport } from '../../../types/dataExport';
import type { OrderRecords } from '../../../types/order';
import type { Profile } from '../../../types/profile';
import type { Reminder } from '../../../types/reminder';
import type { Result } from '../../../types/result';
import { mapInSlices } from '../../../utils/mapInSlices';
import { fail, succeed } from '../../../utils/result';
import { UNKNOWN_TEXT } from '../../orders/recoveredOrder';
import type { PlanContext } from '../../plan';
import { createInitialProfile } from '../../profile/saveProfile';
import { reminderSchema } from '../../reminders/reminderSchemas';
import { parseJson } from '../../validation/parseJson';
import { exportEnvelopeSchema, profileSchema } from '../exportSchemas';
import { createRecordFilter, type RecordFilter } from './recordFilter';
import { createOrderRecovery } from './recoverOrder';

const RECORDS_PER_SLICE = 2_000;

const uncheckedListSchema = v.array(v.unknown());

/** What the export itself writes. Only the stored records within it can be damaged. */
const structureSchema = v.object({
  ...exportEnvelopeSchema.entries,
  profile: v.record(v.string(), v.unknown()),
  reminders: uncheckedListSchema,
  orders: v.array(
    v.object({
      order: v.optional(v.unknown()),
      entries: uncheckedListSchema,
      signatures: uncheckedListSchema,
    }),
  ),
});

/** Each damaged field takes the value of a fresh install. */
function recoverProfile(
  context: PlanContext,
  input: Record<string, unknown>,
  filter: RecordFilter,
): Profile {
  if (!v.is(profileSchema, input)) {
    filter.markDamaged('profile', input);
  }
  const validFields = Object.entries(profileSchema.entries)
    .filter(([name, schema]) => v.is(schema, input[name]))
    .map(([name]) => [name, input[name]]);
  return v.parse(profileSchema, {
    ...createInitialProfile(context, { role: 'office', displayName: UNKNOWN_TEXT }),
    ...Object.fromEntries(validFields),
  });
}

function unlinkMissingOrder(reminder: Reminder, orders: readonly OrderRecords[]): Reminder {
  const hasOrder = orders.some(({ order }) => order.id === reminder.orderId);
  return hasOrder ? reminder : { ...reminder, orderId: null };
}

/**
 * Returns the intact records of an export, with the text of the others in `damagedRecords`.
 * Neither the start nor the export validates stored values in full, so an export can hold a
 * corrupted one, and must not be lost over it.
 */
export async function recoverDataExport(
  context: PlanContext,
  text: string,
  onProgress?: (fraction: number) => void,
): Promise<Result<DataExport>> {
  const { success, output: file } = v.safeParse(structureSchema, parseJson(text));
  if (!success) {
    return fail('exportDamaged');
  }
  const filter = createRecordFilter();
  const recoverOrderRecords = createOrderRecovery(filter, context.createId);
  const orders = await mapInSlices(file.orders, input => succeed(recoverOrderRecords(input)), {
    getWeight: ({ entries }) => 1 + entries.length,
    sliceWeight: RECORDS_PER_SLICE,
    onProgress,
  });
  if (!orders.ok) {
    return orders;
  }
  const profile = recoverProfile(context, file.profile, filter);
  const reminders = filter
    .keepValid('reminders', file.reminders, reminderSchema)
    .map(reminder => unlinkMissingOrder(reminder, orders.value));
  const damagedRecords = [...file.damagedRecords, ...filter.damagedRecords];
  const { exportedAt } = file;
  return v.is(structureSchema.entries.damagedRecords, damagedRecords)
    ? succeed({ exportedAt, profile, reminders, damagedRecords, orders: orders.value })
    : fail('storedValueTooLarge');
}
