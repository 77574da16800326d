import type { Express } from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

export const LOOPBACK_HOST = '127.0.0.1';

export interface ListenOptions {
  /** Defaults to loopback. */
  host?: string;
  /** Defaults to a free port. */
  port?: number;
}

export interface RunningServer {
  /** Base URL without a trailing slash. */
  url: string;
  close(): Promise<void>;
}

export async function startListening(
  app: Express,
  { host = LOOPBACK_HOST, port = 0 }: ListenOptions = {}
): Promise<RunningServer> {
  const server = app.listen(port, host);
  await once(server, 'listening');
  const closePromise = once(server, 'close');
  return {
    url: `http://${host}:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await closePromise;
    },
  };
}
