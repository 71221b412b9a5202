import type { materials as english } from '../en/materials';

export const materials: typeof english = {};
