import { type AxiosError, create } from 'axios';

import type { ServerConnection } from '@/services/interfaces';
import { recordServerTime } from '@/stores/serverClock';
import { endSession, useSessionStore } from '@/stores/session';

import { client } from './generated/client.gen';

const REQUEST_TIMEOUT_MS = 15_000;

export function getSessionToken(): string | undefined {
  return useSessionStore.getState().session?.token;
}

export function configureApiClient({ baseUrl, httpAdapter }: ServerConnection): void {
  const axios = create({ timeout: REQUEST_TIMEOUT_MS, adapter: httpAdapter });
  axios.interceptors.response.use(
    (response) => {
      recordServerTime(response.headers['x-server-time']);
      return response;
    },
    (error: AxiosError) => {
      // A late 401 for an earlier account's token must not sign the current account out.
      const usedCurrentToken =
        error.config?.headers.Authorization === `Bearer ${getSessionToken()}`;
      if (error.response?.status === 401 && usedCurrentToken) endSession();
      throw error;
    },
  );
  client.setConfig({ axios, baseURL: baseUrl, auth: getSessionToken });
}
