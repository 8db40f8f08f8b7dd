import { recordServerTime } from '@/stores/serverClock';

import { FakeServer } from '../../dev/fakeServer/FakeServer';
import { buildPage, buildProfile, TEL_AVIV } from '../../dev/fakeServer/fixtures/core';
import { renderApp } from './renderApp';

export function createFakeServer() {
  const server = new FakeServer();
  server.setResponse('GET /me', buildProfile());
  server.setResponse('GET /cities', buildPage([TEL_AVIV]));
  return server;
}

/** Starts the app signed in as Noa. Pass `player: null` to start signed out. */
export function renderScreen(server, route, options = {}) {
  recordServerTime(server.time);
  return renderApp(server, route, { player: { token: 'token', user: buildProfile() }, ...options });
}
