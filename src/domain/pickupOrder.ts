interface ScheduledOrder {
  pickupAt: string;
  number: number;
}

/** Sorts orders by pickup time, and those of one slot by their number. */
export function comparePickupTime(first: ScheduledOrder, second: ScheduledOrder): number {
  return Date.parse(first.pickupAt) - Date.parse(second.pickupAt) || first.number - second.number;
}
