const DIGIT_RUN_PATTERN = /\d[\d-]*\d/g;
const MIN_ACCOUNT_DIGIT_COUNT = 10;

/**
 * Returns what a banking app expects to be pasted: the digits of the account number.
 * Returns `bankInfo` unchanged unless it contains exactly one such number.
 */
export function extractAccountNumber(bankInfo: string): string {
  const candidates = (bankInfo.normalize('NFKC').match(DIGIT_RUN_PATTERN) ?? [])
    .map(digitRun => digitRun.replaceAll('-', ''))
    .filter(digits => digits.length >= MIN_ACCOUNT_DIGIT_COUNT);
  return candidates.length === 1 ? candidates[0] : bankInfo;
}
