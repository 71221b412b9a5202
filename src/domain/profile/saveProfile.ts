import * as v from 'valibot';
import type { Profile } from '../../types/profile';
import { fail } from '../../utils/result';
import { planChange, requireProfile, type Plan, type PlanContext } from '../plan';
import { toUtcTimestamp } from '../time/timestamps';
import { parseInput } from '../validation/parseInput';
import { settingsSchema, welcomeSchema, type Settings, type WelcomeInput } from './profileSchemas';

export function createInitialProfile(
  { createId, epochMs }: PlanContext,
  { role, displayName }: WelcomeInput,
): Profile {
  return {
    id: createId(),
    role,
    displayName,
    defaultBreakMin: 0,
    roundingMin: 0,
    reportEmail: null,
    businessName: '',
    businessContact: '',
    orderNumberPrefix: 'WO-',
    nextOrderNumber: 1,
    csvFormat: null,
    language: null,
    createdAt: toUtcTimestamp(epochMs),
    lastExportAt: null,
    acknowledgedDamageCount: 0,
  };
}

export function planCreateProfile(context: PlanContext, input: WelcomeInput): Plan {
  const parsed = parseInput(welcomeSchema, input);
  return parsed.ok ? planChange({ profile: createInitialProfile(context, parsed.value) }) : parsed;
}

export function planUpdateSettings({ data }: PlanContext, input: Partial<Settings>): Plan {
  const parsed = parseInput(v.partial(settingsSchema), input);
  if (!parsed.ok) {
    return parsed;
  }
  const storedProfile = requireProfile(data);
  const profile = { ...storedProfile, ...parsed.value };
  if (profile.nextOrderNumber < storedProfile.nextOrderNumber) {
    return fail('nextOrderNumberTooLow', {
      field: 'nextOrderNumber',
      params: { minimum: storedProfile.nextOrderNumber },
    });
  }
  return planChange({ profile });
}
