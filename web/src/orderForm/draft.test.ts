import { applyDraftChanges, createDraft } from './draft';

const line = { id: 'line', menuItemId: 'cake', name: 'Cake', qty: 1, choiceIds: [], answers: {} };
const draft = { ...createDraft(), lines: [line] };

test("opening a line's sheet keeps the idempotency key", () => {
  const { idempotencyKey } = applyDraftChanges(draft, { editedLine: line });

  expect(idempotencyKey).toBe(draft.idempotencyKey);
});

test('a changed line replaces the idempotency key', () => {
  const { idempotencyKey } = applyDraftChanges(draft, { lines: [{ ...line, qty: 2 }] });

  expect(idempotencyKey).not.toBe(draft.idempotencyKey);
});
