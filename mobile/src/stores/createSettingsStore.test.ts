import { createSettingsStore } from './createSettingsStore';
import type { SettingsState } from './types';

import { FakeKeyValueStorage } from '~test/fakes/FakeKeyValueStorage';

jest.mock('~/utils/logError');

let storage: FakeKeyValueStorage;

beforeEach(() => {
  storage = new FakeKeyValueStorage();
});

async function loadState(): Promise<SettingsState> {
  const store = createSettingsStore(storage);
  await store.getState().loadSettings();
  return store.getState();
}

it('keeps two simultaneous changes over a restart', async () => {
  const { updateSettings } = await loadState();

  await Promise.all([
    updateSettings({ countdownSeconds: 10 }),
    updateSettings({ cameraFacing: 'front' }),
  ]);

  expect((await loadState()).settings).toMatchObject({
    countdownSeconds: 10,
    cameraFacing: 'front',
  });
});

it('resets everything except the onboarding flag', async () => {
  const { settings: defaults, updateSettings, resetSettings } = await loadState();
  await updateSettings({ hasCompletedOnboarding: true, cameraFacing: 'front' });

  await resetSettings();

  expect((await loadState()).settings).toEqual({ ...defaults, hasCompletedOnboarding: true });
});

it('replaces only an invalid field with its default', async () => {
  storage.items.set('settings', '{"hasCompletedOnboarding":true,"cameraFacing":"wide"}');

  expect((await loadState()).settings).toMatchObject({
    hasCompletedOnboarding: true,
    cameraFacing: 'back',
  });
});

it('loads the defaults from malformed JSON', async () => {
  storage.items.set('settings', '{"hasCompleted');

  expect(await loadState()).toMatchObject({
    isLoaded: true,
    settings: { hasCompletedOnboarding: false },
  });
});
