import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Settings, SettingsState } from './types';

import { strokeSetupSchema } from '~/services/analysis/strokeSetupSchema';
import type { KeyValueStorage } from '~/services/storage/types';
import { logError } from '~/utils/logError';

const STORAGE_KEY = 'settings';

const DEFAULT_SETTINGS: Settings = {
  hasCompletedOnboarding: false,
  lastSetup: {
    shotTypeId: 'forehand_drive',
    angle: 'side',
    hittingHand: 'right',
    isTwoHanded: false,
  },
  countdownSeconds: 0,
  cameraFacing: 'back',
};

// Each field falls back by itself, so a value that a release no longer knows resets only itself.
const settingsSchema = z.object({
  hasCompletedOnboarding: z.boolean().catch(DEFAULT_SETTINGS.hasCompletedOnboarding),
  lastSetup: strokeSetupSchema.catch(DEFAULT_SETTINGS.lastSetup),
  countdownSeconds: z.int().nonnegative().catch(DEFAULT_SETTINGS.countdownSeconds),
  cameraFacing: z.enum(['back', 'front']).catch(DEFAULT_SETTINGS.cameraFacing),
});

export function createSettingsStore(storage: KeyValueStorage): StoreApi<SettingsState> {
  const limit = pLimit(1);

  return createStore<SettingsState>((set, get) => {
    /** The change applies at once, and holds until the app quits even when the write rejects. */
    function updateSettings(changes: Partial<Settings>): Promise<void> {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      return limit(() => storage.setItem(STORAGE_KEY, JSON.stringify(settings)));
    }

    return {
      isLoaded: false,
      settings: DEFAULT_SETTINGS,
      loadSettings: async () =>
        set({ settings: await limit(readSettings, storage), isLoaded: true }),
      updateSettings,
      resetSettings: () =>
        updateSettings({
          ...DEFAULT_SETTINGS,
          hasCompletedOnboarding: get().settings.hasCompletedOnboarding,
        }),
    };
  });
}

/** Unreadable settings give the defaults, because the first screen waits for them. */
async function readSettings(storage: KeyValueStorage): Promise<Settings> {
  try {
    const json = await storage.getItem(STORAGE_KEY);
    return json === null ? DEFAULT_SETTINGS : settingsSchema.parse(JSON.parse(json));
  } catch (error) {
    logError('Reading the settings failed.', error);
    return DEFAULT_SETTINGS;
  }
}
