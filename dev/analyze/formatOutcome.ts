import { METRIC_LABELS } from '@sideon/core/catalog/labels';
import type { MetricReading } from '@sideon/core/metrics/types';
import type { Joint, PoseFrame } from '@sideon/core/pose/types';
import type { Report } from '@sideon/core/report/types';
import type { AnalysisError, AnalysisErrorCode } from '@sideon/core/stroke/AnalysisError';
import type { SetupMismatch } from '@sideon/core/stroke/types';

import type { AnalyzeOutcome } from './analyzeVideo';

import { FAILURE_CONTENTS } from '~/utils/text/failureContents';

interface PublicPoseFrame {
  frameIndex: number;
  tMs: number;
  joints: Joint[];
}

/** The output of `analyze --json`. It is a public interface. */
export interface AnalyzeJson {
  status: 'done' | 'failed';
  errorCode: AnalysisErrorCode | null;
  contactMs: number | null;
  poseFrames: PublicPoseFrame[] | null;
  readings: MetricReading[] | null;
  report: Report | null;
  elapsedMs: number;
}

function toPublicFrame({ frameIndex, tMs, joints }: PoseFrame): PublicPoseFrame {
  return {
    frameIndex,
    tMs,
    joints: joints.map(({ name, x, y, confidence }) => ({ name, x, y, confidence })),
  };
}

export function createAnalyzeJson(
  { analysis, report, error }: AnalyzeOutcome,
  elapsedMs: number
): AnalyzeJson {
  return {
    status: error ? 'failed' : 'done',
    errorCode: error?.code ?? null,
    contactMs: analysis?.stroke.swing.contactMs ?? null,
    poseFrames: analysis?.track.frames.map(toPublicFrame) ?? null,
    readings: analysis?.stroke.readings ?? null,
    report,
    elapsedMs: Math.round(elapsedMs),
  };
}

function formatSection(title: string, lines: string[]): string {
  return [title, ...lines.map((line) => `  ${line}`)].join('\n');
}

function formatBullets(items: string[], emptyText: string): string[] {
  return items.length === 0 ? [emptyText] : items.map((item) => `- ${item}`);
}

export function formatReport(report: Report, contactMs: number): string {
  const hiddenTexts = report.hidden.map(
    ({ metric, reason }) => `${METRIC_LABELS[metric]}: ${reason}`
  );
  return [
    `Contact at ${contactMs} ms`,
    formatSection(
      'Working',
      report.working.map((text) => `- ${text}`)
    ),
    formatSection(
      'Issues',
      formatBullets(
        report.issues.map(({ text }) => text),
        'No clear issues.'
      )
    ),
    formatSection(
      'Fix steps',
      report.fixSteps.map((step, index) => `${index + 1}. ${step}`)
    ),
    formatSection('Drill', [report.drill]),
    formatSection('Camera hid', formatBullets(hiddenTexts, 'Nothing.')),
  ].join('\n\n');
}

export function formatSetupMismatch({ field, suggestedValue }: SetupMismatch): string {
  return `The clip fits ${field === 'angle' ? '--angle' : '--hand'} ${suggestedValue} better.`;
}

/** Returns the app's message, the technical cause, and the options that would correct it. */
export function formatFailure({ code, message, details }: AnalysisError): string {
  const playerOptions = (details.playerCandidates?.boxes ?? []).map(
    ({ x, y, width, height }) =>
      `--player ${(x + width / 2).toFixed(2)},${(y + height / 2).toFixed(2)}`
  );
  return formatSection(`Failed (${code}): ${FAILURE_CONTENTS[code].message}`, [
    message,
    ...(playerOptions.length > 0 ? [`Select the player with ${playerOptions.join(' or ')}.`] : []),
    ...(details.setupMismatch ? [formatSetupMismatch(details.setupMismatch)] : []),
  ]);
}
