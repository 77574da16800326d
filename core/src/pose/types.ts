export const JOINT_NAMES = [
  'nose',
  'left_ear',
  'right_ear',
  'left_shoulder',
  'right_shoulder',
  'left_elbow',
  'right_elbow',
  'left_wrist',
  'right_wrist',
  'left_hip',
  'right_hip',
  'left_knee',
  'right_knee',
  'left_ankle',
  'right_ankle',
  'left_heel',
  'right_heel',
  'left_toe',
  'right_toe',
] as const;
export type JointName = (typeof JOINT_NAMES)[number];

/** A joint is visible in a frame when its confidence is at least this value. */
export const MIN_JOINT_CONFIDENCE = 0.5;

export interface Point {
  x: number;
  y: number;
}

export interface Point3D extends Point {
  z: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Axis-aligned rectangle; x and y are its top-left corner. */
export interface Box extends Point, Size {}

/** Milliseconds from the start of the video file. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** x and y are fractions of the upright frame. A joint outside the frame has confidence 0. */
export interface Joint extends Point {
  name: JointName;
  confidence: number;
}

export interface TrackedJoint extends Joint {
  /** Maximum of the model's heatmap near the joint, 0 to 1. It is low under blur or occlusion. */
  heatmapPeak: number;
  /** Metres from the hip midpoint along the camera's axes: x right, y down, z away. */
  world: Point3D;
}

/** Rotated square crop, in pixels of PoseTrack.frameSize. */
export interface Region {
  centerX: number;
  centerY: number;
  sideLength: number;
  /** Clockwise. */
  rotationRad: number;
}

export interface PoseFrame {
  frameIndex: number;
  /** Presentation time from the start of the video file. */
  tMs: number;
  /** In JOINT_NAMES order, or empty when the player was not found. */
  joints: TrackedJoint[];
  /** Crop that contains the player, or null when the player was not found. */
  region: Region | null;
  /** True when the Heavy model produced the joints. */
  isRefined: boolean;
}

/** One player through every sampled frame of a trim window. */
export interface PoseTrack {
  /** Upright size of the decoded frames in pixels. */
  frameSize: Size;
  frames: PoseFrame[];
}

export interface ExtractionProgress {
  stage: 'tracking' | 'refining';
  completedFrameCount: number;
  totalFrameCount: number;
  /** Most recently completed frame, for a live preview. */
  latestFrame: PoseFrame | null;
}

/** A position on the player, in fractions of the upright frame. */
export interface PlayerPoint extends Point {
  /** Time of the frame that the position refers to; null when it holds for most of the window. */
  tMs: number | null;
}

/** People of similar size in one frame, as boxes in fractions of the upright frame. */
export interface PlayerCandidates {
  tMs: number;
  boxes: Box[];
}

/** Pose inference on one video. Both methods reject with an AnalysisError or on abort. */
export interface PoseExtractor {
  /** Runs the Lite model on every sampled frame of the window. */
  extractPoseFrames(window: TimeRange, playerPoint: PlayerPoint | null): Promise<PoseTrack>;
  /** Returns a copy of the track in which the Heavy model replaced the range's unrefined frames. */
  refinePoseFrames(track: PoseTrack, range: TimeRange): Promise<PoseTrack>;
}
