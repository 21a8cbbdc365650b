import { containsText, countCharacters, getInitial, normalizeText } from './text';

test('composes decomposed Hangul and keeps inner line breaks', () => {
  expect(normalizeText(' 생일\n축하해 '.normalize('NFD'))).toBe('생일\n축하해');
});

test('counts a surrogate pair as one character', () => {
  expect(countCharacters('축하🎂')).toBe(3);
});

test('the initial of a name that starts with an emoji is the whole emoji', () => {
  expect(getInitial('🍓berry')).toBe('🍓');
});

test('search ignores case', () => {
  expect(containsText('Kim Seoyeon', 'seo')).toBe(true);
});

test('search finds a composed query in decomposed text', () => {
  expect(containsText('김서연'.normalize('NFD'), '서연')).toBe(true);
});

test.each(['Kim\u00A0Seoyeon', 'Kim  Seoyeon', '\u2068Kim Seoyeon\u2069', 'Kim\u3164Seoyeon'])(
  'finds a name by the pasted query %j',
  query => {
    expect(containsText('Kim Seoyeon', query)).toBe(true);
  },
);
