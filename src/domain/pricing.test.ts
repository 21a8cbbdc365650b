import cases from './orderRuleCases.json';
import { calculateBalance, calculateTotal, calculateUnitPrice } from './pricing';

test.each(cases.totals)('total: $name', ({ lines, adjustmentAmount, expectedTotal }) => {
  const pricedLines = lines.map(line => ({
    qty: line.qty,
    unitPrice: calculateUnitPrice(
      line.basePrice,
      line.priceDeltas.map(priceDelta => ({ priceDelta })),
    ),
  }));

  expect(calculateTotal(pricedLines, adjustmentAmount)).toBe(expectedTotal);
});

test.each(cases.balances)('balance: $name', ({ expected, ...order }) => {
  expect(calculateBalance(order)).toEqual(expected);
});
