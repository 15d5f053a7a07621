import axios, { isAxiosError, type AxiosInstance } from 'axios';

import { API_URL } from './environment';

/** An HTTP client for the server, whose errors quote the response body. */
export function createApiClient(
  headers: Record<string, string> = {},
): AxiosInstance {
  const client = axios.create({ baseURL: API_URL, headers, proxy: false });
  client.interceptors.response.use(null, (error: unknown) => {
    if (isAxiosError(error) && error.response) {
      const { config, status, data } = error.response;
      error.message = `${config.method} ${config.url} gave status=${status} body=${JSON.stringify(data)}`;
    }
    throw error;
  });
  return client;
}
