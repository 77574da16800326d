import { type RefObject, useState } from 'react';
import { type ScrollView, useWindowDimensions } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { useAndroidBack } from './useAndroidBack';
import { useSettingsStore } from './useStores';

import { logError } from '~/utils/logError';

interface Onboarding {
  panelIndex: number;
  panelWidth: number;
  handleScroll: (offsetX: number) => void;
  showNextPanel: () => void;
  finishOnboarding: () => void;
}

export function useOnboarding(pagerRef: RefObject<ScrollView | null>): Onboarding {
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const { width: panelWidth } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const [panelIndex, setPanelIndex] = useState(0);

  function showPanel(index: number): void {
    setPanelIndex(index);
    pagerRef.current?.scrollTo({ x: index * panelWidth, animated: !isMotionReduced });
  }

  function handleScroll(offsetX: number): void {
    // An offset between two panels would undo showPanel during its own animation.
    const nearestIndex = Math.round(offsetX / panelWidth);
    if (Math.abs(offsetX - nearestIndex * panelWidth) < 2) {
      setPanelIndex(nearestIndex);
    }
  }

  function finishOnboarding(): void {
    updateSettings({ hasCompletedOnboarding: true }).catch((error: unknown) =>
      logError('Storing hasCompletedOnboarding failed.', error)
    );
  }

  useAndroidBack(panelIndex > 0, () => showPanel(panelIndex - 1));

  return {
    panelIndex,
    panelWidth,
    handleScroll,
    showNextPanel: () => showPanel(panelIndex + 1),
    finishOnboarding,
  };
}
