export const orderDetail = {};
