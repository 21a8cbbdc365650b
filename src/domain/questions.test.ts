import { listQuestions, toAnswerValues, validateAnswer } from './questions';

const TEXT_QUESTION = { required: false, choices: [], maxLength: 2 };

describe('listQuestions', () => {
  const lettering = { menuItemIds: ['cake'] };
  const note = { menuItemIds: [] };
  const blocks = [{ question: null }, { question: lettering }, { question: note }];

  test('lists the questions of a menu item', () => {
    expect(listQuestions(blocks, 'cake')).toEqual([lettering]);
  });

  test('lists the questions of the order when no menu item is given', () => {
    expect(listQuestions(blocks)).toEqual([note]);
  });
});

describe('validateAnswer', () => {
  test.each([[undefined], ['  '], [[]]])('refuses %p for a required question', value => {
    expect(validateAnswer({ ...TEXT_QUESTION, required: true }, value)).toBe('required');
  });

  test('accepts a blank answer to an optional question', () => {
    expect(validateAnswer(TEXT_QUESTION, '')).toBeNull();
  });

  test('counts decomposed Hangul and emoji as one character each', () => {
    expect(validateAnswer(TEXT_QUESTION, '축🎂'.normalize('NFD'))).toBeNull();
  });

  test('refuses text over the length limit', () => {
    expect(validateAnswer(TEXT_QUESTION, 'abc')).toBe('too_long');
  });

  test('refuses a choice that the question does not list', () => {
    expect(validateAnswer({ ...TEXT_QUESTION, choices: ['A'] }, ['A', 'B'])).toBe('invalid_choice');
  });
});

test('converts snapshots to a string or a list by question type', () => {
  const values = toAnswerValues([
    { questionId: 'colour', type: 'single', values: ['Pink'] },
    { questionId: 'extras', type: 'checkbox', values: ['Candles'] },
  ]);

  expect(values).toEqual({ colour: 'Pink', extras: ['Candles'] });
});
