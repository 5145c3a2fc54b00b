import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import sirv from 'sirv';

export interface AppServer {
  url: string;
  stop(): void;
}

/** Serves the built app from dist/ on a free loopback port. */
export async function startAppServer(): Promise<AppServer> {
  const server = createServer(sirv('dist', { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
