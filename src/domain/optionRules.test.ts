import { getOptionError, listPickedChoices, toggleChoice } from './optionRules';
import cases from './orderRuleCases.json';

const CHOICE_IDS = ['a', 'b', 'c'];

const buildGroup = (overrides = {}) => ({
  required: false,
  multi: false,
  maxPicks: 1,
  choices: CHOICE_IDS.map(id => ({ id })),
  ...overrides,
});

test.each(cases.optionGroups)('$name', ({ pickCount, expectedError, ...rule }) => {
  const choiceIds = CHOICE_IDS.slice(0, pickCount);

  expect(getOptionError(buildGroup(rule), choiceIds)).toBe(expectedError);
});

test('a single-choice group replaces only its own pick', () => {
  expect(toggleChoice(buildGroup(), ['a', 'other'], 'b')).toEqual(['other', 'b']);
});

test('a second tap clears an optional pick', () => {
  expect(toggleChoice(buildGroup(), ['a'], 'a')).toEqual([]);
});

test('a second tap keeps the pick of a required single-choice group', () => {
  expect(toggleChoice(buildGroup({ required: true }), ['a'], 'a')).toEqual(['a']);
});

test('a multi-choice group ignores a pick past maxPicks', () => {
  const group = buildGroup({ multi: true, maxPicks: 2 });

  expect(toggleChoice(group, ['a', 'b'], 'c')).toEqual(['a', 'b']);
});

test('lists picked choices in menu order', () => {
  expect(listPickedChoices([buildGroup()], ['c', 'a'])).toEqual([{ id: 'a' }, { id: 'c' }]);
});
