import type { signature as english } from '../en/signature';

export const signature: typeof english = {};
