import { getExcerpt, splitAtMatches } from './excerpt';

test('keeps a text whose match is near its start', () => {
  expect(getExcerpt('Is the Matcha cake nut-free?', 'matcha')).toBe('Is the Matcha cake nut-free?');
});

test('cuts the start of a text whose match is further in, between whole characters', () => {
  expect(getExcerpt(`${'🎂'.repeat(12)}딸기`, '딸기')).toBe(`…${'🎂'.repeat(10)}딸기`);
});

test('starts the excerpt at a word', () => {
  expect(getExcerpt('One strawberry cake, please', 'cake')).toBe('…cake, please');
});

test('splits at every match and keeps its case', () => {
  expect(splitAtMatches('Cake or cupcake?', 'cake')).toEqual(['', 'Cake', ' or cup', 'cake', '?']);
});

test('treats regular expression syntax in the query as text', () => {
  expect(splitAtMatches('Size 2 (+8,000)', '(+8')).toEqual(['Size 2 ', '(+8', ',000)']);
});

test('does not split at a blank query', () => {
  expect(splitAtMatches('One cake', ' ')).toEqual(['One cake']);
});
