import type { Hand } from '@sideon/core/catalog/types';

import { animateSwing } from './animateSwing';
import { createBounds, type FaultOptions } from './createBounds';
import { fitSwingStyle } from './fitSwingStyle';
import { measureSwing } from './measureSwing';
import { mirrorMotion } from './skeleton';
import { SWING_STYLES, TWO_HANDED_BACKHAND_STYLE } from './swingStyles';
import type { Motion } from './types';

export interface SwingOptions extends FaultOptions {
  hittingHand: Hand;
  contactTimesMs: readonly number[];
}

/**
 * Returns a swing that clearly shows the faults in `faultIds` and none of the shot's others,
 * except that a late contact can bring a long backswing with it.
 */
export function createSwingMotion(options: SwingOptions): Motion {
  const { shotTypeId, hittingHand, isTwoHanded, contactTimesMs } = options;
  const style = fitSwingStyle(
    isTwoHanded ? TWO_HANDED_BACKHAND_STYLE : SWING_STYLES[shotTypeId],
    createBounds(options),
    (candidate) =>
      measureSwing(
        animateSwing(candidate, isTwoHanded, contactTimesMs),
        { shotTypeId, hittingHand: 'right' },
        contactTimesMs[0]
      ).measurements
  );
  const motion = animateSwing(style, isTwoHanded, contactTimesMs);
  return hittingHand === 'right' ? motion : mirrorMotion(motion);
}
