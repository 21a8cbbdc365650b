import { countCartItems } from './cart';

test('does not count an item that has left the menu', () => {
  const page = { menuItems: [{ id: 'cake' }] };
  const lines = [
    { menuItemId: 'cake', qty: 2 },
    { menuItemId: 'withdrawn', qty: 1 },
  ];

  expect(countCartItems(page, lines)).toBe(2);
});
