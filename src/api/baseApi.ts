import { createApi, type BaseQueryFn } from '@reduxjs/toolkit/query/react';

import type { ApiClient, ApiRequest } from './apiClient';
import type { ApiError } from './errors';

// The store passes its ApiClient in the thunk middleware's extra argument.
const baseQuery: BaseQueryFn<ApiRequest, unknown, ApiError> = (request, { extra, signal }) =>
  (extra as { apiClient: ApiClient }).apiClient.sendRequest(request, signal);

/** generated.ts injects one endpoint for each operation in server/openapi.json. */
export const baseApi = createApi({
  baseQuery,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
