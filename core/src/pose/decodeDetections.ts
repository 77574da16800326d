import { DETECTOR_INPUT } from './inference';
import { createBodyRegion, mapCropToFrame } from './regions';
import type { Box, Point, Region } from './types';
import { applySigmoid, getSum } from '../math/arithmetic';

/** Below the model's usual 0.5, because the landmark model confirms every detection. */
const MIN_DETECTION_SCORE = 0.3;
const MIN_DETECTION_LOGIT = Math.log(MIN_DETECTION_SCORE / (1 - MIN_DETECTION_SCORE));
/** Rows whose face boxes overlap by more than this describe the same person. */
const MIN_MERGE_IOU = 0.3;
const ROW_LENGTH = 12;
const ANCHOR_LAYERS = [
  { gridSize: 28, anchorsPerCell: 2 },
  { gridSize: 14, anchorsPerCell: 2 },
  { gridSize: 7, anchorsPerCell: 6 },
];

export interface Detection {
  score: number;
  region: Region;
}

/** One row of the detector's output, in fractions of the crop. */
interface DetectorRow {
  score: number;
  faceBox: Box;
  hipCenter: Point;
  scalePoint: Point;
}

function getAnchorCenter(anchorIndex: number): Point {
  let indexInLayer = anchorIndex;
  for (const { gridSize, anchorsPerCell } of ANCHOR_LAYERS) {
    const cellIndex = Math.floor(indexInLayer / anchorsPerCell);
    if (cellIndex < gridSize * gridSize) {
      return {
        x: ((cellIndex % gridSize) + 0.5) / gridSize,
        y: (Math.floor(cellIndex / gridSize) + 0.5) / gridSize,
      };
    }
    indexInLayer -= gridSize * gridSize * anchorsPerCell;
  }
  throw new RangeError(`anchorIndex ${anchorIndex} exceeds the detector's anchor count.`);
}

function decodeRow(rows: Float32Array, anchorIndex: number, logit: number): DetectorRow {
  const anchor = getAnchorCenter(anchorIndex);
  const [faceX, faceY, width, height, hipX, hipY, scaleX, scaleY] = Array.from(
    rows.subarray(anchorIndex * ROW_LENGTH, (anchorIndex + 1) * ROW_LENGTH),
    (value) => value / DETECTOR_INPUT.sideLength
  );
  return {
    score: applySigmoid(logit),
    faceBox: { x: anchor.x + faceX - width / 2, y: anchor.y + faceY - height / 2, width, height },
    hipCenter: { x: anchor.x + hipX, y: anchor.y + hipY },
    scalePoint: { x: anchor.x + scaleX, y: anchor.y + scaleY },
  };
}

function getIntersectionOverUnion(first: Box, second: Box): number {
  const right = Math.min(first.x + first.width, second.x + second.width);
  const bottom = Math.min(first.y + first.height, second.y + second.height);
  const intersection =
    Math.max(0, right - Math.max(first.x, second.x)) *
    Math.max(0, bottom - Math.max(first.y, second.y));
  return intersection / (first.width * first.height + second.width * second.height - intersection);
}

/** Groups the rows by person. The first row of each group has its highest score. */
function groupRows(rows: DetectorRow[]): DetectorRow[][] {
  const groups: DetectorRow[][] = [];
  for (const row of [...rows].sort((first, second) => second.score - first.score)) {
    const group = groups.find(
      ([bestRow]) => getIntersectionOverUnion(bestRow.faceBox, row.faceBox) > MIN_MERGE_IOU
    );
    if (group) {
      group.push(row);
    } else {
      groups.push([row]);
    }
  }
  return groups;
}

function averageKeypoint(rows: DetectorRow[], keypoint: 'hipCenter' | 'scalePoint'): Point {
  const totalScore = getSum(rows.map(({ score }) => score));
  return {
    x: getSum(rows.map((row) => row[keypoint].x * row.score)) / totalScore,
    y: getSum(rows.map((row) => row[keypoint].y * row.score)) / totalScore,
  };
}

/** Converts the detector's outputs for the given crop to one body region for each person. */
export function decodeDetections([rows, logits]: Float32Array[], crop: Region): Detection[] {
  const confidentRows: DetectorRow[] = [];
  for (let anchorIndex = 0; anchorIndex < logits.length; anchorIndex++) {
    if (logits[anchorIndex] >= MIN_DETECTION_LOGIT) {
      confidentRows.push(decodeRow(rows, anchorIndex, logits[anchorIndex]));
    }
  }
  return groupRows(confidentRows).map((group) => ({
    score: group[0].score,
    region: createBodyRegion(
      mapCropToFrame(averageKeypoint(group, 'hipCenter'), crop),
      mapCropToFrame(averageKeypoint(group, 'scalePoint'), crop)
    ),
  }));
}
