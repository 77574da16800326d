import { z } from 'zod';

import { startBackend } from '../standIns/servers/startBackend';
import { startFixedReportServer } from '../standIns/servers/startFixedReportServer';

const environmentSchema = z.object({
  SERVER_HOST: z.string(),
  PREVIEW_PORT: z.coerce.number(),
  EXPO_PUBLIC_BACKEND_PORT: z.coerce.number(),
  EXPO_PUBLIC_FIXED_REPORT_PORT: z.coerce.number(),
});

/** Runs both report servers. The dev command restarts it when their source changes. */
async function serveReports(): Promise<void> {
  const environment = environmentSchema.parse(process.env);
  const host = environment.SERVER_HOST;
  const corsOrigins = ['localhost', '127.0.0.1'].map(
    (hostname) => `http://${hostname}:${environment.PREVIEW_PORT}`
  );
  const [backend, fixedReportServer] = await Promise.all([
    startBackend({ host, port: environment.EXPO_PUBLIC_BACKEND_PORT, corsOrigins }),
    startFixedReportServer({ host, port: environment.EXPO_PUBLIC_FIXED_REPORT_PORT, corsOrigins }),
  ]);
  console.log(`Backend: ${backend.url}`);

  process.once('SIGTERM', () => {
    void Promise.all([backend.close(), fixedReportServer.close()]);
  });
}

void serveReports();
