import { findMentionedMetrics, hasBannedPhrase } from '@sideon/core/report/textRules';
import { MAX_TEXT_LENGTH } from '@sideon/core/report/validateReport';

import { listKeyTerms } from './keyTerms';

/** One line of English text: no markup, link, emoji or other script. */
const PLAIN_TEXT_PATTERN = /^[A-Za-z0-9 ,.;:!?'’"“”()–—-]+$/;
/** Share of each text's content words that the other must have too. */
const MIN_SHARED_WORD_FRACTION = 0.7;
/** Shorter words are mostly articles and prepositions. Longer ones are compared by this prefix. */
const STEM_LENGTH = 4;

/**
 * Decides whether `rewording` may replace `draftText`. It compares words, not meaning, and leans
 * toward refusal: a wrong refusal only leaves the draft's text in place.
 */
export function isFaithfulRewording(draftText: string, rewording: string): boolean {
  if (rewording === draftText) {
    return true;
  }
  if (
    rewording.length > MAX_TEXT_LENGTH ||
    !PLAIN_TEXT_PATTERN.test(rewording) ||
    hasBannedPhrase(rewording)
  ) {
    return false;
  }

  // The draft never mentions a hidden metric, so this also keeps those out.
  const rewordedMetrics = findMentionedMetrics(rewording);
  if (findMentionedMetrics(draftText, rewordedMetrics).length < rewordedMetrics.length) {
    return false;
  }

  const draftWords = splitWords(draftText);
  const rewordedWords = splitWords(rewording);
  return (
    listKeyTerms(draftWords).join() === listKeyTerms(rewordedWords).join() &&
    hasSharedContent(draftWords, rewordedWords)
  );
}

function splitWords(text: string): string[] {
  const expandedText = text.toLowerCase().replace(/n['’]t\b/g, ' not');
  return expandedText.match(/[a-z]+|\d+/g) ?? [];
}

function hasSharedContent(draftWords: string[], rewordedWords: string[]): boolean {
  const draftStems = collectStems(draftWords);
  const rewordedStems = collectStems(rewordedWords);
  const sharedCount = [...draftStems].filter((stem) => rewordedStems.has(stem)).length;
  return sharedCount >= MIN_SHARED_WORD_FRACTION * Math.max(draftStems.size, rewordedStems.size);
}

function collectStems(words: string[]): Set<string> {
  return new Set(
    words.filter((word) => word.length >= STEM_LENGTH).map((word) => word.slice(0, STEM_LENGTH))
  );
}
