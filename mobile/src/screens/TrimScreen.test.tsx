import { fireEvent, screen } from '@testing-library/react-native';

import { launchApp } from '~test/app/launchApp';
import {
  adjustSlider,
  fireDragGesture,
  getVideoPlayers,
  LAYOUT_SIZE,
  openNewAnalysis,
  openNewestAnalysis,
  pressControl,
  waitForScreen,
} from '~test/app/screenActions';

/** Distance from the edge of the touch area to the filmstrip. */
const STRIP_INSET = 36;

function openDraft(durationMs = 6_000) {
  return openNewAnalysis({ status: 'draft', video: { durationMs } });
}

async function openDraftWithoutMembership() {
  const app = await launchApp();
  await app.addAnalysis({ status: 'draft', video: { durationMs: 6_000 } });
  app.phone.billing.setState('none');
  await openNewestAnalysis(app);
  return app.phone;
}

test('the preview loops inside the window', async () => {
  await openDraft();
  await adjustSlider('Shot start', 'increment');
  const [player] = getVideoPlayers();

  player.advancePlayback(6_000);

  expect(player.playing).toBe(true);
  expect(player.seekTimesMs.at(-1)).toBeCloseTo(500, -2);
  expect(player.displayedFrameIndex).toBeLessThan(45);
});

test('dragging a handle sets the window that is analyzed', async () => {
  const phone = await openDraft();

  await fireDragGesture('trim-handles', STRIP_INSET, STRIP_INSET + LAYOUT_SIZE.width / 3);
  await pressControl('Analyze');

  expect(phone.analyzer.jobs[0].request.window).toEqual({ startMs: 2_000, endMs: 6_000 });
});

test('a handle dragged past the other one leaves one second', async () => {
  await openDraft();

  await fireDragGesture('trim-handles', STRIP_INSET, 2 * LAYOUT_SIZE.width);

  expect(screen.getByText('1.0 s')).toBeOnTheScreen();
});

test('a handle dragged far outward stops at twenty seconds', async () => {
  await openDraft(180_000);
  const endHandleX = STRIP_INSET + (LAYOUT_SIZE.width * 2) / 3;

  await fireDragGesture('trim-handles', endHandleX, 2 * LAYOUT_SIZE.width);

  expect(screen.getByText('20.0 s max')).toBeOnTheScreen();
});

test('the overview bar moves the window anywhere in a three-minute recording', async () => {
  await openDraft(180_000);

  await fireDragGesture('overview-bar', 0, LAYOUT_SIZE.width * 0.9);

  expect(
    screen.getByRole('adjustable', { name: 'Position in the whole recording' })
  ).toHaveAccessibilityValue({ text: '2:37 to 2:47' });
});

test('a screen reader can move a handle', async () => {
  await openDraft();

  await adjustSlider('Shot end', 'decrement');

  expect(screen.getByRole('adjustable', { name: 'Shot end' })).toHaveAccessibilityValue({
    text: '5.5 s',
  });
});

test('the preview keeps playing after an adjustment', async () => {
  await openDraft();

  await adjustSlider('Shot end', 'decrement');

  expect(getVideoPlayers()[0].playing).toBe(true);
});

test('the shot, angle and hand that will be analyzed are shown', async () => {
  await openDraft();

  expect(screen.getByText('Forehand drive · Side · Right hand')).toBeOnTheScreen();
});

test('a changed setup is the one that is analyzed', async () => {
  const phone = await openDraft();

  await pressControl(/^Change: /);
  await pressControl('Volley', 'radio');
  await pressControl('Left', 'radio');
  await pressControl('Done');
  await pressControl('Analyze');

  expect(phone.analyzer.jobs[0].request.setup).toMatchObject({
    shotTypeId: 'volley',
    hittingHand: 'left',
  });
});

test('a double tap on Analyze starts one run', async () => {
  const phone = await openDraft();
  const analyzeButton = screen.getByRole('button', { name: 'Analyze' });

  fireEvent.press(analyzeButton);
  fireEvent.press(analyzeButton);
  await waitForScreen();

  expect(phone.analyzer.jobs).toHaveLength(1);
});

test('a purchase starts one run with the window chosen before the paywall', async () => {
  const phone = await openDraftWithoutMembership();
  await adjustSlider('Shot start', 'increment');
  await pressControl('Analyze');

  await pressControl('Start free trial');

  expect(phone.analyzer.jobs.map(({ request }) => request.window)).toEqual([
    { startMs: 500, endMs: 6_000 },
  ]);
});

test('closing the paywall returns to Trim and starts nothing', async () => {
  const phone = await openDraftWithoutMembership();
  await pressControl('Analyze');

  await pressControl('Close');

  expect(screen.getByRole('button', { name: 'Analyze' })).toBeEnabled();
  expect(phone.analyzer.jobs).toEqual([]);
});

test('every filmstrip still is released', async () => {
  const phone = await openDraft(180_000);
  await fireDragGesture('overview-bar', 0, LAYOUT_SIZE.width);

  await pressControl('Back');

  expect(phone.files.temporaryFiles.size).toBe(0);
});

test('a draft whose video is missing offers to film again', async () => {
  const app = await launchApp();
  await app.addAnalysis({ status: 'draft' });
  app.phone.files.storedFiles.clear();

  await openNewestAnalysis(app);

  expect(screen.getByRole('button', { name: 'Film it again' })).toBeOnTheScreen();
});
