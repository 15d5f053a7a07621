import axios, { isAxiosError, type AxiosInstance } from 'axios';

import { ApiError, convertAxiosError, hasErrorCode } from './ApiError';
import type { TokenManager } from './TokenManager';

export const REQUEST_TIMEOUT_MS = 10_000;

export type HttpClient = AxiosInstance;

function createAxiosInstance(apiUrl: string): AxiosInstance {
  return axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    paramsSerializer: { indexes: null },
  });
}

function throwApiError(error: unknown): never {
  throw isAxiosError(error) ? convertAxiosError(error) : error;
}

/** For the routes that take no token. */
export function createPublicClient(apiUrl: string): HttpClient {
  const client = createAxiosInstance(apiUrl);
  client.interceptors.response.use(null, throwApiError);
  return client;
}

/** Attaches the access token, and repeats a refused request once after a refresh. */
export function createAuthenticatedClient(
  apiUrl: string,
  tokens: TokenManager,
  onApiError: (error: ApiError) => void,
): HttpClient {
  const client = createAxiosInstance(apiUrl);
  const retryClient = createPublicClient(apiUrl);

  client.interceptors.request.use(request => {
    request.headers.setAuthorization(`Bearer ${tokens.getAccessToken()}`);
    return request;
  });
  client.interceptors.response.use(null, async (error: unknown) => {
    if (
      !isAxiosError(error) ||
      !error.config ||
      !hasErrorCode(convertAxiosError(error), 'not_authenticated')
    ) {
      throwApiError(error);
    }
    const { headers } = error.config;
    const refusedToken = String(headers.Authorization).replace('Bearer ', '');
    const accessToken = await tokens.refreshAccessToken(refusedToken);
    headers.setAuthorization(`Bearer ${accessToken}`);
    return retryClient.request(error.config);
  });
  client.interceptors.response.use(null, (error: unknown) => {
    if (error instanceof ApiError) {
      onApiError(error);
    }
    throw error;
  });
  return client;
}
