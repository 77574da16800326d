import type { StrokeReading } from '@sideon/core/stroke/types';

import { scoreFootage, type FootageResult } from './evaluateFootage';
import type { FootageClip } from './footageClips';

/** A right-handed serve labelled at 1 s and 3 s. A null contactMs is a failed analysis. */
function createResult(contactMs: number | null, changes: Partial<FootageClip> = {}): FootageResult {
  const stroke = { swing: { contactMs }, readings: [], netDirection: 'right' };
  return {
    clip: {
      fileName: 'serve.mp4',
      videoPath: 'serve.mp4',
      setup: { shotTypeId: 'serve', angle: 'side', hittingHand: 'right', isTwoHanded: false },
      window: { startMs: 0, endMs: 4000 },
      playerPoint: null,
      filmedAngle: 'side',
      labelledContactsMs: [1000, 3000],
      isSlowMotion: false,
      ...changes,
    },
    stroke: contactMs === null ? null : (stroke as unknown as StrokeReading),
    errorCode: contactMs === null ? 'no_swing' : null,
    issueFaultIds: [],
  };
}

it('accepts a contact within 100 ms of any label', () => {
  const { contacts } = scoreFootage([createResult(900), createResult(3100), createResult(1101)]);

  expect(contacts).toEqual({ count: 2, total: 3 });
});

it('counts a failed analysis as a miss', () => {
  expect(scoreFootage([createResult(null)]).contacts).toEqual({ count: 0, total: 1 });
});

it('leaves a clip without labels out of the contact figures', () => {
  expect(scoreFootage([createResult(1000, { labelledContactsMs: [] })]).contacts.total).toBe(0);
});

it('leaves slow motion out of the real-time figure', () => {
  const scores = scoreFootage([createResult(1000, { isSlowMotion: true })]);

  expect(scores.realTimeSideContacts.total).toBe(0);
});
