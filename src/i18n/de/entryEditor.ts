import type { entryEditor as english } from '../en/entryEditor';

export const entryEditor: typeof english = {};
