import type { WorkOrder } from '../../types/order';

/** Returns `WO-0012 Bathroom renovation`. */
export function formatOrderHeading({ number, title }: WorkOrder): string {
  return `${number} ${title}`;
}
