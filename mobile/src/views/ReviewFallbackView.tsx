import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '~/atoms/Button';
import { LoadingState } from '~/components/feedback/LoadingState';
import { MessageState } from '~/components/feedback/MessageState';
import { FooterActions } from '~/components/layout/FooterActions';
import { ScrollContent } from '~/components/layout/ScrollContent';
import type { ReviewLoad } from '~/hooks/useAnalysisReview';

/** Shown in place of a result that is loading, could not be loaded or does not exist. */
export function ReviewFallbackView({ reviewLoad }: { reviewLoad: ReviewLoad }): ReactElement {
  const navigation = useNavigation();

  if (reviewLoad.status === 'loading') {
    return <LoadingState label="Opening your shot" />;
  }
  if (reviewLoad.status === 'failed') {
    return (
      <>
        <ScrollContent>
          <MessageState
            icon="alert-outline"
            color="danger"
            title="We couldn't open this shot"
            message="Nothing is lost. If it happens again, close SideOn and open it once more."
          />
        </ScrollContent>
        <FooterActions>
          <Button label="Try again" icon="refresh" onPress={reviewLoad.retryLoad} />
        </FooterActions>
      </>
    );
  }
  return (
    <>
      <ScrollContent>
        <MessageState
          icon="file-hidden"
          title="No report yet"
          message="This shot hasn't been analyzed. Open it from your shots to finish."
        />
      </ScrollContent>
      <FooterActions>
        <Button label="Go back" onPress={navigation.goBack} />
      </FooterActions>
    </>
  );
}
