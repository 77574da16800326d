import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '~/atoms/Button';
import { LoadingState } from '~/components/feedback/LoadingState';
import { MessageState } from '~/components/feedback/MessageState';
import { ScrollContent } from '~/components/layout/ScrollContent';
import type { ReviewLoad } from '~/hooks/useAnalysisReview';

/** Shown in place of a result that is loading, could not be loaded or does not exist. */
export function ReviewFallbackView({ reviewLoad }: { reviewLoad: ReviewLoad }): ReactElement {
  const navigation = useNavigation();

  if (reviewLoad.status === 'loading') {
    return <LoadingState label="Opening your shot" />;
  }
  return (
    <ScrollContent>
      {reviewLoad.status === 'failed' ? (
        <MessageState
          icon="alert-circle-outline"
          color="danger"
          title="We couldn't open this shot"
          message="Nothing is lost. Please try again.">
          <Button label="Try again" onPress={reviewLoad.retryLoad} />
        </MessageState>
      ) : (
        <MessageState
          icon="file-hidden"
          title="No report yet"
          message="This shot hasn't been analyzed. Open it from your shots to finish.">
          <Button label="Go back" onPress={navigation.goBack} />
        </MessageState>
      )}
    </ScrollContent>
  );
}
