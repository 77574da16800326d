import type { ReactElement } from 'react';

import { AnalysisScope } from '~/components/analysis/AnalysisScope';
import { SwingSequence } from '~/components/figure/SwingSequence';
import { useIsCompactHeight } from '~/hooks/useIsCompactHeight';

export function ScopeIllustration(): ReactElement {
  const isCompact = useIsCompactHeight();

  return (
    <>
      {!isCompact && <SwingSequence height={130} />}
      <AnalysisScope />
    </>
  );
}
