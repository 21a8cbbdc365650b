import type { orderDetail as en } from '../en/orderDetail';

export const orderDetail: typeof en = {};
