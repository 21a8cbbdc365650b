import { createPhoneMatcher, toNationalDigits } from '../../domain/phone';
import { createTextMatcher } from '../../domain/text';

// Equal to MIN_PHONE_DIGIT_COUNT in server/danji/customers/search.py.
const MIN_PHONE_DIGIT_COUNT = 4;

/** Returns a test of whether `query` is part of a name or a phone, as in the server's search. */
export function createContactMatcher(
  query: string,
): (name: string, phone: string | null) => boolean {
  const matchesName = createTextMatcher(query);
  const matchesPhone = createPhoneMatcher(query);
  const isPhoneQuery = toNationalDigits(query).length >= MIN_PHONE_DIGIT_COUNT;
  return (name, phone) =>
    matchesName(name) || (isPhoneQuery && phone !== null && matchesPhone(phone));
}
