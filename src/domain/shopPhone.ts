import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

import { toNationalDigits } from './phone';

/** Returns any Korean number (mobile, landline, 070, 15xx, 0507) in E.164, or null when invalid. */
export function parseShopPhone(text: string): string | null {
  const phone = parsePhoneNumberFromString(toNationalDigits(text), {
    defaultCountry: 'KR',
    extract: false,
  });
  return phone?.country === 'KR' && phone.isValid() ? phone.number : null;
}
