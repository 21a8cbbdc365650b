import type { Order, OrderItem } from '../../api/generated';

export interface Quantity {
  /** An item's name, or a combination of its choices ('' for none). */
  name: string;
  quantity: number;
  /** The part of `quantity` in orders that are not ready yet. */
  remainingQuantity: number;
}

export interface ItemTotal extends Quantity {
  photoUrl: string | null;
  variants: Quantity[];
}

const needsPreparation = ({ status }: Order) => status === 'requested' || status === 'confirmed';

export const describeChoices = (item: OrderItem) =>
  item.choices.map(choice => choice.name).join(' · ');

const compareQuantity = (first: Quantity, second: Quantity) => second.quantity - first.quantity;

function findOrAddEntry<Entry extends Quantity>(entries: Entry[], emptyEntry: Entry): Entry {
  const entry = entries.find(({ name }) => name === emptyEntry.name);
  if (!entry) {
    entries.push(emptyEntry);
  }
  return entry ?? emptyEntry;
}

/** Sums quantities by item and by combination of choices, as the server's printed sheet does. */
export function listItemTotals(orders: Order[]): ItemTotal[] {
  const zeroQuantities = { quantity: 0, remainingQuantity: 0 };
  const totals: ItemTotal[] = [];
  for (const order of orders) {
    for (const item of order.items) {
      const { nameSnapshot: name, photoUrl } = item;
      const total = findOrAddEntry<ItemTotal>(totals, {
        ...zeroQuantities,
        name,
        photoUrl,
        variants: [],
      });
      const variant = findOrAddEntry(total.variants, {
        ...zeroQuantities,
        name: describeChoices(item),
      });
      for (const entry of [total, variant]) {
        entry.quantity += item.qty;
        entry.remainingQuantity += needsPreparation(order) ? item.qty : 0;
      }
    }
  }
  totals.forEach(total => total.variants.sort(compareQuantity));
  return totals.sort(compareQuantity);
}
