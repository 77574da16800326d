import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';

import { Button } from '~/atoms/Button';
import { MessageState } from '~/components/feedback/MessageState';
import { Screen } from '~/components/layout/Screen';
import { WordmarkHeader } from '~/components/layout/WordmarkHeader';

/** Resetting the boundary mounts a new navigator, which starts at Home. */
export function CrashView({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <Screen
      header={<WordmarkHeader />}
      footer={<Button label="Back to my shots" onPress={() => resetErrorBoundary()} />}>
      <MessageState
        icon="alert-outline"
        color="warning"
        title="Something went wrong"
        message="Your saved shots are safe. If this keeps happening, close SideOn and open it again."
      />
    </Screen>
  );
}
