import { type AxiosError, type AxiosInstance, create } from 'axios';

import type { Services } from '../Services';
import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

/** The server's 20-second deadline for the language model, plus time for the network. */
export const LANGUAGE_MODEL_TIMEOUT_MS = 25_000;

export type ApiClient = Pick<
  AxiosInstance,
  'delete' | 'get' | 'patch' | 'post' | 'postForm' | 'put'
>;

type Transport = Pick<Services, 'apiUrl' | 'httpAdapter'>;

interface SessionOptions {
  getToken: () => string | null;
  onTokenRejected: () => void;
  signal?: AbortSignal;
}

function createAxiosInstance(
  { apiUrl, httpAdapter }: Transport,
  { getToken, onTokenRejected, signal }: SessionOptions,
): AxiosInstance {
  const client = create({
    baseURL: apiUrl,
    adapter: httpAdapter,
    timeout: REQUEST_TIMEOUT_MS,
    signal,
  });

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

/** Creates the client for all API calls. Every failure rejects with an `ApiError`. */
export function createApiClient(transport: Transport, options: SessionOptions): ApiClient {
  // axios loads with the first request, which follows the first screen.
  let instance: AxiosInstance | undefined;
  const getInstance = (): AxiosInstance => (instance ??= createAxiosInstance(transport, options));
  return {
    delete: (url, config) => getInstance().delete(url, config),
    get: (url, config) => getInstance().get(url, config),
    patch: (url, body, config) => getInstance().patch(url, body, config),
    post: (url, body, config) => getInstance().post(url, body, config),
    postForm: (url, body, config) => getInstance().postForm(url, body, config),
    put: (url, body, config) => getInstance().put(url, body, config),
  };
}
