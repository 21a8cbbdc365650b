import { insertPlaceholder, renamePlaceholders } from './placeholders';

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

test('renames the listed placeholders only', () => {
  const newNames = new Map([['total', '주문 금액']]);

  expect(renamePlaceholders('{total} {nickname} total', newNames)).toBe(
    '{주문 금액} {nickname} total',
  );
});
