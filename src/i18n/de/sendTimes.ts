import type { sendTimes as english } from '../en/sendTimes';

export const sendTimes: typeof english = {};
