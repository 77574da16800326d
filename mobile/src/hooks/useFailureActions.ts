import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';

import { useOpenOverHome } from './useOpenOverHome';
import { useStartAnalysis } from './useStartAnalysis';
import { useAnalysisStore } from './useStores';

import type { RouteParameters } from '~/navigation/types';
import type { Analysis, AnalysisInputs } from '~/services/analysis/types';
import { getStrokeSetup } from '~/utils/getStrokeSetup';
import type { FailureAction } from '~/utils/text/failureContents';

interface FailureActions {
  handlers: Record<FailureAction, () => void>;
  restartAnalysis: (changes: Partial<AnalysisInputs>) => void;
  isRestarting: boolean;
  /** True when the run that failed was a re-run of an analysis that has a report. */
  hasEarlierReport: boolean;
}

export function useFailureActions(analysis: Analysis): FailureActions {
  const navigation = useNavigation<StackNavigationProp<RouteParameters>>();
  const { id } = analysis;
  const start = useStartAnalysis(id);
  const openOverHome = useOpenOverHome(id);
  const hasEarlierReport = useAnalysisStore((state) =>
    state.reportSummaries.some(({ analysisId }) => analysisId === id)
  );

  return {
    handlers: {
      retry: () => start.run({}),
      trim: () => navigation.navigate('Trim', { analysisId: id }),
      film: () => navigation.navigate('ShotPicker', { setup: getStrokeSetup(analysis) }),
      findings: () => openOverHome('AnalysisDetail'),
    },
    restartAnalysis: start.run,
    isRestarting: start.isRunning,
    hasEarlierReport,
  };
}
