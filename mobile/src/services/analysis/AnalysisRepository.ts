import type { PoseTrack } from '@sideon/core/pose/types';

import { saveTransition } from './saveTransition';
import { type AnalysisEvent, transitionAnalysis } from './transitionAnalysis';
import type { AnalysisRecord, AnalysisResults } from './types';

import type { Database } from '~/services/database/Database';
import { deleteAnalysis, insertAnalysis, selectAnalyses } from '~/services/database/analysisTable';
import { deleteAllRows } from '~/services/database/deleteAllRows';
import { selectResult, selectTrack } from '~/services/database/resultTable';
import { logError } from '~/utils/logError';

/**
 * These events take effect even when the disk refuses the write, so that no run appears stuck.
 * They carry no result, and the next launch recovers from the status that is still stored.
 */
const RECOVERABLE_EVENT_TYPES: AnalysisEvent['type'][] = [
  'runFailed',
  'writingStarted',
  'connectionLost',
];

/**
 * The analyses in memory, written through to the database. Each change is computed, stored and
 * announced within one database task, so changes never interleave.
 */
export class AnalysisRepository {
  private records: AnalysisRecord[] = [];
  private readonly listeners = new Set<() => void>();

  constructor(private readonly database: Database) {}

  /** Newest first. */
  getRecords(): AnalysisRecord[] {
    return this.records;
  }

  findRecord(analysisId: string): AnalysisRecord | undefined {
    return this.records.find((record) => record.id === analysisId);
  }

  subscribe(listener: () => void): void {
    this.listeners.add(listener);
  }

  /** Loads all analyses, or the newest maxCount, and recovers those of an interrupted run. */
  loadRecords(maxCount?: number): Promise<void> {
    return this.database.runTask(async (connection) => {
      const loadedById = new Map(this.records.map((record) => [record.id, record]));
      const storedRecords = await selectAnalyses(connection, maxCount);
      this.setRecords(
        storedRecords.map(
          (stored) =>
            loadedById.get(stored.id) ?? transitionAnalysis(stored, { type: 'appLaunched' })
        )
      );
    });
  }

  addRecord(record: AnalysisRecord): Promise<void> {
    return this.database.runTask(async (connection) => {
      await insertAnalysis(connection, record);
      // A recovered recording can be older than a video that was imported in the meantime.
      const newer = this.records.filter(({ createdAt }) => createdAt > record.createdAt);
      this.setRecords([...newer, record, ...this.records.slice(newer.length)]);
    });
  }

  /** Drops the event when the analysis is deleted or the signal of the event's run is aborted. */
  applyEvent(analysisId: string, event: AnalysisEvent, signal?: AbortSignal): Promise<void> {
    return this.database.runTask(async (connection) => {
      const previous = this.findRecord(analysisId);
      if (!previous || signal?.aborted) {
        return;
      }
      const next = transitionAnalysis(previous, event);
      if (next === previous) {
        return;
      }
      try {
        await saveTransition(connection, next, event);
      } catch (error) {
        if (!RECOVERABLE_EVENT_TYPES.includes(event.type)) {
          throw error;
        }
        logError(`Saving event ${event.type} of analysis ${analysisId} failed.`, error);
      }
      this.setRecords(this.records.map((record) => (record === previous ? next : record)));
    });
  }

  deleteRecord(analysisId: string): Promise<void> {
    return this.database.runTask(async (connection) => {
      await deleteAnalysis(connection, analysisId);
      this.setRecords(this.records.filter((record) => record.id !== analysisId));
    });
  }

  deleteAllRecords(): Promise<void> {
    return this.database.runTask(async (connection) => {
      await deleteAllRows(connection);
      this.setRecords([]);
    });
  }

  /** Empties the write-ahead log, which holds copies of deleted rows that secure_delete misses. */
  eraseDeletedRows(): Promise<void> {
    return this.database.runTask((connection) =>
      connection.execAsync('PRAGMA wal_checkpoint(TRUNCATE)')
    );
  }

  loadResults(analysisId: string): Promise<AnalysisResults> {
    return this.database.runTask(async (connection) => {
      const { completedResultId, pendingResultId } = this.findRecord(analysisId) ?? {};
      return {
        completed: completedResultId ? await selectResult(connection, completedResultId) : null,
        pending: pendingResultId ? await selectResult(connection, pendingResultId) : null,
      };
    });
  }

  loadTrack(resultId: string): Promise<PoseTrack> {
    return this.database.runTask((connection) => selectTrack(connection, resultId));
  }

  private setRecords(records: AnalysisRecord[]): void {
    this.records = records;
    this.listeners.forEach((listener) => listener());
  }
}
