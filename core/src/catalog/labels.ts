import type { Angle, Metric } from './types';

export const METRIC_LABELS: Record<Metric, string> = {
  stance: 'Stance',
  shoulder_turn: 'Shoulder turn',
  weight_transfer: 'Weight transfer',
  contact_point: 'Contact point',
  extension: 'Extension',
  balance: 'Balance',
  follow_through: 'Follow-through',
};

export const ANGLE_LABELS: Record<Angle, string> = {
  side: 'Side',
  front: 'Front',
  behind: 'Behind',
};
