import { useNavigation, useRoute } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import { useEffect, useRef } from 'react';

import { useAnalysis } from './useAnalysis';
import { type AsyncAction, useAsyncAction } from './useAsyncAction';
import { useOpenOverHome } from './useOpenOverHome';
import { useRememberSetup } from './useRememberSetup';
import { useAnalysisStore } from './useStores';

import { useAppContext } from '~/contexts/AppContext';
import type { RouteParameters } from '~/navigation/types';
import type { AnalysisInputs } from '~/services/analysis/types';

type InputChanges = Partial<AnalysisInputs>;

/**
 * Starts a run and opens Processing. Without a membership it opens Paywall instead, and starts the
 * same run once if the screen regains focus with an active entitlement.
 */
export function useStartAnalysis(analysisId: string): AsyncAction<[InputChanges]> {
  const navigation = useNavigation<StackNavigationProp<RouteParameters>>();
  const route = useRoute();
  const { membershipStore } = useAppContext().stores;
  const startAnalysis = useAnalysisStore((state) => state.startAnalysis);
  const openOverHome = useOpenOverHome(analysisId);
  const analysis = useAnalysis(analysisId);
  const rememberSetup = useRememberSetup();
  const pendingChangesRef = useRef<InputChanges | null>(null);

  const action = useAsyncAction(async (changes: InputChanges) => {
    // The shot and the angle belong to this clip, but a corrected hand also holds for the next one.
    if (changes.hittingHand && changes.hittingHand !== analysis?.hittingHand) {
      rememberSetup({ hittingHand: changes.hittingHand });
    }
    const outcome = await startAnalysis(analysisId, changes);
    if (!navigation.isFocused()) {
      return;
    }
    if (outcome === 'membership_required') {
      pendingChangesRef.current = changes;
      navigation.navigate('Paywall');
    } else if (route.name !== 'Processing') {
      openOverHome('Processing');
    }
  }, "We couldn't start the analysis. Please try again.");

  const { run } = action;
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const changes = pendingChangesRef.current;
        pendingChangesRef.current = null;
        if (changes && membershipStore.getState().entitlement?.active) {
          run(changes);
        }
      }),
    [navigation, membershipStore, run]
  );

  return action;
}
