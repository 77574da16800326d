import type { SetupMismatch, StrokeSetup } from '@sideon/core/stroke/types';

import { ANGLE_PHRASES } from './angleText';

export interface MismatchPrompt {
  title: string;
  message: string;
  actionLabel: string;
  changes: Partial<StrokeSetup>;
}

export function getMismatchPrompt({ field, suggestedValue }: SetupMismatch): MismatchPrompt {
  if (field === 'hittingHand') {
    return {
      title: `Is the paddle in your ${suggestedValue} hand?`,
      message: `Your ${suggestedValue} arm makes the swing in this clip, but you chose the other hand.`,
      actionLabel: `Use ${suggestedValue} hand`,
      changes: { hittingHand: suggestedValue },
    };
  }
  const phrase = ANGLE_PHRASES[suggestedValue];
  return {
    title: `Was this filmed ${phrase}?`,
    message: `The clip looks filmed ${phrase}, but you chose another camera angle.`,
    actionLabel: `Use ${suggestedValue} angle`,
    changes: { angle: suggestedValue },
  };
}
