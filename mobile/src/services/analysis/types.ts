import type { ShotTypeId } from '@sideon/core/catalog/types';
import type { ExtractionProgress, PlayerPoint, Size } from '@sideon/core/pose/types';
import type { Report } from '@sideon/core/report/types';
import type { AnalysisErrorCode, AnalysisErrorDetails } from '@sideon/core/stroke/AnalysisError';
import type {
  ContactSelection,
  StrokeAnalysis,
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
  /** Null when the thumbnail could not be created. */
  thumbnailPath: string | null;
  /** Upright. */
  videoSize: Size;
  durationMs: number;
  status: AnalysisStatus;
  errorCode: AnalysisErrorCode | null;
  errorDetails: AnalysisErrorDetails | null;
}

/** What a draft needs besides its video. It is also the stored format of the recording manifest. */
export interface DraftDetails {
  analysisId: string;
  /** Epoch milliseconds. */
  createdAt: number;
  setup: StrokeSetup;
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

/** The output of an extraction, before it is stored. */
export interface ExtractedResult extends StrokeAnalysis {
  id: string;
  request: StrokeRequest;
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

/** The fields that a run changes and that Cancel restores. */
export interface RestorePoint extends AnalysisInputs {
  status: AnalysisStatus;
  errorCode: AnalysisErrorCode | null;
  errorDetails: AnalysisErrorDetails | null;
  pendingResultId: string | null;
}

/** An analysis with the fields that only the services use. */
export interface AnalysisRecord extends Analysis {
  completedResultId: string | null;
  pendingResultId: string | null;
  /** Describes the completed result. */
  reportSummary: ReportSummary | null;
  /** One for each unfinished run, latest last. A correction can start while a run is queued. */
  restorePoints: RestorePoint[];
}

export interface RunProgress extends ExtractionProgress {
  /** Monotonic over both stages, 0 to 1. */
  completedFraction: number;
  /** Null until enough frames are complete to estimate it. */
  remainingMs: number | null;
}
