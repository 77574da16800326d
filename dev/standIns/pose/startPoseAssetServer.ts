import express from 'express';
import path from 'node:path';

import { bundleForBrowser } from '../../harness/bundleForBrowser';
import { startListening, type RunningServer } from '../servers/startListening';

function getPackageDirectory(packageName: string): string {
  return path.dirname(require.resolve(`${packageName}/package.json`));
}

/** Serves what createBrowserModelLoader fetches, on loopback. Port 0 selects a free port. */
export async function startPoseAssetServer(port = 0): Promise<RunningServer> {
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
  return startListening(app, { port });
}
