import type { WorkOrder } from '../../types/order';
import type { Profile } from '../../types/profile';

export type Letterhead = Pick<Profile, 'businessName' | 'businessContact'>;

/** An imported order keeps the letterhead of its file; any other order follows Settings. */
export function getLetterhead(order: WorkOrder, profile: Profile): Letterhead {
  const hasImportedLetterhead =
    order.originDeviceId === null && (order.businessName !== '' || order.businessContact !== '');
  const { businessName, businessContact } = hasImportedLetterhead ? order : profile;
  return { businessName, businessContact };
}
