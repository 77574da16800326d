import { getHistoryRow, openFault, readFirstIssue } from './support/browse';
import { expect, test } from './support/fixtures';
import { analyzeClip, getVisibleText, tapButton, waitForReport } from './support/newAnalysis';
import { getSampleClipPath } from '../../dev/sampleClips/getSampleClipPath';
import { SAMPLE_CLIPS } from '../../dev/sampleClips/sampleClips';

const CLIP = SAMPLE_CLIPS.dinkSideBefore;

test.use({ permissions: ['camera'] });

// One analysis serves all three steps, because it takes most of the test's time.
test('a report leads to its drill on Home, to filming again, and from the Library back to itself', async ({
  page,
  launchApp,
}) => {
  await launchApp({ billingState: 'trial' });
  await analyzeClip(page, { filePath: getSampleClipPath(CLIP), setup: CLIP.setup });
  const firstFault = await readFirstIssue(page, CLIP.setup.shotTypeId);
  await tapButton(page, 'Back');

  await test.step('Home pins the first fix and the drill', async () => {
    const card = page.getByRole('button', { name: 'Work on this next' });
    await expect(card).toContainText(firstFault.fixCue);
    await expect(card).toContainText(firstFault.drill);
  });

  await test.step('Film it again opens the camera with the same settings', async () => {
    await tapButton(page, 'Film it again');
    await expect(getVisibleText(page, 'Dink · Side')).toBeVisible();
    await tapButton(page, 'Close camera');
  });

  await test.step('the fault in the Library links to the analysis that showed it', async () => {
    await openFault(page, firstFault.id);
    await getHistoryRow(page, 'Report ready').tap();
    await waitForReport(page);
  });
});
