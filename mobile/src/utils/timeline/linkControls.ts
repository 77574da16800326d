import { shiftRange } from './swingTimes';

import type { PlaybackControls } from '~/services/playback/types';

/** Controls on the leader's timeline that also drive the follower, whose times are offsetMs later. */
export function linkControls(
  leader: PlaybackControls,
  follower: PlaybackControls,
  offsetMs: number
): PlaybackControls {
  function seek(tMs: number): void {
    leader.seek(tMs);
    follower.seek(leader.getTimeMs() + offsetMs);
  }

  return {
    seek,
    getTimeMs: leader.getTimeMs,
    // Two players drift apart while they play, so a pause aligns them again.
    pause: () => seek(leader.getTimeMs()),
    play(range, isLooping) {
      leader.play(range, isLooping);
      follower.seek(leader.getTimeMs() + offsetMs);
      follower.play(shiftRange(range, offsetMs), isLooping);
    },
    scrub(tMs) {
      leader.scrub(tMs);
      follower.scrub(leader.getTimeMs() + offsetMs);
    },
    setRate(rate) {
      leader.setRate(rate);
      follower.setRate(rate);
    },
  };
}
