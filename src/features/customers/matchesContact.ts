import { matchesPhone, toNationalDigits } from '../../domain/phone';
import { containsText } from '../../domain/text';

// Equal to MIN_PHONE_DIGIT_COUNT in server/danji/customers/search.py.
const MIN_PHONE_DIGIT_COUNT = 4;

/** Tests whether `query` is part of the name or the phone, as the server's search does. */
export function matchesContact(name: string, phone: string | null, query: string): boolean {
  const isPhoneQuery = toNationalDigits(query).length >= MIN_PHONE_DIGIT_COUNT;
  return (
    containsText(name, query) || (isPhoneQuery && phone !== null && matchesPhone(phone, query))
  );
}
