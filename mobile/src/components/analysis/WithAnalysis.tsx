import type { ReactElement } from 'react';

import { Screen } from '~/components/layout/Screen';
import { useAnalysis } from '~/hooks/useAnalysis';
import type { Analysis } from '~/services/analysis/types';

interface WithAnalysisProps {
  analysisId: string;
  children: (analysis: Analysis) => ReactElement;
}

/** Draws an empty screen for a deleted analysis, whose route stays mounted while it animates out. */
export function WithAnalysis({ analysisId, children }: WithAnalysisProps): ReactElement {
  const analysis = useAnalysis(analysisId);
  return analysis ? children(analysis) : <Screen>{null}</Screen>;
}
