import { formatRatio } from './ratio';
import type { Evaluation } from './runEvaluation';

function formatTable(rows: string[][]): string {
  const widths = rows[0].map((_, column) => Math.max(...rows.map((row) => row[column].length)));
  return rows
    .map((row) =>
      row
        .map((cell, column) => cell.padEnd(widths[column]))
        .join('  ')
        .trimEnd()
    )
    .join('\n');
}

function formatNumber(value: number | null, digitCount: number): string {
  return value?.toFixed(digitCount) ?? '-';
}

function listTargetRows(evaluation: Evaluation): string[][] {
  const { keypoints, footage, mocap, generated, consistentVariants } = evaluation;
  const foundCount = Math.round(keypoints.foundRatio * keypoints.imageCount);
  return [
    ['Measure', 'Result', 'Target'],
    ['Player found', formatRatio({ count: foundCount, total: keypoints.imageCount }), '99%'],
    ['PCK@0.2', formatNumber(keypoints.pck, 3), '0.83'],
    [
      'Contact within 100 ms, real-time side and oblique',
      formatRatio(footage.realTimeSideContacts),
      '90%',
    ],
    ['Contact within 100 ms, all clips', formatRatio(footage.contacts), '80%'],
    [
      'Faults that are false in 3D, motion capture',
      formatRatio(mocap.all.falseFaults),
      '5% or fewer',
    ],
    ['Clear faults detected, motion capture', formatRatio(mocap.all.detectedFaults), '70%'],
    ['Clear faults detected, generated swings', formatRatio(generated.detectedFaults), '70%'],
    ['Ball-side clips with 6 of 7 metrics readable', formatRatio(footage.readableClips), 'all'],
    ['Same issues mirrored and at 24, 30 and 60 fps', formatRatio(consistentVariants), '90%'],
    ['Setup mismatch on a correct real clip', formatRatio(footage.falseMismatches), ''],
  ];
}

function listCaseRows({ mocap, generated }: Evaluation): string[][] {
  const groups = {
    'Motion capture': mocap.all,
    '  held-out players': mocap.heldOut,
    '  high-performance players': mocap.highPerformance,
    '  regular players': mocap.regular,
    'Generated swings': generated,
  };
  return [
    ['Clips', 'False faults', 'Clear faults detected', 'Failed', 'Setup mismatch', 'Issues a clip'],
    ...Object.entries(groups).map(([label, scores]) => [
      label,
      formatRatio(scores.falseFaults),
      formatRatio(scores.detectedFaults),
      formatRatio(scores.failedClips),
      formatRatio(scores.falseMismatches),
      formatNumber(scores.meanIssueCount, 2),
    ]),
  ];
}

function listMeasurementRows({ measurements }: Evaluation): string[][] {
  return [
    [
      'Measurement',
      'Read',
      'Median error',
      'p90 error',
      'Margin',
      'False faults',
      'Clear faults detected',
    ],
    ...measurements.map((scores) => [
      scores.name,
      formatRatio(scores.readClips),
      ...[scores.medianError, scores.p90Error, scores.margin].map((value) =>
        formatNumber(value, scores.name.endsWith('Deg') ? 0 : 2)
      ),
      formatRatio(scores.falseFaults),
      formatRatio(scores.detectedFaults),
    ]),
  ];
}

function listClipRows({ clips, variants }: Evaluation): string[][] {
  return [
    ['Real clip', 'Contact error (ms)', 'Metrics', 'Issues', 'Variants that differ'],
    ...clips.map((clip) => [
      clip.fileName,
      formatNumber(clip.contactErrorMs, 0),
      String(clip.readableMetricCount),
      clip.errorCode ?? (clip.issueFaultIds.join(', ') || '-'),
      variants
        .filter(({ fileName, isConsistent }) => fileName === clip.fileName && !isConsistent)
        .map(({ variant }) => variant)
        .join(', '),
    ]),
  ];
}

export function formatEvaluation(evaluation: Evaluation): string {
  return [listTargetRows, listCaseRows, listMeasurementRows, listClipRows]
    .map((listRows) => formatTable(listRows(evaluation)))
    .join('\n\n');
}
