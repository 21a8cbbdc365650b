import { findInvalidStepIndex, listSteps } from './steps';

const buildBlocks = (...entries) =>
  entries.map(entry =>
    typeof entry === 'string'
      ? { type: entry, question: null }
      : { type: 'question', question: { menuItemIds: [], ...entry } },
  );

const listStepTypes = (...entries) => listSteps(buildBlocks(...entries)).map(step => step.type);

test('consecutive fields share a step', () => {
  expect(listStepTypes('menu', 'pickup', 'name', 'phone', { id: 'note' })).toEqual([
    'menu',
    'pickup',
    'details',
    'review',
  ]);
});

test('steps follow the published order', () => {
  expect(listStepTypes('pickup', { id: 'occasion' }, 'menu', 'phone', 'name')).toEqual([
    'pickup',
    'questions',
    'menu',
    'details',
    'review',
  ]);
});

test("a menu item's question gets no step", () => {
  const lettering = { id: 'lettering', menuItemIds: ['cake'] };

  expect(listStepTypes('menu', lettering, 'pickup', 'name', 'phone')).not.toContain('questions');
});

test('the consents are asked once, with the last personal field', () => {
  const steps = listSteps(buildBlocks('name', 'menu', 'phone', 'pickup'));

  expect(steps.map(step => step.hasConsents)).toEqual([false, false, true, false, false]);
});

test.each([
  [['items.0.answers.lettering'], 0],
  [['privacyConsent', 'pickupAt'], 1],
  [['answers.note'], 2],
  [[], -1],
])('errors at %j belong to step %i', (errorPaths, expectedIndex) => {
  const steps = listSteps(buildBlocks('menu', 'pickup', 'name', 'phone', { id: 'note' }));

  expect(findInvalidStepIndex(steps, errorPaths)).toBe(expectedIndex);
});
