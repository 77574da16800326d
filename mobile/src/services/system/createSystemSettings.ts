import { openSettings } from 'expo-linking';

import type { SystemSettings } from './types';

export function createSystemSettings(): SystemSettings {
  return { openAppSettings: () => openSettings() };
}
