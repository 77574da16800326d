import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import { useAsyncAction } from './useAsyncAction';
import { useAnalysisStore } from './useStores';

import type { RouteParameters } from '~/navigation/types';
import type { Analysis } from '~/services/analysis/types';

/** Returns a function that opens the screen that has the most to show for an analysis. */
export function useOpenAnalysis(): (analysis: Analysis) => void {
  const navigation = useNavigation<StackNavigationProp<RouteParameters>>();
  const loadResults = useAnalysisStore((state) => state.loadResults);

  return useAsyncAction(async ({ id: analysisId, status }: Analysis) => {
    if (status === 'draft') {
      navigation.navigate('Trim', { analysisId });
      return;
    }
    const { completed, pending } = await loadResults(analysisId);
    const hasResults = completed !== null || pending !== null;
    navigation.navigate(hasResults ? 'AnalysisDetail' : 'Processing', { analysisId });
  }, "We couldn't open that shot. Please try again.").run;
}
