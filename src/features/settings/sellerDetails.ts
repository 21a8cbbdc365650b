import type { Shop } from '../../api/generated';

/** Tests whether `shop` has the details that a Korean online seller must show. */
export function hasSellerDetails(shop: Shop): boolean {
  return Boolean(shop.businessName && shop.representativeName && shop.businessRegistrationNumber);
}
