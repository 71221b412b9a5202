import type { AppData } from '../../types/appData';
import { planChange, requireProfile, type Plan, type PlanContext } from '../plan';

export function countUnacknowledgedDamage({
  profile,
  damagedRecords,
}: Pick<AppData, 'profile' | 'damagedRecords'>): number {
  return Math.max(0, damagedRecords.length - (profile?.acknowledgedDamageCount ?? 0));
}

/** Hides the notice until another record is damaged. The damaged texts stay stored. */
export function planAcknowledgeDamage({ data }: PlanContext): Plan {
  const acknowledgedDamageCount = data.damagedRecords.length;
  return planChange({ profile: { ...requireProfile(data), acknowledgedDamageCount } });
}
