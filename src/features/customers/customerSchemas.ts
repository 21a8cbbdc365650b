import { z } from 'zod';

import { parseMobilePhone } from '../../domain/phone';

export const MAX_NAME_LENGTH = 40;
export const MAX_NOTE_LENGTH = 1000;

export const optionalMobileSchema = z
  .string()
  .refine(text => text.trim() === '' || parseMobilePhone(text) !== null, 'invalid_mobile_phone');
