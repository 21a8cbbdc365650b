import { getExcerpt } from './excerpt';

test('keeps a text whose match is near its start', () => {
  expect(getExcerpt('Is the Matcha cake nut-free?', 'matcha')).toBe('Is the Matcha cake nut-free?');
});

test('cuts the start of a text whose match is further in, between whole characters', () => {
  expect(getExcerpt(`${'🎂'.repeat(12)}딸기`, '딸기')).toBe(`…${'🎂'.repeat(10)}딸기`);
});

test('starts the excerpt at a word', () => {
  expect(getExcerpt('One strawberry cake, please', 'cake')).toBe('…cake, please');
});
