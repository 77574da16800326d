import { FAULTS, SHOT_TYPES } from './catalog';
import type { Fault } from './types';
import { findMentionedMetrics, hasBannedPhrase } from '../report/textRules';

/** Fields that a report or its screen can show. */
const REPORT_FIELDS = [
  'name',
  'observation',
  'praise',
  'fixCue',
  'followUpCue',
  'keepCue',
  'drill',
  'evidenceLabel',
] as const;
const TEXT_FIELDS = [...REPORT_FIELDS, 'whereToSpot', 'howToFix'] as const;

const ALL_TEXTS = [
  ...FAULTS.flatMap((fault) => TEXT_FIELDS.map((field) => fault[field])),
  ...SHOT_TYPES.flatMap(({ keepCue, drill }) => [keepCue, drill]),
];
const DRILLS = [...FAULTS, ...SHOT_TYPES].map(({ drill }) => drill);

function joinReportTexts(fault: Fault): string {
  return REPORT_FIELDS.map((field) => fault[field]).join('\n');
}

describe('catalog text', () => {
  it('fills every field', () => {
    expect(ALL_TEXTS.filter((text) => !text?.trim())).toEqual([]);
  });

  it('has no banned phrase', () => {
    expect(ALL_TEXTS.filter(hasBannedPhrase)).toEqual([]);
  });

  it('names neither left nor right, so it holds for either hand', () => {
    const handedPattern = /\b(left|right)[ -](hand|arm|foot|leg|knee|hip|shoulder|side)/i;

    expect(ALL_TEXTS.filter((text) => handedPattern.test(text))).toEqual([]);
  });

  it.each(['name', 'whereToSpot', 'howToFix', 'drill', 'observation', 'praise', 'fixCue'] as const)(
    'gives each fault its own %s',
    (field) => {
      expect(new Set(FAULTS.map((fault) => fault[field])).size).toBe(FAULTS.length);
    }
  );

  it.each(FAULTS)('mentions no other metric in the report text of $id', (fault) => {
    const mentionedMetrics = findMentionedMetrics(joinReportTexts(fault));

    expect(mentionedMetrics.filter((metric) => metric !== fault.metric)).toEqual([]);
  });

  it('mentions the shoulders in the report text of shoulder-turn faults only', () => {
    const faults = FAULTS.filter((fault) => /shoulder/i.test(joinReportTexts(fault)));

    expect(faults.filter(({ metric }) => metric !== 'shoulder_turn')).toEqual([]);
  });

  it('keeps each evidence label to between two and four words', () => {
    const labels = FAULTS.map(({ evidenceLabel }) => evidenceLabel);

    expect(labels.filter((label) => !/^\S+( \S+){1,3}$/.test(label))).toEqual([]);
  });

  it('gives each drill a count or a time', () => {
    const countPattern =
      /\b(three|four|five|six|eight|ten|twelve|\w+teen|twenty|thirty|minutes?)\b/i;

    expect(DRILLS.filter((drill) => !countPattern.test(drill))).toEqual([]);
  });

  it('asks for no partner, equipment or backpedalling in a drill', () => {
    const requirementPattern = /partner|friend|machine|\bcones?\b|towel|backpedal|backward/i;

    expect(DRILLS.filter((drill) => requirementPattern.test(drill))).toEqual([]);
  });

  it('summarizes each drill as a location and a duration', () => {
    const summaries = [...FAULTS, ...SHOT_TYPES].map(({ drillSummary }) => drillSummary);

    expect(summaries.filter((text) => !/^(Wall|Court) drill, \d+ min$/.test(text))).toEqual([]);
  });

  it.each(FAULTS.filter(({ id }) => /knee_flexion$|^overhead_/.test(id)))(
    'limits the drill of $id to what is comfortable',
    ({ drill }) => {
      expect(drill).toMatch(/as is comfortable/);
    }
  );
});
