import type { Language } from '../../domain/language';
import { groupDigits } from '../../domain/money';

const MAX_INTERVAL_COUNT = 4;
const MIN_INTERVAL = 10_000;

const UNITS: Record<Language, [size: number, suffix: string][]> = {
  en: [
    [1_000_000, 'M'],
    [1_000, 'K'],
  ],
  ko: [
    [100_000_000, '억'],
    [10_000, '만'],
  ],
};

/** Returns round axis values from 0 to at least `maxAmount`, in steps of 1, 2 or 5 × 10ⁿ. */
export function listAxisTicks(maxAmount: number): number[] {
  const minInterval = Math.max(maxAmount / MAX_INTERVAL_COUNT, MIN_INTERVAL);
  const magnitude = 10 ** Math.floor(Math.log10(minInterval));
  const factor = [1, 2, 5].find(candidate => candidate * magnitude >= minInterval) ?? 10;
  const interval = factor * magnitude;
  const intervalCount = Math.max(Math.ceil(maxAmount / interval), 1);
  return Array.from({ length: intervalCount + 1 }, (_, index) => index * interval);
}

/** Abbreviates an axis value: 1500000 → "1.5M", "150만". */
export function formatAxisTick(amount: number, language: Language): string {
  const [size, suffix] = UNITS[language].find(([unitSize]) => amount >= unitSize) ?? [1, ''];
  const value = amount / size;
  return `${Number.isInteger(value) ? groupDigits(value) : value}${suffix}`;
}
