import axios, { AxiosError, type AxiosAdapter } from 'axios';
import { v4 as createUuid } from 'uuid';

import { isRetryableError, toApiError, type ApiError } from './errors';
import { createIdempotencyKeys } from './idempotencyKeys';

const REQUEST_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 120_000;

export interface ApiRequest {
  url: string;
  method?: string;
  params?: Record<string, unknown>;
  body?: unknown;
  headers?: Record<string, string | undefined>;
  /** Replaces the automatic key, for a write that is retried across restarts. */
  idempotencyKey?: string;
  /** Replaces the token of the current session. */
  token?: string;
}

export type ApiResult<Data = unknown> =
  | { data: Data; error?: undefined }
  | { data?: undefined; error: ApiError };

interface ApiClientOptions {
  baseUrl: string;
  getToken: () => string | null;
  /** Called when the server responds with 401 to a request that carried `token`. */
  onUnauthorized: (token: string, error: ApiError) => void;
  adapter?: AxiosAdapter;
}

export function createApiClient({ baseUrl, getToken, onUnauthorized, adapter }: ApiClientOptions) {
  const idempotencyKeys = createIdempotencyKeys();
  const http = axios.create({
    baseURL: baseUrl,
    adapter,
    // Flask reads a list from a repeated name (status=a&status=b), not from status[]=a.
    paramsSerializer: { indexes: null },
  });

  // A captive portal responds to any request with 200 and its own page.
  http.interceptors.response.use(response => {
    if (String(response.headers['content-type']).includes('text/html') && response.data) {
      throw new AxiosError(`unexpected HTML response from ${response.config.url}`);
    }
    return response;
  });

  function getIdempotencyKey({ url, method = 'GET', body, idempotencyKey }: ApiRequest) {
    if (method === 'GET' || idempotencyKey) {
      return idempotencyKey;
    }
    return body instanceof FormData
      ? createUuid()
      : idempotencyKeys.getKey(url, JSON.stringify([method, body]));
  }

  async function sendHttpRequest<Data>(
    request: ApiRequest,
    signal?: AbortSignal,
  ): Promise<ApiResult<Data>> {
    const token = request.token ?? getToken();
    try {
      const response = await http.request<Data>({
        url: request.url,
        method: request.method,
        params: request.params,
        data: request.body,
        headers: {
          ...request.headers,
          Authorization: token ? `Bearer ${token}` : undefined,
          'Idempotency-Key': getIdempotencyKey(request),
          ...(request.body instanceof FormData && { 'Content-Type': 'multipart/form-data' }),
        },
        timeout: request.body instanceof FormData ? UPLOAD_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
        signal,
      });
      return { data: response.data };
    } catch (thrown) {
      const error = toApiError(thrown);
      if (token && error.status === 401) {
        onUnauthorized(token, error);
      }
      return { error };
    }
  }

  return {
    /** Sends `request` and resolves to its data or an ApiError. Never rejects. */
    async sendRequest<Data>(request: ApiRequest, signal?: AbortSignal): Promise<ApiResult<Data>> {
      const result = await sendHttpRequest<Data>(request, signal);
      const isWrite = (request.method ?? 'GET') !== 'GET';
      if (isWrite && !(result.error && isRetryableError(result.error))) {
        idempotencyKeys.releaseKey(request.url);
      }
      return result;
    },
  };
}

export type ApiClient = ReturnType<typeof createApiClient>;
