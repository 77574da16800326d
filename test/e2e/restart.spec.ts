// A page reload kills the app as the operating system does, here on the real expo-sqlite.
import { getHistoryRow } from './support/browse';
import { selectDevOption } from './support/devMenu';
import { expect, test } from './support/fixtures';
import { getClipInput, queueClip, waitForReport } from './support/newAnalysis';
import { SAMPLE_CLIPS } from '../../dev/sampleClips/sampleClips';

/** The readings and measurements take about 2 kB. One video frame would take many times that. */
const MAX_REQUEST_BYTES = 5_000;

test('a queued analysis survives a restart, and its report request is all that is sent', async ({
  page,
  launchApp,
}) => {
  const uploads: { path: string; byteCount: number }[] = [];
  const hostnames = new Set<string>();
  page.on('request', (request) => {
    const { protocol, hostname, pathname } = new URL(request.url());
    if (protocol.startsWith('http')) {
      hostnames.add(hostname);
    }
    if (request.method() !== 'GET') {
      uploads.push({ path: pathname, byteCount: request.postDataBuffer()?.length ?? 0 });
    }
  });
  await launchApp({ billingState: 'paid' });
  await queueClip(page, getClipInput(SAMPLE_CLIPS.dinkSideBefore));

  await page.reload();
  await getHistoryRow(page, 'Waiting for a connection').waitFor();
  await selectDevOption(page, 'Network', 'online');
  await getHistoryRow(page, 'Report ready').tap();
  await waitForReport(page);

  expect(uploads.map(({ path }) => path)).toEqual(['/reports']);
  expect(uploads[0].byteCount).toBeLessThan(MAX_REQUEST_BYTES);
  expect([...hostnames].filter((name) => !['localhost', '127.0.0.1'].includes(name))).toEqual([]);
});
