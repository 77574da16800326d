import { samplePath } from './jointPath';
import { getForwardAzimuthRad } from './netAzimuth';
import type { Swing, SwingCandidate, SwingTiming } from './types';
import type { ShotTypeId } from '../catalog/types';
import { getImageDistance, projectOnAzimuth } from '../math/geometry';
import { filterByTime, findMaximum, findNearestInTime } from '../math/statistics';

/** Real-time intervals from contact. */
const READY_LEAD_MS = 850;
const MAX_BACKSWING_LEAD_MS = 800;
const OVERHEAD_BACKSWING_LEAD_MS = 300;
const PEAK_SPEED_LAG_MS = 200;
const MAX_FINISH_LAG_MS = 600;
const SPEED_INTERVAL_MS = 40;
/** The wrist is almost still within this real-time interval of its turn at the backswing. */
const BACKSWING_TURN_MS = 100;
/** The swing has finished when the wrist slows to this fraction of its peak speed. */
const FINISH_SPEED_FRACTION = 0.2;

/** The backswing is the rearmost position of the wrist, or a frame close to it that shows it. */
function findBackswingMs(candidate: SwingCandidate): number {
  const { wristPath, contactMs, timeScale } = candidate;
  const forwardRad = getForwardAzimuthRad(candidate);
  const earliestMs = contactMs - MAX_BACKSWING_LEAD_MS * timeScale;
  const samples = filterByTime(wristPath, earliestMs, contactMs);
  if (samples.length === 0) {
    return earliestMs;
  }
  const rearmost = findMaximum(samples, (wrist) => -projectOnAzimuth(wrist, forwardRad));
  // A segment that starts with the wrist already moving forward does not show the backswing.
  if (rearmost === wristPath[0]) {
    return earliestMs;
  }
  const visibleSamples = samples.filter(
    ({ tMs, isVisible }) =>
      isVisible && Math.abs(tMs - rearmost.tMs) <= BACKSWING_TURN_MS * timeScale
  );
  return (visibleSamples.length > 0 ? findNearestInTime(visibleSamples, rearmost.tMs) : rearmost)
    .tMs;
}

function findFinishMs({ wristPath, contactMs, timeScale }: SwingCandidate): number {
  const latestMs = contactMs + MAX_FINISH_LAG_MS * timeScale;
  const samples = filterByTime(wristPath, contactMs, latestMs);
  // A fixed real-time interval keeps jitter from dominating the speed in slow motion.
  const intervalMs = SPEED_INTERVAL_MS * timeScale;
  const speeds = samples.map(({ tMs }) => ({
    tMs,
    value: getImageDistance(samplePath(wristPath, tMs - intervalMs), samplePath(wristPath, tMs)),
  }));
  const earlySpeeds = filterByTime(speeds, contactMs, contactMs + PEAK_SPEED_LAG_MS * timeScale);
  if (earlySpeeds.length === 0) {
    return latestMs;
  }
  const peak = findMaximum(earlySpeeds, ({ value }) => value);
  const slowSample = speeds.find(
    ({ tMs, value }) => tMs > peak.tMs && value < FINISH_SPEED_FRACTION * peak.value
  );
  return slowSample?.tMs ?? latestMs;
}

export function findPhases(candidate: SwingCandidate, shotTypeId: ShotTypeId): SwingTiming {
  const { contactMs, timeScale } = candidate;
  return {
    readyMs: contactMs - READY_LEAD_MS * timeScale,
    backswingMs:
      shotTypeId === 'overhead'
        ? contactMs - OVERHEAD_BACKSWING_LEAD_MS * timeScale
        : findBackswingMs(candidate),
    contactMs,
    finishMs: findFinishMs(candidate),
  };
}

/** Returns the frames of the candidate's segment that are nearest to its phases. */
export function findPhaseFrames(candidate: SwingCandidate, shotTypeId: ShotTypeId): Swing {
  const timing = findPhases(candidate, shotTypeId);
  const snapToFrame = (tMs: number): number => findNearestInTime(candidate.segment.frames, tMs).tMs;
  return {
    readyMs: snapToFrame(timing.readyMs),
    backswingMs: snapToFrame(timing.backswingMs),
    contactMs: snapToFrame(timing.contactMs),
    finishMs: snapToFrame(timing.finishMs),
  };
}
