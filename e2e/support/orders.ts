import type { MenuItem } from '../../src/api/generated';
import { addDays, getSeoulDate } from '../../src/domain/seoulTime';
import type { Owner } from './owner';

/** Returns the Seoul date `dayCount` days from today, as YYYY-MM-DD. */
export function getDateAfter(dayCount: number): string {
  return addDays(getSeoulDate(Date.now()), dayCount);
}

/** Creates a menu item at 32,000 won, with sizes at +0 and +8,000. */
export function createCake(owner: Owner, values = {}): Promise<MenuItem> {
  const choices = [
    { name: '15 cm', priceDelta: 0 },
    { name: '18 cm', priceDelta: 8000 },
  ];
  return owner.send('POST', '/menu-items', {
    name: 'Lettering cake',
    basePrice: 32000,
    optionGroups: [{ name: 'Size', required: true, multi: false, maxPicks: 1, choices }],
    ...values,
  });
}

/** Orders one `cake` in its first size through the public route, for 14:00 in three days. */
export function createPublicOrder(owner: Owner, cake: MenuItem, values = {}) {
  return owner.send('POST', `/public/${owner.shop.slug}/orders`, {
    customerName: 'Kim Seoyeon',
    phone: '010-5550-0142',
    pickupAt: `${getDateAfter(3)}T14:00:00+09:00`,
    items: [{ menuItemId: cake.id, qty: 1, choiceIds: [cake.optionGroups[0].choices[0].id] }],
    answers: {},
    privacyConsent: true,
    refundPolicyConsent: true,
    ...values,
  });
}
