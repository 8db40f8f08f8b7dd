import { useServices } from '@/services/context';

export const SHARED_LINK_KINDS = ['clubs', 'games', 'activities'] as const;

/** Returns an https link that opens `/<kind>/<id>` in the app, or a landing page without it. */
export function useShareUrl(kind: (typeof SHARED_LINK_KINDS)[number], id: string): string {
  return `${useServices().server.baseUrl}/open/${kind}/${id}`;
}
