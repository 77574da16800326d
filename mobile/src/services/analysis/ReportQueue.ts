import { buildReportRequest } from '@sideon/core/report/buildReportRequest';
import { AnalysisError } from '@sideon/core/stroke/AnalysisError';
import pLimit from 'p-limit';

import type { AnalysisRepository } from './AnalysisRepository';
import { createFailureEvent } from './createFailureEvent';
import { isAwaitingReport } from './transitionAnalysis';
import type { AnalysisRecord } from './types';

import type { AppServices } from '~/services/AppServices';
import { checkIsOnline } from '~/services/network/checkIsOnline';
import { WriterUnreachableError } from '~/services/reportWriter/WriterUnreachableError';
import type { ReportWriter } from '~/services/reportWriter/createReportWriter';
import { logError } from '~/utils/logError';

/** Makes up for a missed network event, and for a connection that only appears to be up. */
export const RETRY_INTERVAL_MS = 15_000;

type QueueServices = Pick<AppServices, 'appLifecycle' | 'networkMonitor'>;

interface ActiveRequest {
  resultId: string | null;
  controller: AbortController;
}

/** Requests the reports of the 'queued' and 'writing' analyses, one at a time and oldest first. */
export class ReportQueue {
  private readonly limit = pLimit(1);
  /** A drain that has not begun. Later triggers join it instead of adding their own. */
  private scheduledDrain: Promise<void> | null = null;
  private activeRequest: ActiveRequest | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  /** By result, not by analysis: cancelling a correction puts an earlier result in its place. */
  private awaitingResultIds = new Set<string | null>();

  constructor(
    private readonly repository: AnalysisRepository,
    private readonly reportWriter: ReportWriter,
    private readonly services: QueueServices
  ) {}

  /** Call once, after all records are loaded. */
  start(): void {
    this.services.appLifecycle.subscribe((isActive) => {
      if (isActive) {
        void this.drainQueue();
      }
    });
    this.services.networkMonitor.subscribe((isOnline) => {
      if (isOnline) {
        void this.drainQueue();
      }
    });
    this.repository.subscribe(() => this.handleRecordsChange());
    this.handleRecordsChange();
  }

  /** Resolves when no report is awaited or the writer cannot be reached. It never rejects. */
  drainQueue(): Promise<void> {
    this.scheduledDrain ??= this.limit(async () => {
      this.scheduledDrain = null;
      await this.requestAllReports();
      this.updateRetryTimer();
    });
    return this.scheduledDrain;
  }

  private handleRecordsChange(): void {
    const previousIds = this.awaitingResultIds;
    const currentIds = this.getAwaitingRecords().map((record) => record.pendingResultId);
    this.awaitingResultIds = new Set(currentIds);
    if (this.activeRequest && !this.awaitingResultIds.has(this.activeRequest.resultId)) {
      this.activeRequest.controller.abort();
    }
    if (currentIds.some((resultId) => !previousIds.has(resultId))) {
      void this.drainQueue();
    } else if (currentIds.length === 0) {
      clearTimeout(this.retryTimer);
    }
  }

  private async requestAllReports(): Promise<void> {
    while (this.awaitingResultIds.size > 0) {
      const isConnected =
        (await checkIsOnline(this.services.networkMonitor)) && (await this.requestOldestReport());
      if (!isConnected) {
        // The drain stops, because a later analysis must not overtake this one.
        for (const { id } of this.getAwaitingRecords()) {
          await this.repository.applyEvent(id, { type: 'connectionLost' });
        }
        return;
      }
    }
  }

  /** Resolves with false when the writer could not be reached. */
  private async requestOldestReport(): Promise<boolean> {
    const oldest = this.getAwaitingRecords().at(-1);
    if (!oldest) {
      return true;
    }
    const analysisId = oldest.id;
    const controller = new AbortController();
    this.activeRequest = { resultId: oldest.pendingResultId, controller };
    try {
      await this.requestReport(analysisId, controller.signal);
    } catch (error) {
      if (error instanceof WriterUnreachableError) {
        return false;
      }
      if (!controller.signal.aborted && !(error instanceof AnalysisError)) {
        logError(`Writing the report of analysis ${analysisId} failed.`, error);
      }
      const event = createFailureEvent(error, 'writer_unavailable');
      await this.repository.applyEvent(analysisId, event, controller.signal);
    } finally {
      this.activeRequest = null;
    }
    return true;
  }

  private async requestReport(analysisId: string, signal: AbortSignal): Promise<void> {
    await this.repository.applyEvent(analysisId, { type: 'writingStarted' }, signal);
    const { pending } = await this.repository.loadResults(analysisId);
    if (pending === null) {
      throw new Error(`Analysis ${analysisId} has no pending result.`);
    }
    const request = buildReportRequest(pending.request, pending.stroke);
    const report = await this.reportWriter.writeReport(request, signal);
    const event = { type: 'reportWritten', resultId: pending.id, report } as const;
    await this.repository.applyEvent(analysisId, event, signal);
  }

  private updateRetryTimer(): void {
    clearTimeout(this.retryTimer);
    if (this.awaitingResultIds.size > 0) {
      this.retryTimer = setTimeout(() => this.drainQueue(), RETRY_INTERVAL_MS);
    }
  }

  private getAwaitingRecords(): AnalysisRecord[] {
    return this.repository.getRecords().filter(isAwaitingReport);
  }
}
