import type { AnalysisErrorCode } from '@sideon/core/stroke/AnalysisError';
import type { ReactElement } from 'react';

import { Button } from '~/atoms/Button';
import { MessageState } from '~/components/feedback/MessageState';
import { FooterActions } from '~/components/layout/FooterActions';
import { ScrollContent } from '~/components/layout/ScrollContent';
import { PlacementDiagram } from '~/components/setup/PlacementDiagram';
import { useFailureActions } from '~/hooks/useFailureActions';
import { useIsCompactHeight } from '~/hooks/useIsCompactHeight';
import type { Analysis } from '~/services/analysis/types';
import { FAILURE_CONTENTS, type FailureAction } from '~/utils/text/failureContents';
import { getMismatchPrompt } from '~/utils/text/mismatchPrompt';

const ACTION_LABELS: Record<FailureAction, string> = {
  retry: 'Try again',
  trim: 'Trim again',
  film: 'Film it again',
  findings: 'See the findings',
};

interface FailureViewProps {
  analysis: Analysis;
  errorCode: AnalysisErrorCode;
}

export function FailureView({ analysis, errorCode }: FailureViewProps): ReactElement {
  const { handlers, restartAnalysis, isRestarting, hasEarlierReport } = useFailureActions(analysis);
  const isCompact = useIsCompactHeight();
  const content = FAILURE_CONTENTS[errorCode];
  const setupMismatch = errorCode === 'setup_mismatch' && analysis.errorDetails?.setupMismatch;
  const mismatch = setupMismatch ? getMismatchPrompt(setupMismatch) : null;
  const { title, message } = mismatch ?? content;

  return (
    <>
      <ScrollContent>
        {content.isCausedByFraming ? (
          <MessageState
            icon={isCompact ? undefined : content.icon}
            color="warning"
            title={title}
            message={message}>
            <PlacementDiagram setup={analysis} />
          </MessageState>
        ) : (
          <MessageState
            icon={content.icon}
            color="warning"
            title={title}
            message={message}
            setup={{ ...analysis, ...mismatch?.changes }}
          />
        )}
      </ScrollContent>
      <FooterActions>
        {mismatch && (
          <Button
            label={mismatch.actionLabel}
            isBusy={isRestarting}
            onPress={() => restartAnalysis(mismatch.changes)}
          />
        )}
        {content.actions.map((action, index) => (
          <Button
            key={action}
            label={ACTION_LABELS[action]}
            variant={index === 0 && !mismatch ? 'filled' : 'outlined'}
            isBusy={action === 'retry' && isRestarting}
            onPress={handlers[action]}
          />
        ))}
        {hasEarlierReport && !content.actions.includes('findings') && (
          <Button label="See the earlier report" variant="text" onPress={handlers.findings} />
        )}
      </FooterActions>
    </>
  );
}
