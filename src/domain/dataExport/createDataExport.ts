import type { AppData } from '../../types/appData';
import type { DataExport } from '../../types/dataExport';
import type { UtcTimestamp } from '../../types/time';
import { planChange, requireProfile, type Plan, type PlanContext } from '../plan';
import { MS_PER_DAY } from '../time/calendar';

const EXPORT_INTERVAL_MS = 30 * MS_PER_DAY;

/** The profile names this export as the last one, which is true on any phone that restores it. */
export function createDataExport(data: AppData, exportedAt: UtcTimestamp): DataExport {
  const { orders, reminders, damagedRecords } = data;
  const profile = { ...requireProfile(data), lastExportAt: exportedAt };
  return { exportedAt, profile, reminders, damagedRecords, orders };
}

export function planRecordExport({ data }: PlanContext, exportedAt: UtcTimestamp): Plan {
  return planChange({ profile: { ...requireProfile(data), lastExportAt: exportedAt } });
}

/** True when Office has orders, and its last export, or else its first start, is 30 days old. */
export function isExportDue({ profile, orders }: AppData, epochMs: number): boolean {
  return (
    profile?.role === 'office' &&
    orders.length > 0 &&
    epochMs - Date.parse(profile.lastExportAt ?? profile.createdAt) >= EXPORT_INTERVAL_MS
  );
}
