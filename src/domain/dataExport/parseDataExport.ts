import * as v from 'valibot';
import type { DataExport } from '../../types/dataExport';
import type { OrderRecords } from '../../types/order';
import type { AppError, Failure, Result } from '../../types/result';
import { mapInSlices } from '../../utils/mapInSlices';
import { fail, succeed } from '../../utils/result';
import { payloadHeaderSchema } from '../transfer/payloadSchema';
import { parseInput } from '../validation/parseInput';
import { parseJson } from '../validation/parseJson';
import { EXPORT_FORMAT, EXPORT_VERSION } from './exportFormat';
import { exportEnvelopeSchema, exportHeaderSchema } from './exportSchemas';
import { findOrderError } from './findOrderError';
import {
  createDuplicateIdCheck,
  findListError,
  nestError,
  type DuplicateIdCheck,
} from './listErrors';
import { orderRecordsSchema } from './orderRecordsSchema';

const RECORDS_PER_SLICE = 2_000;

/** Recognises an export that is no longer JSON, such as a truncated one. */
const EXPORT_START_PATTERN = new RegExp(String.raw`^\s*\{\s*"format"\s*:\s*"${EXPORT_FORMAT}"`);

function refuseField(error: AppError): Failure {
  return { ok: false, error: { ...error, record: { type: 'file' } } };
}

function parseEnvelope(text: string): Result<v.InferOutput<typeof exportEnvelopeSchema>> {
  const json = parseJson(text);
  if (v.is(payloadHeaderSchema, json)) {
    return fail('transferFileInsteadOfExport');
  }
  if (!v.is(exportHeaderSchema, json)) {
    return fail(EXPORT_START_PATTERN.test(text) ? 'exportDamaged' : 'notAnExport');
  }
  if (typeof json.version === 'number' && json.version > EXPORT_VERSION) {
    return fail('exportFromNewerVersion');
  }
  const envelope = parseInput(exportEnvelopeSchema, json);
  return envelope.ok ? envelope : refuseField(envelope.error);
}

function parseOrderRecords(
  input: unknown,
  index: number,
  findDuplicateEntryId: DuplicateIdCheck,
): Result<OrderRecords> {
  const parsed = parseInput(orderRecordsSchema, input);
  const error = parsed.ok ? findOrderError(parsed.value, findDuplicateEntryId) : parsed.error;
  return error ? refuseField(nestError(`orders.${index}`, error)) : parsed;
}

function findFileError({ orders, reminders, damagedRecords }: DataExport): AppError | null {
  const orderIds = new Set(orders.map(({ order }) => order.id));
  const findDuplicateOrderId = createDuplicateIdCheck();
  // A reminder outlives its order when that order's stored value is damaged.
  const isValidLink = (orderId: string | null) =>
    orderId === null || orderIds.has(orderId) || damagedRecords.length > 0;
  return (
    findListError('orders', orders, ({ order }) => findDuplicateOrderId(order)) ??
    findListError('reminders', reminders, createDuplicateIdCheck()) ??
    findListError('reminders', reminders, ({ orderId }) =>
      isValidLink(orderId) ? null : { code: 'referenceUnknown', field: 'orderId' },
    )
  );
}

/** Validates all of an export file's text. An error's `field` is a path such as `orders.2.entries.0.end`. */
export async function parseDataExport(
  text: string,
  onProgress?: (fraction: number) => void,
): Promise<Result<DataExport>> {
  const envelope = parseEnvelope(text);
  if (!envelope.ok) {
    return envelope;
  }
  const findDuplicateEntryId = createDuplicateIdCheck();
  const orders = await mapInSlices(
    envelope.value.orders,
    (input, index) => parseOrderRecords(input, index, findDuplicateEntryId),
    { getWeight: ({ entries }) => 1 + entries.length, sliceWeight: RECORDS_PER_SLICE, onProgress },
  );
  if (!orders.ok) {
    return orders;
  }
  const { exportedAt, profile, reminders, damagedRecords } = envelope.value;
  const dataExport = { exportedAt, profile, reminders, damagedRecords, orders: orders.value };
  const error = findFileError(dataExport);
  return error ? refuseField(error) : succeed(dataExport);
}
