import type { Report } from '@sideon/core/report/types';
import type { AnalysisErrorCode, AnalysisErrorDetails } from '@sideon/core/stroke/AnalysisError';

import { applyInputChanges, createStrokeRequest, getInputs, hasSameInputs } from './analysisInputs';
import { createReportSummary } from './createReportSummary';
import type { Analysis, AnalysisInputs, AnalysisRecord, ExtractedResult } from './types';

export type AnalysisEvent =
  | { type: 'runStarted'; changes: Partial<AnalysisInputs> }
  | { type: 'runCancelled' }
  | { type: 'runFailed'; errorCode: AnalysisErrorCode; errorDetails?: AnalysisErrorDetails }
  | { type: 'framesExtracted'; result: ExtractedResult; isOnline: boolean }
  | { type: 'writingStarted' }
  | { type: 'connectionLost' }
  | { type: 'reportWritten'; resultId: string; report: Report }
  | { type: 'appLaunched' };

/** The whole status flow. Returns the same object when the event does not apply to the status. */
export function transitionAnalysis(record: AnalysisRecord, event: AnalysisEvent): AnalysisRecord {
  switch (event.type) {
    case 'runStarted':
      return startRun(record, event.changes);
    case 'runCancelled':
      return cancelRun(record);
    case 'runFailed':
      return record.status === 'extracting' || isAwaitingReport(record)
        ? failRun(record, event.errorCode, event.errorDetails)
        : record;
    case 'framesExtracted':
      return record.status === 'extracting'
        ? {
            ...record,
            status: event.isOnline ? 'writing' : 'queued',
            pendingResultId: event.result.id,
          }
        : record;
    case 'writingStarted':
      return record.status === 'queued' ? { ...record, status: 'writing' } : record;
    case 'connectionLost':
      return requeueReport(record);
    case 'reportWritten':
      return record.status === 'writing' && record.pendingResultId === event.resultId
        ? completeRun(record, event.report)
        : record;
    case 'appLaunched':
      return record.status === 'extracting'
        ? failRun(record, 'extraction_interrupted')
        : requeueReport(record);
  }
}

export function isAwaitingReport({ status }: Analysis): boolean {
  return status === 'queued' || status === 'writing';
}

function startRun(record: AnalysisRecord, changes: Partial<AnalysisInputs>): AnalysisRecord {
  const inputs = applyInputChanges(record, changes);
  const isRepeatedTap =
    record.status === 'extracting' || (isAwaitingReport(record) && hasSameInputs(record, inputs));
  if (isRepeatedTap) {
    return record;
  }
  const restorePoint = {
    // A draft has no result that its inputs must match, so it keeps the window that was chosen.
    ...getInputs(record.status === 'draft' ? inputs : record),
    status: requeueReport(record).status,
    errorCode: record.errorCode,
    errorDetails: record.errorDetails,
    pendingResultId: record.pendingResultId,
  };
  return {
    ...record,
    ...inputs,
    status: 'extracting',
    errorCode: null,
    errorDetails: null,
    restorePoints: [...record.restorePoints, restorePoint],
  };
}

function cancelRun(record: AnalysisRecord): AnalysisRecord {
  const restorePoint = record.restorePoints.at(-1);
  return restorePoint
    ? { ...record, ...restorePoint, restorePoints: record.restorePoints.slice(0, -1) }
    : record;
}

function failRun(
  record: AnalysisRecord,
  errorCode: AnalysisErrorCode,
  errorDetails: AnalysisErrorDetails | null = null
): AnalysisRecord {
  return { ...record, status: 'failed', errorCode, errorDetails, restorePoints: [] };
}

function requeueReport(record: AnalysisRecord): AnalysisRecord {
  return record.status === 'writing' ? { ...record, status: 'queued' } : record;
}

function completeRun(record: AnalysisRecord, report: Report): AnalysisRecord {
  return {
    ...record,
    status: 'done',
    completedResultId: record.pendingResultId,
    pendingResultId: null,
    reportSummary: createReportSummary(record, createStrokeRequest(record), report.issues),
    restorePoints: [],
  };
}
