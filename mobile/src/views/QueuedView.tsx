import type { StrokeSetup } from '@sideon/core/stroke/types';
import type { ReactElement } from 'react';

import { Button } from '~/atoms/Button';
import { MessageState } from '~/components/feedback/MessageState';
import { FooterActions } from '~/components/layout/FooterActions';
import { ScrollContent } from '~/components/layout/ScrollContent';

interface QueuedViewProps {
  setup: StrokeSetup;
  onOpenFindings: () => void;
  onLeave: () => void;
}

export function QueuedView({ setup, onOpenFindings, onLeave }: QueuedViewProps): ReactElement {
  return (
    <>
      <ScrollContent>
        <MessageState
          icon="cloud-off-outline"
          color="warning"
          setup={setup}
          title="Waiting for a connection"
          message="Your report is queued and will be written as soon as SideOn can connect. Your phone has already read the shot."
        />
      </ScrollContent>
      <FooterActions>
        <Button label="See the findings" onPress={onOpenFindings} />
        <Button label="Back to my shots" variant="outlined" onPress={onLeave} />
      </FooterActions>
    </>
  );
}
