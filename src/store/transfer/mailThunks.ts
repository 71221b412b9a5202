import { buildOrderMail } from '../../documents/orderMail';
import type { TimesMail } from '../../documents/timesMail';
import type { WorkOrder } from '../../types/order';
import type { Result } from '../../types/result';
import { getDocumentContext } from '../files/getDocumentContext';
import { openMail } from '../files/openMail';
import { updateSettings } from '../profile/profileThunks';
import { selectRequiredProfile } from '../selectors';
import type { AppThunk } from '../storeTypes';

/** Has no recipient, because the stored one receives reports, not orders. */
export function openOrderMail(order: WorkOrder): AppThunk<Promise<Result>> {
  return async (dispatch, getState, { services }) => {
    const profile = selectRequiredProfile(getState());
    const context = getDocumentContext(profile, services.deviceLocale.getSettings());
    const mail = buildOrderMail(order, profile, context);
    return mail.ok ? dispatch(openMail({ ...mail.value, recipient: null })) : mail;
  };
}

/** Stores `recipient` in Settings when they hold none yet. */
export function openTimesMail(
  { subject, body, attachments }: TimesMail,
  recipient: string | null,
): AppThunk<Promise<Result>> {
  return async (dispatch, getState) => {
    if (recipient !== null && selectRequiredProfile(getState()).reportEmail === null) {
      // A failure of this write is ignored, so that failing storage never holds the times back.
      await dispatch(updateSettings({ reportEmail: recipient }));
    }
    return dispatch(openMail({ recipient, subject, body, attachments }));
  };
}
