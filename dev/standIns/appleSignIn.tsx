import type { AppleSignIn, ServerConnection } from '@/services/interfaces';

export function createFakeAppleSignIn(_server: ServerConnection): AppleSignIn | null {
  return null;
}
