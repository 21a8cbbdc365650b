/** Keyed by the `code` of a server error or field error. Form schemas use the same codes. */
export const errors = {
  unknown: 'Something went wrong. Please try again.',
  network_error: "Can't reach the server. Check your connection and try again.",
  not_found: 'This no longer exists.',
  rate_limited: 'Too many attempts. Wait a moment and try again.',

  required: 'This is required.',
  invalid: 'Check this value.',
  too_long: 'This is too long.',
  too_short: 'This is too short.',
  out_of_range: 'This number is out of range.',
  invalid_email: 'Enter a valid e-mail address.',
  invalid_phone: 'Enter a valid Korean phone number.',
};
