import type { OrderStatus } from '../../src/types/order';
import type { TimeOfDay } from '../../src/types/time';
import type { Material } from '../../src/types/timeEntry';

export interface DemoEntry {
  /** 0 is today, and 1 the working day before it. */
  workdaysAgo: number;
  start: TimeOfDay;
  end: TimeOfDay;
  breakMin?: number;
  /** The order's assignee by default. */
  employeeName?: string;
  note?: string;
  materials?: Material[];
  /** The office does not have it yet. */
  isUnsent?: boolean;
}

export interface DemoOperation {
  name: string;
  plannedHours: number | null;
  description?: string;
  entries?: DemoEntry[];
}

export interface DemoOrder {
  number: number;
  title: string;
  customerName: string;
  customerPhone?: string;
  siteAddress: string;
  dueInDays: number | null;
  notes?: string;
  assigneeName: string;
  /** The status on the office phone. */
  status: OrderStatus;
  operations: DemoOperation[];
}
