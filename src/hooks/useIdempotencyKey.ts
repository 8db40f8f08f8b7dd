import { useRef } from 'react';

import { useServices } from '@/services/context';

interface IdempotencyKey {
  /** Returns the same key for the same `body`, so a retry cannot repeat the effect. */
  getHeaders: (body: unknown) => { 'Idempotency-Key': string };
  /** Makes the next request a new attempt, even with the same body. */
  resetKey: () => void;
}

export function useIdempotencyKey(): IdempotencyKey {
  const { system } = useServices();
  const keysByBody = useRef(new Map<string, string>());
  return {
    getHeaders(body) {
      const serializedBody = JSON.stringify(body);
      const key = keysByBody.current.get(serializedBody) ?? system.generateUuid();
      keysByBody.current.set(serializedBody, key);
      return { 'Idempotency-Key': key };
    },
    resetKey: () => keysByBody.current.clear(),
  };
}
