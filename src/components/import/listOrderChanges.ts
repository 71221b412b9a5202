import type { ComparedOrderField, OrderUpdate } from '../../domain/transfer/importOrder';
import type { Formatters } from '../../i18n/formatters';
import type { Translator } from '../../i18n/translator';
import type { Operation, WorkOrder } from '../../types/order';

export interface OrderChange {
  key: string;
  title: string;
  detail: string;
  /** Absent for a field of the order. */
  operationChange?: 'added' | 'changed' | 'removed' | 'kept';
}

/** Returns one line of the update preview for each field and operation that differs. */
export function listOrderChanges(
  order: WorkOrder,
  update: OrderUpdate,
  t: Translator,
  { formatDate, formatHours }: Formatters,
): OrderChange[] {
  const formatChange = (previous: string, next: string) =>
    `${previous || t('scan.order.empty')} → ${next || t('scan.order.empty')}`;
  const formatField = (source: WorkOrder, field: ComparedOrderField) =>
    field === 'dueDate' && source.dueDate ? formatDate(source.dueDate) : (source[field] ?? '');
  const formatPlan = ({ plannedHours }: Operation) =>
    plannedHours === null ? '' : formatHours(plannedHours * 60);

  function describeField(field: ComparedOrderField): OrderChange {
    const nextText = formatField(order, field);
    // Two versions of long notes side by side would hide the text that applies.
    const detail =
      field === 'notes' && nextText
        ? nextText
        : formatChange(formatField(update.previousOrder, field), nextText);
    return { key: field, title: t(`handOut.fields.${field}`), detail };
  }

  function describeDifference(previous: Operation, next: Operation): string {
    return [
      previous.name !== next.name && formatChange(previous.name, next.name),
      previous.plannedHours !== next.plannedHours &&
        formatChange(formatPlan(previous), formatPlan(next)),
      previous.description !== next.description && t('scan.order.descriptionChanged'),
    ]
      .filter(Boolean)
      .join('\n');
  }

  const describeOperation = (
    { id, name }: Operation,
    operationChange: OrderChange['operationChange'],
    detail: string,
  ): OrderChange => ({ key: id, title: name, detail, operationChange });

  return [
    ...update.changedFields.map(describeField),
    ...update.addedOperations.map(added => describeOperation(added, 'added', formatPlan(added))),
    ...update.changedOperations.map(({ previous, next }) =>
      describeOperation(next, 'changed', describeDifference(previous, next)),
    ),
    ...update.removedOperations.map(removed => describeOperation(removed, 'removed', '')),
    ...update.keptOperations.map(kept =>
      describeOperation(kept, 'kept', t('scan.order.keptReason')),
    ),
  ];
}
