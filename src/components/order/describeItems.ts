import type { Order } from '../../api/generated';
import { i18n } from '../../i18n';

/** Summarizes an order's lines: "Macaron box × 2", "Lettering cake · 18 cm, +1 more". */
export function describeItems({ items }: Order): string {
  const [{ nameSnapshot, qty, choices }] = items;
  const name = qty === 1 && choices.length > 0 ? nameSnapshot : `${nameSnapshot} × ${qty}`;
  const item = choices.length > 0 ? `${name} · ${choices[0].name}` : name;
  const moreCount = items.length - 1;
  return moreCount > 0 ? i18n.t('moreItems', { ns: 'orderDetail', item, moreCount }) : item;
}
