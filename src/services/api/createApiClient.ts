import { type AxiosError, type AxiosInstance, create } from 'axios';

import type { Services } from '../Services';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** The server's 20-second deadline for the language model, plus time for the network. */
export const LANGUAGE_MODEL_TIMEOUT_MS = 25_000;

export type ApiClient = AxiosInstance;

interface Authentication {
  getToken: () => string | null;
  onTokenRejected: () => void;
}

/** Creates the client for all API calls. Every failure rejects with an `ApiError`. */
export function createApiClient(
  { apiUrl, httpAdapter }: Pick<Services, 'apiUrl' | 'httpAdapter'>,
  { getToken, onTokenRejected }: Authentication,
): ApiClient {
  const client = create({ baseURL: apiUrl, adapter: httpAdapter, timeout: REQUEST_TIMEOUT_MS });

  function getAuthorization(): string | undefined {
    const token = getToken();
    return token === null ? undefined : `Bearer ${token}`;
  }

  client.interceptors.request.use((config) => {
    config.headers.Authorization = getAuthorization();
    return config;
  });

  client.interceptors.response.use(undefined, (axiosError: AxiosError<undefined>) => {
    const error = new ApiError(axiosError);
    // A renewal may have replaced the token while this request was in flight.
    const usedCurrentToken = axiosError.config?.headers.Authorization === getAuthorization();
    if (error.code === 'invalid_token' && usedCurrentToken) onTokenRejected();
    throw error;
  });

  return client;
}
