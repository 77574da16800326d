import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { AnalysisErrorCode } from '@sideon/core/stroke/AnalysisError';

export type FailureAction = 'retry' | 'trim' | 'film' | 'findings';

export interface FailureContent {
  icon: keyof typeof MaterialCommunityIcons.glyphMap;
  title: string;
  message: string;
  /** The first is the recommended one. */
  actions: FailureAction[];
  /** The screen then also shows where to put the phone. */
  isCausedByFraming?: boolean;
}

export const FAILURE_CONTENTS: Record<AnalysisErrorCode, FailureContent> = {
  no_person: {
    icon: 'account-search-outline',
    title: 'No player in view',
    message: "We couldn't find you in most frames — film from the side, full body in view.",
    actions: ['film', 'trim'],
    isCausedByFraming: true,
  },
  multiple_players: {
    icon: 'account-multiple-outline',
    title: 'More than one player',
    message: "We can't tell which one is you. Trim to a part where you are closest to the phone.",
    actions: ['trim', 'film'],
  },
  no_swing: {
    icon: 'racquetball',
    title: 'No swing in this part',
    message: 'We found you, but not a shot. Trim to one whole swing, from ready to finish.',
    actions: ['trim', 'film'],
  },
  setup_mismatch: {
    icon: 'help',
    title: "The setup doesn't match",
    message: 'The paddle hand or the camera angle you chose does not fit this clip.',
    actions: ['film'],
  },
  insufficient_visibility: {
    icon: 'eye-off-outline',
    title: "We couldn't see enough",
    message: 'Move the phone back until your head and feet stay in view.',
    actions: ['film', 'trim'],
    isCausedByFraming: true,
  },
  video_unreadable: {
    icon: 'video-off-outline',
    title: "We couldn't read this video",
    message: 'Part of the file would not open. Try again, or film the shot in SideOn.',
    actions: ['retry', 'film'],
  },
  video_too_short: {
    icon: 'timer-sand',
    title: 'This clip is too short',
    message: 'We need at least one second of video. Start filming before you get ready to hit.',
    actions: ['film', 'trim'],
  },
  video_missing: {
    icon: 'video-off-outline',
    title: 'The video is no longer on this phone',
    message: 'Its file has been removed, so there is nothing to analyze. Film or import it again.',
    actions: ['film'],
  },
  storage_full: {
    icon: 'database-alert-outline',
    title: 'Your phone is out of space',
    message: 'Delete a few old shots or other videos, then try again. This clip is safe.',
    actions: ['retry'],
  },
  model_unavailable: {
    icon: 'alert-outline',
    title: "The analysis couldn't start",
    message: 'Your phone may be short of memory. Close other apps, then try again.',
    actions: ['retry'],
  },
  extraction_interrupted: {
    icon: 'timer-alert-outline',
    title: 'The analysis was interrupted',
    message: 'It stopped before it had read every frame. Try again, and keep SideOn open.',
    actions: ['retry', 'trim'],
  },
  writer_unavailable: {
    icon: 'cloud-alert-outline',
    title: "The report writer isn't answering",
    message: 'Your phone has already read the shot. See its findings now, or try again.',
    actions: ['retry', 'findings'],
  },
  writer_rejected: {
    icon: 'cloud-alert-outline',
    title: "The report couldn't be written",
    message:
      'The report writer turned the request down. Update SideOn if this happens again. The findings from your phone are ready.',
    actions: ['retry', 'findings'],
  },
  report_invalid: {
    icon: 'text-box-remove-outline',
    title: "The report didn't pass our checks",
    message:
      'It said things that your clip cannot show, so we threw it out. The findings from your phone are ready.',
    actions: ['retry', 'findings'],
  },
};
