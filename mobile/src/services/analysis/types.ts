import type { ShotTypeId } from '@sideon/core/catalog/types';
import type { PlayerPoint, Size } from '@sideon/core/pose/types';
import type { Report } from '@sideon/core/report/types';
import type { AnalysisErrorCode, AnalysisErrorDetails } from '@sideon/core/stroke/AnalysisError';
import type {
  ContactSelection,
  StrokeReading,
  StrokeRequest,
  StrokeSetup,
} from '@sideon/core/stroke/types';

export type AnalysisStatus = 'draft' | 'extracting' | 'queued' | 'writing' | 'done' | 'failed';

/** The inputs of a run that the player can change. */
export interface AnalysisInputs extends StrokeSetup {
  trimStartMs: number;
  trimEndMs: number;
  playerPoint: PlayerPoint | null;
  contactSelection: ContactSelection | null;
}

export interface Analysis extends AnalysisInputs {
  id: string;
  /** Epoch milliseconds. */
  createdAt: number;
  /** Relative to the documents directory. */
  videoPath: string;
  thumbnailPath: string;
  /** Upright. */
  videoSize: Size;
  durationMs: number;
  status: AnalysisStatus;
  errorCode: AnalysisErrorCode | null;
  errorDetails: AnalysisErrorDetails | null;
}

/** The stored output of one run. Its pose frames are loaded separately by id. */
export interface AnalysisResult {
  id: string;
  analysisId: string;
  request: StrokeRequest;
  stroke: StrokeReading;
  /** Null until the writer has answered. */
  report: Report | null;
}

export interface AnalysisResults {
  /** The latest run that has a report. */
  completed: AnalysisResult | null;
  /** A later run whose report is queued, being written or failed. */
  pending: AnalysisResult | null;
}

/** One row for each analysis that has a report. */
export interface ReportSummary {
  analysisId: string;
  createdAt: number;
  shotTypeId: ShotTypeId;
  angle: StrokeSetup['angle'];
  /** In the report's order. */
  faultIds: string[];
}
