import type { EntryFormValues } from '../../src/domain/entries/entryForm';
import type { OperationInput, OrderFormValues } from '../../src/domain/orders/orderSchemas';

export function buildOperationInput(overrides: Partial<OperationInput> = {}): OperationInput {
  return {
    id: crypto.randomUUID(),
    name: 'Tiling',
    description: '',
    plannedHours: null,
    ...overrides,
  };
}

/** "Bathroom renovation" with the operations Strip out (6 h), Tiling (12 h) and Fit fixtures (4 h). */
export function buildOrderFormValues(overrides: Partial<OrderFormValues> = {}): OrderFormValues {
  return {
    title: 'Bathroom renovation',
    customerName: 'Miller family',
    customerPhone: '',
    siteAddress: '14 Linden Road',
    dueDate: '2027-01-15',
    notes: '',
    assigneeName: 'Alex',
    operations: [
      buildOperationInput({ name: 'Strip out', plannedHours: 6 }),
      buildOperationInput({ name: 'Tiling', plannedHours: 12 }),
      buildOperationInput({ name: 'Fit fixtures', plannedHours: 4 }),
    ],
    ...overrides,
  };
}

/** 08:00–12:00 on 2027-01-12. `manualMinutes`, such as `1:30`, selects the duration mode. */
export function buildEntryFormValues(overrides: Partial<EntryFormValues> = {}): EntryFormValues {
  return {
    mode: overrides.manualMinutes === undefined ? 'interval' : 'duration',
    operationId: crypto.randomUUID(),
    employeeName: 'Alex',
    date: '2027-01-12',
    start: '08:00',
    end: '12:00',
    endsNextDay: false,
    breakMin: '0',
    manualMinutes: '',
    note: '',
    materials: [],
    ...overrides,
  };
}
