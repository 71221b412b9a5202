import type { orderDetail as english } from '../en/orderDetail';

export const orderDetail: typeof english = {};
