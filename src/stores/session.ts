import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { SignInResult } from '@/api/generated';
import type { KeyValueStorage } from '@/services/interfaces';

export const SESSION_STORAGE_KEY = 'reva.session';

export interface Session {
  token: string;
  userId: string;
  isProfileComplete: boolean;
}

interface SessionState {
  session: Session | null;
  /** A link that was opened before sign-in and profile setup were complete. */
  pendingPath: string | null;
}

let secureStorage: KeyValueStorage;

export const useSessionStore = create<SessionState>()(
  persist((): SessionState => ({ session: null, pendingPath: null }), {
    name: SESSION_STORAGE_KEY,
    skipHydration: true,
    storage: createJSONStorage(() => ({
      getItem: (key) => secureStorage.getItem(key),
      setItem: (key, value) => secureStorage.setItem(key, value),
      removeItem: (key) => secureStorage.removeItem(key),
    })),
    merge: (stored) => ({ session: null, pendingPath: null, ...(stored as object | undefined) }),
  }),
);

export async function restoreSession(storage: KeyValueStorage): Promise<void> {
  secureStorage = storage;
  await useSessionStore.persist.rehydrate();
}

export function startSession({ token, user }: SignInResult): void {
  useSessionStore.setState({
    session: { token, userId: user.id, isProfileComplete: user.isProfileComplete },
  });
}

export function markProfileComplete(): void {
  useSessionStore.setState(({ session }) => ({
    session: session && { ...session, isProfileComplete: true },
  }));
}

export function endSession(): void {
  useSessionStore.setState({ session: null });
}

/** The root layout unmounts every screen that calls this when the session ends. */
export function useUserId(): string {
  return useSessionStore((state) => state.session?.userId ?? '');
}
