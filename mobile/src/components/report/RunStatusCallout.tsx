import type { ComponentProps, ReactElement } from 'react';

import { Callout } from './Callout';
import { InlineAction } from './InlineAction';

import type { AnalysisReview } from '~/hooks/useAnalysisReview';

type StatusContent = Pick<ComponentProps<typeof Callout>, 'icon' | 'color' | 'title'>;

const STATUS_CONTENTS: Record<'extracting' | 'queued' | 'writing' | 'failed', StatusContent> = {
  extracting: { icon: 'progress-clock', color: 'accent', title: 'Analyzing again' },
  queued: { icon: 'cloud-off-outline', color: 'warning', title: 'Waiting for a connection' },
  writing: { icon: 'progress-pencil', color: 'accent', title: 'Writing your report' },
  failed: { icon: 'alert-circle-outline', color: 'danger', title: "The last run didn't finish" },
};

interface RunStatusCalloutProps {
  review: AnalysisReview;
  onOpenProcessing: () => void;
  onReportPreferredChange: (isReportPreferred: boolean) => void;
}

/** Says which result is on screen while the analysis is not done. */
export function RunStatusCallout({
  review: { analysis, result, hasEarlierReport },
  onOpenProcessing,
  onReportPreferredChange,
}: RunStatusCalloutProps): ReactElement | null {
  const { status } = analysis;
  if (status === 'done' || status === 'draft') {
    return null;
  }
  const hasReport = result.report !== null;
  const message = hasReport
    ? 'This is your earlier report.'
    : 'These findings come from your phone, with the fixes from the Library.';

  return (
    <Callout {...STATUS_CONTENTS[status]} message={message}>
      <InlineAction
        label={status === 'failed' ? 'See what happened' : 'See progress'}
        icon="arrow-right"
        onPress={onOpenProcessing}
      />
      {hasEarlierReport && (
        <InlineAction
          label={hasReport ? 'Show new findings' : 'Show earlier report'}
          icon="swap-horizontal"
          onPress={() => onReportPreferredChange(!hasReport)}
        />
      )}
    </Callout>
  );
}
