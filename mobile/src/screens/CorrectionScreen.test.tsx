import { screen } from '@testing-library/react-native';

import { launchApp } from '~test/app/launchApp';
import { openNewestAnalysis, pressControl, waitForScreen } from '~test/app/screenActions';
import type { FakePhone } from '~test/fakes/FakePhone';

async function openCorrection() {
  const app = await launchApp();
  app.phone.analyzer.contactTimesMs = [1_500, 4_500];
  const analysisId = await app.addAnalysis({ video: { durationMs: 6_000 } });
  const { completed } = await app.state.loadResults(analysisId);
  await openNewestAnalysis(app);
  await pressControl('Correct it');
  return { phone: app.phone, stroke: completed!.stroke };
}

function getLastRequest(phone: FakePhone) {
  return phone.analyzer.jobs.at(-1)!.request;
}

test('there is nothing to update before an edit', async () => {
  await openCorrection();

  expect(screen.getByRole('button', { name: 'Update the report' })).toBeDisabled();
});

test('a frame step fixes contact on that frame', async () => {
  const { phone, stroke } = await openCorrection();

  await pressControl('Next frame');
  await pressControl('Update the report');

  expect(getLastRequest(phone).contactSelection).toEqual({
    kind: 'frame',
    tMs: expect.closeTo(stroke.swing.contactMs + 33, -1),
  });
});

test('resetting a moved contact leaves nothing to update', async () => {
  await openCorrection();
  await pressControl('Next frame');

  await pressControl('Reset contact');

  expect(screen.getByRole('button', { name: 'Update the report' })).toBeDisabled();
});

test('choosing another swing selects that swing', async () => {
  const { phone, stroke } = await openCorrection();
  const otherIndex = stroke.detectedSwings.findIndex(
    ({ contactMs }) => contactMs !== stroke.swing.contactMs
  );

  await pressControl(new RegExp(`Swing ${otherIndex + 1} at`), 'radio');
  await pressControl('Update the report');

  expect(getLastRequest(phone).contactSelection).toEqual({
    kind: 'swing',
    tMs: stroke.detectedSwings[otherIndex].contactMs,
  });
});

test('changing the hand leaves the choice of contact to the analysis', async () => {
  const { phone } = await openCorrection();

  await pressControl('Left', 'radio');
  await pressControl('Update the report');

  expect(getLastRequest(phone)).toMatchObject({
    setup: { hittingHand: 'left' },
    contactSelection: null,
  });
});

test('edits survive the paywall and are applied after the purchase', async () => {
  const { phone } = await openCorrection();
  phone.billing.setState('none');
  await waitForScreen();
  await pressControl('Left', 'radio');
  await pressControl('Update the report');

  await pressControl('Start free trial');

  expect(getLastRequest(phone).setup.hittingHand).toBe('left');
});

test('Back keeps the edits when the player declines to discard them', async () => {
  await openCorrection();
  await pressControl('Left', 'radio');

  await pressControl('Back');
  await pressControl('Cancel');

  expect(screen.getByRole('radio', { name: 'Left' })).toBeChecked();
});

test('Back leaves once the player has discarded the edits', async () => {
  await openCorrection();
  await pressControl('Left', 'radio');

  await pressControl('Back');
  await pressControl('Discard');

  expect(screen.getByRole('heading', { name: 'Fix steps' })).toBeOnTheScreen();
});
