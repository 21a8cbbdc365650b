import type { PublicPage, PublicOrder, PublicOrderRequest } from '../../src/api/generated';
import type { Photo } from './types';

const REQUEST_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 120_000;

export interface FieldError {
  path: string;
  code: string;
}

export class RequestError extends Error {
  constructor(readonly code: string, readonly fieldErrors: FieldError[] = []) {
    super(`request failed with code ${code}`);
  }
}

/** Resolves with the JSON body, or rejects with a `RequestError`. */
async function sendRequest<Result>(
  path: string,
  init: RequestInit = {},
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  // AbortSignal.timeout() is missing before iOS 16.
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  let response, body;
  try {
    response = await fetch(path, { ...init, signal: controller.signal });
    body = await response.json();
  } catch {
    throw new RequestError('network_error');
  } finally {
    clearTimeout(timer);
  }
  if (!response.ok) {
    throw new RequestError(body.code, body.fieldErrors);
  }
  return body;
}

/** `menuItemIds` narrows the availability to the dates on which those items can be picked up. */
export function fetchPublicPage(slug: string, menuItemIds: string[]): Promise<PublicPage> {
  const query = new URLSearchParams(menuItemIds.map(id => ['menuItemId', id]));
  return sendRequest(`/public/${slug}?${query}`);
}

export function submitOrder(
  slug: string,
  order: PublicOrderRequest,
  idempotencyKey: string,
): Promise<PublicOrder> {
  return sendRequest(`/public/${slug}/orders`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', 'Idempotency-Key': idempotencyKey },
    body: JSON.stringify(order),
  });
}

/** Rejects with `not_found` unless a submission with `idempotencyKey` placed an order. */
export function fetchSubmittedOrder(slug: string, idempotencyKey: string): Promise<PublicOrder> {
  return sendRequest(`/public/${slug}/submissions/${idempotencyKey}`);
}

export function uploadPhoto(slug: string, file: File): Promise<Photo> {
  const body = new FormData();
  body.append('file', file);
  return sendRequest(`/public/${slug}/photos`, { method: 'POST', body }, UPLOAD_TIMEOUT_MS);
}

export function fetchOrder(linkToken: string): Promise<PublicOrder> {
  return sendRequest(`/order-links/${linkToken}`);
}
