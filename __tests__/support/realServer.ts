import { createServerConnection } from '@/device/server';
import { recordServerTime } from '@/stores/serverClock';

import { TestServer } from '../../dev/testServer/TestServer';
import { renderApp } from './renderApp';

/** A test file that imports this module gets one server, which its tests share in order. */
export let server: TestServer;

beforeAll(async () => {
  server = await TestServer.start();
});

afterAll(() => server.stop());

export async function openApp(route, player, device) {
  recordServerTime(await server.getTime());
  return renderApp(createServerConnection(server.url), route, { player, device });
}
