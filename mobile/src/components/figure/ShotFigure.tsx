import type { Hand, ShotTypeId } from '@sideon/core/catalog/types';
import type { Phase } from '@sideon/core/swing/types';
import type { ReactElement } from 'react';

import { LineFigure } from './LineFigure';

import { createShotScene } from '~/utils/figure/createScenes';

interface ShotFigureProps {
  shotTypeId: ShotTypeId;
  height: number;
  phase?: Phase;
  hittingHand?: Hand;
}

export function ShotFigure({
  shotTypeId,
  height,
  // At contact a return looks like a forehand drive.
  phase = shotTypeId === 'return' ? 'backswing' : 'contact',
  hittingHand = 'right',
}: ShotFigureProps): ReactElement {
  return <LineFigure scene={createShotScene(shotTypeId, phase, hittingHand)} height={height} />;
}
