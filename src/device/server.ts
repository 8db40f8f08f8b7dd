import type { ServerConnection } from '@/services/interfaces';

export function createServerConnection(baseUrl: string): ServerConnection {
  return {
    baseUrl,
    openSocket: (path) => new WebSocket(baseUrl.replace(/^http/, 'ws') + path),
  };
}
