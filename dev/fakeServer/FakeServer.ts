import { type AxiosAdapter, AxiosError, type AxiosResponse } from 'axios';

import type { ErrorCode, LiveEvent } from '@/api/generated';
import type { LiveSocket, ServerConnection } from '@/services/interfaces';

import { FakeSocket } from './FakeSocket';

export const FAKE_SERVER_TIME = '2027-01-09T07:41:00Z';

/** A method and a path without its query, such as `GET /bookings`. */
type Route = `${'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'} /${string}`;

export interface RecordedRequest {
  query: Record<string, string>;
  headers: Record<string, unknown>;
  body: unknown;
}

type Responder = (request: RecordedRequest) => Promise<{ status: number; data: unknown }>;

/** Replays responses and socket events for screen tests. It holds no business rules. */
export class FakeServer implements ServerConnection {
  readonly baseUrl = 'http://127.0.0.1';
  time = FAKE_SERVER_TIME;
  acceptsSockets = true;

  private readonly responders = new Map<string, Responder>();
  private readonly requests: (RecordedRequest & { route: string })[] = [];
  private readonly sockets: FakeSocket[] = [];

  /** The app's zod schemas reject a `body` that the real server could not send. */
  setResponse(route: Route, body: object | ((request: RecordedRequest) => unknown) = {}): void {
    this.responders.set(route, async (request) => ({
      status: 200,
      data: typeof body === 'function' ? await body(request) : body,
    }));
  }

  setError(route: Route, status: number, code: ErrorCode, fields?: Record<string, string>): void {
    this.responders.set(route, async () => ({ status, data: { code, message: code, fields } }));
  }

  setTimedOut(route: Route): void {
    this.responders.set(route, () => Promise.reject(new AxiosError('', AxiosError.ECONNABORTED)));
  }

  setPending(route: Route): void {
    this.responders.set(route, () => new Promise(() => {}));
  }

  listRequests(route: Route): RecordedRequest[] {
    return this.requests.filter((request) => request.route === route);
  }

  listOpenSockets(path: string): FakeSocket[] {
    return this.sockets.filter((socket) => socket.path === path && socket.isSubscribed);
  }

  emitEvent(path: string, event: LiveEvent): void {
    this.listOpenSockets(path).forEach((socket) => socket.emitEvent(event));
  }

  openSocket(path: string): LiveSocket {
    const socket = new FakeSocket(path, this.acceptsSockets);
    this.sockets.push(socket);
    return socket as LiveSocket;
  }

  readonly httpAdapter: AxiosAdapter = async (config) => {
    const url = new URL(config.url ?? '');
    const route = `${config.method?.toUpperCase()} ${url.pathname}`;
    const request = {
      route,
      query: Object.fromEntries(url.searchParams),
      headers: config.headers.toJSON(),
      body: config.data && JSON.parse(config.data),
    };
    this.requests.push(request);
    const result = (await this.responders.get(route)?.(request)) ?? {
      status: 404,
      data: { code: 'not_found', message: `No response is set for ${route}` },
    };
    const response: AxiosResponse = {
      ...result,
      statusText: '',
      headers: { 'x-server-time': this.time },
      config,
    };
    if (response.status >= 400) throw new AxiosError(route, undefined, config, null, response);
    return response;
  };
}
