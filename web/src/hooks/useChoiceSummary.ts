import { useFormat } from './useFormat';

/** Returns a function that formats picked choices: "18 cm +₩8,000 · Vanilla". */
export function useChoiceSummary() {
  const { formatPriceDelta } = useFormat();
  return (choices: { name: string; priceDelta: number }[]) =>
    choices
      .map(({ name, priceDelta }) =>
        priceDelta ? `${name} ${formatPriceDelta(priceDelta)}` : name,
      )
      .join(' · ');
}
