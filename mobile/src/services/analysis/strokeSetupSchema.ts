import { ANGLES, HANDS, SHOT_TYPE_IDS } from '@sideon/core/catalog/types';
import { z } from 'zod';

export const strokeSetupSchema = z.object({
  shotTypeId: z.enum(SHOT_TYPE_IDS),
  angle: z.enum(ANGLES),
  hittingHand: z.enum(HANDS),
  isTwoHanded: z.boolean(),
});
