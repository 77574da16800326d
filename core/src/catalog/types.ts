export const SHOT_TYPE_IDS = [
  'serve',
  'return',
  'forehand_drive',
  'backhand_drive',
  'third_shot_drop',
  'dink',
  'volley',
  'overhead',
] as const;
export type ShotTypeId = (typeof SHOT_TYPE_IDS)[number];

export const ANGLES = ['side', 'front', 'behind'] as const;
export type Angle = (typeof ANGLES)[number];

export const HANDS = ['left', 'right'] as const;
export type Hand = (typeof HANDS)[number];

export const METRICS = [
  'stance',
  'shoulder_turn',
  'weight_transfer',
  'contact_point',
  'extension',
  'balance',
  'follow_through',
] as const;
export type Metric = (typeof METRICS)[number];

export interface ShotType {
  id: ShotTypeId;
  name: string;
  bestAngle: Angle;
  order: number;
  /** Fix step of a report with no issue and no praise. */
  keepCue: string;
  /** Drill of a report with no issue. */
  drill: string;
  /** Location and duration of that drill, for example "Wall drill, 5 min". */
  drillSummary: string;
}

export interface Fault {
  id: string;
  shotTypeId: ShotTypeId;
  name: string;
  whereToSpot: string;
  howToFix: string;
  drill: string;
  revealingAngle: Angle;
  metric: Metric;
  /** Issue text of a report: what the body did, in which phase, and its effect on the shot. */
  observation: string;
  /** Working text of a report, used when the fault is clearly absent. */
  praise: string;
  /** One short imperative sentence, used as a fix step. */
  fixCue: string;
  /** Second fix step of a report in which this fault is the only issue. */
  followUpCue: string;
  /** Fix step of a report that has no issue and praises this fault's absence first. */
  keepCue: string;
  /** Two to four words drawn over the frame that shows the fault. */
  evidenceLabel: string;
  /** Location and duration of the drill, for example "Wall drill, 5 min". */
  drillSummary: string;
}
