import { METRICS, type Metric } from '../catalog/types';

const BANNED_PATTERNS = [
  // Matches inside words too: "spine", "generating" and "accelerating" are all rejected.
  /\d+ ?\/ ?10|score|rating|spin|paddle face/i,
  // Marks and grades.
  /\d ?\/ ?\d|\bout of (a )?(\d|five\b|ten\b|hundred\b)|\bscoring\b|\bgrad(e[ds]?|ing)\b/i,
  /\b(rate[ds]?|stars?|dupr)\b|\b\d\.\d+[ -](level|player)\b/i,
  /\b[A-F]([+−]|-(?!\w)|[ -](plus|minus)\b)|\ban? [A-F]\b(?!-\w)/,
  /%|\bper ?cent/i,
  // The paddle and the ball are not tracked.
  /\bpaddle(['’]s)?[\s-]+(face|angle)|\bface of (the|your) paddle\b|\b(open|closed) face\b/i,
  /\bland(s|ed|ing)?\b|\b(in|into) the net\b|\bout of bounds\b/i,
  /\b(ball|shot|it) (went|goes|sail(s|ed)|fl(ew|ies)) (long|wide|out)\b/i,
];

/**
 * Words that count as talk of each metric. Any other metric can be hidden while a fault is
 * reported, so a fault's report text uses the words of its own metric only.
 */
const METRIC_PATTERNS: Record<Metric, RegExp> = {
  stance:
    /\b(stances?|knees?|legs|strides?|base|crouch\w*|squat\w*|feet (\w+ ){0,3}(apart|together|wider?))\b/i,
  shoulder_turn:
    /\b(turn(s|ed|ing)?|rotat\w+|(un)?coil\w*|twist\w*|pivot\w*|unwind\w*|side-on|square|shoulders)\b/i,
  weight_transfer:
    /\b(weight|transfer\w*|momentum|(back|rear|front) foot|hips (\w+ )?(mov|travel|drift|shift)\w*)\b/i,
  contact_point:
    /\b(contact\w*|late|out in front|(meet|meets|meeting|met) the (ball|serve|volley|lob))\b/i,
  extension:
    /\b(exten(d|s)\w*|elbows?|backswings?|take-?back|(straight|bent) arm|arm (\w+ )?(straight\w*|bent))\b/i,
  balance:
    /\b((im|un)?balanc\w+|lean(s|ed|ing)?|tilt\w*|toppl\w+|wobbl\w+|upright|head (\w+ )?(still|steady|level|rose|up|down))\b/i,
  follow_through: /\b(follow\w*[ -]?through|finish\w*)\b/i,
};

export function hasBannedPhrase(text: string): boolean {
  return BANNED_PATTERNS.some((pattern) => pattern.test(text));
}

/** Returns those of `metrics` that the text talks about. */
export function findMentionedMetrics(text: string, metrics: readonly Metric[] = METRICS): Metric[] {
  return metrics.filter((metric) => METRIC_PATTERNS[metric].test(text));
}
