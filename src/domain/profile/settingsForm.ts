import * as v from 'valibot';
import type { Profile } from '../../types/profile';
import { parseDigits } from '../validation/schemas';
import { settingsSchema } from './profileSchemas';

const fields = settingsSchema.entries;

/** The settings that are typed in a sheet, as text. */
export const settingsFormSchema = v.object({
  defaultBreakMin: v.pipe(v.string(), v.transform(parseDigits), fields.defaultBreakMin),
  reportEmail: v.pipe(
    v.string(),
    v.transform(text => text || null),
    fields.reportEmail,
  ),
  businessName: fields.businessName,
  businessContact: fields.businessContact,
  orderNumberPrefix: fields.orderNumberPrefix,
  nextOrderNumber: v.pipe(v.string(), v.transform(parseDigits), fields.nextOrderNumber),
});

export type SettingsFormValues = v.InferInput<typeof settingsFormSchema>;

export type SettingsFormOutput = v.InferOutput<typeof settingsFormSchema>;

export function toSettingsFormValues(profile: Profile): SettingsFormValues {
  return {
    defaultBreakMin: String(profile.defaultBreakMin),
    reportEmail: profile.reportEmail ?? '',
    businessName: profile.businessName,
    businessContact: profile.businessContact,
    orderNumberPrefix: profile.orderNumberPrefix,
    nextOrderNumber: String(profile.nextOrderNumber),
  };
}
