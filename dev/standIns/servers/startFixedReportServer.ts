import { buildReportDraft } from '@sideon/core/report/buildReportDraft';
import type { ReportRequest, WrittenReport } from '@sideon/core/report/types';
import cors from 'cors';
import express from 'express';

import { startListening, type ListenOptions, type RunningServer } from './startListening';

/** Longer than the app's 30 s timeout. */
const SLOW_RESPONSE_DELAY_MS = 35_000;

export interface FixedReportServerOptions extends ListenOptions {
  corsOrigins?: string[];
  slowResponseDelayMs?: number;
}

/**
 * Starts a report writer that needs no backend or model. The path selects the mode, so parallel
 * tests share no state: the app's backend URL is `${url}/fixed`, `/slow`, `/503`, `/400` or
 * `/banned`.
 */
export function startFixedReportServer({
  corsOrigins = [],
  slowResponseDelayMs = SLOW_RESPONSE_DELAY_MS,
  ...listenOptions
}: FixedReportServerOptions = {}): Promise<RunningServer> {
  const app = express();
  app.use(cors({ origin: corsOrigins }), express.json());

  app.post('/fixed/reports', (request, response) => {
    response.json(buildFixedReport(request.body));
  });
  app.post('/slow/reports', (request, response) => {
    const report = buildFixedReport(request.body);
    const timer = setTimeout(() => response.json(report), slowResponseDelayMs);
    response.once('close', () => clearTimeout(timer));
  });
  app.post('/503/reports', (_request, response) => {
    response.status(503).json({ statusCode: 503, message: 'The stand-in is in mode 503' });
  });
  app.post('/400/reports', (_request, response) => {
    response.status(400).json({ statusCode: 400, message: ['The stand-in is in mode 400'] });
  });
  app.post('/banned/reports', (request, response) => {
    response.json({ ...buildFixedReport(request.body), working: ['That shot is a 7/10.'] });
  });

  return startListening(app, listenOptions);
}

/** A valid report must name the request's own findings, so the text is fixed for each request. */
function buildFixedReport(request: ReportRequest): WrittenReport {
  return { ...buildReportDraft(request), modelVersion: 'fixed-report-stand-in' };
}
