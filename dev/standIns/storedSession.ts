import type { SignInResult } from '@/api/generated';
import type { Session } from '@/stores/session';

/** Returns what the app keeps in secure storage after this sign-in. */
export function serializeSession({ token, user }: SignInResult): string {
  const session: Session = { token, userId: user.id, isProfileComplete: user.isProfileComplete };
  return JSON.stringify({ state: { session }, version: 0 });
}
