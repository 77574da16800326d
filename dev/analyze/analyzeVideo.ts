import { buildReportRequest } from '@sideon/core/report/buildReportRequest';
import type { Report, ReportRequest } from '@sideon/core/report/types';
import { AnalysisError } from '@sideon/core/stroke/AnalysisError';
import { MIN_WINDOW_MS, type StrokeAnalysis, type StrokeRequest } from '@sideon/core/stroke/types';
import { create as createHttpClient } from 'axios';

import { openHarness } from '../harness/openHarness';
import { startBackend } from '../standIns/servers/startBackend';

import { createReportWriter } from '~/services/reportWriter/createReportWriter';

/** A failure of the report writer keeps the analysis that preceded it. */
export type AnalyzeOutcome =
  | { analysis: StrokeAnalysis; report: Report; error: null }
  | { analysis: StrokeAnalysis | null; report: null; error: AnalysisError };

interface MeasuredVideo {
  analysis: StrokeAnalysis;
  reportRequest: ReportRequest;
}

async function measureVideo(videoPath: string, request: StrokeRequest): Promise<MeasuredVideo> {
  const harness = await openHarness();
  try {
    const video = await harness.openVideo(videoPath);
    const window = { ...request.window, endMs: Math.min(request.window.endMs, video.durationMs) };
    if (window.endMs - window.startMs < MIN_WINDOW_MS) {
      throw new AnalysisError(
        'video_too_short',
        `The video ends at ${video.durationMs} ms, and the window starts at ${window.startMs} ms.`
      );
    }
    const analysis = await video.analyzeStroke({ ...request, window });
    return { analysis, reportRequest: buildReportRequest({ ...request, window }, analysis.stroke) };
  } finally {
    await harness.close();
  }
}

async function writeReport(reportRequest: ReportRequest): Promise<Report> {
  const backend = await startBackend();
  try {
    // The backend is on loopback, so a proxy from the environment must not be used.
    const httpClient = createHttpClient({ baseURL: backend.url, proxy: false });
    return await createReportWriter(httpClient).writeReport(reportRequest);
  } finally {
    await backend.close();
  }
}

/** Runs the app's pipeline in Chromium, then has the real backend write the report. */
export async function analyzeVideo(
  videoPath: string,
  request: StrokeRequest
): Promise<AnalyzeOutcome> {
  let measuredVideo: MeasuredVideo | null = null;
  try {
    measuredVideo = await measureVideo(videoPath, request);
    const report = await writeReport(measuredVideo.reportRequest);
    return { analysis: measuredVideo.analysis, report, error: null };
  } catch (cause) {
    const fallbackCode = measuredVideo ? 'writer_unavailable' : 'extraction_interrupted';
    const error =
      cause instanceof AnalysisError
        ? cause
        : new AnalysisError(fallbackCode, String(cause), { cause });
    return { analysis: measuredVideo?.analysis ?? null, report: null, error };
  }
}
