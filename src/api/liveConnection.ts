import type { LiveSocket, ServerConnection, Unsubscribe } from '@/services/interfaces';

import { getSessionToken } from './client';
import type { LiveEvent } from './generated';
import { zLiveEvent } from './generated/zod.gen';

const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const ACCESS_LOST_CLOSE_CODES = [4401, 4404];

interface LiveHandlers {
  onEvent: (event: LiveEvent) => void;
  onDisconnect: () => void;
  onAccessLost: () => void;
}

/** Keeps a socket to `path` open until the returned function is called. */
export function openLiveConnection(
  server: ServerConnection,
  path: string,
  { onEvent, onDisconnect, onAccessLost }: LiveHandlers,
): Unsubscribe {
  let socket: LiveSocket;
  let reconnectTimer: ReturnType<typeof setTimeout>;
  let reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;

  function connectSocket(): void {
    socket = server.openSocket(path);
    socket.onopen = () => socket.send(JSON.stringify({ token: getSessionToken() }));
    socket.onmessage = (message) => {
      reconnectDelayMs = FIRST_RECONNECT_DELAY_MS;
      // A newer server can send event types that this version does not know.
      const event = zLiveEvent.safeParse(JSON.parse(message.data));
      if (event.success) onEvent(event.data);
    };
    socket.onclose = ({ code }) => {
      onDisconnect();
      if (ACCESS_LOST_CLOSE_CODES.includes(code)) onAccessLost();
      // The jitter spreads out the reconnections after a server restart.
      reconnectTimer = setTimeout(connectSocket, reconnectDelayMs * (0.5 + Math.random() / 2));
      reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
    };
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
    onDisconnect();
  };
}
