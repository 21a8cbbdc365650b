import { getIn, setIn, type FormikErrors } from 'formik';
import { z } from 'zod';

import type { FieldError } from '../../api/errors';
import { countCharacters, normalizeText } from '../../domain/text';
import { isErrorCode, translateErrorCode, type ErrorCode } from '../../i18n';

/** Trimmed, normalized text whose length is counted as the server counts it. */
export function createTextSchema(maxLength: number, { isOptional = false } = {}) {
  return z
    .string()
    .overwrite(normalizeText)
    .refine(text => isOptional || text !== '', 'required')
    .refine(text => countCharacters(text) <= maxLength, 'too_long');
}

function getDefaultErrorCode(issue: z.core.$ZodRawIssue): ErrorCode {
  if (issue.input === null || issue.input === undefined || issue.input === '') {
    return 'required';
  }
  if (issue.code !== 'too_big' && issue.code !== 'too_small') {
    return 'invalid';
  }
  if (issue.origin === 'string') {
    return issue.code === 'too_big' ? 'too_long' : 'too_short';
  }
  return issue.origin === 'array' ? 'invalid_count' : 'out_of_range';
}

/** Keeps the first message of each field; a message on a list hides those of its entries. */
function collectErrors<Values>(entries: { path: string; message: string }[]): FormikErrors<Values> {
  return entries.reduce((errors, { path, message }) => {
    const hasError =
      entries.some(other => path.startsWith(`${other.path}.`)) || getIn(errors, path);
    return hasError ? errors : setIn(errors, path, message);
  }, {});
}

/** Returns Formik's errors. A schema's message is an `errors` code, or text to show as it is. */
export function validateValues<Values>(schema: z.ZodType, values: Values): FormikErrors<Values> {
  const issues = schema.safeParse(values, { error: getDefaultErrorCode }).error?.issues ?? [];
  return collectErrors(
    issues.map(({ path, message }) => ({
      path: path.join('.'),
      message: isErrorCode(message) ? translateErrorCode(message) : message,
    })),
  );
}

/** Converts the server's field errors to Formik's, leaving out paths that `values` lacks. */
export function mapFieldErrors<Values>(
  fieldErrors: FieldError[],
  values: Values,
): FormikErrors<Values> {
  return collectErrors(
    fieldErrors
      .filter(({ path }) => path !== '' && getIn(values, path) !== undefined)
      .map(({ path, code }) => ({ path, message: translateErrorCode(code, 'invalid') })),
  );
}
