/** Runs the dev server, Metro for the phone and the browser preview until Ctrl-C. */
import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';

import concurrently from 'concurrently';

const LOOPBACK_ADDRESS = '127.0.0.1';
const METRO_PORT = 8081;
const PREVIEW_PORT = 8082;

function findLanAddress(): string | undefined {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

const { values: options } = parseArgs({ options: { localhost: { type: 'boolean' } } });
const host = options.localhost ? LOOPBACK_ADDRESS : (findLanAddress() ?? LOOPBACK_ADDRESS);
const apiUrl = `http://${host}:${process.env.PORT ?? 8000}`;
const env = { EXPO_PUBLIC_API_URL: apiUrl };

console.log(`Phone (Expo Go)  exp://${host}:${METRO_PORT}
Browser preview  http://localhost:${PREVIEW_PORT}
API              ${apiUrl}
`);

const { result } = concurrently(
  [
    { name: 'server', command: `npm run --silent dev:server -- --host ${host}` },
    {
      name: 'phone',
      command: `expo start ${options.localhost ? '--localhost' : '--lan'} --port ${METRO_PORT}`,
      env,
    },
    { name: 'preview', command: `expo start dev --localhost --port ${PREVIEW_PORT}`, env },
  ],
  { killOthersOn: ['success', 'failure'], prefixColors: ['green', 'cyan', 'magenta'] },
);
result.catch(() => process.exit(1));
