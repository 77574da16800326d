import express from 'express';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { bundleForBrowser } from '../../harness/bundleForBrowser';

export interface PoseAssetServer {
  url: string;
  close(): Promise<void>;
}

function getPackageDirectory(packageName: string): string {
  return path.dirname(require.resolve(`${packageName}/package.json`));
}

/** Serves what createBrowserModelLoader fetches, on loopback. Port 0 selects a free port. */
export async function startPoseAssetServer(port = 0): Promise<PoseAssetServer> {
  const workerScript = await bundleForBrowser(path.join(__dirname, 'modelWorker.ts'));
  const app = express();
  app.use((_request, response, next) => {
    // The preview's page comes from Metro's port. The files are those of public npm packages.
    response.set('Access-Control-Allow-Origin', '*');
    next();
  });
  app.get('/', (_request, response) => response.type('html').send('<!doctype html>'));
  app.get('/modelWorker.js', (_request, response) => response.type('js').send(workerScript));
  app.use('/wasm', express.static(path.join(getPackageDirectory('@litertjs/core'), 'wasm')));
  app.use('/mediapipe', express.static(getPackageDirectory('@mediapipe/pose')));

  const server = app.listen(port, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, 'close');
    },
  };
}
