export type OptionGroupRule = {
  required: boolean;
  multi: boolean;
  maxPicks: number;
  choices: readonly { id: string }[];
};

export type OptionError = 'choice_required' | 'too_many_choices';

const getPickLimit = (group: OptionGroupRule): number => (group.multi ? group.maxPicks : 1);

export const countPicks = (group: OptionGroupRule, choiceIds: readonly string[]): number =>
  group.choices.filter(({ id }) => choiceIds.includes(id)).length;

/** `choiceIds` holds the picks of the whole line; those of other groups are ignored. */
export const getOptionError = (
  group: OptionGroupRule,
  choiceIds: readonly string[],
): OptionError | null => {
  const pickCount = countPicks(group, choiceIds);
  if (group.required && pickCount === 0) {
    return 'choice_required';
  }
  return pickCount > getPickLimit(group) ? 'too_many_choices' : null;
};

/**
 * Returns the line's picks after a tap on `choiceId`. A single-choice group
 * replaces its pick, and a multi-choice group ignores a pick past `maxPicks`.
 */
export const toggleChoice = (
  group: OptionGroupRule,
  choiceIds: readonly string[],
  choiceId: string,
): string[] => {
  if (choiceIds.includes(choiceId)) {
    const isOnlyRequiredPick = group.required && !group.multi;
    return choiceIds.filter(id => isOnlyRequiredPick || id !== choiceId);
  }
  if (!group.multi) {
    const otherGroupIds = choiceIds.filter(id => !group.choices.some(choice => choice.id === id));
    return [...otherGroupIds, choiceId];
  }
  return countPicks(group, choiceIds) < group.maxPicks ? [...choiceIds, choiceId] : [...choiceIds];
};

/** Returns the picked choices in menu order. */
export const listPickedChoices = <Choice extends { id: string }>(
  groups: readonly { choices: readonly Choice[] }[],
  choiceIds: readonly string[],
): Choice[] =>
  groups.flatMap(group => group.choices.filter(choice => choiceIds.includes(choice.id)));
