const MOBILE_PATTERN = /^01(0\d{8}|[16789]\d{7,8})$/;
const STORED_MOBILE_PATTERN = /^\+8210\d{8}$/;
const NUMBER_GROUPS_PATTERN = /^(02|050\d|0\d\d|)(\d{3,4})(\d{4})$/;
// Contacts apps wrap a copied number in Unicode direction marks (U+200B to U+202E, U+2066 to U+2069).
const SEPARATOR_PATTERN = /[\s().\-\u200B-\u202E\u2066-\u2069\u2212]/g;

/** Removes separators and replaces the country code: "+82 10-5550-0142" → "01055500142". */
export function toNationalDigits(text: string): string {
  // A search converts every cached phone, and nearly all have this form.
  if (STORED_MOBILE_PATTERN.test(text)) {
    return `0${text.slice('+82'.length)}`;
  }
  return text
    .normalize('NFKC')
    .replace(SEPARATOR_PATTERN, '')
    .replace(/^\+82(?=1[568]\d{6}$)/, '')
    .replace(/^(\+82|0082|82(?=0?1\d{8,9}$))0?/, '0');
}

/** Returns a Korean mobile number in E.164, or null when `text` is not one. */
export function parseMobilePhone(text: string): string | null {
  const digits = toNationalDigits(text);
  return MOBILE_PATTERN.test(digits) ? `+82${digits.slice(1)}` : null;
}

/** Formats a Korean number for display: "+821055500142" → "010-5550-0142". */
export function formatPhone(phone: string): string {
  const groups = NUMBER_GROUPS_PATTERN.exec(toNationalDigits(phone));
  return groups ? groups.slice(1).filter(Boolean).join('-') : phone;
}

/** Returns a test of whether `query` is part of a phone, ignoring separators and the country code. */
export function createPhoneMatcher(query: string): (phone: string) => boolean {
  const queryDigits = toNationalDigits(query);
  const isNumeric = /^\d+$/.test(queryDigits);
  return phone => isNumeric && toNationalDigits(phone).includes(queryDigits);
}

export function matchesPhone(phone: string, query: string): boolean {
  return createPhoneMatcher(query)(phone);
}
