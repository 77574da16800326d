import type { StoreApi } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';

import type { FakeBillingState } from '../standIns/FakeBilling';

export const DEV_SETTINGS_KEY = 'dev.settings';

/** 'backend' is the real server; the others are modes of the fixed-report server. */
export const WRITER_MODES = ['backend', 'fixed', 'slow', '503', '400', 'banned'] as const;
export type WriterMode = (typeof WRITER_MODES)[number];

export interface DevSettings {
  billingState: FakeBillingState;
  isOnline: boolean;
  writerMode: WriterMode;
}

const DEFAULT_DEV_SETTINGS: DevSettings = {
  billingState: 'none',
  isOnline: true,
  writerMode: 'backend',
};

/** The storage must be synchronous, so that the stand-ins have their state before launch. */
export function createDevSettingsStore(storage: StateStorage): StoreApi<DevSettings> {
  return createStore<DevSettings>()(
    persist(() => DEFAULT_DEV_SETTINGS, {
      name: DEV_SETTINGS_KEY,
      storage: createJSONStorage(() => storage),
    })
  );
}
