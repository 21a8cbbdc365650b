import { z } from 'zod';

import { parseShopPhone } from '../../domain/shopPhone';
import { createTextSchema } from '../form/validation';

export const MAX_SHOP_NAME_LENGTH = 40;

export const shopNameSchema = createTextSchema(MAX_SHOP_NAME_LENGTH);

export const shopPhoneSchema = createTextSchema(40).refine(
  text => parseShopPhone(text) !== null,
  'invalid_phone',
);

export const slugSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'required')
  .regex(/^[a-z0-9][a-z0-9-]{1,38}[a-z0-9]$/, 'invalid_slug');

const dayHoursSchema = z
  .object({ open: z.string(), close: z.string() })
  .refine(({ open, close }) => open < close, { path: ['close'], error: 'close_before_open' })
  .nullable();

export const weeklyHoursSchema = z.record(
  z.enum(['0', '1', '2', '3', '4', '5', '6']),
  dayHoursSchema,
);
