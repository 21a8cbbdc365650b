import { findDropIndex, moveItem } from './reordering';

test.each([
  [0, 2, ['b', 'c', 'a']],
  [2, 0, ['c', 'a', 'b']],
])('moves the item at index %i to index %i', (fromIndex, toIndex, expected) => {
  expect(moveItem(['a', 'b', 'c'], fromIndex, toIndex)).toEqual(expected);
});

test.each([
  { fromIndex: 0, offset: 99, expected: 0 },
  { fromIndex: 0, offset: 101, expected: 1 },
  { fromIndex: 0, offset: 226, expected: 2 },
  { fromIndex: 0, offset: 9999, expected: 2 },
  { fromIndex: 1, offset: -26, expected: 0 },
  { fromIndex: 0, offset: -9999, expected: 0 },
])(
  'drops row $fromIndex dragged by $offset at index $expected',
  ({ fromIndex, offset, expected }) => {
    expect(findDropIndex([50, 200, 50], fromIndex, offset)).toBe(expected);
  },
);
