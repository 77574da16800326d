import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { useAnalysisStore, useMembershipStore, useSettingsStore } from './useStores';

import { fontAssets } from '~/theme/fontAssets';

/** Starts loading the stored state and returns true once the first screen can be drawn. */
export function useLaunch(): boolean {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const areSettingsLoaded = useSettingsStore((state) => state.isLoaded);
  const loadSettings = useSettingsStore((state) => state.loadSettings);
  const loadAnalyses = useAnalysisStore((state) => state.loadAnalyses);
  const refreshEntitlement = useMembershipStore((state) => state.refreshEntitlement);

  useEffect(() => {
    void loadSettings();
    void loadAnalyses();
    void refreshEntitlement();
  }, [loadSettings, loadAnalyses, refreshEntitlement]);

  // After a fontError the platform draws with its system font, so the app stays usable.
  return areSettingsLoaded && (areFontsLoaded || fontError !== null);
}
