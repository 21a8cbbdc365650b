import type { FormBlock, Question } from '../../api/generated';

export const getBlockKey = (block: FormBlock) => block.question?.id ?? block.type;

export const isItemBlock = (block: FormBlock) => Boolean(block.question?.menuItemIds.length);

/** Replaces the question that has the same id, or appends `question`. */
export function putQuestion(blocks: FormBlock[], question: Question): FormBlock[] {
  const newBlock: FormBlock = { type: 'question', question };
  return blocks.some(block => getBlockKey(block) === question.id)
    ? blocks.map(block => (getBlockKey(block) === question.id ? newBlock : block))
    : [...blocks, newBlock];
}

export function removeQuestion(blocks: FormBlock[], questionId: string): FormBlock[] {
  return blocks.filter(block => getBlockKey(block) !== questionId);
}
