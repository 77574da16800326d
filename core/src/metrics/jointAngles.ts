import { getPosition, getTimeFromContact, sampleInterval, type StrokeView } from './strokeView';
import { getAzimuthDifferenceDeg, getFlexionDeg } from '../swing/geometry';
import { getChestAzimuthRad } from '../swing/netAzimuth';
import { filterByTime, getPercentile } from '../swing/statistics';

export function measureKneeFlexionDeg(view: StrokeView): number {
  const flexionsDeg = (['hitting', 'off'] as const).map((side) =>
    getPercentile(
      sampleInterval(view, getTimeFromContact(view, -300), view.contactMs, (tMs) =>
        getFlexionDeg(
          getPosition(view, `${side}_hip`, tMs),
          getPosition(view, `${side}_knee`, tMs),
          getPosition(view, `${side}_ankle`, tMs)
        )
      ),
      0.8
    )
  );
  return Math.max(...flexionsDeg.filter(Number.isFinite));
}

export function getElbowFlexionDeg(view: StrokeView, tMs: number): number {
  const [shoulder, elbow, wrist] = (['shoulder', 'elbow', 'wrist'] as const).map((part) => ({
    ...getPosition(view, `hitting_${part}`, tMs),
    z: 0,
  }));
  return getFlexionDeg(shoulder, elbow, wrist);
}

export function measureShoulderTurnDeg(view: StrokeView): number {
  const turnsDeg = filterByTime(
    view.motion.frames,
    view.backswingMs - 100 * view.timeScale,
    view.backswingMs + 100 * view.timeScale
  ).map((frame) => getAzimuthDifferenceDeg(getChestAzimuthRad(frame), view.forwardAzimuthRad));
  return getPercentile(turnsDeg, 0.8);
}
