import { reconcileReport } from '@sideon/core/report/reconcileReport';
import type { Report, ReportRequest } from '@sideon/core/report/types';
import { AnalysisError } from '@sideon/core/stroke/AnalysisError';
import type { AxiosInstance } from 'axios';
import axiosRetry, { exponentialDelay } from 'axios-retry';

import { WriterUnreachableError } from './WriterUnreachableError';
import { convertRequestError, isRetryableError } from './requestErrors';

const REQUEST_TIMEOUT_MS = 30_000;
const RETRY_COUNT = 3;
/** Gives delays of 1, 2 and 4 s, each with up to 20% of jitter. */
const RETRY_DELAY_FACTOR_MS = 500;
/** Limits a Retry-After header, because the player is waiting. */
const MAX_RETRY_DELAY_MS = 10_000;

export interface ReportWriter {
  /** Rejects with a WriterUnreachableError, with an AnalysisError, or on abort. */
  writeReport(request: ReportRequest, signal?: AbortSignal): Promise<Report>;
}

/** Installs the retry policy on httpClient, whose baseURL is the address of the backend. */
export function createReportWriter(httpClient: AxiosInstance): ReportWriter {
  axiosRetry(httpClient, {
    retries: RETRY_COUNT,
    retryCondition: isRetryableError,
    retryDelay: (retryCount, error) =>
      Math.min(exponentialDelay(retryCount, error, RETRY_DELAY_FACTOR_MS), MAX_RETRY_DELAY_MS),
    shouldResetTimeout: true,
  });

  return {
    async writeReport(request, signal) {
      let validation = reconcileReport(await postRequest(httpClient, request, signal), request);
      if (!validation.isValid) {
        validation = reconcileReport(await postRequest(httpClient, request, signal), request);
      }
      if (!validation.isValid) {
        throw new AnalysisError(
          'report_invalid',
          `The regenerated report has the violation ${validation.violation}.`
        );
      }
      return { ...validation.report, hidden: request.hidden };
    },
  };
}

async function postRequest(
  httpClient: AxiosInstance,
  request: ReportRequest,
  signal?: AbortSignal
): Promise<unknown> {
  const response = await httpClient
    .post<unknown>('/reports', request, { timeout: REQUEST_TIMEOUT_MS, signal })
    .catch((error: unknown) => {
      throw convertRequestError(error);
    });
  if (String(response.headers['content-type']).includes('text/html')) {
    throw new WriterUnreachableError('A captive portal answered POST /reports with text/html.');
  }
  return response.data;
}
