import { MAX_WINDOW_MS, MIN_WINDOW_MS, type StrokeRequest } from '@sideon/core/stroke/types';
import { shallow } from 'zustand/vanilla/shallow';

import type { Analysis, AnalysisInputs } from './types';

export function getInputs(source: AnalysisInputs): AnalysisInputs {
  return {
    shotTypeId: source.shotTypeId,
    angle: source.angle,
    hittingHand: source.hittingHand,
    isTwoHanded: source.isTwoHanded,
    trimStartMs: source.trimStartMs,
    trimEndMs: source.trimEndMs,
    playerPoint: source.playerPoint,
    contactSelection: source.contactSelection,
  };
}

export function createStrokeRequest(inputs: AnalysisInputs): StrokeRequest {
  const { trimStartMs, trimEndMs, playerPoint, contactSelection, ...setup } = getInputs(inputs);
  return {
    setup,
    window: { startMs: trimStartMs, endMs: trimEndMs },
    playerPoint,
    contactSelection,
  };
}

/**
 * Returns the inputs of the next run. A selected player belongs to one window and a selected
 * contact to one track, so each is dropped with it unless the changes provide a new one.
 */
export function applyInputChanges(
  analysis: Analysis,
  changes: Partial<AnalysisInputs>
): AnalysisInputs {
  const inputs = getInputs({ ...analysis, ...changes });
  assertValidWindow(inputs, analysis.durationMs);
  const previousRequest = createStrokeRequest(analysis);
  if (!shallow(previousRequest.window, createStrokeRequest(inputs).window)) {
    inputs.playerPoint = changes.playerPoint ?? null;
  }
  if (!hasSameTrack(previousRequest, createStrokeRequest(inputs))) {
    inputs.contactSelection = changes.contactSelection ?? null;
  }
  return inputs;
}

/** True when both requests follow the same player through the same frames. */
export function hasSameTrack(first: StrokeRequest, second: StrokeRequest): boolean {
  return shallow(first.window, second.window) && shallow(first.playerPoint, second.playerPoint);
}

export function hasSameInputs(first: AnalysisInputs, second: AnalysisInputs): boolean {
  const firstRequest = createStrokeRequest(first);
  const secondRequest = createStrokeRequest(second);
  return (
    hasSameTrack(firstRequest, secondRequest) &&
    shallow(firstRequest.setup, secondRequest.setup) &&
    shallow(firstRequest.contactSelection, secondRequest.contactSelection)
  );
}

/** Compares whole milliseconds, because a dragged handle yields floating-point times. */
function assertValidWindow({ trimStartMs, trimEndMs }: AnalysisInputs, durationMs: number): void {
  const lengthMs = Math.round(trimEndMs - trimStartMs);
  const isInsideVideo = trimStartMs >= 0 && Math.round(trimEndMs) <= Math.round(durationMs);
  if (!(isInsideVideo && lengthMs >= MIN_WINDOW_MS && lengthMs <= MAX_WINDOW_MS)) {
    throw new RangeError(
      `The window from trimStartMs ${trimStartMs} to trimEndMs ${trimEndMs} must be ` +
        `${MIN_WINDOW_MS} to ${MAX_WINDOW_MS} ms long and within durationMs ${durationMs}.`
    );
  }
}
