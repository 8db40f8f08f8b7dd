/**
 * Sign-out never waits for the network. It ends the session on the device at once and stores the
 * token, which the sign-in screen revokes as soon as the server is reachable.
 */
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { getSessionToken } from '@/api/client';
import { isRefusal } from '@/api/errors';
import { signOut } from '@/api/generated';
import { useServices } from '@/services/context';
import type { KeyValueStorage } from '@/services/interfaces';
import { endSession } from '@/stores/session';

const UNREVOKED_TOKEN_KEY = 'reva.unrevokedToken';

export function useSignOut(): () => Promise<void> {
  const { secureStorage } = useServices();
  return async () => {
    const token = getSessionToken();
    if (token) await secureStorage.setItem(UNREVOKED_TOKEN_KEY, token).finally(endSession);
  };
}

async function revokeStoredToken(secureStorage: KeyValueStorage): Promise<void> {
  const token = await secureStorage.getItem(UNREVOKED_TOKEN_KEY);
  if (!token) return;
  try {
    await signOut({ auth: token });
  } catch (error) {
    // A refusal means that the token is already invalid.
    if (!isRefusal(error)) throw error;
  }
  await secureStorage.removeItem(UNREVOKED_TOKEN_KEY);
}

export function useSessionRevocation(): void {
  const { secureStorage } = useServices();
  const { mutate } = useMutation({
    mutationFn: () => revokeStoredToken(secureStorage),
    networkMode: 'online',
    retry: true,
    meta: { invalidatedTags: [] },
  });
  useEffect(() => mutate(), [mutate]);
}
