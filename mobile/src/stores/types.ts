import type { PoseTrack } from '@sideon/core/pose/types';
import type { StrokeSetup } from '@sideon/core/stroke/types';
import type { StoreApi } from 'zustand';

import type {
  Analysis,
  AnalysisInputs,
  AnalysisResults,
  ReportSummary,
  RunProgress,
} from '~/services/analysis/types';
import type { Entitlement, Offer, PurchaseOutcome } from '~/services/billing/types';
import type { SourceVideo } from '~/services/video/types';

export type { RunProgress };

/** Actions reject when a write fails; the caller shows the failure. */
export interface AnalysisState {
  loadStatus: 'loading' | 'ready' | 'failed';
  /** Newest first. An entry is replaced by a new object whenever it or its results change. */
  analyses: Analysis[];
  /** Newest first. */
  reportSummaries: ReportSummary[];
  /** Has an entry for the analysis whose frames are being processed. Updates are throttled. */
  progressById: Partial<Record<string, RunProgress>>;
  /**
   * Opens the database, recovers interrupted work and starts the queue. The status is 'ready' once
   * the newest analyses are listed; the older ones follow. It never rejects, and retries after
   * 'failed'.
   */
  loadAnalyses: () => Promise<void>;
  /** For a picked video. Consumes the source file. Rejects with a VideoImportError. */
  createDraft: (source: SourceVideo, setup: StrokeSetup) => Promise<Analysis>;
  /**
   * Call before the camera starts, so that the recording survives a kill. Resolves with the id of
   * its draft. Rejects with an UnsavedRecordingError while the previous recording cannot be saved.
   */
  prepareRecording: (setup: StrokeSetup) => Promise<string>;
  /**
   * Saves the prepared recording as a draft. Rejects with a VideoImportError when the video is
   * unusable and deleted, and with an UnsavedRecordingError when it is kept. A retry omits source.
   */
  saveRecording: (analysisId: string, source?: SourceVideo) => Promise<void>;
  /** Analyze, Re-run and corrections. Resolves once the status is 'extracting'. */
  startAnalysis: (
    analysisId: string,
    changes?: Partial<AnalysisInputs>
  ) => Promise<'started' | 'membership_required'>;
  /** Restores the status and the results from before the run. */
  cancelAnalysis: (analysisId: string) => Promise<void>;
  /** Also discards an unsaved recording that has this id. */
  deleteAnalysis: (analysisId: string) => Promise<void>;
  deleteAllAnalyses: () => Promise<void>;
  loadResults: (analysisId: string) => Promise<AnalysisResults>;
  loadTrack: (resultId: string) => Promise<PoseTrack>;
}

export interface MembershipState {
  /** Null when the store has not been reached within the cache's validity period. */
  entitlement: Entitlement | null;
  refreshEntitlement: () => Promise<void>;
  /** Rejects when the store cannot be reached. */
  loadOffer: () => Promise<Offer>;
  purchaseMembership: () => Promise<PurchaseOutcome | 'unreachable'>;
  restorePurchases: () => Promise<'restored' | 'nothing_to_restore' | 'unreachable'>;
  openSubscriptionManagement: () => Promise<void>;
}

export interface Settings {
  hasCompletedOnboarding: boolean;
  /** The shot picker's most recent choices. */
  lastSetup: StrokeSetup;
  countdownSeconds: number;
  cameraFacing: 'back' | 'front';
}

export interface SettingsState {
  isLoaded: boolean;
  settings: Settings;
  loadSettings: () => Promise<void>;
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
  /** Restores the defaults, except hasCompletedOnboarding. */
  resetSettings: () => Promise<void>;
}

export interface AppStores {
  analysisStore: StoreApi<AnalysisState>;
  membershipStore: StoreApi<MembershipState>;
  settingsStore: StoreApi<SettingsState>;
}
