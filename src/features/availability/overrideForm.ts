import { z } from 'zod';

import type { DateOverrideInput, Shop } from '../../api/generated';
import { createTextSchema } from '../../components/form/validation';
import { DEFAULT_HOURS } from '../../components/shop/WeeklyHoursField';
import type { SeoulDate } from '../../domain/seoulTime';
import { getUsualHours } from './calendarDays';
import type { OverridePeriod } from './periods';

export const MAX_NOTE_LENGTH = 40;

export type OverrideValues = z.input<ReturnType<typeof createOverrideSchema>>;

/** Proposes the opposite of the usual: closing an open weekday, or opening a closed one. */
export function createPeriod(shop: Shop, date: SeoulDate): OverridePeriod {
  const isUsuallyOpen = getUsualHours(shop, date) !== null;
  const otherHours = Object.values(shop.hours).find(Boolean) ?? DEFAULT_HOURS;
  return {
    from: date,
    to: date,
    isClosed: isUsuallyOpen,
    hours: isUsuallyOpen ? null : otherHours,
    dailyCap: null,
    note: '',
  };
}

export function toOverrideValues(shop: Shop, period: OverridePeriod): OverrideValues {
  return {
    ...period,
    hasHours: period.hours !== null,
    hours: period.hours ?? getUsualHours(shop, period.from) ?? DEFAULT_HOURS,
  };
}

export function createOverrideSchema(messages: { needsChange: string }) {
  return z
    .object({
      from: z.string(),
      to: z.string(),
      isClosed: z.boolean(),
      hasHours: z.boolean(),
      hours: z.object({ open: z.string(), close: z.string() }),
      dailyCap: z.int().nullable(),
      note: createTextSchema(MAX_NOTE_LENGTH, { isOptional: true }),
    })
    .refine(({ from, to }) => from <= to, { path: ['to'], error: 'end_before_start' })
    .refine(({ isClosed, hasHours, hours }) => isClosed || !hasHours || hours.open < hours.close, {
      path: ['hours', 'close'],
      error: 'close_before_open',
    })
    .refine(({ isClosed, hasHours, dailyCap }) => isClosed || hasHours || dailyCap !== null, {
      path: ['hasHours'],
      error: messages.needsChange,
    })
    .transform(
      ({ hasHours, ...values }): DateOverrideInput => ({
        ...values,
        hours: hasHours && !values.isClosed ? values.hours : null,
        dailyCap: values.isClosed ? null : values.dailyCap,
      }),
    );
}
