import type { orderEditor as english } from '../en/orderEditor';

export const orderEditor: typeof english = {};
