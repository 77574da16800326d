import { expect, test } from './fixtures';
import { holdRequests, waitForText } from './support';
import { type SampleClip, SAMPLE_CLIPS } from '../../dev/sampleClips/sampleClips';
import { getHistoryRow, openFault, openTab, readFirstIssue } from '../e2e/support/browse';
import { selectDevOption } from '../e2e/support/devMenu';
import {
  ANALYSIS_TIMEOUT_MS,
  analyzeClip,
  getVisibleText,
  importClip,
  tapButton,
  getClipInput,
} from '../e2e/support/newAnalysis';
import { dragHorizontally } from '../e2e/support/touch';
import { Gate } from '../fakes/Gate';

test('home with a row for each status', async ({ page, launchApp, captureScreen }) => {
  test.slow();
  async function analyzeFromHome(sampleClip: SampleClip) {
    await importClip(page, getClipInput(sampleClip));
    await tapButton(page, 'Analyze');
    await page.getByRole('button', { name: 'Analyze', exact: true }).waitFor({ state: 'hidden' });
    await tapButton(page, 'Back');
  }
  async function waitForRow(statusLabel: string) {
    await getHistoryRow(page, statusLabel).waitFor({ timeout: ANALYSIS_TIMEOUT_MS });
  }

  await launchApp({ billingState: 'trial' });
  await analyzeClip(page, getClipInput(SAMPLE_CLIPS.dinkSideBefore));
  const firstFault = await readFirstIssue(page, 'dink');
  await tapButton(page, 'Back');
  await analyzeFromHome(SAMPLE_CLIPS.emptyCourt);
  await waitForRow("Couldn't finish");
  await importClip(page, getClipInput(SAMPLE_CLIPS.forehandDriveSide));
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await selectDevOption(page, 'Network', 'offline');
  await analyzeFromHome(SAMPLE_CLIPS.serveBehind);
  await waitForRow('Waiting for a connection');
  await captureScreen('home');

  const oldestRow = getHistoryRow(page, 'Report ready');
  await captureScreen('home-statuses', () => oldestRow.scrollIntoViewIfNeeded());

  await openFault(page, firstFault.id);
  await captureScreen('fault-detail-own-shots', () =>
    page.getByRole('button', { name: 'Check my own shot' }).scrollIntoViewIfNeeded()
  );
});

test('home during a run', async ({ page, launchApp, captureScreen }) => {
  const modelGate = await holdRequests(page, '**/*heavy.tflite');
  await holdRequests(page, '**/reports');
  await launchApp({ billingState: 'trial' });
  await importClip(page, getClipInput(SAMPLE_CLIPS.dinkSideBefore));
  await tapButton(page, 'Analyze');
  await waitForText(page, 'Reading your swing');
  await captureScreen('processing-refining');
  await tapButton(page, 'Back');
  await captureScreen('home-extracting');

  modelGate.open();
  await getHistoryRow(page, 'Writing your report').waitFor({ timeout: ANALYSIS_TIMEOUT_MS });
  await captureScreen('home-writing');
  await getHistoryRow(page, 'Writing your report').tap();
  const progressButton = page.getByRole('button', { name: 'See progress' });
  await captureScreen('detail-writing', () => progressButton.scrollIntoViewIfNeeded());
});

test('deleting a row', async ({ page, launchApp, captureScreen }) => {
  await launchApp();
  await importClip(page, getClipInput(SAMPLE_CLIPS.dinkSideAfter));
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');

  await dragHorizontally(getHistoryRow(page, 'Ready to trim'), -120);
  await captureScreen('home-swiped');
  await tapButton(page, 'Delete');
  await captureScreen('home-delete-confirmation');
});

test('home while the history loads and after it fails', async ({
  page,
  launchApp,
  captureScreen,
}) => {
  // The database cannot open until SQLite's WebAssembly file has been served.
  const gate = new Gate();
  gate.close();
  await page.context().route(/sqlite.*\.wasm/, async (route) => {
    await gate.waitUntilOpen();
    await route.abort();
  });

  await launchApp({ isOnboardingShown: true });
  await tapButton(page, 'Skip');
  await expect(getVisibleText(page, 'Loading your shots')).toBeVisible();
  await captureScreen('home-loading');

  gate.open();
  await expect(getVisibleText(page, "We couldn't load your shots")).toBeVisible();
  await captureScreen('home-load-failed');
});

test('crash', async ({ page, launchApp, captureScreen }) => {
  await launchApp();
  await openTab(page, 'Library');
  // The search calls normalize while it renders.
  await page.evaluate(() => Reflect.deleteProperty(String.prototype, 'normalize'));

  await page.getByRole('searchbox').fill('legs');

  await expect(getVisibleText(page, 'Something went wrong')).toBeVisible();
  // On the web the stack pins the body's height, and stops updating it once it has unmounted.
  await page.addStyleTag({ content: 'body { height: 100% !important; }' });
  await captureScreen('crash');
});
