import { z } from 'zod';

const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

// Deliberately loose: the server decides, and accepts internationalized addresses.
export const emailSchema = z
  .string()
  .trim()
  .min(1, 'required')
  .regex(/^[^\s@]+@[^\s@]+\.[^\s@]+$/, 'invalid_email');

export const currentPasswordSchema = z.string().min(1, 'required');

export const newPasswordSchema = currentPasswordSchema
  .min(MIN_PASSWORD_LENGTH, 'password_too_short')
  .max(MAX_PASSWORD_LENGTH);
