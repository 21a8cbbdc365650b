import { isAxiosError } from 'axios';
import { z } from 'zod';

/** No response from the API arrived, so the outcome of a write is unknown. */
export const NETWORK_ERROR = 'network_error';

const errorBodySchema = z.object({
  code: z.string(),
  message: z.string(),
  fieldErrors: z
    .array(z.object({ path: z.string(), code: z.string(), message: z.string() }))
    .default([]),
});
const apiErrorSchema = errorBodySchema.extend({ status: z.number() });

/** The shape of every failed request. `status` is 0 when the API did not respond. */
export type ApiError = z.infer<typeof apiErrorSchema>;
export type FieldError = ApiError['fieldErrors'][number];

function isApiError(error: unknown): error is ApiError {
  // An AxiosError also has `code`, `message` and `status`.
  return !isAxiosError(error) && apiErrorSchema.safeParse(error).success;
}

/** Converts any thrown value, including the rejection of `unwrap()`, to an ApiError. */
export function toApiError(error: unknown): ApiError {
  if (isApiError(error)) {
    return error;
  }
  if (!isAxiosError(error)) {
    return { status: 0, code: 'unexpected_error', message: String(error), fieldErrors: [] };
  }
  const body = errorBodySchema.safeParse(error.response?.data);
  if (error.response && body.success) {
    return { ...body.data, status: error.response.status };
  }
  // A response in another format comes from a proxy or a captive portal, not from the API.
  return { status: 0, code: NETWORK_ERROR, message: error.message, fieldErrors: [] };
}

/** Tests whether the same request may succeed later without any change. */
export function isRetryableError({ status }: ApiError): boolean {
  return status === 0 || status === 408 || status === 429 || status >= 500;
}
