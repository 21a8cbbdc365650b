import { findUnknownPlaceholders, insertPlaceholder, renderBody } from './placeholders';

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

test('replaces the selected text with the placeholder', () => {
  expect(insertPlaceholder('Hi you!', { start: 3, end: 6 }, 'total')).toEqual({
    body: 'Hi {total}!',
    caretIndex: 10,
  });
});

test('does not split the placeholder that contains the caret', () => {
  expect(insertPlaceholder('{shopName}!', { start: 4, end: 4 }, 'total').body).toBe(
    '{shopName}{total}!',
  );
});
