export const PHASES = ['ready', 'backswing', 'contact', 'finish'] as const;
export type Phase = (typeof PHASES)[number];

/** Each time equals the tMs of one frame of the track, and the times do not decrease. */
export interface Swing {
  readyMs: number;
  backswingMs: number;
  contactMs: number;
  finishMs: number;
}
