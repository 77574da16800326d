import {
  ANALYSIS_ERROR_CODES,
  AnalysisError,
  type AnalysisErrorCode,
  type AnalysisErrorDetails,
} from '@sideon/core/stroke/AnalysisError';
import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { FAILURE_CONTENTS } from '~/utils/text/failureContents';
import { renderApp } from '~test/app/renderApp';
import {
  adjustSlider,
  openNewAnalysis,
  pressControl,
  waitForScreen,
} from '~test/app/screenActions';

jest.mock('expo-keep-awake');

function openDraft() {
  return openNewAnalysis({ status: 'draft' });
}

async function analyzeWithError(code: AnalysisErrorCode, details?: AnalysisErrorDetails) {
  const phone = await openDraft();
  phone.analyzer.error = new AnalysisError(code, 'The test made the run fail.', { details });
  await pressControl('Analyze');
  phone.analyzer.error = null;
  return phone;
}

test('extraction shows its frame count', async () => {
  const phone = await openDraft();
  phone.analyzer.gate.close();

  await pressControl('Analyze');

  expect(screen.getByText('Frame 45 of 90')).toBeOnTheScreen();
});

test('extraction shows the skeleton on a completed frame', async () => {
  const phone = await openDraft();
  phone.analyzer.gate.close();

  await pressControl('Analyze');

  expect(screen.getByLabelText('Skeleton over your video')).toBeOnTheScreen();
});

test('writing follows extraction', async () => {
  const phone = await openDraft();
  phone.server.gate.close();

  await pressControl('Analyze');

  expect(screen.getByText('Joints found')).toBeOnTheScreen();
});

test('the findings can be read while the report is being written', async () => {
  const phone = await openDraft();
  phone.server.gate.close();
  await pressControl('Analyze');

  await pressControl('Show findings while I wait');

  expect(screen.getByText(/^These findings come from your phone/)).toBeOnTheScreen();
});

test('the screen is kept awake during a run', async () => {
  const phone = await openDraft();
  phone.analyzer.gate.close();
  jest.mocked(useKeepAwake).mockClear();

  await pressControl('Analyze');

  expect(useKeepAwake).toHaveBeenCalled();
});

test('Cancel returns to Trim with the chosen window', async () => {
  const phone = await openDraft();
  phone.analyzer.gate.close();
  await adjustSlider('Shot end', 'decrement');
  await pressControl('Analyze');

  await pressControl('Cancel');

  expect(screen.getByText('2.5 s')).toBeOnTheScreen();
});

test('a run finishes after the player has left, without opening its report', async () => {
  const phone = await openDraft();
  phone.analyzer.gate.close();
  await pressControl('Analyze');
  await pressControl('Back');

  phone.analyzer.gate.open();
  await waitForScreen();

  expect(screen.getByRole('button', { name: /Report ready/ })).toBeOnTheScreen();
});

test('Back from a new report leads Home', async () => {
  await openDraft();
  await pressControl('Analyze');

  await pressControl('Back');

  expect(screen.getByRole('button', { name: 'New analysis' })).toBeOnTheScreen();
});

test('a queued run opens its report when the connection returns', async () => {
  const phone = await openDraft();
  phone.network.setOnline(false);
  await pressControl('Analyze');
  expect(screen.getByRole('heading', { name: 'Waiting for a connection' })).toBeOnTheScreen();

  phone.network.setOnline(true);
  await waitForScreen();

  expect(screen.getByRole('heading', { name: 'Fix steps' })).toBeOnTheScreen();
});

test.each(ANALYSIS_ERROR_CODES)('%s shows its message', async (code) => {
  await analyzeWithError(code);

  expect(screen.getByText(FAILURE_CONTENTS[code].message)).toBeOnTheScreen();
});

test('Try again finishes a run that was interrupted', async () => {
  await analyzeWithError('extraction_interrupted');

  await pressControl('Try again');

  expect(screen.getByRole('heading', { name: 'Fix steps' })).toBeOnTheScreen();
});

test('tapping one of several players analyzes that player', async () => {
  const boxes = [
    { x: 0.5, y: 0.25, width: 0.25, height: 0.5 },
    { x: 0, y: 0.25, width: 0.25, height: 0.5 },
  ];
  const phone = await analyzeWithError('multiple_players', {
    playerCandidates: { tMs: 1_500, boxes },
  });

  await pressControl('Player 2 from the left');

  expect(phone.analyzer.jobs[1].request.playerPoint).toEqual({ x: 0.625, y: 0.5, tMs: 1_500 });
});

test('a choice of player whose video is missing says that the video is missing', async () => {
  const phone = await analyzeWithError('multiple_players', {
    playerCandidates: { tMs: 1_500, boxes: [] },
  });
  phone.files.storedFiles.clear();

  await renderApp({ phone });
  await pressControl(/Couldn't finish$/);

  expect(screen.getByText(FAILURE_CONTENTS.video_missing.title)).toBeOnTheScreen();
});

test('a contradicted paddle hand is corrected with one tap', async () => {
  const phone = await analyzeWithError('setup_mismatch', {
    setupMismatch: { field: 'hittingHand', suggestedValue: 'left' },
  });

  await pressControl('Use left hand');

  expect(phone.analyzer.jobs[1].request.setup.hittingHand).toBe('left');
});

test('a corrected paddle hand is preselected for the next analysis', async () => {
  const phone = await analyzeWithError('setup_mismatch', {
    setupMismatch: { field: 'hittingHand', suggestedValue: 'left' },
  });
  await pressControl('Use left hand');

  await renderApp({ phone });
  await pressControl('New analysis');

  expect(screen.getByRole('radio', { name: 'Left' })).toBeChecked();
});
