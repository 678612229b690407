import type { AxiosAdapter } from 'axios';

export interface ApiConfig {
  /** Has no trailing slash. */
  baseUrl: string;
  /** Replaces the network transport. */
  adapter?: AxiosAdapter;
}

export function createReleaseApiConfig(apiUrl: string | undefined): ApiConfig {
  if (!apiUrl?.startsWith('https://')) {
    throw new Error(`EXPO_PUBLIC_API_URL must start with https://, received ${apiUrl}`);
  }
  return { baseUrl: apiUrl.replace(/\/+$/, '') };
}
