import { AnalysisError } from '@sideon/core/stroke/AnalysisError';

import { createAppStores } from './createAppStores';
import type { AppStores } from './types';

import { createPhone, FOREHAND_SETUP, waitUntilIdle } from '~test/app/launchApp';
import type { FakePhone } from '~test/fakes/FakePhone';

// These tests keep the real runStrokeAnalysis, which runs as far as creating its GL context.
describe('an extraction while the app is inactive', () => {
  let phone: FakePhone;
  let store: AppStores['analysisStore'];
  let analysisId: string;
  let closeVideo: jest.Mock;
  let createContext: jest.Mock;

  beforeEach(async () => {
    phone = await createPhone();
    closeVideo = jest.fn();
    createContext = jest.fn().mockRejectedValue(new AnalysisError('model_unavailable', 'No GPU.'));
    store = createAppStores({
      ...phone.startProcess(),
      frameDecoder: { openVideo: jest.fn().mockResolvedValue({ close: closeVideo }) },
      glContextProvider: { createContext, destroyContext: jest.fn() },
    }).analysisStore;
    const { loadAnalyses, createDraft, startAnalysis } = store.getState();
    await loadAnalyses();
    analysisId = (await createDraft(phone.files.addSourceVideo(), FOREHAND_SETUP)).id;
    phone.appLifecycle.setActive(false);
    await startAnalysis(analysisId);
    await jest.advanceTimersByTimeAsync(600_000);
  });

  it('waits without failing and without a GL call', () => {
    expect(store.getState().analyses).toMatchObject([{ status: 'extracting' }]);
    expect(createContext).not.toHaveBeenCalled();
  });

  it('continues when the app is active again', async () => {
    phone.appLifecycle.setActive(true);
    await waitUntilIdle();

    expect(createContext).toHaveBeenCalledTimes(1);
  });

  it('releases the video on Cancel', async () => {
    await store.getState().cancelAnalysis(analysisId);
    await waitUntilIdle();

    expect(closeVideo).toHaveBeenCalledTimes(1);
  });
});
