import type { StrokeSetup } from '@sideon/core/stroke/types';

import type { Analysis } from '~/services/analysis/types';

export function getStrokeSetup({
  shotTypeId,
  angle,
  hittingHand,
  isTwoHanded,
}: Analysis): StrokeSetup {
  return { shotTypeId, angle, hittingHand, isTwoHanded };
}
