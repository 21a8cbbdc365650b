import { v4 as createUuid } from 'uuid';

import { listPickedChoices } from '../../../src/domain/optionRules';
import { calculateTotal, calculateUnitPrice } from '../../../src/domain/pricing';
import type { MenuItem, PublicPage } from '../types';
import type { Draft, Line } from './draft';

/** Returns the unsaved line of `item` whose sheet was closed last, so that its text is not lost. */
export function getLineToAdd({ editedLine, lines }: Draft, item: MenuItem): Line {
  if (editedLine?.menuItemId === item.id && !lines.some(({ id }) => id === editedLine.id)) {
    return editedLine;
  }
  return {
    id: createUuid(),
    menuItemId: item.id,
    name: item.name,
    qty: 1,
    choiceIds: [],
    answers: {},
  };
}

/** Replaces the line that has the id of `line`, or appends it. */
export function upsertLine(lines: Line[], line: Line): Line[] {
  return lines.some(({ id }) => id === line.id)
    ? lines.map(other => (other.id === line.id ? line : other))
    : [...lines, line];
}

export function findMenuItem(page: PublicPage, line: Line): MenuItem | undefined {
  return page.menuItems.find(item => item.id === line.menuItemId);
}

/** A line whose item has left the menu has no choices and costs nothing. */
export function priceLine(item: MenuItem | undefined, line: Line) {
  const choices = listPickedChoices(item?.optionGroups ?? [], line.choiceIds);
  return { qty: line.qty, choices, unitPrice: calculateUnitPrice(item?.basePrice ?? 0, choices) };
}

export function countCartItems(page: PublicPage, lines: Line[]): number {
  return lines.filter(line => findMenuItem(page, line)).reduce((count, { qty }) => count + qty, 0);
}

export function calculateCartTotal(page: PublicPage, lines: Line[]): number {
  return calculateTotal(lines.map(line => priceLine(findMenuItem(page, line), line)));
}

/** Returns the price with the cheapest choice of every required group. */
export function calculateStartingPrice(item: MenuItem): number {
  const cheapestChoices = item.optionGroups
    .filter(group => group.required)
    .map(group => ({ priceDelta: Math.min(...group.choices.map(choice => choice.priceDelta)) }));
  return calculateUnitPrice(item.basePrice, cheapestChoices);
}

/** Lists the ids of the cart's items that have their own lead time or season. */
export function listDateLimitedItemIds(page: PublicPage, lines: Line[]): string[] {
  return page.menuItems
    .filter(item => item.leadDays !== null || item.seasonStart || item.seasonEnd)
    .map(item => item.id)
    .filter(id => lines.some(line => line.menuItemId === id));
}
