import { type Session, useSessionStore } from '@/stores/session';

/** Each route belongs to one stage, and is shown only while the user is in that stage. */
export type AccessStage = 'signedOut' | 'profileSetup' | 'signedIn';

export const ENTRY_PATHS: Record<AccessStage, string> = {
  signedOut: '/auth/sign-in',
  profileSetup: '/auth/profile',
  signedIn: '/',
};

export function getPathStage(path: string): AccessStage {
  if (path === ENTRY_PATHS.profileSetup) return 'profileSetup';
  return path.startsWith('/auth/') ? 'signedOut' : 'signedIn';
}

function getSessionStage(session: Session | null): AccessStage {
  if (!session) return 'signedOut';
  return session.isProfileComplete ? 'signedIn' : 'profileSetup';
}

export function useAccessStage(): AccessStage {
  return useSessionStore((state) => getSessionStage(state.session));
}
