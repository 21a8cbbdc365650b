import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import type { MenuItem } from '../../api/generated';
import { createTextSchema } from '../../components/form/validation';
import { MAX_AMOUNT } from '../../domain/pricing';

export const MAX_NAME_LENGTH = 40;
export const MAX_DESCRIPTION_LENGTH = 300;
export const MAX_GROUP_COUNT = 20;
export const MAX_CHOICE_COUNT = 30;
export const MAX_LEAD_DAYS = 60;

export const ALLERGENS = [
  'egg',
  'milk',
  'wheat',
  'soy',
  'peanut',
  'walnut',
  'almond',
  'pineNut',
  'buckwheat',
  'peach',
  'pork',
  'sulfite',
] as const satisfies MenuItem['allergens'];

export interface ChoiceValues {
  /** Identifies the row while editing. `id` is null until the server has stored it. */
  key: string;
  id: string | null;
  name: string;
  priceDelta: number | null;
}

export interface GroupValues {
  key: string;
  id: string | null;
  name: string;
  required: boolean;
  multi: boolean;
  /** Null allows every choice of a multiple-choice group. */
  maxPicks: number | null;
  choices: ChoiceValues[];
}

export interface MenuItemValues
  extends Pick<
    MenuItem,
    | 'name'
    | 'description'
    | 'photoId'
    | 'photoUrl'
    | 'allergens'
    | 'leadDays'
    | 'seasonStart'
    | 'seasonEnd'
  > {
  basePrice: number | null;
  optionGroups: GroupValues[];
}

const choiceSchema = z.object({
  id: z.string().nullable(),
  name: createTextSchema(MAX_NAME_LENGTH),
  priceDelta: z
    .int()
    .min(-MAX_AMOUNT)
    .max(MAX_AMOUNT)
    .nullable()
    .transform(amount => amount ?? 0),
});

const groupSchema = z
  .object({
    id: z.string().nullable(),
    name: createTextSchema(MAX_NAME_LENGTH),
    required: z.boolean(),
    multi: z.boolean(),
    maxPicks: z.int().nullable(),
    choices: z.array(choiceSchema).min(1, 'choices_required'),
  })
  .transform(group => ({ ...group, maxPicks: getMaxPicks(group) }));

export const menuItemSchema = z
  .object({
    name: createTextSchema(MAX_NAME_LENGTH),
    description: createTextSchema(MAX_DESCRIPTION_LENGTH, { isOptional: true }),
    basePrice: z.int().min(0).max(MAX_AMOUNT),
    photoId: z.string().nullable(),
    allergens: z.array(z.enum(ALLERGENS)),
    leadDays: z.int().nullable(),
    seasonStart: z.string().nullable(),
    seasonEnd: z.string().nullable(),
    optionGroups: z.array(groupSchema),
  })
  .refine(({ seasonStart, seasonEnd }) => !seasonStart || !seasonEnd || seasonStart <= seasonEnd, {
    path: ['seasonEnd'],
    error: 'end_before_start',
  });

/** Returns the group's pick limit, which never exceeds its number of choices. */
export function getMaxPicks({
  multi,
  maxPicks,
  choices,
}: Pick<GroupValues, 'multi' | 'maxPicks'> & { choices: unknown[] }): number {
  return multi ? Math.max(1, Math.min(maxPicks ?? choices.length, choices.length)) : 1;
}

export function createChoiceValues(): ChoiceValues {
  return { key: createUuid(), id: null, name: '', priceDelta: null };
}

export function createGroupValues(): GroupValues {
  return {
    key: createUuid(),
    id: null,
    name: '',
    required: true,
    multi: false,
    maxPicks: null,
    choices: [createChoiceValues()],
  };
}

export function createMenuItemValues(item?: MenuItem): MenuItemValues {
  return {
    name: item?.name ?? '',
    description: item?.description ?? '',
    basePrice: item?.basePrice ?? null,
    photoId: item?.photoId ?? null,
    photoUrl: item?.photoUrl ?? null,
    allergens: item?.allergens ?? [],
    leadDays: item?.leadDays ?? null,
    seasonStart: item?.seasonStart ?? null,
    seasonEnd: item?.seasonEnd ?? null,
    optionGroups: (item?.optionGroups ?? []).map(group => ({
      ...group,
      key: group.id,
      maxPicks: group.multi ? group.maxPicks : null,
      choices: group.choices.map(choice => ({ ...choice, key: choice.id })),
    })),
  };
}
