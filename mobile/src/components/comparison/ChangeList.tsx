import { METRIC_LABELS } from '@sideon/core/catalog/labels';
import { compareStrokes, type ComparisonOutcome } from '@sideon/core/report/compareStrokes';
import type { ReactElement } from 'react';

import type { IconName } from '~/atoms/Icon';
import { Callout } from '~/components/report/Callout';
import { ReportSection } from '~/components/report/ReportSection';
import type { AnalysisResult } from '~/services/analysis/types';
import type { ColorName } from '~/theme/colors';

interface OutcomeStyle {
  icon: IconName;
  color: ColorName;
  /** Follows the metric's name, so that the outcome does not rest on the icon. */
  suffix: string;
}

/** In display order. */
const OUTCOME_STYLES: Record<ComparisonOutcome, OutcomeStyle> = {
  improved: { icon: 'check-circle-outline', color: 'success', suffix: ': better' },
  worsened: { icon: 'alert-circle-outline', color: 'warning', suffix: ': keep an eye on it' },
  changed: { icon: 'swap-horizontal', color: 'accent', suffix: ': different' },
  unchanged: { icon: 'equal', color: 'textMuted', suffix: '' },
  hidden: { icon: 'eye-off-outline', color: 'textMuted', suffix: '' },
};

interface ChangeListProps {
  earlier: AnalysisResult;
  later: AnalysisResult;
}

export function ChangeList({ earlier, later }: ChangeListProps): ReactElement {
  const comparisons = compareStrokes(earlier, later);

  return (
    <ReportSection label="What changed" icon="swap-horizontal">
      {Object.entries(OUTCOME_STYLES).flatMap(([outcome, { icon, color, suffix }]) =>
        comparisons
          .filter((comparison) => comparison.outcome === outcome)
          .map(({ metric, text }) => (
            <Callout
              key={metric}
              icon={icon}
              color={color}
              title={`${METRIC_LABELS[metric]}${suffix}`}
              message={text}
            />
          ))
      )}
    </ReportSection>
  );
}
