import axios, { isAxiosError, type AxiosResponse } from 'axios';
import type { AppServices } from '../AppServices';
import { getProblem, isNetworkError } from './errors';
import { createClient, type Client } from './generated/client';
import type { ServerClock } from './ServerClock';

const REQUEST_TIMEOUT_MS = 10_000;

interface ApiClientOptions extends Pick<AppServices, 'apiUrl' | 'httpAdapter'> {
  clock: ServerClock;
  getToken: () => string | undefined;
  onTokenRefused: () => void;
  onReachabilityChange: (isReachable: boolean) => void;
}

export function createApiClient(options: ApiClientOptions): Client {
  const { apiUrl, httpAdapter, clock, getToken, onTokenRefused, onReachabilityChange } = options;
  const instance = axios.create({ adapter: httpAdapter, timeout: REQUEST_TIMEOUT_MS });

  function observeResponse(response: AxiosResponse): AxiosResponse {
    const dateHeader: unknown = response.headers.date;
    if (typeof dateHeader === 'string') clock.synchronize(dateHeader);
    onReachabilityChange(true);
    return response;
  }

  instance.interceptors.response.use(observeResponse, (error: unknown) => {
    if (isNetworkError(error)) onReachabilityChange(false);
    if (isAxiosError(error) && error.response) {
      observeResponse(error.response);
      // A late refusal of an earlier token must not end the session that replaced it.
      const isCurrentToken = error.config?.headers.Authorization === `Bearer ${getToken()}`;
      if (isCurrentToken && getProblem(error)?.code === 'unauthenticated') onTokenRefused();
    }
    throw error;
  });

  return createClient({ axios: instance, baseURL: apiUrl, auth: getToken, throwOnError: true });
}
