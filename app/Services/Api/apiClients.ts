import axios, { type InternalAxiosRequestConfig } from 'axios';

import { type Client, createClient } from '@Generated/client';

import type { ApiConfig } from './ApiConfig';
import { getErrorCode } from './apiErrors';
import type { ConnectionMonitor } from './ConnectionMonitor';
import type { TokenSource } from './TokenSource';

const TIMEOUT_MILLISECONDS = 20_000;

/** A request counts as slow after this part of its timeout, which each call can override. */
const SLOW_TIMEOUT_FRACTION = 0.25;

interface AuthorizedRequest extends InternalAxiosRequestConfig {
  accessToken?: string;
  refusedToken?: string;
}

/** Returns a client that sends no token. */
export function createPublicClient(api: ApiConfig, connection: ConnectionMonitor): Client {
  const sendRequest = api.adapter ?? axios.getAdapter(axios.defaults.adapter);
  const instance = axios.create({
    baseURL: api.baseUrl,
    timeout: TIMEOUT_MILLISECONDS,
    adapter(request) {
      const { timeout = TIMEOUT_MILLISECONDS } = request;
      return connection.trackRequest(sendRequest(request), timeout * SLOW_TIMEOUT_FRACTION);
    },
  });
  return createClient({ axios: instance, throwOnError: true });
}

/** Returns a client that sends the tokens of one account, and retries once after a refusal. */
export function createAccountClient(
  api: ApiConfig,
  connection: ConnectionMonitor,
  tokenSource: TokenSource,
): Client {
  const client = createPublicClient(api, connection);
  const { instance } = client;

  instance.interceptors.request.use(async (request: AuthorizedRequest) => {
    request.accessToken = await tokenSource.getAccessToken(request.refusedToken);
    request.headers.setAuthorization(`Bearer ${request.accessToken}`);
    return request;
  });

  instance.interceptors.response.use(undefined, (error) => {
    const code = getErrorCode(error);
    if (code === 'account_deleted') throw tokenSource.endSession(code);
    if (code !== 'invalid_token') throw error;

    const request: AuthorizedRequest = error.config;
    if (request.refusedToken !== undefined) throw tokenSource.endSession('session_expired');
    request.refusedToken = request.accessToken;
    return instance.request(request);
  });

  return client;
}
