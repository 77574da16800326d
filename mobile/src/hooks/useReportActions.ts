import { useNavigation } from '@react-navigation/native';
import type { StackNavigationProp } from '@react-navigation/stack';
import type { StrokeSetup } from '@sideon/core/stroke/types';

import type { AnalysisReview } from './useAnalysisReview';
import { useOpenOverHome } from './useOpenOverHome';
import { useStartAnalysis } from './useStartAnalysis';

import type { RouteParameters } from '~/navigation/types';
import { getRequestInputs } from '~/utils/getRequestInputs';

interface ReportActions {
  rerunAnalysis: (changes: Partial<StrokeSetup>) => void;
  openShotPicker: () => void;
  openComparison: () => void;
  openCorrection: () => void;
  openFault: (faultId: string) => void;
  openProcessing: () => void;
}

export function useReportActions({ analysis, result }: AnalysisReview): ReportActions {
  const navigation = useNavigation<StackNavigationProp<RouteParameters>>();
  const analysisId = analysis.id;
  const start = useStartAnalysis(analysisId);
  const openOverHome = useOpenOverHome(analysisId);

  return {
    rerunAnalysis: (changes) => start.run({ ...getRequestInputs(result.request), ...changes }),
    openShotPicker: () => navigation.navigate('ShotPicker', { setup: result.request.setup }),
    openComparison: () => navigation.navigate('Comparison', { analysisId }),
    openCorrection: () => navigation.navigate('Correction', { analysisId }),
    openFault: (faultId) => navigation.navigate('FaultDetail', { faultId }),
    openProcessing: () => openOverHome('Processing'),
  };
}
