import type { MenuItem, OrderItem } from '../../api/generated';
import { listPickedChoices } from '../../domain/optionRules';
import { calculateTotal, calculateUnitPrice, type PricedLine } from '../../domain/pricing';
import type { LineValues, OrderValues } from './orderValues';

export interface EditorLine extends LineValues, PricedLine {
  name: string;
  photoUrl: string | null;
  choiceNames: string[];
  /** Undefined once the item has been deleted from the menu. */
  menuItem: MenuItem | undefined;
  storedItem: OrderItem | undefined;
  /** The line has its stored choices, so the server keeps its name and price. */
  keepsSnapshot: boolean;
}

function hasSameChoices(item: OrderItem, choiceIds: string[]): boolean {
  return (
    item.choices.length === choiceIds.length &&
    item.choices.every(choice => choiceIds.includes(choice.choiceId))
  );
}

function describeLine(
  line: LineValues,
  menuItem: MenuItem | undefined,
  storedItem: OrderItem | undefined,
): EditorLine {
  const base = { ...line, menuItem, storedItem };
  if (storedItem && hasSameChoices(storedItem, line.choiceIds)) {
    return {
      ...base,
      keepsSnapshot: true,
      name: storedItem.nameSnapshot,
      photoUrl: storedItem.photoUrl,
      unitPrice: storedItem.unitPrice,
      choiceNames: storedItem.choices.map(choice => choice.name),
    };
  }
  const choices = listPickedChoices(menuItem?.optionGroups ?? [], line.choiceIds);
  return {
    ...base,
    keepsSnapshot: false,
    name: menuItem?.name ?? storedItem?.nameSnapshot ?? '',
    photoUrl: menuItem?.thumbnailUrl ?? null,
    unitPrice: calculateUnitPrice(menuItem?.basePrice ?? 0, choices),
    choiceNames: choices.map(choice => choice.name),
  };
}

/** Prices the editor's values as the server will. */
export function priceOrder(values: OrderValues, menuItems: MenuItem[]) {
  const lines = values.items.map(line =>
    describeLine(
      line,
      menuItems.find(item => item.id === line.menuItemId),
      values.storedOrder?.items.find(item => item.id === line.key),
    ),
  );
  return { lines, total: calculateTotal(lines, values.adjustment?.amount ?? 0) };
}
