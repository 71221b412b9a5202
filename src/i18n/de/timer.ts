import type { timer as english } from '../en/timer';

export const timer: typeof english = {};
