import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios';

export interface FakeRequest {
  /** Method and path, such as "POST /orders". */
  route: string;
  params: Record<string, unknown>;
  body: any;
  idempotencyKey?: string;
  authorization?: string;
}

/** The request fails without a response. */
export const NO_RESPONSE = Symbol('NO_RESPONSE');

class ErrorResponse {
  constructor(readonly status: number, readonly data: unknown) {}
}

export function buildErrorResponse(status: number, code: string, fieldErrors: unknown[] = []) {
  return new ErrorResponse(status, { code, message: code, fieldErrors });
}

function parseRequest(config: InternalAxiosRequestConfig): FakeRequest {
  return {
    route: `${config.method!.toUpperCase()} ${config.url}`,
    params: config.params ?? {},
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    idempotencyKey: config.headers['Idempotency-Key'] as string | undefined,
    authorization: config.headers.Authorization as string | undefined,
  };
}

/** An axios adapter with scripted responses. A route without one stays pending. */
export function createFakeServer({ defaultResponse = new Promise(() => {}) as unknown } = {}) {
  const responses = new Map<string, unknown>();
  const requests: FakeRequest[] = [];

  const httpAdapter: AxiosAdapter = async config => {
    const request = parseRequest(config);
    requests.push(request);
    const response = responses.has(request.route) ? responses.get(request.route) : defaultResponse;
    const result = await (typeof response === 'function' ? response(request) : response);
    if (result === NO_RESPONSE) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const defaults = { status: 200, statusText: '', headers: {}, config };
    if (result instanceof ErrorResponse) {
      throw new AxiosError(
        'Request failed',
        AxiosError.ERR_BAD_REQUEST,
        config,
        {},
        { ...defaults, ...result },
      );
    }
    return { ...defaults, data: result };
  };

  return {
    httpAdapter,
    /** `response` is a body, `buildErrorResponse(…)`, NO_RESPONSE, or a function of the request. */
    respond(route: string, response: unknown) {
      responses.set(route, response);
    },
    listRequests: (route?: string) => requests.filter(request => !route || request.route === route),
  };
}
