import { findUnknownPlaceholders, renderBody } from './placeholders';

test('names each unknown placeholder once', () => {
  expect(findUnknownPlaceholders('{total} {고객명} {Total} {고객명}')).toEqual([
    '{고객명}',
    '{Total}',
  ]);
});

test('does not expand a placeholder or a replacement pattern inside a value', () => {
  const values = { shopName: '{total} $&', total: '58,000원' };

  expect(renderBody('[{shopName}]', values)).toBe('[{total} $&]');
});

test('leaves an unknown placeholder as it was typed', () => {
  expect(renderBody('{constructor}', {})).toBe('{constructor}');
});
