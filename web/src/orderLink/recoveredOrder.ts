/** Marks an order link that the form opened in place of a second submission. */
export const RECOVERED_ORDER_HASH = '#recovered';
