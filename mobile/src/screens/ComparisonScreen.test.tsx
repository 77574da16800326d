import { fireEvent, screen } from '@testing-library/react-native';

import { type AnalysisOptions, launchApp } from '~test/app/launchApp';
import {
  fireDragGesture,
  getVideoPlayers,
  openNewestAnalysis,
  pressControl,
  waitForScreen,
} from '~test/app/screenActions';

const LONG_BACKSWING = { faultIds: ['forehand_drive_long_backswing'] };

/** Adds the analyses a minute apart and compares the last one. */
async function openComparison(...analyses: AnalysisOptions[]) {
  const app = await launchApp();
  jest.setSystemTime(new Date(2027, 0, 11, 9));
  await app.stores.membershipStore.getState().refreshEntitlement();
  for (const options of analyses) {
    await app.addAnalysis(options);
    jest.advanceTimersByTime(60_000);
  }
  await openNewestAnalysis(app);
  await pressControl('Compare');
}

function getFrameOffset(): number {
  const [earlierPlayer, laterPlayer] = getVideoPlayers();
  return earlierPlayer.displayedFrameIndex - laterPlayer.displayedFrameIndex;
}

test('a report of another shot or angle is not offered', async () => {
  await openComparison({ setup: { shotTypeId: 'dink' } }, { setup: { angle: 'front' } }, {});

  expect(screen.getByRole('heading', { name: 'Nothing to compare with yet' })).toBeOnTheScreen();
});

test('a fault that is gone is described as better', async () => {
  await openComparison(LONG_BACKSWING, {});

  expect(screen.getByText('Extension: better')).toBeOnTheScreen();
});

test('the previous report is the default', async () => {
  await openComparison(LONG_BACKSWING, {}, {});

  expect(screen.getByRole('radio', { name: /9:01 AM/ })).toBeChecked();
});

test('another report can be chosen', async () => {
  await openComparison(LONG_BACKSWING, {}, {});

  await pressControl(/9:00 AM/, 'radio');

  expect(screen.getByText('Extension: better')).toBeOnTheScreen();
});

describe('the clips stay aligned at contact', () => {
  // Each generated contact is in mid-clip, so the contacts are 1 s, or 30 frames, apart.
  beforeEach(() => openComparison({ video: { durationMs: 5_000 } }, {}));

  test('after a drag', async () => {
    await fireDragGesture('scrubber', 150, 60);

    expect(getFrameOffset()).toBe(30);
  });

  test('after a pause, although one player has stalled', async () => {
    fireEvent.press(screen.getByRole('button', { name: 'Play' }));
    getVideoPlayers()[0].emit('playingChange', { isPlaying: false });
    getVideoPlayers()[1].advancePlayback(200);

    fireEvent.press(screen.getByRole('button', { name: 'Pause' }));
    await waitForScreen();

    expect(getFrameOffset()).toBe(30);
  });
});
