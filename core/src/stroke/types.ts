import type { Angle, Hand, ShotTypeId } from '../catalog/types';
import type { HiddenMetric, Measurements, MetricReading } from '../metrics/types';
import type { PlayerPoint, PoseTrack, TimeRange } from '../pose/types';
import type { Swing } from '../swing/types';

export const MIN_WINDOW_MS = 1_000;
export const MAX_WINDOW_MS = 20_000;

/** What the player declares about a clip. */
export interface StrokeSetup {
  shotTypeId: ShotTypeId;
  angle: Angle;
  hittingHand: Hand;
  isTwoHanded: boolean;
}

/** A declared value that the pose contradicts, with the value that fits. */
export type SetupMismatch =
  { field: 'hittingHand'; suggestedValue: Hand } | { field: 'angle'; suggestedValue: Angle };

/** The player's override of the automatically selected swing. */
export interface ContactSelection {
  /** 'swing' selects the detected swing nearest to tMs; 'frame' fixes contact at tMs. */
  kind: 'swing' | 'frame';
  tMs: number;
}

export interface StrokeRequest {
  setup: StrokeSetup;
  window: TimeRange;
  playerPoint: PlayerPoint | null;
  contactSelection: ContactSelection | null;
}

/** Everything read from one swing. It is JSON-serializable. */
export interface StrokeReading {
  swing: Swing;
  /** Every swing found in the window in time order, the selected one included. */
  detectedSwings: Swing[];
  /** Image side toward which the player hits; null unless filmed from the side. */
  netDirection: 'left' | 'right' | null;
  measurements: Measurements;
  readings: MetricReading[];
  hidden: HiddenMetric[];
  setupMismatch: SetupMismatch | null;
}

export interface StrokeAnalysis {
  track: PoseTrack;
  stroke: StrokeReading;
}
