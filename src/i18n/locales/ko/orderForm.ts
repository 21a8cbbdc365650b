import type { orderForm as en } from '../en/orderForm';

export const orderForm: typeof en = {};
