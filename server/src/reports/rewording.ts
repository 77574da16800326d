import { getShotType } from '@sideon/core/catalog/catalog';
import type { ShotTypeId } from '@sideon/core/catalog/types';
import type { ReportText } from '@sideon/core/report/types';
import { z } from 'zod';

import { isFaithfulRewording } from './isFaithfulRewording';
import type { JsonPrompt } from '../languageModel/chatCompletion';

const INSTRUCTIONS = `You edit a pickleball coach's written feedback for an older club player.
The user message is a JSON object of texts. "working" texts are praise, "issue" texts say what the body did, "fixStep" texts are instructions, and "drill" is an exercise.
Reply with a JSON object that has the same keys. Lightly reword each text so that the report reads as one warm, plain-spoken coach.

Rules for each text:
- Say the same thing. Add no observation, cause, advice or praise, drop none, and move nothing to another key.
- Keep most of the words, and keep about the same length. Keep "you" and the tense.
- Keep, in their order, every number and unit, every negation, and every word of direction or size (such as forward, behind, high, low, straight, bent, long, short). Add none.
- Name no part of the body or of the stroke that the text does not name. Never say left or right.
- Keep the phrase "as far as is comfortable" and its variants.
- Give no mark, grade or percentage. Say nothing of the paddle's angle or where the ball went.
- Use no word that contains "score", "rating" or "spin". That includes "spine", "generating" and "accelerating".
- Write plain English text on one line, with no markup or emoji.
- If you cannot improve a text within these rules, copy it unchanged.

Example: "Your knees had little bend as you dinked, so your arm did the lifting." may become "As you dinked, your knees had little bend, which meant your arm did the lifting."`;

const replySchema = z.record(z.string(), z.unknown());

/** The prompt holds catalog text only. The shot comes last, so that the model can cache the rest. */
export function buildRewordingPrompt(shotTypeId: ShotTypeId, draft: ReportText): JsonPrompt {
  const textsByKey: Record<string, string> = {};
  mapReportTexts(draft, (key, text) => (textsByKey[key] = text));
  const keys = Object.keys(textsByKey);

  return {
    systemMessage: `${INSTRUCTIONS}\n\nThe shot is: ${getShotType(shotTypeId).name}.`,
    userMessage: JSON.stringify(textsByKey),
    replySchema: {
      type: 'object',
      properties: Object.fromEntries(keys.map((key) => [key, { type: 'string' }])),
      required: keys,
      additionalProperties: false,
    },
  };
}

/**
 * Replaces each text of the draft by its rewording, if the reply has a faithful one. The structure
 * is the draft's, so the model cannot add, drop or reorder a finding.
 */
export function applyRewordings(
  draft: ReportText,
  reply: string
): { report: ReportText; acceptedCount: number } {
  const rewordings = parseRewordings(reply);
  let acceptedCount = 0;
  const report = mapReportTexts(draft, (key, draftText) => {
    const rewording = rewordings[key];
    if (typeof rewording !== 'string' || !isFaithfulRewording(draftText, rewording)) {
      return draftText;
    }
    acceptedCount += 1;
    return rewording;
  });
  return { report, acceptedCount };
}

/** A reply that is not a JSON object, such as one cut off at the token limit, has no rewordings. */
function parseRewordings(reply: string): Record<string, unknown> {
  try {
    return replySchema.parse(JSON.parse(reply));
  } catch {
    return {};
  }
}

function mapReportTexts(
  report: ReportText,
  mapText: (key: string, text: string) => string
): ReportText {
  return {
    working: report.working.map((text, index) => mapText(`working${index + 1}`, text)),
    issues: report.issues.map(({ faultId, text }, index) => ({
      faultId,
      text: mapText(`issue${index + 1}`, text),
    })),
    fixSteps: report.fixSteps.map((text, index) => mapText(`fixStep${index + 1}`, text)),
    drill: mapText('drill', report.drill),
  };
}
