import { buildReportDraft } from '@sideon/core/report/buildReportDraft';

import { startBackend } from './startBackend';
import { STAND_IN_MODEL_NAME } from './startLanguageModelStandIn';

import { buildRequestWithVerdicts } from '~test/report/reportFixtures';

describe('startBackend', () => {
  it('serves the draft through the real backend and the model stand-in', async () => {
    jest.replaceProperty(process, 'env', { ...process.env, LANGUAGE_MODEL_URL: '' });
    const request = buildRequestWithVerdicts({ dink_head_rise: 'present' });
    const backend = await startBackend();

    const report = await fetch(`${backend.url}/reports`, {
      method: 'POST',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(request),
    })
      .then((response) => response.json())
      .finally(() => backend.close());

    expect(report).toEqual({ ...buildReportDraft(request), modelVersion: STAND_IN_MODEL_NAME });
  });
});
